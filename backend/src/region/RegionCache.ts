import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { basename, join } from 'node:path';
import { SetupError, type Logger } from '../common';

export const SEAL = 'seal.json';
const UNFINISHED = 'unfinished-';
const RESUMABLE = 'resumable-';
const KEEP_UNUSED_MS = 7 * 24 * 3600_000;

export function shortHash(...values: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify(values))
    .digest('hex')
    .slice(0, 12);
}

export async function removeFolder(path: string): Promise<void> {
  await rm(path, { recursive: true, force: true, maxRetries: 3 });
}

async function listFiles(
  folder: string
): Promise<{ path: string; size: number; mtimeMs: number }[]> {
  const paths = (await readdir(folder, { recursive: true }))
    .filter((path) => path !== SEAL)
    .sort();
  const entries = await Promise.all(
    paths.map(async (path) => ({ path, stats: await stat(join(folder, path)) }))
  );
  return entries
    .filter(({ stats }) => stats.isFile())
    .map(({ path, stats: { size, mtimeMs } }) => ({ path, size, mtimeMs }));
}

/** Records every file's size and time, once its bytes are safe from a power cut. */
async function seal(folder: string): Promise<void> {
  const files = await listFiles(folder);
  for (const { path } of files) {
    const file = await open(join(folder, path), 'r+');
    await file.sync().finally(() => file.close());
  }
  await writeFile(join(folder, SEAL), JSON.stringify(files));
}

export async function isIntact(folder: string): Promise<boolean> {
  try {
    const sealed = await readFile(join(folder, SEAL), 'utf8');
    return sealed === JSON.stringify(await listFiles(folder));
  } catch {
    return false;
  }
}

/** The cached parts of one region, each a folder that appears whole or not at all. Hold its lock to write. */
export class RegionCache {
  private readonly inUse = new Set<string>();

  constructor(
    private readonly folder: string,
    private readonly log: Logger,
    private readonly isWritable: boolean
  ) {}

  /** The folder of the part made from `inputs`, built if it is missing or damaged. */
  async part(
    name: string,
    inputs: unknown[],
    build: (dir: string) => Promise<void>,
    resumes = false
  ): Promise<string> {
    const dir = this.folderOf(name, inputs);
    if (await isIntact(dir)) {
      // A read-only part, or another user's, serves as well.
      await utimes(dir, new Date(), new Date()).catch(() => undefined);
      this.inUse.add(basename(dir));
      return dir;
    }
    if (existsSync(dir) && this.isWritable)
      this.log.warn(
        `The cache is damaged (${name}). Building that part again.`
      );
    return this.replacePart(name, inputs, build, resumes);
  }

  /** Builds a part in any case. The old one stays if that fails. */
  async replacePart(
    name: string,
    inputs: unknown[],
    build: (dir: string) => Promise<void>,
    resumes = false
  ): Promise<string> {
    const dir = this.folderOf(name, inputs);
    if (!this.isWritable)
      throw new SetupError(
        `The region needs building (${name}), but ${this.folder} is read-only. Make it writable, or choose another folder with --cache.`
      );
    const unfinished = join(
      this.folder,
      (resumes ? RESUMABLE : UNFINISHED) + basename(dir)
    );
    await mkdir(unfinished, { recursive: true });
    try {
      await build(unfinished);
      await seal(unfinished);
      await removeFolder(dir);
      await rename(unfinished, dir);
      return dir;
    } finally {
      if (!resumes) await removeFolder(unfinished);
    }
  }

  async removeUnfinished(): Promise<void> {
    await this.removeParts(async (name) => name.startsWith(UNFINISHED));
  }

  /** Parts of older extracts are kept for a while, since another server may be running on them. */
  async removeUnused(): Promise<void> {
    await this.removeParts(async (name) => {
      const { mtimeMs } = await stat(join(this.folder, name));
      return !this.inUse.has(name) && Date.now() - mtimeMs > KEEP_UNUSED_MS;
    });
  }

  private async removeParts(
    matches: (name: string) => Promise<boolean>
  ): Promise<void> {
    for (const entry of await readdir(this.folder, { withFileTypes: true })) {
      if (entry.isDirectory() && (await matches(entry.name))) {
        await removeFolder(join(this.folder, entry.name));
      }
    }
  }

  private folderOf(name: string, inputs: unknown[]): string {
    return join(this.folder, `${name}-${shortHash(...inputs)}`);
  }
}
