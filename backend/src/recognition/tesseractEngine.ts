import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import {
  createWorker,
  OEM,
  PSM,
  type Line,
  type Word,
  type Worker,
} from 'tesseract.js';
import type { TextLine } from '../generated';

/** A gap of this many letter heights parts two columns or two labels. */
const COLUMN_GAP = 1.8;
const MIN_CONFIDENCE = 25;

/** Gives a reader of one image at a time. The boxes are in that image's pixels. */
export async function startTesseract(): Promise<
  (image: Buffer) => Promise<TextLine[]>
> {
  const worker = await startWorker();
  return async (image) => {
    const { data } = await worker.recognize(
      image,
      {},
      { text: false, blocks: true }
    );
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap(splitAtColumns)
      .filter(
        ({ text, confidence }) =>
          confidence >= MIN_CONFIDENCE && /[\p{L}\d]{2}/u.test(text)
      );
  };
}

async function startWorker(): Promise<Worker> {
  const languageData = dirname(
    createRequire(import.meta.url).resolve('@tesseract.js-data/eng')
  );
  const worker = await new Promise<Worker>((resolve, reject) => {
    // Without `langPath` it downloads, without `cacheMethod` it writes to the working folder,
    // and without `errorHandler` a failure ends the process.
    const options = {
      langPath: join(languageData, '4.0.0_best_int'),
      cacheMethod: 'none',
      errorHandler: reject,
    };
    createWorker('eng', OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

function splitAtColumns({ words }: Line): TextLine[] {
  const heights = words
    .map(({ bbox }) => bbox.y1 - bbox.y0)
    .sort((a, b) => a - b);
  const gap = COLUMN_GAP * heights[heights.length >> 1];
  const runs: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || word.bbox.x0 - words[index - 1].bbox.x1 > gap)
      runs.push([]);
    runs[runs.length - 1].push(word);
  });
  return runs.map(lineOf);
}

function lineOf(words: Word[]): TextLine {
  const left = words[0].bbox.x0;
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  return {
    text: words.map(({ text }) => text).join(' '),
    confidence:
      words.reduce((sum, { confidence }) => sum + confidence, 0) / words.length,
    left,
    top,
    width: words[words.length - 1].bbox.x1 - left,
    height: Math.max(...words.map(({ bbox }) => bbox.y1)) - top,
  };
}
