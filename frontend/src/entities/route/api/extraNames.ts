import { userDatabase } from '@/shared/storage';

/** The other columns of the files that these routes were imported from. */
export async function readExtraNames(
  routeIds: readonly string[]
): Promise<string[]> {
  const rows = await userDatabase.read((connection) =>
    connection.getAllAsync<{ name: string }>(
      `SELECT DISTINCT extra.value ->> 'name' AS name FROM stops, json_each(body, '$.extras') AS extra
       WHERE route_id IN (SELECT value FROM json_each(?)) AND body ->> 'kind' = 'visit'`,
      [JSON.stringify(routeIds)]
    )
  );
  return rows.map(({ name }) => name);
}
