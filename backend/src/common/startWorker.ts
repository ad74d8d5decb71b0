import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { posix } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');

/**
 * How to run `new URL('./name.worker.ts', import.meta.url)`. The package's build emits every such
 * file as name.worker.js beside the bundle, so names must differ across folders.
 */
function launchOf(entry: URL): [script: URL, argv: string[]] {
  const emitted = `./${posix.basename(entry.pathname, '.ts')}.js`;
  return RUNS_FROM_SOURCE
    ? [new URL('./loadTypeScriptWorker.mjs', import.meta.url), [entry.href]]
    : [new URL(emitted, import.meta.url), []];
}

export function startWorker(entry: URL, options: WorkerOptions = {}): Worker {
  const [script, argv] = launchOf(entry);
  return new Worker(script, { ...options, argv, execArgv: [] });
}

export function startWorkerProcess(
  entry: URL,
  options: ForkOptions
): ChildProcess {
  const [script, argv] = launchOf(entry);
  return fork(script, argv, { ...options, execArgv: [] });
}
