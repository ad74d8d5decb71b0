import { Buffer } from 'buffer';
import iconv from 'iconv-lite';
import isUtf8 from 'isutf8';
import type { CodePage, Spellings } from './codePages';
import { parseDelimited } from './delimited';
import { ImportError } from '../importError';
import { captionedRecords } from '../lists/captionedRecords';
import { stage, type Progress } from '../progress';
import type { Sheet } from '../sheet';

const STEP_BYTES = 32_768;
const OPENING_CHARS = 2048;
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
  const unicode = unicodeFormOf(bytes);
  const text = await decode(
    bytes,
    unicode ?? codePage,
    stage(progress, 0, 0.5)
  );
  checkIsTable(text.slice(0, OPENING_CHARS));
  const rows =
    captionedRecords(text) ??
    (await parseDelimited(text, stage(progress, 0.5, 1)));
  return {
    sheets: [{ name: '', rows }],
    spellings: unicode ? null : spellingsOf(bytes),
  };
}

/** UTF-16 starts with its byte-order mark or has a zero byte in its first letter. iconv-lite finds its byte order. */
function unicodeFormOf(bytes: Uint8Array): string | null {
  const [first, second] = bytes.subarray(0, 2);
  if (first + second === 0xfe + 0xff || first * second === 0) return 'utf-16';
  return isUtf8(bytes) ? 'utf-8' : null;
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

function spellingsOf(bytes: Uint8Array): Spellings {
  const start = Math.max(0, bytes.findIndex((byte) => byte >= 0x80) - 20);
  const sample = bytes.subarray(start, start + OPENING_CHARS);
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
