import { parentPort, workerData } from 'node:worker_threads';
import { tileDirOf } from '../../valhalla/config';
import { writeGraph } from '../format';
import { buildGraph } from './buildGraph';

const dir: string = workerData;
const graph = buildGraph(tileDirOf(dir), (fraction) =>
  parentPort!.postMessage(fraction)
);
if (graph) writeGraph(dir, graph);
else process.exitCode = 1;
