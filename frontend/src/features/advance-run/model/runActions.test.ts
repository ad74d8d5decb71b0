import { BUILT_IN_VEHICLES, NO_LOAD } from '@route-optimizer/core/model';
import {
  draftPlan,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { storeAs } from '@test/plans';
import { readDraft, readProofs, saveDraft } from '@/entities/proof';
import { loadedQuery, markLoaded, savePlans } from '@/entities/route';
import { queryClient } from '@/shared/lib/queryClient';
import { recordAction, undoAction } from './runActions';

jest.mock('expo-image', () => ({}));

let plan, routeId, stopId, secondId;

async function photograph(name) {
  await saveDraft(routeId, stopId, {
    ...(await readDraft(routeId, stopId)),
    photoUris: [name],
  });
}

beforeEach(async () => {
  plan = await storeAs('active', draftPlan({ visits: [north(5), north(5)] }));
  routeId = plan.route.id;
  [stopId, secondId] = plan.visits.map(({ id }) => id);
});

test.each(['fail', 'skip', 'finish-early'])(
  'a photo stays with an attempt that ends in %s, and comes back on Undo',
  async (kind) => {
    await photograph('door.jpg');
    await recordAction(
      plan,
      kind === 'finish-early' ? { kind } : { kind, stopId, reason: 'Closed' }
    );
    expect(await readProofs(routeId)).toMatchObject([
      { stopId, attempt: 1, photoUris: ['door.jpg'] },
    ]);
    await undoAction(queryClient.getQueryData(['undo', routeId]));
    expect(await readProofs(routeId)).toEqual([]);
    expect((await readDraft(routeId, stopId)).photoUris).toEqual(['door.jpg']);
  }
);

test('one proof covers a door, and each attempt has its own', async () => {
  const door = { stopId, alsoIds: [secondId] };
  await photograph('shut.jpg');
  await recordAction(plan, { kind: 'fail', ...door, reason: 'Closed' });
  await recordAction(plan, { kind: 'retry', stopId });
  await photograph('open.jpg');
  await recordAction(plan, { kind: 'deliver', stopId });
  const told = async () =>
    (await readProofs(routeId)).map(
      ({ attempt, photoUris }) => `${attempt} ${photoUris}`
    );
  expect(await told()).toEqual(['1 shut.jpg', '1 shut.jpg', '2 open.jpg']);
  await undoAction(queryClient.getQueryData(['undo', routeId]));
  expect(await told()).toEqual(['1 shut.jpg', '1 shut.jpg']);
});

test('goods that come off at a reload lose their tick on the loading list', async () => {
  const { car } = BUILT_IN_VEHICLES;
  const capacity = { ...car.capacity, weightKg: 100 };
  const load = { ...NO_LOAD, weightKg: 90 };
  const { plan: trips } = await optimized(
    draftPlan({ visits: [{ load }, { load }] }),
    undefined,
    { vehicle: { ...car, capacity, reloadMin: 20 } }
  );
  await savePlans(({ put }) => put(trips));
  const [failedId, nextId] = trips.visits.map(({ id }) => id);
  await markLoaded(trips.route.id, failedId, true);
  await recordAction(trips, { kind: 'start' });
  await recordAction(trips, {
    kind: 'fail',
    stopId: failedId,
    reason: 'Closed',
  });
  await markLoaded(trips.route.id, nextId, true);
  await recordAction(trips, { kind: 'reload' });
  expect(await queryClient.fetchQuery(loadedQuery(trips.route.id))).toEqual(
    new Set([nextId])
  );
});
