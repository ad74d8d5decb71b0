import { expect, test, vi } from 'vitest';
import { FairQueue } from '../FairQueue';
import { WeightStore } from './WeightStore';

vi.mock('./search/weights', () => ({
  allocateWeights: () => ({ steps: 0 }),
  weightBytes: () => 1,
}));
vi.mock('./hours', () => ({ hoursInForce: () => [] }));

// The roads, four cells, and what lies between them.
const ALL_STEPS = 6;
const GRAPH = { order: { cells: [0, 1, 1, 2, 2, 3, 3, 4], rankOf: [] } };

function open() {
  const vehicles = new Map();
  const steps = { car: 0, truck: 0 };
  async function run(task, weights, about) {
    await new Promise(setImmediate);
    if (task === 'match') return {};
    if (task === 'weighRoads') vehicles.set(weights, about.vehicle.type);
    weights.steps++;
    steps[vehicles.get(weights)]++;
  }
  const store = new WeightStore(GRAPH, new FairQueue([{ run }, { run }]));
  const ask = (type, isWarmUp = false) =>
    store
      .use(
        {
          vehicle: { type },
          client: '',
          signal: new AbortController().signal,
          reports: [],
          isWarmUp,
        },
        async (weights) => weights.steps
      )
      .catch(() => 'dropped');
  return { ask, steps };
}

test('a warm-up gives way to another vehicle, and its half-made weights are never used', async () => {
  const { ask, steps } = open();
  expect(await Promise.all([ask('car', true), ask('truck')])).toEqual([
    'dropped',
    ALL_STEPS,
  ]);
  expect(steps.car).toBe(1);
  expect(await ask('car')).toBe(ALL_STEPS);
});

test('a warm-up goes on once a caller waits for the same weights', async () => {
  const { ask, steps } = open();
  expect(
    await Promise.all([ask('car', true), ask('car'), ask('truck')])
  ).toEqual([ALL_STEPS, ALL_STEPS, ALL_STEPS]);
  expect(steps).toEqual({ car: ALL_STEPS, truck: ALL_STEPS });
});
