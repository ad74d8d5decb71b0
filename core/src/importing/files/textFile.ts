import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import type { CodePage, Spellings } from './codePages';
import { parseDelimited } from './delimited';
import { ImportError } from '../importError';
import { stage, type Progress } from '../progress';
import type { Sheet } from '../sheet';

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const STEP_BYTES = 32_768;
const SAMPLE_BYTES = 2048;
const SHOWN_WORDS = 4;

interface TextFile {
  sheets: Sheet[];
  spellings: Spellings | null;
}

/** `codePage` applies to a file that is not Unicode. */
export async function readTextFile(
  bytes: Uint8Array,
  codePage: CodePage,
  progress: Progress
): Promise<TextFile> {
  const sample = fromFirstAccent(bytes);
  const { encoding } = detect(sample, {
    detectEncodings: UNICODE,
    minimumThreshold: 0.5,
  });
  const text = await decode(
    bytes,
    encoding ?? codePage,
    stage(progress, 0, 0.5)
  );
  checkIsTable(text.slice(0, SAMPLE_BYTES));
  const rows = await parseDelimited(text, stage(progress, 0.5, 1));
  return {
    sheets: [{ name: '', rows }],
    spellings: encoding || !sample ? null : spellingsOf(sample),
  };
}

/** From the word with the first byte that is not ASCII, one character a byte. The detector takes half a minute on megabytes. */
function fromFirstAccent(bytes: Uint8Array): string {
  let start = bytes.findIndex((byte) => byte > 0x7f);
  if (start < 0) return '';
  const limit = start - 20;
  while (start > limit && bytes[start - 1] > 0x40) start--;
  return String.fromCharCode(...bytes.subarray(start, start + SAMPLE_BYTES));
}

async function decode(
  bytes: Uint8Array,
  encoding: string,
  progress: Progress
): Promise<string> {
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

function checkIsTable(opening: string): void {
  const controls = opening.match(/[\0-\b\u000e-\u0019]/g)?.length ?? 0;
  if (controls > Math.max(1, opening.length / 50))
    throw new ImportError('This is not a CSV or Excel file, or it is damaged.');
  if (/^\s*(?:<[?!a-z]|[[{]\s*["[{]|BEGIN:VCARD|\{\\rtf)/i.test(opening)) {
    throw new ImportError(
      'This file holds a web page, XML, JSON or contact cards, not a table. Export it as .csv or .xlsx.'
    );
  }
}

function spellingsOf(sample: string): Spellings {
  const words = new Set(
    sample.match(/[a-z]{0,20}[\x80-\xff][a-z\x80-\xff]{0,19}/gi)
  );
  const shown = Buffer.from(
    [...words].slice(0, SHOWN_WORDS).join(', '),
    'latin1'
  );
  return (codePage) => iconv.decode(shown, codePage);
}
