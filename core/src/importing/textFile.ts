import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { parseDelimited } from './delimited';
import { ImportError } from './importError';
import { stage, type Progress } from './progress';
import type { Sheet } from './sheet';

const STEP_BYTES = 32_768;
const SAMPLE_BYTES = 4096;
const VALID_UTF8 = 80;

export async function readTextFile(
  bytes: Uint8Array,
  progress: Progress
): Promise<Sheet> {
  const text = await decode(bytes, stage(progress, 0, 0.5));
  const opening = text.slice(0, SAMPLE_BYTES);
  if (
    (opening.match(/[\0-\b\u000e-\u0019\ufffd]/g)?.length ?? 0) >
    Math.max(1, opening.length / 50)
  ) {
    throw new ImportError('This is not a CSV or Excel file, or it is damaged.');
  }
  if (/^\s*(?:<[?!a-z]|[[{]\s*["[{]|BEGIN:VCARD|\{\\rtf)/i.test(opening)) {
    throw new ImportError(
      'This file holds a web page, XML, JSON or contact cards, not a table. Export it as .csv or .xlsx.'
    );
  }
  return {
    name: '',
    rows: await parseDelimited(text, stage(progress, 0.5, 1)),
  };
}

async function decode(bytes: Uint8Array, progress: Progress): Promise<string> {
  const guesses = analyse(await sampleOf(bytes, progress));
  // With under four accents in English text, chardet ranks valid UTF-8 below Latin-1, which Excel writes as Windows-1252.
  const best =
    guesses.find(
      ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8
    ) ?? guesses[0];
  const encoding = (best?.name ?? '').replace(/^ISO-8859-1$/, 'windows-1252');
  if (!iconv.encodingExists(encoding))
    throw new ImportError('This is not a CSV or Excel file, or it is damaged.');
  const decoder = iconv.getDecoder(encoding);
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    pieces.push(
      decoder.write(Buffer.from(bytes.subarray(start, start + STEP_BYTES)))
    );
    await progress(start / bytes.length);
  }
  return pieces.join('') + (decoder.end() ?? '');
}

/** Detection takes seconds on megabytes, so it sees the stretch where the first accented letter is. */
async function sampleOf(
  bytes: Uint8Array,
  progress: Progress
): Promise<Uint8Array> {
  let first = 0;
  while (first < bytes.length && bytes[first] < 0x80 && bytes[first] > 0) {
    if (++first % (STEP_BYTES * 4) === 0) await progress(0);
  }
  const start = Math.max(0, first - SAMPLE_BYTES / 2);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}
