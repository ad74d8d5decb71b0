import type { Stop } from '@route-optimizer/core/model';
import { userDatabase } from '@/shared/storage';

/** The first stops of these completed routes that have all the words, in the order of the routes. */
export async function findCompletedStops(
  routeIds: readonly string[],
  words: readonly string[],
  limit: number,
  signal: AbortSignal
): Promise<Stop[]> {
  const hasWords = (text: string): string =>
    words.map((_, index) => `instr(${text}, ?${index + 3})`).join(' AND ');
  // A route's whole text is tried first, so that few are taken apart. CROSS JOIN keeps the routes' order.
  const rows = await userDatabase.read(async (connection) =>
    // Each letter typed overtakes the search before it.
    signal.aborted
      ? []
      : connection.getAllAsync<{ body: string }>(
          `SELECT stops.body FROM json_each(?1) AS wanted
       CROSS JOIN route_records AS texts ON texts.route_id = wanted.value AND texts.name = 'search' AND ${hasWords('texts.value')}
       CROSS JOIN json_each(texts.value) AS line ON ${hasWords('line.value')}
       CROSS JOIN routes ON routes.id = texts.route_id
       CROSS JOIN stops ON stops.id = routes.visit_ids ->> line.key
       LIMIT ?2`,
          [JSON.stringify(routeIds), limit, ...words]
        )
  );
  return rows.map(({ body }): Stop => JSON.parse(body));
}
