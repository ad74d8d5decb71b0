import type { TextLine } from '../generated';

export interface TextEngine {
  /** Takes one image at a time. It has passed `checkImage`, which gave its longer side. */
  read(image: Buffer, longSide: number): Promise<TextLine[]>;
  close(): Promise<void>;
}
