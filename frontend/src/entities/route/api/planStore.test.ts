import {
  addStops,
  createPlan,
  defaultStopDetails,
  editStop,
  moveStop,
  removeStop,
  setEnd,
} from '@route-optimizer/core/model';
import { splitPlan } from '@route-optimizer/core/planning';
import {
  draftPlan,
  fakePorts,
  jobFor,
} from '@route-optimizer/core/planningFixtures';
import fc from 'fast-check';
import { queryClient } from '@/shared/lib/queryClient';
import {
  readRouteRecord,
  routeFiles,
  userDatabase,
  writeRouteRecord,
} from '@/shared/storage';
import { selectPlan } from './planRows';
import {
  changePlan,
  deleteRoute,
  editContext,
  finishDeletions,
  loadPlan,
  routesQuery,
  savePlans,
} from './planStore';

jest.mock('@/shared/storage/routeFiles', () => ({
  routeFiles: { removeFolder: jest.fn() },
}));

const stopAt = (address) => ({ ...defaultStopDetails(), address });
const stored = (id) =>
  userDatabase.read((connection) => selectPlan(connection, id));

async function savedPlan(...addresses) {
  const fields = {
    name: 'Monday',
    date: '2027-03-01',
    departTime: '08:00',
    vehicleProfileId: 'car',
  };
  const { plan } = addStops(
    createPlan(fields, editContext()),
    addresses.map(stopAt),
    editContext()
  );
  await savePlans(({ put }) => put(plan));
  return plan;
}

test('any run of edits reads back from SQLite as it was made', async () => {
  const edits = {
    add: (plan, text, _, context) =>
      addStops(plan, [stopAt(text)], context).plan,
    note: (plan, text, id, context) =>
      editStop(plan, id, { note: text }, context),
    move: (plan, text, id, context) => moveStop(plan, id, text.length, context),
    remove: (plan, _, id, context) => removeStop(plan, id, context),
    end: (plan, text, _, context) => setEnd(plan, { address: text }, context),
  };
  const edit = fc.tuple(
    fc.constantFrom(...Object.values(edits)),
    fc.string({ unit: 'binary' }),
    fc.nat()
  );
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1 }), async (steps) => {
      const { route } = await savedPlan('1 Mill Lane', '2 Mill Lane');
      const results = await Promise.all(
        steps.map(([apply, text, pick]) =>
          changePlan(route.id, (plan, context) =>
            apply(
              plan,
              text,
              plan.visits[pick % plan.visits.length]?.id,
              context
            )
          )
        )
      );
      expect(await stored(route.id)).toEqual(results.at(-1));
    }),
    { numRuns: 40 }
  );
});

test('a failed save changes neither storage nor the screen', async () => {
  const plan = await savedPlan('1 Mill Lane');
  const saving = savePlans(async ({ put, context }) => {
    await put(removeStop(plan, plan.visits[0].id, context));
    throw new Error('database or disk is full');
  });
  await expect(saving).rejects.toThrow('disk is full');
  expect(await stored(plan.route.id)).toEqual(plan);
  expect(await loadPlan(plan.route.id)).toEqual(plan);
});

test('the list of routes follows saves and deletions', async () => {
  const first = await savedPlan('1 Mill Lane');
  await queryClient.fetchQuery(routesQuery);
  await savedPlan('1 Mill Lane', '2 Mill Lane');
  await deleteRoute(first.route.id);
  const shown = queryClient.getQueryData(routesQuery.queryKey);
  expect(shown.map(({ tally }) => tally.visits)).toEqual([2]);
  expect(await routesQuery.queryFn()).toEqual(shown);
});

test('a deletion that was cut short is finished later', async () => {
  const { route } = await savedPlan('1 Mill Lane');
  await userDatabase.write((connection) =>
    writeRouteRecord(connection, route.id, 'roads', new Uint8Array([1]))
  );
  routeFiles.removeFolder
    .mockClear()
    .mockRejectedValueOnce(new Error('killed'));
  await expect(deleteRoute(route.id)).rejects.toThrow('killed');
  await finishDeletions();
  await finishDeletions();
  expect(routeFiles.removeFolder.mock.calls).toEqual([[route.id], [route.id]]);
  expect(
    await userDatabase.read((connection) =>
      connection.getAllAsync('SELECT id FROM stops')
    )
  ).toEqual([]);
  expect(
    await userDatabase.read((connection) =>
      readRouteRecord(connection, route.id, 'roads')
    )
  ).toBeNull();
  expect(await changePlan(route.id, (plan) => plan)).toBeNull();
});

test('the parts of a split round trip still join when one loses its last stop', async () => {
  const context = editContext();
  const draft = draftPlan(
    { returnToStart: true, visits: [{}, {}, {}] },
    context
  );
  const { plans } = await splitPlan(
    { ...jobFor(draft), newId: context.newId },
    fakePorts({ road: () => ({ minutes: 60, km: 4000 }) })
  );
  expect(plans.map(({ visits }) => visits.length)).toEqual([2, 1]);
  for (const plan of plans) await savePlans(({ put }) => put(plan));
  const [firstId, sequelId] = plans.map(({ route }) => route.id);
  const [kept, last] = plans[0].visits;

  await changePlan(firstId, (plan) =>
    editStop(plan, last.id, { note: 'Ring' }, context)
  );
  expect(await stored(sequelId)).toEqual(plans[1]);
  const first = await changePlan(firstId, (plan) =>
    removeStop(plan, last.id, context)
  );
  expect(first.end).toBeNull();
  expect(await stored(sequelId)).toMatchObject({
    start: { address: kept.address, location: kept.location },
    end: { address: 'Depot' },
  });
});
