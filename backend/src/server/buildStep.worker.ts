import { once } from 'node:events';
import { FORKED_STEPS } from './forkedSteps';
import type { StepJob, StepReport } from './stepInProcess';

process.on('disconnect', () => process.exit(1));
// Ctrl-C reaches every process, and the server ends this one itself.
process.on('SIGINT', () => {});

const [{ name, ...input }] = (await once(process, 'message')) as [StepJob];
try {
  await FORKED_STEPS[name].build({
    ...input,
    onProgress: (fraction) => process.send!(fraction satisfies StepReport),
    signal: new AbortController().signal,
  });
  process.exit(0);
} catch (error) {
  const { message, stack } = error as Error;
  const report: StepReport = { ...(error as Error), message, stack };
  process.send!(report, () => process.exit(1));
}
