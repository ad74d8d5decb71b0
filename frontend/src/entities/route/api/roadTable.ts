import { RoadTable } from '@route-optimizer/core/travel';
import {
  readRouteRecord,
  userDatabase,
  writeRouteRecord,
} from '@/shared/storage';
import type { PlanWriter } from './planStore';

const RECORD = 'road-table';

/** Every step of a drive needs the table, so the last one read or written is kept. */
let latest: { routeId: string; table: RoadTable | null } | null = null;

export function loadRoadTable(routeId: string): Promise<RoadTable | null> {
  return userDatabase.read(async (connection) => {
    if (latest?.routeId !== routeId) {
      const bytes = await readRouteRecord<Uint8Array>(
        connection,
        routeId,
        RECORD
      );
      latest = { routeId, table: bytes && RoadTable.decode(bytes) };
    }
    return latest.table;
  });
}

export function writeRoadTable(
  { connection, onCommit }: PlanWriter,
  routeId: string,
  table: RoadTable | null
): Promise<void> {
  onCommit(() => (latest = { routeId, table }));
  return writeRouteRecord(connection, routeId, RECORD, table && table.encode());
}
