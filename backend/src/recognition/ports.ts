import type { TextLine } from '../generated';

/** An image that has passed `checkImage`. */
export interface CheckedImage {
  bytes: Buffer;
  longSide: number;
  /** Decoding it takes so much memory that nothing else may be loaded meanwhile. */
  isHeavy: boolean;
}

export interface TextEngine {
  /** Takes one image at a time. */
  read(image: CheckedImage): Promise<TextLine[]>;
  /** Ends any reading at once and frees the memory. The next image starts the engine again. */
  stop(): void;
}
