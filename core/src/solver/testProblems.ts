import fc from 'fast-check';

import {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Timetable,
} from '../schedule';
import { createMeter } from './problem/price';
import {
  type Opening,
  type Pair,
  type Problem,
  type Solution,
  type Vehicle,
  type Visit,
} from './problem/types';
import { createRandom, pick } from './random';
import { createSearch, type SearchOptions } from './search/search';
import type { Steps } from './steps';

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

/** Runs steps to their end. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

type LineStop = number | (Partial<Visit> & { at: number });

/** Open routes along one road, with stops at these minutes from the start, which is also the depot. */
export function lineProblem(
  stops: LineStop[],
  vehicles: Vehicle[] = [{}]
): Problem {
  const visits = stops.map((stop) => ({
    service: 0,
    ...(typeof stop === 'number' ? { at: stop } : stop),
  }));
  const places = [0, ...visits.map((visit) => visit.at), null, 0];
  const drive = places.map((from) =>
    places.map((to) =>
      from === null || to === null ? 0 : 60 * Math.abs(to - from)
    )
  );
  return {
    visits,
    vehicles: vehicles.map((vehicle) => ({ drive, ...vehicle })),
    lateWeight: 10,
    waitWeight: 0.5,
  };
}

export const SOFT_FEATURES = [
  'fractions',
  'windows',
  'openings',
  'priority',
  'approaches',
  'rests',
] as const;
export const FEATURES = [
  ...SOFT_FEATURES,
  'noRoads',
  'placement',
  'doors',
  'loads',
  'pairs',
  'reloads',
  'running',
  'fleet',
  'evenDays',
] as const;

type Feature = (typeof FEATURES)[number];

/** Problems with any mix of features, on roads that need not be symmetric or obey the triangle inequality. */
export function anyProblem(
  leastVisits: number,
  mostVisits: number,
  features: readonly Feature[] = FEATURES
): fc.Arbitrary<Problem> {
  return fc
    .tuple(
      fc.integer({ min: leastVisits, max: mostVisits }),
      fc.subarray([...features]),
      fc.integer()
    )
    .map((recipe) =>
      Object.assign(drawProblem(...recipe), {
        [fc.toStringMethod]: () => JSON.stringify(recipe),
      })
    );
}

export function drawProblem(
  count: number,
  features: readonly Feature[],
  seed: number
): Problem {
  const random = createRandom(seed);
  const has = (feature: Feature, share = 1): boolean =>
    features.includes(feature) && random() < share;
  const upTo = (most: number): number =>
    has('fractions') ? random() * most : Math.floor(random() * most);
  const load = (): number[] => [1 + upTo(10), upTo(4), 1];
  const rank = (feature: Feature): number =>
    has(feature, 0.4) ? pick([-1, 1], random) : 0;
  const day = pick([200, 600], random) * (count + 1);
  const ending = pick(['open', 'round', 'fixed'], random);

  function openings(): Opening[] | undefined {
    const open = upTo(day) - day / 10;
    const close = open + upTo(day / 3);
    if (has('openings', 0.4))
      return [0, 1, 2].map((days) => ({
        open: open + (days * day) / 2,
        close: close + (days * day) / 2,
      }));
    if (!has('windows')) return undefined;
    return [
      {
        open: random() < 0.5 ? open : -Infinity,
        close: random() < 0.5 ? close : Infinity,
      },
    ];
  }

  const pairs: Pair[] = [];
  for (let to = 2; to <= count; to += 2)
    if (has('pairs', 0.4)) pairs.push({ from: to - 1, to, load: load() });
  const visits = Array.from({ length: count }, (_, index): Visit => {
    const node = index + 1;
    const isLoaded =
      has('loads') &&
      !pairs.some(({ from, to }) => from === node || to === node);
    return {
      service: upTo(300),
      openings: openings(),
      priority: rank('priority'),
      placement: rank('placement'),
      door: has('doors', 0.4) ? 1 + Math.floor(random() * node) : node,
      ...(isLoaded &&
        (random() < 0.3
          ? { collect: load() }
          : {
              drop: load(),
              goods: has('running')
                ? pick(['aboard', 'depot'] as const, random)
                : undefined,
            })),
    };
  });

  const points = Array.from({ length: count + 3 }, () => [
    random() * 900,
    random() * 900,
  ]);
  const doors = [
    0,
    ...visits.map((visit) => visit.door!),
    ending === 'round' ? 0 : count + 1,
    has('running') ? count + 2 : 0,
  ];

  function roads(): Vehicle {
    const ways = has('approaches') ? [0, 1] : [0];
    const barred = points.map((_, door) =>
      door > 0 && door <= count && has('noRoads', 0.1)
        ? [0, 1]
        : [ways.length > 1 ? pick([0, 1, 2, 2], random) : 2]
    );
    const turns = points.map(() =>
      ways.map(() => points.map(() => ways.map(() => upTo(120 * ways.length))))
    );
    const places = doors.flatMap((door, node) =>
      ways.map((way) => ({ door, way, node }))
    );
    const table = places.map((from) =>
      places.map((to) => {
        if (ending === 'open' && to.node === count + 1) return 0;
        if ([from, to].some(({ door, way }) => barred[door].includes(way)))
          return Infinity;
        if (from.door === to.door) return from.way === to.way ? 0 : 600;
        const [a, b] = [points[from.door], points[to.door]];
        return (
          Math.round(Math.hypot(a[0] - b[0], a[1] - b[1])) +
          turns[from.door][from.way][to.door][to.way]
        );
      })
    );
    return ways.length > 1 ? { approaches: table } : { drive: table };
  }

  const usualRoads = roads();
  const vehicles = Array.from(
    { length: has('fleet') ? pick([2, 3], random) : 1 },
    (): Vehicle => {
      const share = pick([0.3, 0.6, 1], random) * count;
      return {
        ...(random() < 0.7 ? usualRoads : roads()),
        capacity: has('loads')
          ? [10 + 5 * share, pick([4 + 2 * share, Infinity], random), 2 + share]
          : undefined,
        reload: has('reloads', 0.8) ? upTo(600) : undefined,
        reloadCost: 50,
        carried: has('running') ? load() : undefined,
      };
    }
  );
  const problem: Problem = {
    visits,
    vehicles,
    pairs,
    endOpenings: ending === 'fixed' ? openings() : undefined,
    lateWeight: 10,
    waitWeight: pick([0, 0.5], random),
    goal: has('evenDays') ? 'even-days' : 'least-driving',
  };
  if (has('rests'))
    for (const vehicle of vehicles)
      vehicle.timetable = withRests(problem, vehicle);
  return problem;
}

/** The fixed times, with a 10-minute rest after each 20 minutes at the wheel. */
function withRests(problem: Problem, vehicle: Vehicle): Timetable {
  const { timetable: fixed, drive } = createMeter(problem, vehicle);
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
      state[driven] += drive(from, to);
      fixed.advance(state, from, to);
    },
  };
}
