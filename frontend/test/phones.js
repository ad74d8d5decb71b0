// Several phones in one test. The one in hand has the app's databases, settings and folders.
// A test mocks expo-file-system with ./fileSystem, and expo-sharing and expo-document-picker with bare functions.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadSettings } from '@/entities/settings';
import { loadVehicles } from '@/entities/vehicle';
import { queryClient } from '@/shared/lib/queryClient';
import { Directory, Paths } from './fileSystem';
import { databases } from './sqlite';

const putAway = new Map();
let root;
let inHand;

function folder(...names) {
  const made = path.join(root, ...names);
  fs.mkdirSync(made, { recursive: true });
  return made;
}

export function tablesOf(database) {
  return database
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .all()
    .map(({ name }) => name);
}

/** All that the phone in hand has stored. */
export async function storedState() {
  const rows = {};
  for (const database of databases.values())
    for (const table of tablesOf(database))
      rows[table] = database.prepare(`SELECT * FROM ${table}`).all();
  const photos = fs
    .readdirSync(Paths.document, { recursive: true })
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => [
      name,
      fs.readFileSync(path.join(Paths.document, name), 'utf8'),
    ]);
  const settings = JSON.parse((await AsyncStorage.getItem('settings')) ?? '{}');
  return { rows, photos: Object.fromEntries(photos), settings };
}

/** A name that is new gives a new phone. */
export async function takePhone(name) {
  if (inHand) putAway.set(inHand, await storedState());
  inHand = name;
  const { rows = {}, settings = {} } = putAway.get(name) ?? {};
  for (const database of databases.values()) {
    database.exec('BEGIN; PRAGMA defer_foreign_keys = ON');
    const tables = tablesOf(database);
    for (const table of tables) database.exec(`DELETE FROM ${table}`);
    for (const table of tables)
      for (const values of (rows[table] ?? []).map(Object.values))
        database
          .prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`)
          .run(...values);
    database.exec('COMMIT');
  }
  Paths.document = folder(name, 'documents');
  Paths.cache = folder(name, 'cache');
  await AsyncStorage.setItem('settings', JSON.stringify(settings));
  queryClient.clear();
  await Promise.all([loadSettings(), loadVehicles()]);
}

/** The one file that has left by the share sheet, or into the chosen folder, since the last call. */
export function fileThatLeft() {
  const names = fs.readdirSync(folder('outside'));
  if (names.length !== 1) throw new Error(`${names.length} files have left.`);
  const file = path.join(folder('outside'), names[0]);
  const bytes = fs.readFileSync(file);
  fs.rmSync(file);
  return { name: names[0], bytes };
}

export function offerInPicker({ name = 'picked', bytes }) {
  const uri = path.join(folder('picked'), name);
  fs.writeFileSync(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name, size: bytes.length }],
  });
}

function discardPhones() {
  if (root) fs.rmSync(root, { recursive: true });
  putAway.clear();
  inHand = null;
}

beforeEach(() => {
  discardPhones();
  root = fs.mkdtempSync(path.join(tmpdir(), 'phones-'));
  Directory.pickDirectoryAsync.mockResolvedValue(
    new Directory(folder('outside'))
  );
  // As SharingModule.kt and .swift: only the app's own files, and no word of what the user chose.
  shareAsync.mockReset().mockImplementation(async (uri) => {
    if (!uri.startsWith(Paths.cache))
      throw new Error('Not allowed to read file under given URL.');
    fs.copyFileSync(uri, path.join(folder('outside'), path.basename(uri)));
  });
  return takePhone('office');
});

afterAll(discardPhones);
