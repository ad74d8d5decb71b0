import {
  addStops,
  BUILT_IN_VEHICLES,
  defaultStopDetails,
  editRoute,
  editStop,
  pointOf,
  removeStop,
} from '../model';
import { type Progress, RoadTable } from '../travel';
import { describeFailure } from '../wording';
import { fetchRoads, optimizePlan } from './optimize';
import { describe, expect, test } from 'vitest';
import {
  draftPlan,
  type FakePorts,
  fakePorts,
  jobFor,
  north,
  optimized,
  testContext,
} from '../planningFixtures';

const context = testContext('new');
const line = (count: number) =>
  draftPlan({
    visits: Array.from({ length: count }, (_, index) =>
      north((index + 1) / 10)
    ),
  });

/** The pairs asked for since the last count. */
function takePairs(ports: FakePorts) {
  return ports.matrixCalls
    .splice(0)
    .reduce(
      (sum, call) => sum + call.sources!.length * call.targets!.length,
      0
    );
}

test('200 stops are fetched in blocks with real progress, and one more needs only its row and column', async () => {
  const ports = fakePorts();
  const plan = line(199);
  const fractions: number[] = [];
  const { table } = await fetchRoads(
    jobFor(plan, { onProgress: ({ fraction }) => fractions.push(fraction) }),
    ports
  );
  expect(ports.matrixCalls.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[1], fractions.pop()]).toEqual([0.25, 1]);
  expect(takePairs(ports)).toBe(200 * 200);

  const edited = editStop(
    removeStop(plan, plan.visits[5].id, context),
    plan.visits[9].id,
    { serviceMin: 9 },
    context
  );
  await fetchRoads(
    jobFor(editRoute(edited, { returnToStart: true }, context), { table }),
    ports
  );
  expect(takePairs(ports)).toBe(0);

  await fetchRoads(
    jobFor(
      addStops(
        plan,
        [{ ...defaultStopDetails(), address: '52.4, 13.4' }],
        context
      ).plan,
      { table }
    ),
    ports
  );
  expect(ports.matrixCalls).toHaveLength(2);
  expect(takePairs(ports)).toBe(201 + 200);
});

test('roads are fetched for the located stops while others wait for a pick', async () => {
  const ports = fakePorts();
  const plan = draftPlan({
    visits: [{}, { location: { status: 'ambiguous', suggestions: [] } }, {}],
  });
  expect((await fetchRoads(jobFor(plan), ports)).kind).toBe('ready');
  expect(takePairs(ports)).toBe(9);
});

test('a table survives packing, and damaged bytes give none', async () => {
  const { table } = await optimized(
    line(3),
    fakePorts({
      hourlyFactors: [1, 1.2],
      weatherFactor: 1.1,
      weather: { kind: 'fog', hours: 2 },
    })
  );
  const packed = table.encode();
  expect(RoadTable.decode(Uint8Array.from([0, ...packed]).subarray(1))).toEqual(
    table
  );
  expect([
    RoadTable.decode(packed.subarray(0, 100)),
    RoadTable.decode(new Uint8Array()),
  ]).toEqual([null, null]);
});

describe('a stored table', () => {
  const plan = line(3);

  test.each([
    ['another vehicle', { vehicle: BUILT_IN_VEHICLES.van }, 16],
    [
      'another departure',
      { plan: editRoute(plan, { departTime: '09:00' }, context) },
      16,
    ],
    [
      'other driver’s hours',
      { vehicle: { ...BUILT_IN_VEHICLES.car, hours: { kind: 'eu' as const } } },
      0,
    ],
  ])('after %s', async (_, change, pairs) => {
    const { table } = await optimized(plan);
    const ports = fakePorts();
    await fetchRoads(jobFor(plan, { table, ...change }), ports);
    expect(takePairs(ports)).toBe(pairs);
  });

  test.each([
    ['live', 'live', 14, 0],
    ['live', 'live', 16, 16],
    ['typical', 'typical', 16, 1],
    ['typical', 'live', 16, 1 + 16],
  ] as const)(
    'of %s traffic, when it is %s %s minutes later',
    async (before, traffic, minutes, pairs) => {
      const { table } = await optimized(plan, fakePorts({ traffic: before }));
      const ports = fakePorts({ traffic, weatherFactor: 1.1 });
      await ports.pause(minutes * 60_000);
      const report = (await optimized(plan, ports, { table })).plan.schedule;
      expect(takePairs(ports)).toBe(pairs);
      expect([report?.traffic, report?.weather?.factor]).toEqual([
        traffic,
        pairs > 0 ? 1.1 : undefined,
      ]);
    }
  );
});

describe('the server', () => {
  function failing(
    ports: FakePorts,
    fails: (call: number) => boolean,
    retryAfterMs: number | null
  ): FakePorts {
    let calls = 0;
    return {
      ...ports,
      getMatrix: (request) =>
        fails(++calls)
          ? Promise.reject(new Error('It is down.'))
          : ports.getMatrix(request),
      faultOf: () =>
        retryAfterMs
          ? { kind: 'busy', retryAfterMs }
          : { kind: 'no-connection' },
    };
  }

  test('is waited for while it is busy, but not for ever', async () => {
    const ports = failing(fakePorts(), (call) => call <= 2, 3000);
    const [began, steps] = [ports.now(), new Set<Progress['step']>()];
    await optimized(line(3), ports, {
      onProgress: ({ step }) => steps.add(step),
    });
    expect([ports.now() - began, ...steps]).toEqual([
      6000,
      'roads',
      'waiting',
      'ordering',
    ]);
    expect(
      (
        await optimizePlan(
          jobFor(line(3)),
          failing(fakePorts(), () => true, 3000)
        )
      ).kind
    ).toBe('no-connection');
  });

  test('failing halfway loses nothing that was fetched', async () => {
    const ports = fakePorts({ pairsPerCall: 2000 });
    const plan = line(99);
    const failed = await optimizePlan(
      jobFor(plan),
      failing(ports, (call) => call > 2, null)
    );
    expect(failed).toMatchObject({
      kind: 'no-connection',
      cause: 'It is down.',
    });
    await fetchRoads(jobFor(plan, { table: failed.table }), ports);
    expect(takePairs(ports)).toBe(100 * 100);
  });

  test('failing leaves a timed route its old table', async () => {
    const { plan, table } = await optimized(
      line(3),
      fakePorts({ traffic: 'live' })
    );
    const ports = failing(fakePorts(), () => true, null);
    await ports.pause(3_600_000);
    expect((await optimizePlan(jobFor(plan, { table }), ports)).table).toBe(
      table
    );
  });

  test('giving nonsense is a failure, not a route', async () => {
    const outcome = await optimizePlan(
      jobFor(line(3)),
      fakePorts({ road: () => ({ minutes: -1, km: NaN }) })
    );
    expect(outcome.kind).toBe('server-error');
  });
});

test.each(['roads', 'ordering'])(
  'cancelling during the %s step ends the job',
  async (when) => {
    const controller = new AbortController();
    const onProgress = ({ step }: Progress) =>
      step === when && controller.abort();
    expect(
      (
        await optimizePlan(
          jobFor(line(60), { signal: controller.signal, onProgress }),
          fakePorts()
        )
      ).kind
    ).toBe('cancelled');
  }
);

test('stops with a road problem are named, and the rest need no second fetch', async () => {
  const plan = line(4);
  const bad = plan.visits[2];
  const ports = fakePorts({
    problemAt: ({ lat }) => (lat === pointOf(bad).lat ? 'toll_only' : null),
  });
  const outcome = await optimizePlan(jobFor(plan), ports);
  if (outcome.kind !== 'road-problems') throw new Error(outcome.kind);
  expect(outcome.problems).toEqual([
    { stopId: bad.id, problem: { reason: 'toll_only' } },
  ]);
  expect(describeFailure(outcome, plan, 'km')).toBe(
    'Stop 3: Only a toll road leads here.\nFix the address, move the pin or remove the stop.'
  );
  takePairs(ports);
  await optimized(removeStop(plan, bad.id, context), ports, {
    table: outcome.table,
  });
  expect(takePairs(ports)).toBe(0);
});

test('stops across a sea are named', async () => {
  const plan = draftPlan({ visits: [north(5), north(900), north(910)] });
  const overseas = ({ lat }: { lat: number }) => lat > 55;
  const ports = fakePorts({
    road: (from, to) =>
      overseas(from) === overseas(to) ? { minutes: 5, km: 5 } : null,
  });
  expect(await optimizePlan(jobFor(plan), ports)).toMatchObject({
    kind: 'no-road',
    stopIds: [plan.visits[1].id, plan.visits[2].id],
  });
});

test('a stop that cannot be left goes last, or is named when the route must go on', async () => {
  const ports = fakePorts({
    road: (from) => (from.lat === north(5).lat ? null : { minutes: 5, km: 5 }),
  });
  expect(
    (await optimized(draftPlan({ visits: [{}, {}] }), ports)).plan.visits[1]
      .address
  ).toBe('Stop 1');
  const round = draftPlan({ visits: [{}, {}], returnToStart: true });
  expect(await optimizePlan(jobFor(round), ports)).toMatchObject({
    kind: 'no-road',
    stopIds: [round.visits[0].id],
  });
});
