import { readFile, stat } from 'node:fs/promises';
import {
  checkFileSize,
  ImportError,
  importFile,
  type CodePage,
  type Reading,
} from '@route-optimizer/core/importing';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
};

/** Throws an `ImportError` whose message names the cause. */
export async function readBytes(path: string): Promise<Uint8Array> {
  try {
    checkFileSize((await stat(path)).size);
    return await readFile(path);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (!code) throw error;
    throw new ImportError(`Cannot read ${path}: ${CAUSES[code] ?? message}.`);
  }
}

export async function readOrders(
  path: string,
  codePage?: CodePage
): Promise<Reading> {
  return importFile(await readBytes(path), codePage);
}
