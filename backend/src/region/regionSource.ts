import { realpath, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { SetupError, type BuildInput } from '../common';
import { inspectExtract } from './inspectExtract';

/** Where a region's extract comes from: a file of the operator's, or one that we put in the cache. */
export type RegionSource = {
  name: string;
  /** Tells this source from others of the same name. */
  identity: string;
} & (
  | { path: string }
  | {
      task: string;
      version: number;
      fetch: (
        input: Pick<BuildInput, 'extractPath' | 'onProgress' | 'signal'>
      ) => Promise<void>;
    }
);

function nameOf(path: string): string {
  return basename(path).replace(/(-latest)?(\.osm)?\.pbf$/i, '') || 'region';
}

function urlSource(address: string): RegionSource {
  if (!URL.canParse(address))
    throw new SetupError('The region is not a valid URL.');
  const url = new URL(address);
  return {
    name: nameOf(url.pathname),
    identity: url.href,
    task: 'download',
    version: 1,
    async fetch(input) {
      const { downloadExtract } = await import('./downloadExtract');
      await downloadExtract(url, input);
      // An error page or half a file must not be cached, nor replace a good extract.
      await inspectExtract(
        { ...input, onProgress: () => {} },
        `The download from ${url.host}`
      );
    },
  };
}

async function fileSource(given: string): Promise<RegionSource> {
  const path = await realpath(given).catch(() => {
    throw new SetupError(`There is no file at ${given}.`);
  });
  if (!(await stat(path)).isFile())
    throw new SetupError(`${given} is not a file.`);
  return { name: nameOf(given), identity: path, path };
}

export async function sourceOf(fileOrUrl: string): Promise<RegionSource> {
  return /^https?:\/\//i.test(fileOrUrl)
    ? urlSource(fileOrUrl)
    : fileSource(fileOrUrl);
}
