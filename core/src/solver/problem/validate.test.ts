import { expect, it } from 'vitest';

import { createSearch } from '../index';
import { lineProblem, solve } from '../testProblems';

it.each([
  ['no stops', [], 0],
  ['one stop', [3], 180],
  ['200 stops in one place', Array(200).fill(2), 120],
  ['200 stops at one door', Array(200).fill({ at: 2, door: 1 }), 120],
])('solves %s', (_, stops, cost) => {
  expect(solve(lineProblem(stops))).toMatchObject({ cost, unplaced: [] });
});

const sound = lineProblem([1, 2]);
const [{ drive }] = sound.vehicles;
const withVehicle = (change) => ({ vehicles: [{ drive, ...change }] });
const withDrive = (time) =>
  withVehicle({ drive: drive.with(1, [60, 0, time, 0, 60]) });
const withVisit = (change) => ({
  visits: [{ service: 0, ...change }, { service: 0 }],
});
const withWindow = (open, close) => withVisit({ openings: [{ open, close }] });

it.each([
  ['missing_time', withDrive(null)],
  ['missing_time', withDrive(NaN)],
  ['missing_time', withDrive('60')],
  ['missing_time', withVisit({ service: undefined })],
  ['negative_time', withDrive(-1)],
  ['negative_time', withVisit({ service: -1 })],
  ['negative_time', withVehicle({ reload: -1 })],
  ['huge_time', withVisit({ service: Number.MAX_VALUE })],
  ['huge_time', withWindow(Number.MAX_VALUE, Infinity)],
  ['huge_time', withWindow(0, -Infinity)],
  ['wrong_size', withVehicle({ drive: drive.with(2, [0]) })],
  ['wrong_size', withVehicle({ approaches: drive })],
  ['wrong_size', { vehicles: [] }],
  ['bad_window', withWindow(60, 30)],
  ['bad_window', withVisit({ openings: [] })],
  ['bad_value', withVisit({ priority: 2 })],
  ['bad_value', withVisit({ drop: [-1] })],
  ['bad_value', withVisit({ collect: [1, 1, 1, 1] })],
  ['bad_value', withVehicle({ capacity: [NaN] })],
  ['bad_value', withVehicle({ pace: 0 })],
  ['bad_value', { pairs: [{ from: 1, to: 1, load: [] }] }],
  ['bad_value', { pairs: [{ from: 1, to: 3, load: [] }] }],
  ['bad_value', { lateWeight: -1 }],
  ['bad_value', { waitWeight: Number.MAX_VALUE }],
  ['too_many_stops', lineProblem(Array(201).fill(1))],
])('refuses %s (%#)', (fault, change) => {
  expect(() => solve({ ...sound, ...change })).toThrow(
    expect.objectContaining({ fault })
  );
});

it('refuses a bad drive time again at every later call', () => {
  const search = createSearch(
    { ...sound, ...withDrive(-1) },
    { seed: 1, now: () => 0 }
  );
  for (const call of [
    () => search.runSlice(16),
    () => search.runSlice(16),
    () => search.best(),
  ])
    expect(call).toThrow('The drive from node 1 to node 2 is negative');
});
