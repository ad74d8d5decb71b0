import fc from 'fast-check';

import { timetableOf } from './clock/fixedTimetable';
import type { Steps } from './context';
import {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Opening,
  type Problem,
  type Solution,
  type Timetable,
} from './problem';
import { createRandom, pick } from './random';
import { createSearch, type SearchOptions } from './search';

export function solve(
  problem: Problem,
  options: Partial<SearchOptions> = {}
): Solution {
  const search = createSearch(problem, {
    seed: 1,
    now: () => 0,
    budgetWork: 60,
    ...options,
  });
  while (!search.runSlice(16));
  return search.best();
}

/** Runs steps to their end, calling `onPause` between them. */
export function finish<Result>(
  steps: Steps<Result>,
  onPause?: () => void
): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    onPause?.();
  }
}

export function visitsOf(problem: Problem): number[] {
  return problem.service.map((_, node) => node).slice(1, -1);
}

export function* permutations(items: number[], fixed = 0): Generator<number[]> {
  if (fixed === items.length) yield items;
  for (let index = fixed; index < items.length; index++) {
    [items[fixed], items[index]] = [items[index], items[fixed]];
    yield* permutations(items, fixed + 1);
    [items[fixed], items[index]] = [items[index], items[fixed]];
  }
}

/** An open route along one road, with stops at these minutes from the start. */
export function lineProblem(
  minutes: number[],
  changes: Partial<Problem> = {}
): Problem {
  const places = [0, ...minutes];
  const zeros = [...places, 0].map(() => 0);
  return {
    drive: [
      ...places.map((from) => [
        ...places.map((to) => 60 * Math.abs(to - from)),
        0,
      ]),
      zeros,
    ],
    service: zeros,
    open: zeros,
    close: zeros.map(() => null),
    priority: zeros,
    lateWeight: 10,
    waitWeight: 0.5,
    ...changes,
  };
}

const FEATURES = [
  'fractions',
  'noRoads',
  'windows',
  'openings',
  'priority',
  'placement',
  'doors',
  'rests',
] as const;

/** Problems with any mix of features, on roads that need not be symmetric or obey the triangle inequality. */
export function anyProblem(
  leastVisits: number,
  mostVisits: number
): fc.Arbitrary<Problem> {
  return fc
    .record({
      visits: fc.integer({ min: leastVisits, max: mostVisits }),
      seed: fc.integer(),
      features: fc.subarray([...FEATURES]),
      ending: fc.constantFrom('open', 'round', 'fixed'),
      waitWeight: fc.constantFrom(0, 0.5),
    })
    .map(({ visits, seed, features, ending, waitWeight }) => {
      const random = createRandom(seed);
      const has = (feature: (typeof FEATURES)[number]): boolean =>
        features.includes(feature);
      const time = (most: number): number =>
        has('fractions') ? random() * most : Math.floor(random() * most);
      const perNode = <Value>(value: (node: number) => Value): Value[] =>
        Array.from({ length: visits + 2 }, (_, node) => value(node));
      const isVisit = (node: number): boolean => node > 0 && node <= visits;
      const day = pick([200, 600], random) * (visits + 1);

      const door = perNode((node) =>
        has('doors') && isVisit(node) && random() < 0.4
          ? 1 + Math.floor(random() * node)
          : node
      );
      const points = perNode(() => [random() * 900, random() * 900]);
      if (ending === 'round') points[visits + 1] = points[0];
      const drive = perNode((from) =>
        perNode((to) => {
          if (door[from] === door[to] || (ending === 'open' && to > visits))
            return 0;
          if (has('noRoads') && random() < 0.1) return 864_000;
          const [a, b] = [points[door[from]], points[door[to]]];
          return Math.round(Math.hypot(a[0] - b[0], a[1] - b[1])) + time(120);
        })
      );
      const windows = perNode((node): Opening[] => {
        const open = time(day) - day / 10;
        const close = open + time(day / 3);
        if (has('openings') && isVisit(node) && random() < 0.4) {
          return [0, 1, 2].map((days) => ({
            open: open + (days * day) / 2,
            close: close + (days * day) / 2,
          }));
        }
        if (!has('windows') || node === 0)
          return [{ open: 0, close: Infinity }];
        return [
          {
            open: random() < 0.5 ? open : Math.min(0, open),
            close: random() < 0.5 ? close : Infinity,
          },
        ];
      });
      const rank =
        (wanted: boolean) =>
        (node: number): number =>
          wanted && isVisit(node) ? pick([-1, 0, 0, 0, 1], random) : 0;
      const problem: Problem = {
        drive,
        service: perNode(() => time(300)),
        open: windows.map(([{ open }]) => open),
        close: windows.map(([{ close }]) => (close < Infinity ? close : null)),
        openings: windows.map((openings) =>
          openings.length > 1 ? openings : null
        ),
        priority: perNode(rank(has('priority'))),
        placement: perNode(rank(has('placement'))),
        door,
        lateWeight: 10,
        waitWeight,
      };
      return has('rests')
        ? { ...problem, timetable: withRests(problem) }
        : problem;
    });
}

/** The fixed times, with a 10-minute rest after each 20 minutes at the wheel. */
function withRests(problem: Problem): Timetable {
  const fixed = timetableOf(problem);
  const driven = STATE_LATE_STOPS + 1;
  return {
    stateSize: driven + 1,
    start: fixed.start,
    advance(state, from, to) {
      if (state[driven] >= 1200) {
        state[driven] = 0;
        state[STATE_ETA] += 600;
        state[STATE_COST] += problem.waitWeight * 600;
      }
      state[driven] += problem.drive[from][to];
      fixed.advance(state, from, to);
    },
  };
}
