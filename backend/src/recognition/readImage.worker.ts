import { ApiError } from '../common';
import { prepareImage } from './prepareImage';
import type { ReadReply, ReadRequest } from './processEngine';
import { startTesseract } from './tesseractEngine';

const starting = startTesseract();

/** Any other fault ends the process, and the next image gets a new one. */
async function answer({ image, longSide }: ReadRequest): Promise<ReadReply> {
  try {
    const prepared = await prepareImage(image, longSide);
    return { lines: await (await starting)(prepared) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

process.on('message', async (request: ReadRequest) =>
  process.send!(await answer(request))
);
process.on('disconnect', () => process.exit());
// Ctrl-C reaches every process, and the server lets a call under way finish.
process.on('SIGINT', () => {});
