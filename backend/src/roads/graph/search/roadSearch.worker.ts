import { parentPort, workerData } from 'node:worker_threads';
import { Searcher } from './Searcher';

const searcher = new Searcher(workerData);

parentPort!.on(
  'message',
  ({ task, args }: { task: keyof Searcher; args: unknown[] }) => {
    parentPort!.postMessage(Reflect.apply(searcher[task], searcher, args));
  }
);
