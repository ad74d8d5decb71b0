import { expect, it } from 'vitest';

import { lineProblem } from '../testProblems';
import { groupByDoor } from './doors';

const atOneDoor = (visits, vehicles?) =>
  lineProblem(
    visits.map((visit) => ({ at: 1, door: 1, service: 300, ...visit })),
    vehicles
  );

it.each([
  ['no windows', [0, Infinity], [0, Infinity], true],
  ['the same window, however narrow', [600, 660], [600, 660], true],
  ['a window and none', [600, 660], [0, Infinity], true],
  ['a long overlap', [0, 3600], [1800, 7200], true],
  ['an overlap too short to serve both', [0, 3600], [3500, 7200], false],
  ['windows that only touch', [0, 3600], [3600, 7200], false],
  ['morning and afternoon', [0, 3600], [9000, Infinity], false],
])('two stops at a door with %s', (_, a, b, together) => {
  const problem = atOneDoor(
    [a, b].map(([open, close]) => ({ openings: [{ open, close }] }))
  );
  expect(groupByDoor(problem)).toEqual(together ? [[1, 2]] : [[1], [2]]);
});

it('lets go-first take a stop away from its door', () => {
  expect(groupByDoor(atOneDoor([{}, { placement: -1 }, {}]))).toEqual([
    [1, 3],
    [2],
  ]);
});

it('parts loads that no vehicle takes at once, and unloads before it collects', () => {
  const visits = [{ collect: [8] }, { drop: [6] }, { drop: [6] }];
  expect(groupByDoor(atOneDoor(visits, [{ capacity: [10] }]))).toEqual([
    [2, 1],
    [3],
  ]);
});

it('parts goods that are aboard from goods at the depot', () => {
  expect(
    groupByDoor(atOneDoor([{ goods: 'aboard' }, { goods: 'depot' }, {}]))
  ).toEqual([[1, 3], [2]]);
});

it('frees collections from goods aboard when one trip cannot take them all', () => {
  const door = (door) => [
    { door, drop: [2], goods: 'aboard' },
    { door, collect: [7] },
  ];
  const groupsWith = (capacity) =>
    groupByDoor(atOneDoor([...door(1), ...door(2)], [{ capacity }]));
  expect(groupsWith([14])).toHaveLength(2);
  expect(groupsWith([13])).toHaveLength(4);
});
