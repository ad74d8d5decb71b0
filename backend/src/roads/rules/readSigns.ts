import type { OsmTags } from '../../common';
import type { Clause } from './clauses';
import { isHours } from './hours';
import { readClauses, type Direction, type Reading } from './readClauses';
import { isUnconditional, SEVERITY, type Access, type Sign } from './signs';

const OPEN_TO_US = /^(yes|designated|permissive|official|public|allowed)$/;
const FOR_OTHERS =
  /^(no|agricultural|forestry|emergency|military|psv|bus|taxi|foot|bicycle|use_sidepath)$/;
const BARE_MODE =
  /^(vehicle|motor_vehicle|motorcar|goods|hgv|hgv_articulated)(:|$)/;
const HAZARD =
  /^hazmat(?::(?!forward|backward|conditional|hgv|.*tunnel_cat)[^:]+)?(?=$|:(forward|backward|conditional|hgv))/;
const TUNNEL_CATEGORY = /^hazmat:(adr_)?tunnel_cat(egory)?/;

/** Matches every key that a sign is read from. */
export const SIGN_KEY =
  /^(access|vehicle|motor_vehicle|motorcar|goods|hgv|hgv_articulated|trailer|hazmat|oneway|toll|locked|opening_hours|width|max(height|width|length|(gc|unladen|empty|bogie)?weight(rating)?|axleload|axles))(:|$)/;

export function accessReading<Value extends Access | number>(
  valueOf: Reading<Value>['valueOf']
): Reading<Value> {
  return { valueOf, frees: (value) => value === 'open' };
}

export const BARRED_IF_YES = accessReading((text) =>
  /^(no|false|0|none|unknown)$/.test(text) ? 'open' : 'barred'
);

/** Private, destination, delivery, customers, permit and every unknown value make a last resort. */
const ACCESS = accessReading((text) => {
  if (text === 'unknown') return undefined;
  return text
    .split(/\s*[;,]\s*/)
    .map((value): Access => {
      if (OPEN_TO_US.test(value)) return 'open';
      return FOR_OTHERS.test(value) ? 'barred' : 'last-resort';
    })
    .sort((a, b) => SEVERITY[a] - SEVERITY[b])[0];
});

/** None when it would keep nobody out. Clauses that decide nothing are left out, so that equal rules are equal values. */
export function signOf(
  kind: Sign['kind'],
  all: Sign['clauses'],
  category?: string
): Sign[] {
  const reached = all.slice(0, all.findIndex(isUnconditional) + 1 || undefined);
  const clauses = reached.slice(
    0,
    reached.findLastIndex(({ value }) => value !== 'open') + 1
  );
  return clauses.length > 0
    ? [{ kind, clauses, ...(category && { category }) }]
    : [];
}

/** The access hierarchy, ending with what holds where the tags are silent. */
export function accessClauses(
  tags: OsmTags,
  direction: Direction,
  otherwise: Access
): Clause<Access>[] {
  const spelledOut = Object.fromEntries(
    Object.entries(tags).map(([key, value]) => [
      BARE_MODE.test(key) ? `access:${key}` : key,
      value,
    ])
  );
  // Where only the hours of entry are mapped, the road is hardly open at the others.
  const outsideHours = readClauses(spelledOut, 'access', direction, {
    valueOf: (text) =>
      OPEN_TO_US.test(text) || text === 'delivery' || undefined,
    frees: () => false,
  })
    .filter(({ hours }) => hours)
    .map(({ vehicles }): Clause<Access> => ({
      ...(vehicles && { vehicles }),
      value: 'last-resort',
    }));
  return [
    ...readClauses(spelledOut, 'access', direction, ACCESS),
    ...(otherwise === 'open' ? outsideHours : []),
    { value: otherwise },
  ];
}

/** Hours or deliveries in `access` or `vehicle` show that motor vehicles are meant too. */
export function admitsDeliveries(tags: OsmTags): boolean {
  return ['access', 'vehicle'].some(
    (key) =>
      tags[`${key}:conditional`] || /delivery|destination/.test(tags[key] ?? '')
  );
}

/** On a footpath or a fixed bollard, `access` and `vehicle` speak of those who fit. */
export function motorTagsOnly(tags: OsmTags): OsmTags {
  const general = /^(access|vehicle)(:(forward|backward|conditional))*$/;
  return Object.fromEntries(
    Object.entries(tags).filter(([key]) => !general.test(key))
  );
}

/** Bans beside the access hierarchy, which let nobody in: on every lane, and on trailers. */
export function furtherBans(tags: OsmTags, direction: Direction): Sign[] {
  const bestLanes = Object.entries(tags)
    .filter(([key]) => /:lanes(:forward|:backward)?$/.test(key))
    .map(([key, lanes = '']) => [
      key.replace(':lanes', ''),
      lanes
        .split('|')
        .map((lane) => lane || 'yes')
        .join(';'),
    ]);
  const trailers = readClauses(tags, 'trailer', direction, ACCESS).map(
    (clause) => ({ ...clause, vehicles: 'articulated' as const })
  );
  return [
    accessClauses(Object.fromEntries(bestLanes), direction, 'open'),
    trailers,
  ].flatMap((clauses) => signOf('vehicleBan', clauses));
}

export function tollSign(tags: OsmTags, direction: Direction): Sign[] {
  return signOf('toll', readClauses(tags, 'toll', direction, BARRED_IF_YES));
}

/** A profile does not say which dangerous goods it carries, so a ban on any kind holds. */
export function hazmatSigns(tags: OsmTags, direction: Direction): Sign[] {
  const keys = Object.keys(tags);
  const hazards = new Set(keys.flatMap((key) => HAZARD.exec(key)?.[0] ?? []));
  const bans = [...hazards].flatMap((key) => {
    const category = /:([B-E])$/.exec(key)?.[1];
    return signOf(
      category ? 'tunnel' : 'hazmat',
      readClauses(tags, key, direction, ACCESS),
      category
    );
  });
  const categoryKeys = new Set(
    keys.flatMap((key) => TUNNEL_CATEGORY.exec(key)?.[0] ?? [])
  );
  // A tunnel's category may change with the hour, so each category is a sign of its own.
  const tunnels = [...categoryKeys].flatMap((key) =>
    [...'BCDE'].flatMap((category) => {
      const reading = accessReading((text) =>
        text.toUpperCase() === category ? 'barred' : 'open'
      );
      const clauses = readClauses(tags, key, direction, reading);
      return signOf('tunnel', clauses, category);
    })
  );
  return [...bans, ...tunnels];
}

/** Shuts a gate or a ferry outside its opening hours. */
export function openingHoursSign(
  { opening_hours: hours }: OsmTags,
  kind: Sign['kind']
): Sign[] {
  return hours && hours !== '24/7' && isHours(hours)
    ? signOf(kind, [{ hours: [hours], value: 'open' }, { value: 'barred' }])
    : [];
}
