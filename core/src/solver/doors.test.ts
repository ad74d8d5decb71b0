import { expect, it } from 'vitest';

import { groupByDoor } from './doors';
import { lineProblem } from './testProblems';

it.each([
  ['no windows', [0, null], [0, null], true],
  ['the same window, however narrow', [600, 660], [600, 660], true],
  ['a window and none', [600, 660], [0, null], true],
  ['a long overlap', [0, 3600], [1800, 7200], true],
  ['an overlap too short to serve both', [0, 3600], [3500, 7200], false],
  ['windows that only touch', [0, 3600], [3600, 7200], false],
  ['morning and afternoon', [0, 3600], [9000, null], false],
])('two stops at a door with %s', (_, a, b, together) => {
  const problem = lineProblem([1, 1], {
    door: [0, 1, 1, 2],
    service: [0, 300, 300, 0],
    open: [0, a[0], b[0], 0],
    close: [null, a[1], b[1], null],
  });
  expect(groupByDoor(problem)).toEqual(together ? [[1, 2]] : [[1], [2]]);
});

it('lets go-first take a stop away from its door', () => {
  const problem = lineProblem([1, 1, 1], {
    door: [0, 1, 1, 1, 2],
    placement: [0, 0, -1, 0, 0],
  });
  expect(groupByDoor(problem)).toEqual([[1, 3], [2]]);
});
