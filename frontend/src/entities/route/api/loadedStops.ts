import type { UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '@/shared/lib/queryClient';
import {
  type Connection,
  readRouteJson,
  userDatabase,
  writeRouteJson,
} from '@/shared/storage';
import type { PlanWriter } from './planStore';

const RECORD = 'loaded';

async function selectLoaded(
  connection: Connection,
  routeId: string
): Promise<Set<string>> {
  return new Set(await readRouteJson<string[]>(connection, routeId, RECORD));
}

/** The ids of the stops that are ticked off on a route's loading list. */
export function loadedQuery(routeId: string): UseQueryOptions<Set<string>> {
  return {
    queryKey: [RECORD, routeId],
    queryFn: () =>
      userDatabase.read((connection) => selectLoaded(connection, routeId)),
    gcTime: 0,
  };
}

/** For goods that have come off the vehicle. It runs in the transaction of that step. */
export async function markUnloaded(
  { connection, onCommit }: PlanWriter,
  routeId: string,
  stopIds: readonly string[]
): Promise<void> {
  if (stopIds.length === 0) return;
  const loaded = [...(await selectLoaded(connection, routeId))];
  const kept = loaded.filter((id) => !stopIds.includes(id));
  await writeRouteJson(connection, routeId, RECORD, kept);
  onCommit(() =>
    queryClient.setQueryData(loadedQuery(routeId).queryKey, new Set(kept))
  );
}

export async function markLoaded(
  routeId: string,
  stopId: string,
  isLoaded: boolean
): Promise<void> {
  await userDatabase.write(
    async (connection) => {
      const ids = await selectLoaded(connection, routeId);
      if (isLoaded) ids.add(stopId);
      else ids.delete(stopId);
      await writeRouteJson(connection, routeId, RECORD, [...ids]);
      return ids;
    },
    (ids) => queryClient.setQueryData(loadedQuery(routeId).queryKey, ids)
  );
}
