import type { ChildProcess } from 'node:child_process';
import { ApiError, startWorkerProcess } from '../common';
import type { TextLine } from '../generated';
import type { TextEngine } from './ports';

export type ReadReply =
  { lines: TextLine[] } | { refusal: Pick<ApiError, 'code' | 'message'> };

function start(): ChildProcess {
  return startWorkerProcess(new URL('./readImage.worker.ts', import.meta.url), {
    serialization: 'advanced',
    // What the libraries print may quote the image.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    // Left to itself, glibc keeps freed image buffers in every thread's own pool.
    env: {
      ...process.env,
      MALLOC_ARENA_MAX: '2',
      MALLOC_MMAP_THRESHOLD_: '1048576',
    },
  });
}

function replyOf(child: ChildProcess): Promise<ReadReply> {
  return new Promise<ReadReply>((resolve, reject) => {
    // The error listener outlives the reply, as sending to a stopped process fails later.
    child
      .removeAllListeners('error')
      .on('message', resolve)
      .on('error', reject)
      .on('exit', (code, signal) =>
        reject(new Error(`The image reader ended with ${signal ?? code}`))
      );
  }).finally(() =>
    child.removeAllListeners('message').removeAllListeners('exit')
  );
}

/**
 * Reads in a process of its own, since only its end gives all the memory back. The pixel loops then
 * hold up no other call, and a decoder's crash fails one image alone.
 */
export function createProcessEngine(): TextEngine {
  let child: ChildProcess | undefined;
  function stop(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }
  return {
    stop,
    async read(image) {
      if (image.isHeavy) stop();
      if (!child?.connected) child = start();
      child.send(image);
      const reply = await replyOf(child);
      if ('lines' in reply) return reply.lines;
      throw new ApiError(reply.refusal.code, reply.refusal.message);
    },
  };
}
