import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import type { CodePage, Spellings } from './codePages';
import { parseDelimited } from './delimited';
import { ImportError } from '../importError';
import { stage, type Progress } from '../progress';
import type { Sheet } from '../sheet';

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
/** Below this, the detector has only seen nothing against an encoding. */
const MIN_CONFIDENCE = 25;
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
  const encoding = analyse(sample).find(
    ({ name, confidence }) =>
      UNICODE.includes(name) && confidence >= MIN_CONFIDENCE
  )?.name;
  const text = await decode(
    bytes,
    encoding ?? codePage,
    stage(progress, 0, 0.5)
  );
  checkIsTable(text.slice(0, SAMPLE_BYTES));
  const rows = await parseDelimited(text, stage(progress, 0.5, 1));
  return {
    sheets: [{ name: '', rows }],
    spellings: encoding || sample.every(isAscii) ? null : spellingsOf(sample),
  };
}

function isAscii(byte: number): boolean {
  return byte < 0x80;
}

/** From the word with the first byte that is not ASCII, or else from the start. The detector is too slow for megabytes. */
function fromFirstAccent(bytes: Uint8Array): Uint8Array {
  let start = Math.max(
    0,
    bytes.findIndex((byte) => !isAscii(byte))
  );
  const limit = start - 20;
  while (start > limit && bytes[start - 1] > 0x40) start--;
  // UTF-16 comes in pairs of bytes.
  start -= start % 2;
  return bytes.subarray(start, start + SAMPLE_BYTES);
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

function spellingsOf(sample: Uint8Array): Spellings {
  const words = new Set(
    String.fromCharCode(...sample).match(
      /[a-z]{0,20}[\x80-\xff][a-z\x80-\xff]{0,19}/gi
    )
  );
  const shown = Buffer.from(
    [...words].slice(0, SHOWN_WORDS).join(', '),
    'latin1'
  );
  return (codePage) => iconv.decode(shown, codePage);
}
