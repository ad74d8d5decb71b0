import { ApiError } from '../common';
import type { TextLine } from '../generated';
import type { TextEngine } from './ports';
import { checkImage } from './prepareImage';
import { createProcessEngine } from './processEngine';

/** One is read while the others wait. A fifth would wait too long for an answer. */
const MAX_IMAGES_IN_HAND = 4;
/** An idle engine is stopped, which frees its memory and the last image with it. */
const IDLE_MS = 30_000;

export interface RecognitionService {
  recognize(image: Buffer): Promise<TextLine[]>;
  close(): Promise<void>;
}

/** Loads nothing until the first image, and writes nothing to disk. */
export function createRecognitionService(
  engine: TextEngine = createProcessEngine()
): RecognitionService {
  let queue: Promise<unknown> = Promise.resolve();
  let inHand = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  async function recognize(image: Buffer): Promise<TextLine[]> {
    const longSide = await checkImage(image);
    if (inHand >= MAX_IMAGES_IN_HAND) {
      throw new ApiError(
        'busy',
        'The server is reading other images. Try again in a moment.'
      );
    }
    inHand++;
    clearTimeout(idleTimer);
    const lines = queue.then(() => engine.read(image, longSide));
    queue = lines.catch(() => null);
    try {
      return await lines;
    } finally {
      if (--inHand === 0) idleTimer = setTimeout(close, IDLE_MS).unref();
    }
  }

  async function close(): Promise<void> {
    await queue;
    clearTimeout(idleTimer);
    await engine.close();
  }

  return { recognize, close };
}
