import { defineDatabase } from './database';
import { convertToFormat2, FORMAT_2_TABLES } from './format2/migrate';

// A released migration never changes: add another. Each `body` is its record as JSON.
const MIGRATIONS = [
  `CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    body TEXT NOT NULL,
    tally TEXT NOT NULL,
    visit_ids TEXT NOT NULL
  );
  CREATE TABLE stops (
    id TEXT PRIMARY KEY,
    route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    body TEXT NOT NULL
  );
  CREATE INDEX stops_by_route ON stops (route_id);
  CREATE TABLE proofs (
    stop_id TEXT PRIMARY KEY REFERENCES stops ON DELETE CASCADE,
    body TEXT NOT NULL
  );
  CREATE TABLE import_batches (
    id TEXT PRIMARY KEY,
    route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    body TEXT NOT NULL
  );
  CREATE TABLE route_records (
    route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    name TEXT NOT NULL,
    value BLOB NOT NULL,
    PRIMARY KEY (route_id, name)
  );
  CREATE TABLE doomed_folders (route_id TEXT PRIMARY KEY);
  CREATE TABLE vehicles (id TEXT PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE address_corrections (key TEXT PRIMARY KEY, body TEXT NOT NULL)`,
  { sql: FORMAT_2_TABLES, convert: convertToFormat2 },
];

/** Everything that the user has made. */
export const userDatabase = defineDatabase('routes.db', MIGRATIONS);

/** Backups and route files carry rows of this database, so they share its number. */
export const DATA_FORMAT = MIGRATIONS.length;
