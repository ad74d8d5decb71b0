export {
  defineDatabase,
  NewerDatabaseError,
  type Connection,
} from './database';
export { routeFiles } from './routeFiles';
export { readRouteRecord, writeRouteRecord } from './routeRecords';
export { userDatabase } from './userDatabase';
