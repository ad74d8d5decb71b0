import { describe, expect, it } from 'vitest';

import { checkSolution, evaluateOrder } from './index';
import { lineProblem } from './testProblems';

describe('the cost of an order', () => {
  it('is driving, half the waiting, ten times the lateness, and priority', () => {
    const problem = lineProblem([10, 20, 30], {
      service: [0, 300, 300, 300, 0],
      open: [0, 900, 0, 0, 0],
      close: [null, null, 1700, 2700, null],
      priority: [0, -1, 1, 1, 0],
    });
    // Stop 1 waits 300, stop 2 is 100 late, and stop 3 is reached just as it closes.
    expect(evaluateOrder(problem, [1, 2, 3])).toEqual({
      order: [1, 2, 3],
      cost: 1800 + 150 + 1000 + (900 + 450 + 900),
      lateStops: 1,
    });
  });

  it('waits for the next opening, and is late only after the last', () => {
    const openings = [
      null,
      [
        { open: 0, close: 500 },
        { open: 1000, close: 1500 },
      ],
      null,
    ];
    expect(evaluateOrder(lineProblem([10], { openings }), [1])).toMatchObject({
      cost: 600 + 200,
      lateStops: 0,
    });
    expect(evaluateOrder(lineProblem([30], { openings }), [1])).toMatchObject({
      cost: 1800 + 3000,
      lateStops: 1,
    });
  });
});

describe('the checker', () => {
  const problem = lineProblem([1, 1, 2, 3], {
    door: [0, 1, 1, 2, 3, 4],
    placement: [0, 0, 0, 0, 1, 0],
  });
  const sound = { order: [1, 2, 3, 4], cost: 180, lateStops: 0 };

  it('passes a sound result', () => {
    expect(() => checkSolution(problem, sound)).not.toThrow();
  });

  it.each([
    ['not_every_stop_once', { order: [1, 2, 3] }],
    ['not_every_stop_once', { order: [1, 2, 3, 3] }],
    ['not_every_stop_once', { order: [1, 2, 3, 5] }],
    ['placement_broken', { order: [1, 2, 4, 3] }],
    ['door_split', { order: [1, 3, 2, 4] }],
    ['wrong_cost', { cost: 179 }],
    ['wrong_cost', { cost: NaN }],
    ['wrong_cost', { lateStops: 1 }],
  ])('refuses %s (%#)', (fault, change) => {
    expect(() => checkSolution(problem, { ...sound, ...change })).toThrow(
      expect.objectContaining({ fault })
    );
  });
});
