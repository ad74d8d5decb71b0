import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addStops,
  defaultStopDetails,
  locatedAt,
  NO_LOAD,
  stateOf,
  sumOf,
} from '../model';
import { insertStops, optimizePlan } from '../planning';
import { fakePorts, jobFor, north, testContext } from '../planningFixtures';
import { runOf } from '../runningFixtures';
import { advance } from './actions';
import { firstWithoutRoom, loadingList } from './loading';
import { currentStop, originOf } from './progress';
import { weighReordering } from './reoptimizing';

const capacity = { weightKg: 100, volumeM3: null, parcels: null };
const order = fc.record({
  kind: fc.constantFrom('delivery', 'delivery', 'collection', 'pair'),
  km: fc.integer({ min: 1, max: 8 }),
  weightKg: fc.constantFrom(0, 20, 45, 70),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...'deliver deliver fail skip arrive do-next retry add optimize keep'.split(
      ' '
    )
  ),
  pick: fc.nat(20),
  added: order,
});

function stopsFor({ kind, km, weightKg }, key) {
  const stop = (task, at, shipment = '') => ({
    ...defaultStopDetails(),
    address: `${task} ${key}`,
    location: locatedAt(north(at)),
    load: { ...NO_LOAD, weightKg },
    task,
    shipment,
  });
  return kind === 'pair'
    ? [stop('collection', km, `S${key}`), stop('delivery', 9 - km, `S${key}`)]
    : [stop(kind, km)];
}

/** Drives by the loading lists, and keeps its own account of the goods aboard. */
async function drive(orders, steps) {
  const run = await runOf({}, orders.flatMap(stopsFor), {
    capacity,
    reloadMin: 20,
  });
  const context = run.at('09:00');
  const { vehicle, now } = context;
  const edits = testContext('added');
  let { plan } = run.act('start', '09:00');
  let aboard = loadingList(plan);
  const isFor = (stop) => (goods) =>
    (goods.shipment || goods.id) === (stop.shipment || stop.id);

  async function replan(kind, added, key) {
    const grown = addStops(
      plan,
      kind === 'add' ? stopsFor(added, key) : [],
      edits
    );
    const origin = originOf(plan, now);
    const job = jobFor(grown.plan, { vehicle, table: context.table, origin });
    const outcome = await (kind === 'add'
      ? insertStops(
          { ...job, stopIds: grown.added.map(({ id }) => id) },
          fakePorts()
        )
      : optimizePlan(job, fakePorts()));
    expect(outcome.kind).toBe('planned');
    context.table = outcome.table;
    plan =
      kind === 'keep'
        ? weighReordering(plan, outcome.plan, origin.at, context).kept
        : outcome.plan;
  }

  async function serve(kind) {
    // As the run view then offers.
    if (firstWithoutRoom(plan, capacity)) await replan('optimize');
    const stop = currentStop(plan);
    if (plan.schedule.calls[stop.id]?.reload) {
      aboard = loadingList(plan);
      plan = advance(plan, { kind: 'reload' }, context);
    }
    expect(firstWithoutRoom(plan, capacity)).toBeUndefined();
    if (stop.task === 'delivery' && stop.load.weightKg > 0)
      expect(aboard.some(isFor(stop))).toBe(true);
    plan = advance(plan, { kind, stopId: stop.id, reason: 'Closed' }, context);
    if (stateOf(plan, stop.id).status === 'delivered')
      aboard =
        stop.task === 'delivery'
          ? aboard.filter((goods) => !isFor(stop)(goods))
          : [...aboard, stop];
    expect(sumOf(aboard, ({ load }) => load.weightKg)).toBeLessThanOrEqual(100);
  }

  for (const [index, { kind, pick, added }] of steps.entries()) {
    const stopId = plan.visits[pick % plan.visits.length].id;
    if (kind === 'retry' || kind === 'do-next')
      plan = advance(plan, { kind, stopId }, context);
    else if (!currentStop(plan)) continue;
    else if (['add', 'optimize', 'keep'].includes(kind))
      await replan(kind, added, `new${index}`);
    else await serve(kind);
  }
  while (currentStop(plan)) await serve('deliver');
}

test('whatever a driver changes, each delivery is aboard and the load fits', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(order, { minLength: 2, maxLength: 6 }),
      fc.array(step, { maxLength: 14, size: 'max' }),
      drive
    ),
    { seed: 1, numRuns: 100 }
  );
});
