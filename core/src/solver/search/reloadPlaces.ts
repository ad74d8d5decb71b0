import { STATE_COST } from '../../schedule';
import { depotNode } from '../problem/nodes';
import { createMeter } from '../problem/price';
import { checkTrip, findLoadBreach, rulesOf } from '../problem/rules';
import { type Problem } from '../problem/types';
import { validateProblem } from '../problem/validate';

/** The cheapest way found to stand, loaded, before one of the order's visits. */
interface Departure {
  route: number[];
  state: Float64Array;
  place: number;
}

/** Puts reloads into a fixed order of visits where they cost least (Beasley's split). Null if no reloads make it fit. */
export function placeReloads(
  problem: Problem,
  order: readonly number[],
  vehicleIndex = 0
): number[] | null {
  validateProblem(problem);
  const rules = rulesOf(problem);
  const vehicle = problem.vehicles[vehicleIndex];
  if (!findLoadBreach(rules, vehicle, order)) return [...order];
  if (vehicle.reload === undefined) return null;

  const { timetable, placesOf, drive } = createMeter(problem, vehicle);
  const depot = depotNode(problem);
  const [start, ...places] = placesOf(order);
  const doors = order.map((node) =>
    rules.doors.find((door) => door.includes(node))
  );
  // By the number of visits served. The last has reached the end.
  const best: (Departure | undefined)[] = [];

  function endTrip(
    { route }: Departure,
    first: number,
    served: number,
    reached: Float64Array
  ): void {
    const from = places[served - 1] ?? start;
    const onward = places[served];
    const via = (place: number): number =>
      drive(from, place) + drive(place, onward);
    const isLast = served === order.length;
    const place = isLast
      ? onward
      : 2 * depot + (via(2 * depot + 1) < via(2 * depot) ? 1 : 0);
    spare.set(reached);
    timetable.advance(spare, from, place);
    if (spare[STATE_COST] >= (best[served]?.state[STATE_COST] ?? Infinity))
      return;
    best[served] = {
      route: route.concat(order.slice(first, served), isLast ? [] : depot),
      state: spare.slice(),
      place,
    };
  }

  function driveTrip(departure: Departure, first: number): void {
    const trip = checkTrip(rules, vehicle, departure.route.length === 0);
    const state = departure.state.slice();
    for (let at = first; at < order.length && !trip.serve(order[at]); at++) {
      timetable.advance(
        state,
        at === first ? departure.place : places[at - 1],
        places[at]
      );
      if (doors[at] !== doors[at + 1] && !trip.finish())
        endTrip(departure, first, at + 1, state);
    }
  }

  const spare = new Float64Array(timetable.stateSize);
  const outset: Departure = { route: [], state: spare.slice(), place: start };
  timetable.start(outset.state);
  driveTrip(outset, 0);
  endTrip(outset, 0, 0, outset.state);
  order.forEach((_, first) => {
    const departure = best[first];
    if (departure) driveTrip(departure, first);
  });
  return best[order.length]?.route ?? null;
}
