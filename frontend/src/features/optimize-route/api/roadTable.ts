import {
  packRoadTable,
  unpackRoadTable,
  type RoadTable,
} from '@route-optimizer/core/planning';
import {
  readRouteRecord,
  userDatabase,
  writeRouteRecord,
  type Connection,
} from '@/shared/storage';

const RECORD = 'road-table';

/** Every step of a drive needs the table, so the last one read is kept until the next write. */
let lastRead: { routeId: string; table: RoadTable | null } | null = null;

export function loadRoadTable(routeId: string): Promise<RoadTable | null> {
  return userDatabase.read(async (connection) => {
    if (lastRead?.routeId !== routeId) {
      const bytes = await readRouteRecord<Uint8Array>(
        connection,
        routeId,
        RECORD
      );
      lastRead = { routeId, table: bytes && unpackRoadTable(bytes) };
    }
    return lastRead.table;
  });
}

export function writeRoadTable(
  connection: Connection,
  routeId: string,
  table: RoadTable | null
): Promise<void> {
  lastRead = null;
  return writeRouteRecord(
    connection,
    routeId,
    RECORD,
    table && packRoadTable(table)
  );
}
