export type { Connection } from './connection';
export { defineDatabase, NewerDatabaseError } from './database';
export { routeFiles } from './routeFiles';
export { readRouteRecord, writeRouteRecord } from './routeRecords';
export { userDatabase } from './userDatabase';
