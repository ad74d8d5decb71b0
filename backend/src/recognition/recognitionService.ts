import { once } from 'node:events';
import PQueue from 'p-queue';
import { ApiError } from '../common';
import type { TextLine } from '../generated';
import { checkImage } from './checkImage';
import type { TextEngine } from './ports';
import { createProcessEngine } from './processEngine';

/** One is read while the others wait. A fifth would wait too long for an answer. */
const MAX_IMAGES_IN_HAND = 4;
/** For waiting and reading together. */
const DEADLINE_MS = 15_000;
/** An idle engine is stopped, which frees its memory and the last image with it. */
const IDLE_MS = 30_000;

export interface RecognitionService {
  /** Stops as soon as `signal` fires, and rejects with its reason. */
  recognize(image: Buffer, signal?: AbortSignal): Promise<TextLine[]>;
  close(): Promise<void>;
}

export function serverStopping(): ApiError {
  return new ApiError('busy', 'The server is stopping. Try again later.');
}

function busy(): ApiError {
  return new ApiError(
    'busy',
    'The server is reading other images. Try again in a moment.'
  );
}

function tooSlow(): ApiError {
  return new ApiError(
    'unreadable_image',
    `The image could not be read in ${DEADLINE_MS / 1000} seconds. Take it closer, with only the addresses in view.`
  );
}

/** Loads nothing until the first image, and writes nothing to disk. */
export function createRecognitionService(
  engine: TextEngine = createProcessEngine()
): RecognitionService {
  const queue = new PQueue({ concurrency: 1 });
  // The queue's own size counts abandoned images until their turn.
  const inHand = new Set<AbortController>();
  let idleTimer: NodeJS.Timeout | undefined;
  queue.on('active', () => clearTimeout(idleTimer));
  queue.on('idle', () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(engine.stop, IDLE_MS).unref();
  });

  async function recognize(
    bytes: Buffer,
    caller?: AbortSignal
  ): Promise<TextLine[]> {
    const image = await checkImage(bytes);
    caller?.throwIfAborted();
    if (inHand.size >= MAX_IMAGES_IN_HAND) throw busy();
    const job = new AbortController();
    const { signal } = job;
    const overdue = inHand.size > 0 ? busy : tooSlow;
    const deadline = setTimeout(() => job.abort(overdue()), DEADLINE_MS);
    caller?.addEventListener('abort', () => job.abort(caller.reason));
    function read(): Promise<TextLine[]> {
      signal.addEventListener('abort', engine.stop);
      return engine
        .read(image)
        .finally(() => signal.removeEventListener('abort', engine.stop));
    }

    inHand.add(job);
    try {
      return await Promise.race([
        once(signal, 'abort').then(() => Promise.reject(signal.reason)),
        queue.add(read, { signal, throwOnTimeout: true }),
      ]);
    } finally {
      clearTimeout(deadline);
      inHand.delete(job);
    }
  }

  async function close(): Promise<void> {
    for (const job of inHand) job.abort(serverStopping());
    engine.stop();
  }

  return { recognize, close };
}
