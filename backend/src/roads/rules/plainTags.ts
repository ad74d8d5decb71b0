import { resolveLimits } from '@route-optimizer/core/model';
import { LRUCache } from 'lru-cache';
import type { OsmTags } from '../../common';
import { BOARDING, LANDING } from './delays';
import { mayStop } from './kerb';
import { plainRulesOf, type PlainRules } from './plainRules';
import type { Control, NodeRules } from './readNode';
import type { WayRules } from './readWay';
import { ROAD_CLASSES, type RoadClass } from './roadClasses';
import type { Access, Sign } from './signs';
import { speedKmh } from './speeds';
import { readTurnRestriction, turnVerdict } from './turnRestrictions';
import type { ResolvedVehicle } from './vehicle';
import { signsOfBothSides } from './verdicts';

const ACCESS_VALUE: Record<Access, string> = {
  open: 'yes',
  'last-resort': 'destination',
  barred: 'no',
};
const CONTROL_TAGS: Partial<Record<Control, OsmTags>> = {
  signals: { highway: 'traffic_signals' },
  stop: { highway: 'stop' },
  giveWay: { highway: 'give_way' },
  gate: { barrier: 'gate' },
  border: { barrier: 'border_control' },
};
/** OSRM's car profile drives at this share of a road's `maxspeed`. */
const OSRM_SHARE_OF_LIMIT = 0.8;
const NO_STOPPING = 'through';
const LABEL = new RegExp(`^(${[...ROAD_CLASSES, NO_STOPPING].join('|')}): ?`);

const [CAR, VAN, TRUCK] = (['car', 'van', 'truck'] as const).map((type) =>
  resolveLimits({ type })
);
const LARGEST = {
  heightM: Infinity,
  widthM: Infinity,
  lengthM: Infinity,
  weightT: Infinity,
};

export interface PlacedWay {
  way: WayRules;
  /** Those of its nodes, where other routers read no limit. */
  nodeSigns: Sign[];
  names: string[];
  metres: number;
  urban: number;
  drivesOnRight: boolean;
}

/** OSRM tells only the name of a road, so the name carries the class too. */
export function readLabel(label: string): {
  name: string;
  roadClass?: RoadClass;
  mayStop: boolean;
} {
  const [prefix = '', kind] = LABEL.exec(label) ?? [];
  return {
    name: label.slice(prefix.length),
    roadClass: ROAD_CLASSES.find((roadClass) => roadClass === kind),
    mayStop: kind !== NO_STOPPING,
  };
}

function clockOf(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => `${part}`.padStart(2, '0'))
    .join(':');
}

/** Writes rules as tags that another router's stock profile reads: Valhalla's, or OSRM's for its one vehicle. */
export class PlainTagger {
  private readonly known = new LRUCache<string, PlainRules>({
    max: 20_000,
    memoMethod: (signs) => plainRulesOf(JSON.parse(signs), this.osrmVehicle),
  });

  constructor(private readonly osrmVehicle?: ResolvedVehicle) {}

  isClosed(signs: Sign[]): boolean {
    const { light, hgv } = this.rulesOf(signs);
    return light === 'barred' && hgv === 'barred';
  }

  nodeTags(node: NodeRules): OsmTags {
    const { control, isTurningPlace } = node;
    if (this.isClosed(signsOfBothSides(node)))
      return { barrier: 'bollard', access: 'no' };
    if (isTurningPlace) return { highway: 'turning_circle' };
    return (control && CONTROL_TAGS[control]) ?? {};
  }

  wayTags(placed: PlacedWay): OsmTags {
    const { way, nodeSigns, names } = placed;
    const passages = [way.forward, way.backward].filter(
      ({ signs }) => !this.isClosed(signs)
    );
    if (passages.length === 0) return {};
    const signs = [
      ...passages.flatMap((passage) => passage.signs),
      ...nodeSigns,
    ];
    const label = `${mayStop(way) ? way.roadClass : NO_STOPPING}: ${names[0] ?? ''}`;
    const oneWay = passages[0] === way.forward ? 'yes' : '-1';
    return {
      ...this.timeTags(
        placed,
        passages.map((passage) => passage === way.forward)
      ),
      ...this.accessTags(signs),
      ...(way.structure && { [way.structure]: 'yes' }),
      ...(way.isRoundabout && { junction: 'roundabout' }),
      ...(!placed.drivesOnRight && { driving_side: 'left' }),
      oneway: passages.length === 2 ? 'no' : oneWay,
      name: this.osrmVehicle ? label : names[0],
    };
  }

  /** Other relations are left as they are. */
  relationTags(tags: OsmTags): OsmTags {
    if (!tags.type?.startsWith('restriction')) return tags;
    const rules = readTurnRestriction(tags);
    const groups = [
      [CAR, VAN, { ...CAR, ...LARGEST }],
      [TRUCK, { ...TRUCK, ...LARGEST }],
    ];
    const [light, hgv] = groups.map((group) =>
      (this.osrmVehicle ? [this.osrmVehicle] : group)
        .flatMap((vehicle) =>
          [true, false].map(
            (holds) => rules && turnVerdict(rules, vehicle, () => holds)
          )
        )
        .find(Boolean)
    );
    if (!light && !hgv) return {};
    const turn = new RegExp(`${light ?? hgv}_\\w*`).exec(
      Object.values(tags).join().toLowerCase()
    )?.[0];
    return {
      type: 'restriction',
      [light ? 'restriction' : 'restriction:hgv']: turn,
      ...(!hgv && { except: 'hgv' }),
    };
  }

  private rulesOf(signs: Sign[]): PlainRules {
    return this.known.memo(JSON.stringify(signs));
  }

  private accessTags(signs: Sign[]): OsmTags {
    const { light, hgv, barsHazmat, limits } = this.rulesOf(signs);
    const tags: OsmTags = {
      motorcar: ACCESS_VALUE[light],
      hgv: ACCESS_VALUE[hgv],
    };
    if (barsHazmat) tags.hazmat = 'no';
    if (signs.some(({ kind }) => kind === 'toll')) tags.toll = 'yes';
    for (const { measure, most, beyond } of limits) {
      const key = `max${measure.toLowerCase()}`;
      tags[key] = `${most}`;
      if (beyond === 'last-resort')
        tags[`${key}:conditional`] = 'none @ destination';
    }
    return tags;
  }

  private timeTags(
    { way, metres, urban }: PlacedWay,
    directions: boolean[]
  ): OsmTags {
    function kmh(vehicle: ResolvedVehicle): number {
      return Math.min(
        ...directions.map((forward) => speedKmh(way, forward, urban, vehicle))
      );
    }
    if (way.roadClass === 'ferry')
      return {
        route: 'ferry',
        duration: clockOf((3.6 * metres) / kmh(CAR) + BOARDING + LANDING),
      };
    const highway = way.isLink ? `${way.roadClass}_link` : way.roadClass;
    return this.osrmVehicle
      ? {
          highway,
          maxspeed: (kmh(this.osrmVehicle) / OSRM_SHARE_OF_LIMIT).toFixed(),
        }
      : {
          highway,
          maxspeed: kmh(CAR).toFixed(),
          'maxspeed:hgv': kmh(TRUCK).toFixed(),
        };
  }
}
