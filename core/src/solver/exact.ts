import { priorityCost } from './clock/price';
import type { Context, Steps } from './context';
import { placementOf } from './doors';
import { countVisits, STATE_COST } from './problem';

const STEP_WORK = 1000;
/** Every order of this many last stops is tried without a pause, in about a millisecond at worst. */
const TAIL_WITHOUT_PAUSE = 5;

/** Branch and bound over every order that obeys the hard rules, on the true clock. */
export function* searchExactly(context: Context): Steps {
  const { problem, timetable, tour } = context;
  const visits = countVisits(problem);
  const end = visits + 1;
  const states = Array.from(
    { length: end + 1 },
    () => new Float64Array(timetable.stateSize)
  );
  const doors = [0];
  for (const { members } of tour.visits) {
    const bits = members.reduce((sum, node) => sum | (1 << node), 0);
    for (const node of members) doors[node] = bits;
  }
  // A timetable may drive faster than the fixed times, so they bound nothing under it.
  const leastDrives = problem.service.map((_, to) =>
    problem.timetable || to === 0
      ? 0
      : Math.min(
          ...problem.drive
            .slice(0, end)
            .map((row, from) => (from === to ? Infinity : row[to]))
        )
  );
  const ranks = problem.service.map((_, node) => placementOf(problem, node));
  const rankAt = ranks.slice(1, end).sort((a, b) => a - b);
  const order: number[] = [];

  /** The bits of `left` are the stops still to place; `known` is the priority so far and the least driving to come. */
  function* extend(
    from: number,
    place: number,
    left: number,
    known: number
  ): Steps {
    if (context.isOutOfTime) return;
    const state = states[place + 1];
    const choices = left & doors[from] || left;
    for (let to = 1; to < end; to++) {
      if ((choices & (1 << to)) === 0 || ranks[to] !== rankAt[place]) continue;
      state.set(states[place]);
      timetable.advance(state, from, to);
      tour.work += STEP_WORK;
      const rest =
        known -
        leastDrives[to] +
        priorityCost(problem.priority[to], place, visits);
      if (state[STATE_COST] + rest >= context.best.cost - tour.epsilon)
        continue;
      order[place] = to;
      if (place + 1 < visits)
        yield* extend(to, place + 1, left ^ (1 << to), rest);
      else {
        timetable.advance(state, to, end);
        if (state[STATE_COST] + rest - leastDrives[end] < context.best.cost)
          context.offer(order.slice());
      }
    }
    if (visits - place === TAIL_WITHOUT_PAUSE) yield;
  }

  timetable.start(states[0]);
  yield* extend(
    0,
    0,
    (1 << end) - 2,
    leastDrives.reduce((sum, drive) => sum + drive)
  );
}
