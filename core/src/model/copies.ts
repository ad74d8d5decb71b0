import type { IsoInstant } from '../time';
import type { DriveRecord } from './record';
import { MAX_LENGTH } from './limits';
import type { Route } from './route';
import { patched } from './values';
import type { VehicleProfile } from './vehicle';

/** One device's, or one file's, state of a route. */
export interface RouteCopy {
  route: Pick<Route, 'updatedAt'>;
  record: DriveRecord | null;
  /** The lineage of the file that it came from. Empty on the device that made the route. */
  received: IsoInstant[];
}

/** The last change on each device that a copy has passed. Two devices' clocks are thus never compared. */
export function lineageOf({ route, received }: RouteCopy): IsoInstant[] {
  return received[received.length - 1] === route.updatedAt
    ? received
    : [...received, route.updatedAt];
}

function descendsFrom(copy: RouteCopy, other: RouteCopy): boolean {
  const own = lineageOf(copy).map(Date.parse);
  const earlier = lineageOf(other).map(Date.parse);
  return earlier.every((at, hand) =>
    hand < earlier.length - 1 ? at === own[hand] : at <= own[hand]
  );
}

/** By the stops' numbers, which all copies share. */
function deedsOf({ record }: RouteCopy): string[] {
  return (record?.events ?? []).flatMap((event) =>
    event.kind === 'attempt' && event.status !== 'arrived'
      ? `${record?.numbers[event.stopId]} ${event.status} ${event.completedAt}`
      : []
  );
}

/** Whether dropping `other` for `copy` loses nothing. Where neither covers the other, both must be kept. */
export function covers(copy: RouteCopy, other: RouteCopy): boolean {
  const deeds = new Set(deedsOf(copy));
  return (
    descendsFrom(copy, other) && deedsOf(other).every((deed) => deeds.has(deed))
  );
}

/** `Van (2)`, within the limit for a name. The first copy keeps the name. */
export function nameOfCopy(name: string, number: number): string {
  const mark = number === 1 ? '' : ` (${number})`;
  return name.slice(0, MAX_LENGTH.name - mark.length) + mark;
}

/** The pace is the driver's, so each device keeps its own. */
export function isSameBuild(a: VehicleProfile, b: VehicleProfile): boolean {
  return patched(a, { ...b, id: a.id, name: a.name, pace: a.pace }) === a;
}

/**
 * What stands for another device's vehicle among `own`: the same one if it is there, else a new one.
 * An id or a name alone is never enough, since every device has a "Truck" of its own height.
 */
export function counterpartOf(
  vehicle: VehicleProfile,
  own: readonly VehicleProfile[],
  newId: () => string
): VehicleProfile {
  const stemOf = ({ name }: VehicleProfile): string =>
    name.replace(/( \(\d+\))+$/, '');
  const alike = own.filter((other) => isSameBuild(other, vehicle));
  const known =
    alike.find(({ id }) => id === vehicle.id) ??
    alike.find((other) => stemOf(other) === stemOf(vehicle));
  if (known) return known;
  const names = new Set(own.map(({ name }) => name.toLowerCase()));
  let number = 1;
  while (names.has(nameOfCopy(vehicle.name, number).toLowerCase())) number++;
  return {
    ...vehicle,
    id: own.some(({ id }) => id === vehicle.id) ? newId() : vehicle.id,
    name: nameOfCopy(vehicle.name, number),
  };
}
