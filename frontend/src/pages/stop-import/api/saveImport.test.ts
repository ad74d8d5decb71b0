import { readEntries } from '@route-optimizer/core/importing';
import { draftPlan, testContext } from '@route-optimizer/core/planningFixtures';
import { loadPlan, savePlans } from '@/entities/route';
import { userDatabase } from '@/shared/storage';
import { saveImport } from './saveImport';

const stops = readEntries(
  Array.from({ length: 203 }, (_, index) => ({
    address: `${index + 1} Oak Street`,
    label: '',
  }))
);
const choice = {
  source: 'csv' as const,
  reading: { ...stops, skippedRows: [204] },
  unticked: new Set<string>(),
  keepsOverflow: true,
  defaultServiceMin: 5,
  locations: new Map(),
};

function everyRow() {
  return userDatabase.read(async (connection) => {
    const tables = await connection.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'"
    );
    const rows: Record<string, Record<string, string>[]> = {};
    for (const { name } of tables)
      rows[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
    return rows;
  });
}

function execute(sql: string) {
  return userDatabase.write((connection) => connection.runAsync(sql, []));
}

test('an add that fails at its last write leaves nothing behind, and can be repeated', async () => {
  const plan = draftPlan({ visits: [{}] }, testContext('import'));
  const { id } = plan.route;
  await savePlans(({ put }) => put(plan));
  // The second route's batch is written after both routes and all their stops.
  await execute(`CREATE TRIGGER full_disk BEFORE INSERT ON import_batches
    WHEN NEW.route_id <> '${id}' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
  const before = await everyRow();

  await expect(saveImport(id, choice)).rejects.toMatchObject({
    message: 'disk is full',
  });
  expect(await everyRow()).toEqual(before);
  expect((await loadPlan(id))?.visits).toHaveLength(1);

  await execute('DROP TRIGGER full_disk');
  expect(await saveImport(id, choice)).toMatchObject({
    added: 199,
    dropped: 0,
  });
  expect((await loadPlan(id))?.visits).toHaveLength(200);
  const { routes, import_batches: batches } = await everyRow();
  expect(routes).toHaveLength(2);
  expect(batches.map(({ body }) => JSON.parse(body))).toMatchObject([
    { routeId: id, source: 'csv', rowCount: 204, acceptedCount: 199 },
    { acceptedCount: 4 },
  ]);
});
