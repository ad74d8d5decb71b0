import anyAscii from 'any-ascii';
import type { OsmTags } from '../../common';
import { mayEverDrive, type WayRules } from './readWay';
import { RANK, rankOf } from './roadClasses';
import type { ResolvedVehicle } from './vehicle';

/** How much farther than its nearest real road a door may be served from. */
export const LEEWAY_METRES = 100;
/** A point this near to the middle of a road is on neither side of it. */
export const CENTRE_METRES = 2;
/** The way to a door this near to its road is part of the service time. */
export const DOORSTEP_METRES = 50;

type Road = Pick<WayRules, 'roadClass'>;

const OTHER_NAME =
  /^((alt|official|short|loc|old)_name|name:(left|right|[a-z]{2}))$/;

/** Every name and number that an address may call a road by. The first is the one to show. */
export function streetNamesOf(tags: OsmTags): string[] {
  const keys = [
    'name',
    'ref',
    ...Object.keys(tags).filter((key) => OTHER_NAME.test(key)),
  ];
  const names = keys
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .map((name) => name.trim());
  return [...new Set(names)].filter(Boolean);
}

/** The street in the address of a node or a building. */
export function addressStreetOf(tags: OsmTags): string | undefined {
  return tags['addr:street'];
}

/** With a space at each end, so that only whole words match. */
function wordsOf(text: string): string {
  return ` ${anyAscii(text).toLowerCase()} `.replace(/[^a-z0-9]+/g, ' ');
}

/** The roads that an address names. "Old Mill Lane" names Mill Lane only where no Old Mill Lane is near. */
export function namedIn<Named>(
  address: string,
  roads: Named[],
  namesOf: (road: Named) => string[]
): Named[] {
  const text = wordsOf(address);
  const matches = roads.map((road) =>
    namesOf(road)
      .map(wordsOf)
      // A bare road number would match a house number.
      .find((name) => /[a-z]/.test(name) && text.includes(name))
  );
  return roads.filter((_, at) => {
    const name = matches[at];
    return (
      name && !matches.some((other) => other !== name && other?.includes(name))
    );
  });
}

export function mayStop(way: WayRules): boolean {
  const isSlipRoad = way.isLink && rankOf(way) <= RANK.trunk;
  return !(
    way.isExpressway ||
    isSlipRoad ||
    way.structure ||
    way.roadClass === 'ferry'
  );
}

/** Away from a turning place or the end of a dead end, where any vehicle may. */
export function mayTurnOnSpot(road: Road, { type }: ResolvedVehicle): boolean {
  return (
    type !== 'truck' &&
    rankOf(road) >= RANK.residential &&
    road.roadClass !== 'ferry'
  );
}

/** Whether a door must be on the driving side, if this road is two-way. */
export function wantsDoorSide(
  road: Road,
  { doorSide }: ResolvedVehicle
): boolean {
  return (
    doorSide === 'always' ||
    (doorSide === 'busy-roads' && rankOf(road) <= RANK.secondary)
  );
}

export function needsDoorSide(
  way: WayRules,
  vehicle: ResolvedVehicle
): boolean {
  return (
    wantsDoorSide(way, vehicle) &&
    mayEverDrive(way, true) &&
    mayEverDrive(way, false)
  );
}
