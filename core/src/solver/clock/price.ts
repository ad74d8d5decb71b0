import {
  PRIORITY_COST,
  STATE_COST,
  STATE_LATE_STOPS,
  type Problem,
  type Solution,
  type Timetable,
} from '../problem';

/** What a stop's priority costs at `place`, counted from 0, on a route of `visits` stops. */
export function priorityCost(
  priority: number,
  place: number,
  visits: number
): number {
  if (priority === 0) return 0;
  const share = visits > 1 ? place / (visits - 1) : 0;
  return PRIORITY_COST * (priority > 0 ? share : 1 - share);
}

export function priceOrder(
  problem: Problem,
  timetable: Timetable,
  order: number[]
): Solution {
  const state = new Float64Array(timetable.stateSize);
  timetable.start(state);
  let priority = 0;
  let from = 0;
  for (let place = 0; place < order.length; place++) {
    const to = order[place];
    timetable.advance(state, from, to);
    priority += priorityCost(problem.priority[to], place, order.length);
    from = to;
  }
  timetable.advance(state, from, problem.service.length - 1);
  return {
    order,
    cost: state[STATE_COST] + priority,
    lateStops: state[STATE_LATE_STOPS],
  };
}
