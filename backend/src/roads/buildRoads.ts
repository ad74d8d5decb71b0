import { once } from 'node:events';
import {
  SetupError,
  startWorker,
  type BuildInput,
  type BuildStep,
} from '../common';
import { tileBytes } from './graph/build/readNetwork';
import { writeGraph } from './graph/format';
import { buildTiles } from './valhalla/buildTiles';
import { tileDirOf } from './valhalla/config';

/** About four million edges. Beyond that the index outgrows 4 GB, and Valhalla searches its tiles itself. */
const MAX_INDEXED_TILE_BYTES = 450e6;
const TILES_SHARE = 0.6;

async function indexTiles({
  extractPath,
  outputDir,
  onProgress,
  signal,
}: BuildInput): Promise<void> {
  const worker = startWorker(
    new URL('./graph/build/roadIndex.worker.ts', import.meta.url),
    { workerData: { outputDir, extractPath } }
  );
  worker.on('message', onProgress);
  try {
    const [code] = await once(worker, 'exit', { signal });
    if (code !== 0)
      throw new SetupError(
        'The extract has no road that a car or a truck may drive on.'
      );
  } finally {
    await worker.terminate();
  }
}

async function build(input: BuildInput): Promise<void> {
  const { outputDir, onProgress } = input;
  await buildTiles({
    ...input,
    onProgress: (fraction) => onProgress(fraction * TILES_SHARE),
  });
  if (tileBytes(tileDirOf(outputDir)) > MAX_INDEXED_TILE_BYTES)
    writeGraph(outputDir, null);
  else
    await indexTiles({
      ...input,
      onProgress: (fraction) =>
        onProgress(TILES_SHARE + fraction * (1 - TILES_SHARE)),
    });
  onProgress(1);
}

export const roadsBuildStep: BuildStep = { version: 6, build };
