import { parentPort, workerData } from 'node:worker_threads';
import { NotWeighed } from '../hierarchy/Metric';
import { RoadIndex } from '../RoadIndex';

const index = new RoadIndex(workerData.graph, workerData.memory);

parentPort!.on(
  'message',
  ({ task, args }: { task: keyof RoadIndex; args: unknown[] }) => {
    try {
      parentPort!.postMessage(Reflect.apply(index[task], index, args));
    } catch (error) {
      if (!(error instanceof NotWeighed)) throw error;
      parentPort!.postMessage(null);
    }
  }
);
