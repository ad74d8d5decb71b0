import {
  closeSync,
  existsSync,
  openSync,
  readFileSync,
  readSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import {
  HIERARCHY_TABLES,
  NETWORK_TABLES,
  SCHEMA,
  type Graph,
  type Network,
  type Rule,
  type Tables,
} from './format';

type TableName = keyof Tables;

const RULES_FILE = 'rules.json';
/** One read or write takes less than 2 GB. */
const CHUNK_BYTES = 2 ** 30;

/** The file appears whole or not at all, also after a power cut. */
function writeWhole(path: string, data: string): void {
  writeFileSync(`${path}.part`, data, { flush: true });
  renameSync(`${path}.part`, path);
}

function writeColumn(
  path: string,
  { buffer, byteOffset, byteLength }: ArrayBufferView
): void {
  writeFileSync(path, '');
  for (let at = 0; at < byteLength; at += CHUNK_BYTES) {
    const chunk = new Uint8Array(
      buffer,
      byteOffset + at,
      Math.min(CHUNK_BYTES, byteLength - at)
    );
    writeFileSync(path, chunk, { flag: 'a', flush: true });
  }
}

/** Into shared memory, so that threads need no copy. */
function readColumn(path: string, byteLength: number): SharedArrayBuffer {
  const buffer = new SharedArrayBuffer(byteLength);
  const file = openSync(path, 'r');
  try {
    for (let at = 0; at < byteLength; at += CHUNK_BYTES) {
      const chunk = new Uint8Array(
        buffer,
        at,
        Math.min(CHUNK_BYTES, byteLength - at)
      );
      if (readSync(file, chunk) !== chunk.length)
        throw new Error(`${path} is cut short`);
    }
    return buffer;
  } finally {
    closeSync(file);
  }
}

/** It holds the byte length of each column, and is written after them. */
function manifestOf(dir: string, table: string): string {
  return join(dir, `${table}.json`);
}

export function hasTables(dir: string, tables: readonly TableName[]): boolean {
  return tables.every((table) => existsSync(manifestOf(dir, table)));
}

export function writeTables(dir: string, tables: Partial<Tables>): void {
  for (const [table, columns] of Object.entries(tables)) {
    const lengths: Record<string, number> = {};
    for (const [column, array] of Object.entries<ArrayBufferView>(columns)) {
      writeColumn(join(dir, `${table}.${column}`), array);
      lengths[column] = array.byteLength;
    }
    writeWhole(manifestOf(dir, table), JSON.stringify(lengths));
  }
}

export function readTables<Name extends TableName>(
  dir: string,
  tables: readonly Name[]
): Pick<Tables, Name> {
  const entries = tables.map((table) => {
    const lengths = JSON.parse(readFileSync(manifestOf(dir, table), 'utf8'));
    const columns = Object.entries<new (buffer: SharedArrayBuffer) => unknown>(
      SCHEMA[table]
    ).map(([column, Type]) => [
      column,
      new Type(readColumn(join(dir, `${table}.${column}`), lengths[column])),
    ]);
    return [table, Object.fromEntries(columns)];
  });
  return Object.fromEntries(entries);
}

export function writeNetwork(dir: string, { rules, ...tables }: Network): void {
  const stored = rules.map(({ place, original, ...rule }) =>
    place ? { place, original } : rule
  );
  writeWhole(join(dir, RULES_FILE), JSON.stringify(stored));
  writeTables(dir, tables);
}

export function loadNetwork(dir: string): Network {
  const rules: Rule[] = JSON.parse(readFileSync(join(dir, RULES_FILE), 'utf8'));
  return {
    ...readTables(dir, NETWORK_TABLES),
    rules: rules.map((rule, number) => ({
      ...rules[rule.original ?? number],
      ...rule,
    })),
  };
}

export function loadGraph(dir: string): Graph {
  return { ...loadNetwork(dir), ...readTables(dir, HIERARCHY_TABLES) };
}
