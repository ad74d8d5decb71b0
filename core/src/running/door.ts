import { isSamePoint } from '../geo';
import { type Plan, pointOf, searchWordsOf, type Stop } from '../model';
import { currentStop, openVisits } from './progress';

/** The open stops in order, grouped by the halt at which they are served. A reload or a wait parts two at one place. */
export function doorsAhead(plan: Plan): Stop[][] {
  const doors: Stop[][] = [];
  for (const stop of openVisits(plan)) {
    const door = doors[doors.length - 1];
    const call = plan.schedule?.calls[stop.id];
    const joins =
      door &&
      isSamePoint(pointOf(door[0]), pointOf(stop)) &&
      !call?.reload &&
      !call?.wait;
    if (joins) door.push(stop);
    else doors.push([stop]);
  }
  return doors;
}

/** The current stop, and those served with it. */
export function currentDoor(plan: Plan): Stop[] {
  return currentStop(plan) ? doorsAhead(plan)[0] : [];
}

/** Those that one proof covers unless the driver says otherwise. The flats of a block share a pin, but no signature. */
export function atFirstAddress(door: readonly Stop[]): Stop[] {
  const keyOf = ({ address }: Stop): string => searchWordsOf(address).join(' ');
  return door.filter((stop) => keyOf(stop) === keyOf(door[0]));
}
