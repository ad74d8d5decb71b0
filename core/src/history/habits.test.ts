import { expect, it } from 'vitest';
import { BUILT_IN_VEHICLES } from '../model';
import { drivenBy, SLOW_DRIVER } from '../runningFixtures';
import { createRandom } from '../solver';
import { habitsOf, withLearnedPace } from './habits';

const { car } = BUILT_IN_VEHICLES;

async function learn(
  driver,
  { seed = 1, routes = 3, stops = 50, vehicle } = {}
) {
  const random = createRandom(seed);
  const plans = [];
  while (plans.length < routes)
    plans.push(
      await drivenBy({ ...SLOW_DRIVER, ...driver }, stops, random, vehicle)
    );
  return habitsOf(plans);
}

it.each([1, 2, 3])(
  'finds a driver 25%% slower within 5%% after three routes, seed %i',
  async (seed) => {
    const { pace, serviceMin } = await learn({}, { seed });
    expect(Math.abs(pace / 1.25 - 1)).toBeLessThanOrEqual(0.05);
    expect(serviceMin).toBe(3);
  }
);

it('does not count a pace twice once it is applied', async () => {
  const vehicle = withLearnedPace(car, { pace: 1.25 });
  expect((await learn({ noise: 0 }, { vehicle, stops: 20 })).pace).toBe(1.25);
});

it('learns from a driver who never taps Arrived', async () => {
  const { pace } = await learn({ skipsArrived: 1 }, { routes: 10 });
  expect(Math.abs(pace / 1.25 - 1)).toBeLessThanOrEqual(0.1);
});

it.each([
  ['one route', {}, { routes: 1 }],
  ['a few stops', {}, { stops: 6 }],
  [
    'routes tapped through at a desk',
    { pace: 0.02, service: 40 },
    { stops: 20 },
  ],
])('learns no pace from %s', async (_, driver, options) => {
  expect((await learn(driver, options)).pace).toBeNull();
});

it('leaves a pace that the user has set', () => {
  const vehicle = { ...car, pace: { ...car.pace, source: 'set' } };
  expect(withLearnedPace(vehicle, { pace: 1.25 })).toBe(vehicle);
});
