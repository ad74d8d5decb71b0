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

export async function loadRoadTable(
  routeId: string
): Promise<RoadTable | null> {
  const bytes = await userDatabase.read((connection) =>
    readRouteRecord<Uint8Array>(connection, routeId, RECORD)
  );
  return bytes && unpackRoadTable(bytes);
}

export function writeRoadTable(
  connection: Connection,
  routeId: string,
  table: RoadTable | null
): Promise<void> {
  return writeRouteRecord(
    connection,
    routeId,
    RECORD,
    table && packRoadTable(table)
  );
}
