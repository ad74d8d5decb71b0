import { databases } from '@test/sqlite';
import { DatabaseSync } from '@photostructure/sqlite';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineDatabase, NewerDatabaseError } from './database';

const PAGE_BYTES = 4096;
const VERSION_OFFSET = 60;
const FIRST = 'CREATE TABLE notes (body TEXT)';
const SECOND = "ALTER TABLE notes ADD COLUMN tag TEXT DEFAULT 'none'";

let file;

function quit() {
  databases.get('notes.db')?.close();
  databases.clear();
}

function launch(...migrations) {
  quit();
  databases.set('notes.db', new DatabaseSync(file));
  return defineDatabase('notes.db', migrations);
}

const addNote = (database, body) =>
  database.write((connection) =>
    connection.runAsync('INSERT INTO notes (body) VALUES (?)', [body])
  );
const notesIn = (database) =>
  database.read((connection) => connection.getAllAsync('SELECT * FROM notes'));

beforeEach(async () => {
  file = path.join(mkdtempSync(path.join(tmpdir(), 'database-')), 'notes.db');
  await addNote(launch(FIRST), 'Ring twice');
});

afterEach(() => {
  quit();
  rmSync(path.dirname(file), { recursive: true });
});

test('an older database is migrated once, and keeps its rows', async () => {
  const migrated = [{ body: 'Ring twice', tag: 'none' }];
  expect(await notesIn(launch(FIRST, SECOND))).toEqual(migrated);
  expect(await notesIn(launch(FIRST, SECOND))).toEqual(migrated);
});

test('a failed migration leaves the file as it was', async () => {
  const before = readFileSync(file);
  const database = launch(FIRST, SECOND, 'DROP TABLE missing');
  await expect(notesIn(database)).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(readFileSync(file).equals(before)).toBe(true);
  expect(await notesIn(launch(FIRST))).toEqual([{ body: 'Ring twice' }]);
});

test('a newer database is neither read nor written', async () => {
  await notesIn(launch(FIRST, SECOND));
  const before = readFileSync(file);
  const database = launch(FIRST);
  await expect(notesIn(database)).rejects.toThrow(NewerDatabaseError);
  await expect(addNote(database, 'New')).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each([
  ['a ruined header', (bytes) => bytes.fill(0x55, 0, 100), /not a database/],
  [
    'a lost version',
    (bytes) => bytes.fill(0, VERSION_OFFSET, VERSION_OFFSET + 4),
    /already exists/,
  ],
  [
    'a ruined list of tables',
    (bytes) => bytes.fill(0x55, 100, PAGE_BYTES),
    /malformed/,
  ],
  [
    'a ruined page of rows',
    (bytes) => bytes.fill(0x55, PAGE_BYTES),
    /malformed/,
  ],
  ['its end cut off', (bytes) => bytes.subarray(0, PAGE_BYTES), /malformed/],
])(
  'a database with %s is refused and left as it is',
  async (_, damage, cause) => {
    quit();
    const damaged = damage(readFileSync(file));
    writeFileSync(file, damaged);
    const database = launch(FIRST);
    const refusal = { message: expect.stringMatching(cause) };
    await expect(notesIn(database)).rejects.toMatchObject(refusal);
    await expect(addNote(database, 'New')).rejects.toMatchObject(refusal);
    quit();
    expect(readFileSync(file).equals(damaged)).toBe(true);
  }
);
