import { formatEta } from '../format';
import { pointOf } from '../geography';
import type { IsoInstant, Plan, Stop } from '../model';
import { destinationOf } from '../stops';
import { clockOf, dateOf } from '../zones';
import { pointKey, type RoadTable } from './table';

/** `Road closed until 06:00` by stop id, in driving order. */
export type ClosedRoads = ReadonlyMap<string, string>;

/** The stops, start and end among them, that the route is due at while a timed ban shuts them in. */
export function closedRoadsOf(
  plan: Plan,
  table: RoadTable | null
): ClosedRoads {
  const { route, start, visits } = plan;
  const closed = new Map<string, string>();
  function check(stop: Stop | null, due: IsoInstant | null): void {
    const point = stop && pointOf(stop);
    if (!point || !due || closed.has(stop.id)) return;
    const wall = `${dateOf(due)}T${clockOf(due)}`;
    const closure = table?.closures?.[pointKey(point)]?.find(
      ({ from, until }) => from <= wall && (!until || wall < until)
    );
    if (!closure) return;
    const until = closure.until && formatEta(closure.until, dateOf(due));
    closed.set(stop.id, until ? `Road closed until ${until}` : 'Road closed');
  }
  check(start, route.departAt);
  for (const stop of visits)
    if (stop.status === 'pending') check(stop, stop.eta);
  check(destinationOf(plan), route.finishAt);
  return closed;
}
