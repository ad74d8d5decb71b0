import {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Problem,
  type Timetable,
} from '../problem';

/** The problem's own timetable, or else one that follows its fixed times. */
export function timetableOf(problem: Problem): Timetable {
  if (problem.timetable) return problem.timetable;
  const { drive, service, openings, lateWeight, waitWeight } = problem;
  const opens = problem.open;
  const closes = problem.close.map((close) => close ?? Infinity);
  return {
    stateSize: STATE_LATE_STOPS + 1,
    start(state) {
      state.fill(0);
    },
    advance(state, from, to) {
      const leg = drive[from][to];
      const arrival = state[STATE_ETA] + service[from] + leg;
      let open = opens[to];
      let close = closes[to];
      const repeats = openings?.[to];
      if (repeats) {
        let index = 0;
        while (index < repeats.length - 1 && repeats[index].close < arrival)
          index++;
        ({ open, close } = repeats[index]);
      }
      const eta = arrival < open ? open : arrival;
      const late = eta > close ? eta - close : 0;
      state[STATE_ETA] = eta;
      state[STATE_COST] +=
        leg + waitWeight * (eta - arrival) + lateWeight * late;
      if (late > 0) state[STATE_LATE_STOPS]++;
    },
  };
}
