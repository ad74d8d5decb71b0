import { RoadTable } from '@route-optimizer/core/travel';
import { queryClient } from '@/shared/lib/queryClient';
import {
  readRouteRecord,
  userDatabase,
  writeRouteRecord,
} from '@/shared/storage';
import type { PlanWriter } from './planStore';

const RECORD = 'road-table';

interface Latest {
  routeId: string;
  table: RoadTable | null;
}

/** Every step of a drive needs the table, so the last one read or written is kept. */
const LATEST_KEY = [RECORD];
queryClient.setQueryDefaults(LATEST_KEY, { gcTime: Infinity });

export function loadRoadTable(routeId: string): Promise<RoadTable | null> {
  return userDatabase.read(async (connection) => {
    let latest = queryClient.getQueryData<Latest>(LATEST_KEY);
    if (latest?.routeId !== routeId) {
      const bytes = await readRouteRecord<Uint8Array>(
        connection,
        routeId,
        RECORD
      );
      latest = { routeId, table: bytes && RoadTable.decode(bytes) };
      queryClient.setQueryData(LATEST_KEY, latest);
    }
    return latest.table;
  });
}

export function writeRoadTable(
  { connection, onCommit }: PlanWriter,
  routeId: string,
  table: RoadTable | null
): Promise<void> {
  onCommit(() => queryClient.setQueryData(LATEST_KEY, { routeId, table }));
  return writeRouteRecord(connection, routeId, RECORD, table && table.encode());
}
