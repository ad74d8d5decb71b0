import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  draftPlan,
  visitsOf,
  fakePorts,
  jobFor,
  north,
  optimized,
  type PlanSketch,
  testContext,
} from '../planningFixtures';
import {
  between,
  BUILT_IN_VEHICLES,
  departureOf,
  editRoute,
  type Plan,
} from '../model';
import { offersFor, treatWindowsAsOpeningHours } from './offers';
import { followOn, movedFinishOf } from './sequel';
import { splitPlan } from './split';

const context = testContext('new');
const truck = (kind) => ({ ...BUILT_IN_VEHICLES.truck, hours: { kind } });
const place = ({ lat }) => Math.round((lat - north(0).lat) * 111.195);

/** Stops lie 1 km apart in one zone, and only the road to the next is quick. */
function haul(legHours: number[], legKm: number, sketch: PlanSketch = {}) {
  const plan = draftPlan({
    date: '2027-03-01',
    departTime: '06:00',
    ...sketch,
    visits: legHours.map((_, index) => ({
      ...north(index + 1),
      serviceMin: 30,
      ...sketch.visits?.[index],
    })),
  });
  const ports = fakePorts({
    road: (from, to) => ({
      minutes:
        place(to) === place(from) + 1 ? legHours[place(from)] * 60 : 600_000,
      km: legKm,
    }),
  });
  return { plan, ports };
}

async function split({ plan, ports }, vehicle): Promise<Plan[]> {
  const job = jobFor(plan, { vehicle, searchWork: 5 });
  const outcome = await splitPlan({ ...job, newId: context.newId }, ports);
  if (outcome.kind !== 'split') throw new Error(outcome.kind);
  return outcome.plans;
}

const timesOf = (plan: Plan) =>
  visitsOf(plan).map(({ eta, leg }) => [eta, leg!.rests]);

test.each(['eu', 'us'])(
  'under %s rules, the parts have the rests and ETAs of an unbroken route',
  (kind) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 50 }), {
          minLength: 3,
          maxLength: 6,
        }),
        fc.integer({ min: 1, max: 7 }),
        async (legHours, day) => {
          const sketch = { date: `2027-03-0${day}` };
          const vehicle = truck(kind);
          const parts = await split(haul(legHours, 4000, sketch), vehicle);
          const { plan, ports } = haul(legHours, 1, sketch);
          const whole = await optimized(plan, ports, {
            vehicle,
            searchWork: 5,
          });
          expect(parts.length).toBeGreaterThan(1);
          expect(parts.flatMap(timesOf)).toEqual(timesOf(whole.plan));
        }
      ),
      { numRuns: 10 }
    )
);

test('a part follows the one before it when that comes to end later', async () => {
  const { plan, ports } = haul([50, 10], 6000);
  const [first, second] = await split({ plan, ports }, truck('none'));
  expect(movedFinishOf(first, second)).toBeNull();

  const vehicle = truck('eu');
  const rested = (await optimized(first, ports, { vehicle })).plan;
  expect(movedFinishOf(rested, second)).toBe('2027-03-05T20:00:00+01:00');
  const moved = followOn(second, rested, context);
  expect(departureOf(moved)).toBe('2027-03-05T20:00:00+01:00');
  expect(movedFinishOf(rested, moved)).toBeNull();
  const visits = visitsOf((await optimized(moved, ports, { vehicle })).plan);
  expect(visits[0].leg!.rests.map(({ kind }) => kind)).toContain('weekly');
});

test('a part that is moved to the first day has a rested driver', async () => {
  const { plan, ports } = haul([50, 4], 6000);
  const vehicle = truck('eu');
  const [, second] = await split({ plan, ports }, vehicle);
  const moved = editRoute(
    second,
    { date: '2027-03-01', departTime: '06:00' },
    context
  );
  expect(timesOf((await optimized(moved, ports, { vehicle })).plan)).toEqual([
    ['2027-03-01T10:00:00+01:00', []],
  ]);
});

test('a later part is offered opening hours for the windows that the split dated', async () => {
  const hours = { hours: between('09:00', '17:00') };
  const visits = [
    {},
    {},
    hours,
    { hours: { ...hours.hours, date: '2027-03-09' } },
  ];
  const vehicle = truck('none');
  const [, second] = await split(
    haul([20, 20, 1, 1], 4000, { visits }),
    vehicle
  );
  expect(offersFor(second, vehicle).openingHours).toBe(true);
  expect(treatWindowsAsOpeningHours(second, context).visits).toMatchObject([
    { hours: { kind: 'weekly' } },
    { hours: { date: '2027-03-09' } },
  ]);
});
