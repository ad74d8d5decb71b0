import { parentPort, workerData } from 'node:worker_threads';
import type { BuildInput } from '../../../common';
import { tileDirOf } from '../../valhalla/config';
import { writeGraph } from '../format';
import { buildGraph } from './buildGraph';
import { readSigns } from './readSigns';

const {
  outputDir,
  extractPath,
}: Pick<BuildInput, 'outputDir' | 'extractPath'> = workerData;
const signs = await readSigns(extractPath);
const graph = buildGraph(tileDirOf(outputDir), signs, (fraction) =>
  parentPort!.postMessage(fraction)
);
if (graph) writeGraph(outputDir, graph);
else process.exitCode = 1;
