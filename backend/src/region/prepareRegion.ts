import {
  access,
  constants,
  mkdir,
  readFile,
  stat,
  writeFile,
} from 'node:fs/promises';
import { basename, join } from 'node:path';
import {
  SetupError,
  type BuildInput,
  type BuildStep,
  type Logger,
} from '../common';
import type { Bounds } from '../generated';
import { lockFolder } from './folderLock';
import { inspectExtract, INSPECTION_VERSION } from './inspectExtract';
import { RegionCache, shortHash } from './RegionCache';
import type { RegionSource } from './regionSource';

const EXTRACT_FILE = 'extract.osm.pbf';
const BOUNDS_FILE = 'bounds.json';

export interface PrepareOptions {
  cacheDir: string;
  /** Fetches the extract again even if it is cached. */
  refresh?: boolean;
  log: Logger;
  /** Called only for work that is not cached. Tasks overlap, and each ends with 1. */
  onProgress?: (task: string, fraction: number) => void;
  signal?: AbortSignal;
}

export interface Region<Part extends string> {
  /** Changes whenever the extract or a step's version does. */
  id: string;
  name: string;
  bounds: Bounds;
  dirs: Partial<Record<Part, string>>;
}

type TaskInput = Pick<BuildInput, 'outputDir' | 'onProgress' | 'signal'>;

async function buildParts<Part extends string>(
  cache: RegionCache,
  source: RegionSource,
  steps: Record<Part, BuildStep | undefined>,
  options: PrepareOptions & { signal: AbortSignal }
): Promise<Region<Part>> {
  const failure = new AbortController();
  const signal = AbortSignal.any([options.signal, failure.signal]);

  function task(
    name: string,
    run: (input: TaskInput) => Promise<void>
  ): (dir: string) => Promise<void> {
    return async (outputDir) => {
      options.onProgress?.(name, 0);
      await run({
        outputDir,
        signal,
        onProgress: (fraction) =>
          options.onProgress?.(name, Math.min(fraction, 0.99)),
      });
      options.onProgress?.(name, 1);
    };
  }

  async function obtainExtract(): Promise<string> {
    if ('path' in source) return source.path;
    const fetch = task(source.task, (input) =>
      source.fetch({
        ...input,
        extractPath: join(input.outputDir, EXTRACT_FILE),
      })
    );
    const dir = options.refresh
      ? await cache.replacePart('extract', [source.version], fetch)
      : await cache.part('extract', [source.version], fetch);
    return join(dir, EXTRACT_FILE);
  }

  const extractPath = await obtainExtract();
  // Hashing the bytes of a country would take longer than a restart may.
  const { size, mtimeMs } = await stat(extractPath);
  const check = task('check', async (input) => {
    const found = await inspectExtract(
      { ...input, extractPath },
      basename(extractPath),
      options.log
    );
    await writeFile(join(input.outputDir, BOUNDS_FILE), JSON.stringify(found));
  });
  const checkDir = await cache.part(
    'check',
    [size, mtimeMs, INSPECTION_VERSION],
    check
  );
  const bounds: Bounds = JSON.parse(
    await readFile(join(checkDir, BOUNDS_FILE), 'utf8')
  );

  const dirs: Region<Part>['dirs'] = {};
  const parts = Object.entries(steps).filter(([, step]) => step) as [
    Part,
    BuildStep,
  ][];
  // Every step is awaited even after one fails, so that none is left writing.
  await Promise.all(
    parts.map(async ([name, step]) => {
      const build = task(name, (input) =>
        step.build({ ...input, extractPath, bounds })
      );
      try {
        dirs[name] = await cache.part(
          name,
          [size, mtimeMs, step.version],
          build,
          step.resumes
        );
      } catch (error) {
        failure.abort(error);
      }
    })
  );
  signal.throwIfAborted();
  const versions = parts.map(([, { version }]) => version);
  return {
    id: shortHash(source.identity, size, mtimeMs, versions),
    name: source.name,
    bounds,
    dirs,
  };
}

/** Gives a complete region from the cache, building whatever is missing, changed or damaged. */
export async function prepareRegion<Part extends string>(
  source: RegionSource,
  steps: Record<Part, BuildStep | undefined>,
  { signal = new AbortController().signal, ...options }: PrepareOptions
): Promise<Region<Part>> {
  const folderName = `${source.name.replace(/\W+/g, '-').slice(0, 60)}-${shortHash(source.identity)}`;
  const folder = join(options.cacheDir, folderName);
  await mkdir(folder, { recursive: true }).catch((error: Error) => {
    throw new SetupError(
      `The cache folder cannot be made: ${error.message}. See --cache.`
    );
  });
  const isWritable = await access(folder, constants.W_OK).then(
    () => true,
    () => false
  );
  const cache = new RegionCache(folder, options.log, isWritable);
  const build = (): Promise<Region<Part>> =>
    buildParts(cache, source, steps, { ...options, signal });
  if (!isWritable) return build();
  const unlock = await lockFolder(folder, signal, () =>
    options.log.info(
      'Another process is preparing this region. Waiting for it.'
    )
  );
  try {
    await cache.removeUnfinished();
    const region = await build();
    await cache.removeUnused();
    return region;
  } finally {
    unlock();
  }
}
