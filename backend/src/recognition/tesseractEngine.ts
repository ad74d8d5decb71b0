import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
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

/** The German model reads a line again where the English one is unsure. It knows umlauts, and errs in other places. */
const LANGUAGES = ['eng', 'deu'];
/** A gap of this many letter heights parts two columns or two labels. */
const COLUMN_GAP = 1.8;
const MIN_CONFIDENCE = 25;

/** Gives a reader of one image at a time. The boxes are in that image's pixels. */
export async function startTesseract(): Promise<
  (image: Buffer) => Promise<TextLine[]>
> {
  const worker = await withModelFolder(startWorker);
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

/** tesseract.js loads its languages from one folder, and npm gives each its own. */
async function withModelFolder<Result>(
  use: (folder: string) => Promise<Result>
): Promise<Result> {
  const { resolve } = createRequire(import.meta.url);
  const folder = await mkdtemp(join(tmpdir(), 'text-models-'));
  try {
    for (const language of LANGUAGES) {
      const home = dirname(resolve(`@tesseract.js-data/${language}`));
      const name = `${language}.traineddata.gz`;
      await copyFile(join(home, '4.0.0_best_int', name), join(folder, name));
    }
    return await use(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function startWorker(langPath: string): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    // Without `langPath` it downloads, without `cacheMethod` it writes to the working folder,
    // and without `errorHandler` a failure ends the process.
    const options = { langPath, cacheMethod: 'none', errorHandler: reject };
    createWorker(LANGUAGES, OEM.LSTM_ONLY, options).then(resolve, reject);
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
