import { once } from 'node:events';
import { dirname } from 'node:path';
import {
  isSqliteError,
  SetupError,
  startWorkerProcess,
  type BuildInput,
  type BuildStep,
} from '../common';
import { FORKED_STEPS } from './forkedSteps';

export interface StepJob extends Omit<BuildInput, 'onProgress' | 'signal'> {
  name: keyof typeof FORKED_STEPS;
}

/** The share that is done, or the fields of the error that ended the step. */
export type StepReport = number | Partial<Error>;

/** In a process, a step runs beside the others, stops at once and gives all its memory back. */
export function stepInProcess(name: StepJob['name']): BuildStep {
  return {
    ...FORKED_STEPS[name],
    async build({ onProgress, signal, ...input }) {
      signal.throwIfAborted();
      const child = startWorkerProcess(
        new URL('./buildStep.worker.ts', import.meta.url),
        {}
      );
      let failure: Error | undefined;
      child.on('message', (report: StepReport) => {
        if (typeof report === 'number') onProgress(report);
        else failure = Object.assign(new Error(), report);
      });
      const stop = (): boolean => child.kill('SIGKILL');
      signal.addEventListener('abort', stop);
      child.send({ name, ...input } satisfies StepJob);
      const [exitCode, killedBy] = await once(child, 'close');
      signal.removeEventListener('abort', stop);
      signal.throwIfAborted();
      if (isSqliteError(failure, 'disk'))
        throw new SetupError(
          `The ${name} build cannot write in ${dirname(input.outputDir)}: ${failure?.message}. Make room there, or choose another folder with --cache.`
        );
      if (exitCode !== 0)
        throw (
          failure ??
          new SetupError(
            `The ${name} build stopped with ${killedBy ?? exitCode}. The machine may have too little memory for this region.`
          )
        );
    },
  };
}
