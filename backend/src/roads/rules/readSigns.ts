import type { OsmTags } from '../../common';
import type { Clause } from './clauses';
import { isHours } from './hours';
import { readClauses, type Direction, type Reading } from './readClauses';
import { isUnconditional, SEVERITY, type Access, type Sign } from './signs';
import { readSize } from './units';
import type { Measure } from './vehicle';

const OPEN_TO_US = /^(yes|designated|permissive|official|public|allowed)$/;
const FOR_OTHERS =
  /^(no|agricultural|forestry|emergency|military|psv|bus|taxi|foot|bicycle|use_sidepath)$/;
const BARE_MODE =
  /^(vehicle|motor_vehicle|motorcar|goods|hgv|hgv_articulated)(:|$)/;
const HAZARD =
  /^hazmat(?::(?!forward|backward|conditional|hgv|.*tunnel_cat)[^:]+)?(?=$|:(forward|backward|conditional|hgv))/;
const TUNNEL_CATEGORY = /^hazmat:(adr_)?tunnel_cat(egory)?$/;

export const SIZE_KEYS: Record<string, Measure> = {
  maxheight: 'height',
  'maxheight:physical': 'height',
  'maxheight:lanes': 'height',
  maxwidth: 'width',
  'maxwidth:physical': 'width',
  'maxwidth:lanes': 'width',
  maxlength: 'length',
  maxweight: 'weight',
  'maxweight:lanes': 'weight',
  maxweightrating: 'weight',
  maxgcweight: 'weight',
  maxgcweightrating: 'weight',
  maxaxleload: 'axleLoad',
  maxaxles: 'axles',
};

/** Matches every key that a sign is read from. */
export const SIGN_KEY =
  /^(access|vehicle|motor_vehicle|motorcar|goods|hgv|hgv_articulated|hazmat|oneway|toll|locked|opening_hours|max(height|width|length|(gc)?weight(rating)?|axleload|axles))(:|$)/;

export function accessReading<Value extends Access | number>(
  valueOf: Reading<Value>['valueOf']
): Reading<Value> {
  return { valueOf, frees: (value) => value === 'open' };
}

export const BARRED_IF_YES = accessReading((text) =>
  text === 'no' ? 'open' : 'barred'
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

/** On a footpath or a fixed bollard, `access` and `vehicle` speak of those who fit. */
export function motorTagsOnly(tags: OsmTags): OsmTags {
  const general = /^(access|vehicle)(:(forward|backward|conditional))*$/;
  return Object.fromEntries(
    Object.entries(tags).filter(([key]) => !general.test(key))
  );
}

function sizeSign(tags: OsmTags, key: string, direction: Direction): Sign[] {
  const reading = accessReading((text) =>
    /^(no|none|default)$/.test(text) ? 'open' : readSize(text, SIZE_KEYS[key])
  );
  const clauses = [
    ...['destination', 'delivery']
      .flatMap((purpose) =>
        readClauses(tags, `${key}:${purpose}`, direction, reading)
      )
      .map((clause) => ({ ...clause, forStops: true as const })),
    ...readClauses(tags, key, direction, reading),
  ];
  // "Except deliveries" is often mapped without the class of the limit that it lifts.
  return signOf(SIZE_KEYS[key], [
    ...clauses.filter(({ forStops }) => forStops),
    ...clauses.filter(({ forStops }) => !forStops),
  ]);
}

export function sizeSigns(tags: OsmTags, direction: Direction): Sign[] {
  const signs = Object.keys(SIZE_KEYS).flatMap((key) =>
    sizeSign(tags, key, direction)
  );
  // Lower than the law's tallest vehicle, by an amount that nobody has measured.
  return tags.maxheight === 'below_default'
    ? [
        ...signs,
        ...signOf('height', [{ vehicles: 'hgv', value: 'last-resort' }]),
      ]
    : signs;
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
  const category =
    tags[keys.find((key) => TUNNEL_CATEGORY.test(key)) ?? '']?.toUpperCase();
  return /^[B-E]$/.test(category ?? '')
    ? [...bans, ...signOf('tunnel', [{ value: 'barred' }], category)]
    : bans;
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
