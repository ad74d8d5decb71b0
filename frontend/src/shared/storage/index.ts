export type { Connection } from './connection';
export { defineDatabase, NewerDatabaseError } from './database';
export { routeFiles } from './routeFiles';
export {
  readRouteJson,
  readRouteRecord,
  writeRouteJson,
  writeRouteRecord,
} from './routeRecords';
export { userDatabase } from './userDatabase';
