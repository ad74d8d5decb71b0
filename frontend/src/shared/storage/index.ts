export type { Connection } from './connection';
export { defineDatabase, NewerDatabaseError } from './database';
export { PLAIN_NAME } from './fileStore';
export { routeFiles } from './routeFiles';
export {
  readRouteJson,
  readRouteRecord,
  writeRouteJson,
  writeRouteRecord,
} from './routeRecords';
export {
  DEVICE_TABLES,
  dumpTables,
  holdsRouteRows,
  insertTables,
  ROUTE_TABLES,
  type Tables,
  takenIds,
} from './tables';
export { DATA_FORMAT, userDatabase } from './userDatabase';
