import { parentPort, workerData } from 'node:worker_threads';
import { RoadIndex } from '../RoadIndex';

const index = new RoadIndex(workerData.graph, workerData.memory);

parentPort!.on(
  'message',
  ({ task, args }: { task: keyof RoadIndex; args: unknown[] }) => {
    parentPort!.postMessage(Reflect.apply(index[task], index, args));
  }
);
