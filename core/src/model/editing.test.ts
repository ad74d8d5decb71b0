import { describe, expect, test } from 'vitest';
import { draftPlan, optimized, testContext } from '../planningFixtures';
import {
  addStops,
  createPlan,
  editRoute,
  editStop,
  markRoadProblems,
  moveStop,
  removeStop,
  setEnd,
  setStart,
} from './editing';
import { between } from './hours';
import { locatedAt, pointOf } from './location';
import { hasEstimatedLegs, type Plan, statusOf } from './plan';
import { optimizeBlocker } from './readiness';
import { overflowPlans } from './repeat';
import { departureOf, destinationOf, stopsOf } from './route';
import { defaultStopDetails } from './stops';
import { driven } from '../runningFixtures';

const context = { ...testContext('new'), now: '2027-03-01T13:00:00.000Z' };
const stop = (address: string) => ({ ...defaultStopDetails(), address });
const addresses = (count: number) =>
  Array.from({ length: count }, (_, index) => stop(`${index + 1} Oak Street`));
const three = () => draftPlan({ visits: [{}, {}, {}] });

test('the departure is local to the start once that is located', () => {
  const plan = createPlan(
    {
      name: 'A',
      date: '2027-03-02',
      departTime: '08:00',
      vehicleProfileId: 'car',
    },
    context
  );
  expect(departureOf(plan)).toBe('2027-03-02T08:00:00+00:00');
  expect(
    departureOf(setStart(plan, { address: '41.88, -87.63' }, context))
  ).toBe('2027-03-02T08:00:00-06:00');
});

test('stops past the 200th are handed back, and can make further routes', () => {
  const full = addStops(
    draftPlan({ returnToStart: true }),
    addresses(195),
    context
  ).plan;
  const { plan, added, dropped } = addStops(full, addresses(210), context);
  expect([plan.visits.length, added.length, dropped.length]).toEqual([
    200, 5, 205,
  ]);
  const more = overflowPlans(plan, dropped, context);
  expect(
    more.map(({ route, start, visits }) => [
      route.name,
      route.returnToStart,
      pointOf(start).lat,
      visits.length,
      visits[0].address,
    ])
  ).toEqual([
    ['Tuesday (2)', true, 52.52, 200, '6 Oak Street'],
    ['Tuesday (3)', true, 52.52, 5, '206 Oak Street'],
  ]);
});

test('coordinates need no geocoding, and text does', () => {
  const inputs = [
    stop('39.42, -76.78'),
    { ...stop('Gate 4'), location: locatedAt({ lat: 1, lon: 2 }) },
    stop('12 Oak Street'),
    stop('95.1, 10'),
  ];
  expect(
    addStops(draftPlan(), inputs, context).added.map((added) => [
      added.location.status,
      pointOf(added)?.lat ?? null,
    ])
  ).toEqual([
    ['ok', 39.42],
    ['ok', 1],
    ['pending', null],
    ['pending', null],
  ]);
});

test('a new address loses its location, and other edits keep it', () => {
  const plan = three();
  const { id, location } = plan.visits[0];
  expect(
    editStop(plan, id, { address: 'Elsewhere' }, context).visits[0]
  ).toMatchObject({ location: { status: 'pending' } });
  expect(
    editStop(plan, id, { note: 'Ring twice' }, context).visits[0]
  ).toMatchObject({ location });
});

test('an end address and returning to the start exclude each other, and the address is kept', () => {
  const ended = setEnd(
    draftPlan({ returnToStart: true }),
    { address: 'Yard' },
    context
  );
  expect(destinationOf(ended).address).toBe('Yard');
  const round = editRoute(ended, { returnToStart: true }, context);
  expect(stopsOf(round)).toEqual([destinationOf(round)]);
  expect(
    destinationOf(editRoute(round, { returnToStart: false }, context))
  ).toBe(ended.end);
});

test('an edit keeps the other stops identical, and an empty edit the plan', () => {
  const plan = three();
  const edited = editStop(plan, plan.visits[1].id, { tags: ['cold'] }, context);
  expect(
    edited.visits.map((visit, index) => visit === plan.visits[index])
  ).toEqual([true, false, true]);
  expect(editStop(edited, plan.visits[1].id, { tags: ['cold'] }, context)).toBe(
    edited
  );
  expect(editRoute(plan, { date: plan.route.date }, context)).toBe(plan);
});

describe('an optimized route', () => {
  const edits: [string, (plan: Plan) => Plan][] = [
    [
      'a stop edit',
      (plan) => editStop(plan, plan.visits[0].id, { note: 'x' }, context),
    ],
    ['a new stop', (plan) => addStops(plan, addresses(1), context).plan],
    ['a removal', (plan) => removeStop(plan, plan.visits[2].id, context)],
    [
      'a move in the editor',
      (plan) => moveStop(plan, plan.visits[2].id, 1, context),
    ],
    [
      'a pin',
      (plan) =>
        editStop(
          plan,
          plan.visits[0].id,
          { location: locatedAt({ lat: 52, lon: 13 }) },
          context
        ),
    ],
    [
      'a new vehicle',
      (plan) => editRoute(plan, { vehicleProfileId: 'van' }, context),
    ],
    [
      'a new departure',
      (plan) => editRoute(plan, { departTime: '09:00' }, context),
    ],
  ];

  test.each(edits)(
    'returns to draft on %s, unless it has started',
    async (_, edit) => {
      const { plan, table } = await optimized(three());
      expect(edit(plan)).toMatchObject({
        schedule: null,
        route: { updatedAt: context.now },
      });
      expect(edit(plan).visits[0].id).toBe(plan.visits[0].id);
      expect(statusOf(edit(driven({ plan, table }, 0)))).toBe('active');
    }
  );

  test('keeps its status when renamed', async () => {
    const { plan } = await optimized(three());
    expect(editRoute(plan, { name: 'North' }, context)).toMatchObject({
      route: { name: 'North' },
      schedule: plan.schedule,
    });
  });
});

test.each([
  [{ hours: between(null, '08:01') }, true],
  [{ serviceMin: 40 }, true],
  [{ location: locatedAt({ lat: 52.6, lon: 13.5 }) }, true],
  [{ note: 'Ring twice' }, false],
])('on a started route, %o needs new times: %s', async (changes, isStale) => {
  const started = driven(await optimized(three()), 0);
  const edited = editStop(started, started.visits[1].id, changes, context);
  expect(hasEstimatedLegs(edited)).toBe(isStale);
});

test('a road problem goes with a new pin or vehicle', () => {
  const draft = three();
  const { id } = draft.visits[0];
  const plan = markRoadProblems(draft, [
    { stopId: id, problem: { reason: 'cut_off' } },
  ]);
  expect(plan.visits[0].location.roadProblem.reason).toBe('cut_off');
  expect(
    editStop(plan, id, { location: locatedAt({ lat: 52, lon: 13 }) }, context)
      .visits[0].location.roadProblem
  ).toBeUndefined();
  expect(
    editRoute(plan, { vehicleProfileId: 'van' }, context).visits[0].location
      .roadProblem
  ).toBeUndefined();
});

test('Optimize is blocked by the first stop that needs the user', () => {
  const unresolved = { location: undefined };
  const plan = draftPlan({
    visits: [{}, unresolved, { location: { status: 'failed' } }],
  });
  expect(optimizeBlocker(plan)).toEqual({
    reason: 'failed',
    stopId: plan.visits[2].id,
    message: '1 address was not found',
  });
  expect(optimizeBlocker(draftPlan())?.reason).toBe('no-stops');
  expect(
    optimizeBlocker(setStart(three(), { address: '' }, context))?.reason
  ).toBe('no-start');
  expect(optimizeBlocker(three())).toBeNull();
});
