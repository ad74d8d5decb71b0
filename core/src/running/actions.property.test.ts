import fc from 'fast-check';
import { expect, it } from 'vitest';
import { completedRoutes, dailyTotals, tallyOf, totalsOf } from '../history';
import {
  ANY_TIME,
  between,
  BUILT_IN_VEHICLES,
  departureOf,
  findStop,
  pointOf,
  repeatedDaily,
  routeTotalsOf,
  statusOf,
} from '../model';
import { advance } from './actions';
import { currentDoor } from './door';
import { currentStop, isOpen } from './progress';
import { undo, undoStepOf } from './undo';
import { draftPlan, north, optimized, visitsOf } from '../planningFixtures';

const visit = fc
  .record({
    km: fc.oneof(fc.integer({ min: -40, max: 40 }), fc.constant(7)),
    serviceMin: fc.integer({ min: 0, max: 30 }),
    hours: fc.constantFrom(
      ANY_TIME,
      between(null, '09:00'),
      between('10:00', '14:00'),
      repeatedDaily(between('08:00', '12:00'))
    ),
  })
  .map(({ km, serviceMin, hours }) => ({
    ...north(km),
    serviceMin,
    hours,
  }));

const step = fc.record({
  kind: fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        'arrive',
        'deliver',
        'fail',
        'skip',
        'do-next',
        'retry'
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom('start', 'finish-early') }
  ),
  /** Null aims at the current stop. */
  target: fc.option(fc.nat(), { freq: 2 }),
  wholeDoor: fc.boolean(),
  minutes: fc.integer({ min: 0, max: 300 }),
});

const run = fc.record({
  sketch: fc.record({
    visits: fc.array(visit, { minLength: 1, maxLength: 7 }),
    returnToStart: fc.boolean(),
  }),
  steps: fc.array(step, { maxLength: 30, size: 'max' }),
});

const MOVES = {
  pending: ['arrived', 'delivered', 'failed', 'skipped'],
  arrived: ['delivered', 'failed'],
  delivered: [],
  failed: [],
  skipped: [],
};
const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);

async function drive({ sketch, steps }, check = () => {}) {
  let { plan, table } = await optimized(draftPlan(sketch));
  let clock = Date.parse(departureOf(plan));
  const closing = { kind: 'finish-early', target: null, minutes: 1 };
  for (const { kind, target, wholeDoor, minutes } of [
    { kind: 'start', target: null, minutes: 0 },
    ...steps,
    closing,
  ]) {
    clock += minutes * 60_000;
    const stop =
      target === null
        ? currentStop(plan)
        : plan.visits[target % plan.visits.length];
    const action = ['start', 'finish-early'].includes(kind)
      ? { kind }
      : {
          kind,
          stopId: stop?.id,
          alsoIds: wholeDoor ? currentDoor(plan).map(({ id }) => id) : [],
          reason: 'Closed',
        };
    const before = structuredClone(plan);
    const context = {
      vehicle: BUILT_IN_VEHICLES.car,
      table,
      now: new Date(clock).toISOString(),
    };
    const after = advance(plan, action, context);
    expect(plan).toEqual(before);
    check(plan, action, after, context);
    plan = after;
  }
  return plan;
}

it('keeps the state rules through any actions', async () => {
  await fc.assert(
    fc.asyncProperty(run, async (script) => {
      await drive(script, (before, action, after) => {
        if (statusOf(before) === 'completed' && action.kind !== 'retry')
          return expect(after).toBe(before);
        expect(statusOf(after)).toBe(
          visitsOf(after).some(isOpen) ? 'active' : 'completed'
        );
        expect(
          visitsOf(after)
            .map(
              ({ status }) => ({ pending: 'p', arrived: 'a' })[status] ?? 'd'
            )
            .join('')
        ).toMatch(/^d*a?p*$/);
        expect(after.visits).toHaveLength(before.visits.length);
        for (const old of visitsOf(before)) {
          const stop = visitsOf(after).find(({ id }) => id === old.id);
          expect(stop.number).toBe(old.number);
          if (action.kind === 'retry' && stop.status !== old.status) {
            expect(['failed', 'skipped']).toContain(old.status);
            expect(stop).toMatchObject({
              location: findStop(before, action.stopId).location,
              status: 'pending',
            });
            expect(after.record.events).toMatchObject(before.record.events);
            continue;
          }
          if (!isOpen(old)) expect(stop).toEqual(old);
          if (action.kind === 'finish-early' && isOpen(old))
            expect(stop.status).toBe('skipped');
          else
            expect([old.status, ...MOVES[old.status]]).toContain(stop.status);
          if (['delivered', 'failed'].includes(stop.status))
            expect(Date.parse(stop.arrival.at)).toBeLessThanOrEqual(
              Date.parse(stop.completedAt)
            );
        }
      });
    })
  );
});

it('undoes any action, from a step that has been stored as text', async () => {
  await fc.assert(
    fc.asyncProperty(run, async (script) => {
      await drive(script, (before, action, after, context) => {
        const step = JSON.stringify(undoStepOf(before, action, after));
        const { visits, record } = undo(after, JSON.parse(step), context);
        expect([visits, record]).toEqual([before.visits, before.record]);
      });
    }),
    { numRuns: 40 }
  );
});

it('gives History the sums over its routes, and each route the distance driven', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(run, { minLength: 1, maxLength: 4 }),
      async (scripts) => {
        const plans = await Promise.all(scripts.map((script) => drive(script)));
        const kmNorth = ({ lat }) =>
          (lat - north(0).lat) / (north(1).lat - north(0).lat);
        for (const plan of plans) {
          const { route, start, record } = plan;
          const path = [
            start,
            ...record.events
              .filter(({ arrival }) => arrival)
              .map(({ stopId }) => findStop(plan, stopId)),
            ...(route.returnToStart && !record.completion.isEarly
              ? [start]
              : []),
          ]
            .map(pointOf)
            .map(kmNorth);
          expect(routeTotalsOf(plan).km).toBeCloseTo(
            sum(path.slice(1).map((km, index) => Math.abs(km - path[index]))),
            2
          );
        }
        const rows = completedRoutes(
          plans.map((plan) => ({ route: plan.route, tally: tallyOf(plan) })),
          { from: null, to: null, tag: null }
        );
        const stops = plans.flatMap(visitsOf);
        const expected = {
          routes: plans.length,
          delivered: stops.filter((stop) => stop.status === 'delivered').length,
          failed: stops.filter((stop) => stop.status === 'failed').length,
          km: sum(plans.map((plan) => routeTotalsOf(plan).km)),
          drive: sum(plans.map((plan) => routeTotalsOf(plan).drive)),
        };
        const days = dailyTotals(rows, '2027-03-01', '2027-03-12');
        for (const [figure, value] of Object.entries(expected)) {
          expect(totalsOf(rows)[figure]).toBeCloseTo(value);
          expect(sum(days.map(({ totals }) => totals[figure]))).toBeCloseTo(
            value
          );
        }
      }
    ),
    { numRuns: 40 }
  );
});
