import type { TextLine } from '../generated';

export interface TextEngine {
  /** Takes one image at a time. The boxes are in that image's pixels. */
  read(image: Buffer): Promise<TextLine[]>;
  close(): Promise<void>;
}
