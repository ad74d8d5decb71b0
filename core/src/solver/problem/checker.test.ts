import { describe, expect, it } from 'vitest';

import { checkSolution, evaluateRoutes, findBrokenRule } from '../index';
import { lineProblem } from '../testProblems';

describe('the cost', () => {
  it('adds driving, half the waiting, ten times the lateness and priority', () => {
    const problem = lineProblem([
      {
        at: 10,
        service: 300,
        openings: [{ open: 1000, close: 2000 }],
        priority: -1,
      },
      { at: 20, openings: [{ open: 0, close: 1800 }] },
    ]);
    expect(evaluateRoutes(problem, [[1, 2]])).toEqual({
      routes: [[1, 2]],
      unplaced: [],
      cost: 1200 + 400 / 2 + 10 * 100 + 900,
      lateStops: 1,
    });
  });

  it.each([
    [5, 300, 0],
    [6, 360 + 540 / 2, 0],
    [21, 1260 + 10 * 60, 1],
  ])(
    'takes the first opening that has not closed after %i minutes',
    (at, cost, lateStops) => {
      const openings = [
        { open: 0, close: 300 },
        { open: 900, close: 1200 },
      ];
      expect(
        evaluateRoutes(lineProblem([{ at, openings }]), [[1]])
      ).toMatchObject({ cost, lateStops });
    }
  );

  it('of even days charges each vehicle for the longest', () => {
    const problem = lineProblem([{ at: 10, service: 100 }, 5], [{}, {}, {}]);
    expect(
      evaluateRoutes({ ...problem, goal: 'even-days' }, [[1], [2], []]).cost
    ).toBe(900 + 3 * 700);
  });

  it('leaves a stop in the direction in which it was reached', () => {
    const approaches = Array.from({ length: 6 }, () => Array(6).fill(Infinity));
    [approaches[0][2], approaches[2][4]] = [10, 500];
    [approaches[0][3], approaches[3][4]] = [100, 20];
    expect(
      evaluateRoutes({ ...lineProblem([1]), vehicles: [{ approaches }] }, [[1]])
        .cost
    ).toBe(120);
  });
});

describe('the hard rules', () => {
  const van = { capacity: [10, 2], reload: 600 };
  const RELOAD = 5;

  it.each([
    ['stop_repeated', [], [1, 2, 1], [1, 2]],
    ['wrong_routes', [], [1, 4], [1]],
    [
      'placement_broken',
      [{}, { placement: -1 }],
      [1, RELOAD, 2],
      [2, RELOAD, 1],
    ],
    ['door_split', [{ door: 7 }, {}, { door: 7 }], [1, 2, 3], [3, 1, 2]],
    ['over_capacity', [{ drop: [6] }, { drop: [5] }], [1, 2], [1, RELOAD, 2]],
    [
      'over_capacity',
      [{ drop: [1, 2] }, { drop: [1, 1] }],
      [1, 2],
      [1, RELOAD, 2],
    ],
    ['over_capacity', [{ collect: [6] }, { drop: [5] }], [1, 2], [2, 1]],
    ['goods_not_aboard', [{ goods: 'aboard' }], [RELOAD, 1], [1]],
    ['goods_not_aboard', [{ goods: 'depot' }], [1], [RELOAD, 1]],
  ])('find %s (%#)', (fault, visits, broken, sound) => {
    const problem = lineProblem(
      [0, 1, 2].map((at) => ({ at, ...visits[at] })),
      [van]
    );
    expect(findBrokenRule(problem, [broken])?.fault).toBe(fault);
    expect(findBrokenRule(problem, [sound])).toBeNull();
  });

  it.each([
    [[[1, 3, 2], []], 'over_capacity'],
    [[[2, 1], []], 'pair_broken'],
    [[[1], [2]], 'pair_broken'],
    [[[1, RELOAD, 2], []], 'pair_broken'],
    [[[], [RELOAD, 3]], 'reload_not_allowed'],
    [[[3, 1, 2], []], undefined],
  ])('judge a pair in %j', (routes, fault) => {
    const problem = {
      ...lineProblem([1, 2, { at: 3, drop: [5] }], [van, {}]),
      pairs: [{ from: 1, to: 2, load: [6] }],
    };
    expect(findBrokenRule(problem, routes)?.fault).toBe(fault);
  });

  it('count what is carried until the reload', () => {
    const problem = lineProblem(
      [{ at: 1, collect: [5] }, 2, 3],
      [{ ...van, carried: [6] }]
    );
    expect(findBrokenRule(problem, [[1]])).toMatchObject({
      fault: 'over_capacity',
      nodes: [1],
    });
    expect(findBrokenRule(problem, [[RELOAD, 1]])).toBeNull();
  });

  it('let decimal loads fill a vehicle exactly', () => {
    const problem = lineProblem(
      [0.1, 0.2].map((amount) => ({ at: 1, drop: [amount] })),
      [{ capacity: [0.3] }]
    );
    expect(findBrokenRule(problem, [[1, 2]])).toBeNull();
  });
});

it.each([
  ['stop_lost', { routes: [[1]], cost: 60 }],
  ['wrong_cost', { cost: 119 }],
  ['wrong_cost', { lateStops: 1 }],
])('the checker refuses %s', (fault, change) => {
  const solution = {
    routes: [[1, 2]],
    unplaced: [],
    cost: 120,
    lateStops: 0,
    ...change,
  };
  expect(() => checkSolution(lineProblem([1, 2]), solution)).toThrow(
    expect.objectContaining({ fault })
  );
});
