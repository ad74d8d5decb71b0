import { posix } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');

/**
 * Starts `new URL('./name.worker.ts', import.meta.url)` in a thread. The package's build emits
 * every such file as name.worker.js beside the bundle, so names must differ across folders.
 */
export function startWorker(entry: URL, options: WorkerOptions = {}): Worker {
  if (!RUNS_FROM_SOURCE) {
    const emitted = `./${posix.basename(entry.pathname, '.ts')}.js`;
    return new Worker(new URL(emitted, import.meta.url), options);
  }
  const loader = new URL('./loadTypeScriptWorker.mjs', import.meta.url);
  return new Worker(loader, { ...options, argv: [entry.href], execArgv: [] });
}
