import { parentPort, workerData } from 'node:worker_threads';
import type { StepJob } from './stepInThread';
import { THREADED_STEPS } from './threadedSteps';

const { name, ...input } = workerData as StepJob;
await THREADED_STEPS[name].build({
  ...input,
  onProgress: (fraction) => parentPort!.postMessage(fraction),
  // The parent ends the thread instead.
  signal: new AbortController().signal,
});
