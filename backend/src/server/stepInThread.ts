import { once } from 'node:events';
import { startWorker, type BuildInput, type BuildStep } from '../common';
import { THREADED_STEPS } from './threadedSteps';

export interface StepJob extends Omit<BuildInput, 'onProgress' | 'signal'> {
  name: keyof typeof THREADED_STEPS;
}

/** In a thread, a step runs beside the others, stops at once and gives all its memory back. */
export function stepInThread(name: StepJob['name']): BuildStep {
  return {
    version: THREADED_STEPS[name].version,
    async build({ onProgress, signal, ...input }) {
      const workerData: StepJob = { name, ...input };
      const worker = startWorker(
        new URL('./buildStep.worker.ts', import.meta.url),
        { workerData }
      );
      worker.on('message', onProgress);
      try {
        const [exitCode] = await once(worker, 'exit', { signal });
        if (exitCode !== 0)
          throw new Error(`The ${name} build stopped with code ${exitCode}.`);
      } finally {
        await worker.terminate();
      }
    },
  };
}
