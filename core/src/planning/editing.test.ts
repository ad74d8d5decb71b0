import { describe, expect, test } from 'vitest';
import { draftPlan, optimized, testContext } from '../planningFixtures';
import {
  addStops,
  createPlan,
  defaultStopDetails,
  editRoute,
  editStop,
  hasEstimatedLegs,
  locatedAt,
  markRoadProblems,
  moveStop,
  optimizeBlocker,
  overflowPlans,
  removeStop,
  setEnd,
  setStart,
  setStopLocation,
  type Plan,
} from '.';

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
  expect(plan.route.departAt).toBe('2027-03-02T08:00:00+00:00');
  expect(
    setStart(plan, { address: '41.88, -87.63' }, context).route.departAt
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
      start.lat,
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
    { ...stop('Gate 4'), lat: 1, lon: 2 },
    stop('12 Oak Street'),
    stop('95.1, 10'),
  ];
  expect(
    addStops(draftPlan(), inputs, context).added.map((added) => [
      added.geocodeStatus,
      added.lat,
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
  const { id, lat } = plan.visits[0];
  expect(
    editStop(plan, id, { address: 'Elsewhere' }, context).visits[0]
  ).toMatchObject({ lat: null, geocodeStatus: 'pending' });
  expect(
    editStop(plan, id, { note: 'Ring twice' }, context).visits[0]
  ).toMatchObject({ lat, geocodeStatus: 'ok' });
});

test('an end address and returning to the start exclude each other', () => {
  const ended = setEnd(
    draftPlan({ returnToStart: true }),
    { address: 'Yard' },
    context
  );
  expect(ended.route).toMatchObject({
    returnToStart: false,
    endStopId: ended.end?.id,
  });
  expect(editRoute(ended, { returnToStart: true }, context)).toMatchObject({
    end: null,
    route: { endStopId: null },
  });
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
        setStopLocation(
          plan,
          plan.visits[0].id,
          locatedAt({ lat: 52, lon: 13 }),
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
      const { plan } = await optimized(three());
      expect(edit(plan).route).toMatchObject({
        status: 'draft',
        totalKm: 0,
        finishAt: null,
        updatedAt: context.now,
      });
      expect(edit(plan).visits[0].id).toBe(plan.visits[0].id);
      expect(
        edit({ ...plan, route: { ...plan.route, status: 'active' } }).route
          .status
      ).toBe('active');
    }
  );

  test('keeps its status when renamed', async () => {
    const { plan } = await optimized(three());
    expect(editRoute(plan, { name: 'North' }, context).route).toMatchObject({
      name: 'North',
      status: 'optimized',
      totalKm: 15,
    });
  });
});

test.each([
  [{ windowEnd: '08:01' }, true],
  [{ serviceMin: 40 }, true],
  [{ lat: 52.6, lon: 13.5 }, true],
  [{ note: 'Ring twice' }, false],
])('on a started route, %o needs new times: %s', async (changes, isStale) => {
  const { plan } = await optimized(three());
  const started = { ...plan, route: { ...plan.route, status: 'active' } };
  const edited = editStop(started, plan.visits[1].id, changes, context);
  expect(hasEstimatedLegs(edited)).toBe(isStale);
});

test('a road problem goes with a new pin or vehicle', () => {
  const draft = three();
  const { id } = draft.visits[0];
  const plan = markRoadProblems(draft, [{ stopId: id, reason: 'cut_off' }]);
  expect(plan.visits[0].roadProblem).toBe('cut_off');
  expect(
    setStopLocation(plan, id, locatedAt({ lat: 52, lon: 13 }), context)
      .visits[0].roadProblem
  ).toBeNull();
  expect(
    editRoute(plan, { vehicleProfileId: 'van' }, context).visits[0].roadProblem
  ).toBeNull();
});

test('Optimize is blocked by the first stop that needs the user', () => {
  const unresolved = { lat: null, lon: null };
  const plan = draftPlan({
    visits: [{}, unresolved, { ...unresolved, geocodeStatus: 'failed' }],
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
