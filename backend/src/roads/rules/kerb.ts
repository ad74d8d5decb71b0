import type { OsmTags } from '../../common';
import { mayEverDrive, type WayRules } from './readWay';
import { RANK, rankOf } from './roadClasses';
import type { ResolvedVehicle } from './vehicle';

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
export function mayTurnOnSpot(
  way: WayRules,
  { type }: ResolvedVehicle
): boolean {
  return (
    type !== 'truck' &&
    rankOf(way) >= RANK.residential &&
    way.roadClass !== 'ferry'
  );
}

/** Whether a door on this road must be on the driving side. */
export function needsDoorSide(
  way: WayRules,
  { doorSide }: ResolvedVehicle
): boolean {
  const isWanted =
    doorSide === 'always' ||
    (doorSide === 'busy-roads' && rankOf(way) <= RANK.secondary);
  return isWanted && mayEverDrive(way, true) && mayEverDrive(way, false);
}
