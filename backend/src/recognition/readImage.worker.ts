import { ApiError } from '../common';
import type { TextLine } from '../generated';
import type { CheckedImage } from './ports';
import { decode, findPage, pngOf, type GreyImage } from './prepareImage';
import type { ReadReply } from './processEngine';
import { startTesseract } from './tesseractEngine';

/** Print that is upside down never reads this well. */
const SURE_CONFIDENCE = 80;

let starting: ReturnType<typeof startTesseract> | undefined;

async function read(image: GreyImage, degrees: number): Promise<TextLine[]> {
  starting ??= startTesseract();
  return (await starting)(await pngOf(image, degrees));
}

async function confidenceOf(
  sample: GreyImage,
  degrees: number
): Promise<number> {
  const lines = await read(sample, degrees);
  return lines.sort((a, b) => b.width - a.width)[0]?.confidence ?? 0;
}

async function isUpsideDown(sample: GreyImage): Promise<boolean> {
  const asItLies = await confidenceOf(sample, 0);
  return (
    asItLies < SURE_CONFIDENCE && (await confidenceOf(sample, 180)) > asItLies
  );
}

/** Any other fault ends the process, and the next image gets a new one. */
async function answer(image: CheckedImage): Promise<ReadReply> {
  try {
    if (!image.isHeavy) starting ??= startTesseract();
    const { sheet, sample } = await findPage(await decode(image));
    const degrees = sample && (await isUpsideDown(sample)) ? 180 : 0;
    return { lines: await read(sheet, degrees) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

process.on('message', async (image: CheckedImage) =>
  process.send!(await answer(image))
);
process.on('disconnect', () => process.exit());
// Ctrl-C reaches every process, and the server answers the caller before it stops this one.
process.on('SIGINT', () => {});
