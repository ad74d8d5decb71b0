import type { z } from 'zod/mini';
import type { PickedFile } from '@/shared/lib/pickedFile';
import { DATA_FORMAT } from '@/shared/storage';
import {
  contentOf,
  DamagedFileError,
  entryAt,
  openArchive,
  textOf,
  type ReadEntry,
} from '../lib/archive';
import { sha256 } from '../lib/sha256';
import {
  ENTRIES,
  labelSchema,
  manifestSchema,
  type Manifest,
} from './fileFormat';
import type { Report } from './progress';

export interface OpenFile extends Manifest {
  bytes: ReadEntry;
  json<Value>(name: string, schema: z.ZodMiniType<Value>): Promise<Value>;
}

function parse<Value>(bytes: Uint8Array, schema: z.ZodMiniType<Value>): Value {
  try {
    return schema.parse(JSON.parse(textOf(bytes)));
  } catch {
    throw new DamagedFileError();
  }
}

/** Refuses a foreign or newer file at once, and a damaged one after reading it through. */
export async function openFile(
  file: PickedFile,
  expected: Manifest['kind'],
  report: Report
): Promise<OpenFile> {
  const first = await entryAt(file, 0);
  if (first?.name !== ENTRIES.manifest)
    throw new Error(
      'This is not a route file or a backup, whose names end in .routes. For a list of stops, create a route and choose Import.'
    );
  const label = await contentOf(file, first);
  if (parse(label, labelSchema).format > DATA_FORMAT)
    throw new Error(
      'The file was made by a newer release. Update the app to open it.'
    );
  const manifest = parse(label, manifestSchema);
  // Someone who expects a route must not get another device's settings with it.
  if (manifest.kind === 'backup' && expected === 'route')
    throw new Error('This is a whole backup. Restore it in Settings.');
  const bytes = await openArchive(file, sha256, (checked) =>
    report(Math.min(1, checked / file.size))
  );
  return {
    ...manifest,
    bytes,
    json: async (name, schema) => parse(await bytes(name), schema),
  };
}
