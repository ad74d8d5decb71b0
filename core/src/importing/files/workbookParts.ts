import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ImportError } from '../importError';
import type { Progress } from '../progress';

/** A real 5 MB workbook unpacks to about 50 MB. */
const MAX_UNPACKED_MB = 80;
const MAX_PARTS = 500;
/** Deflate expands a step at most a thousandfold. */
const STEP_BYTES = 4096;
const NEEDED =
  /^(?:\[Content_Types\]\.xml|_rels\/\.rels|xl\/(?:_rels\/)?workbook\w*\.xml(?:\.rels)?|xl\/(?:styles|sharedStrings)\w*\.xml|xl\/(?:worksheets\/)?sheet[^/]*\.xml|xl\/worksheets\/[^/]+\.xml)$/i;

/** XML files by name, each in pieces that hold one character for each byte. */
export type WorkbookParts = Map<string, string[]>;

export function damagedWorkbook(): ImportError {
  return new ImportError(
    'This workbook is damaged or incomplete. Save or download it again.'
  );
}

/** Unpacks in small steps, and stops as soon as a part outgrows the size that it declared. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  progress: Progress
): Promise<WorkbookParts> {
  const bytesLeft = declaredSizes(bytes);
  const parts: WorkbookParts = new Map();
  const archive = new Unzip((file) => {
    if (!bytesLeft.has(file.name)) return;
    const pieces: string[] = [];
    parts.set(file.name, pieces);
    file.ondata = (error, data): void => {
      const left = error ? -1 : (bytesLeft.get(file.name) ?? 0) - data.length;
      if (left < 0) throw damagedWorkbook();
      bytesLeft.set(file.name, left);
      pieces.push(strFromU8(data, true));
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    try {
      archive.push(
        bytes.subarray(start, start + STEP_BYTES),
        start + STEP_BYTES >= bytes.length
      );
    } catch {
      throw damagedWorkbook();
    }
    await progress(start / bytes.length);
  }
  if ([...bytesLeft.values()].some((left) => left > 0)) throw damagedWorkbook();
  return parts;
}

function declaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (NEEDED.test(name)) sizes.set(name, originalSize);
        return false;
      },
    });
  } catch {
    throw damagedWorkbook();
  }
  if (![...sizes.keys()].some((name) => /^xl\/workbook/i.test(name))) {
    throw new ImportError(
      'This is a zip archive or another kind of document, not an Excel workbook. Save the table as .xlsx or .csv.'
    );
  }
  const unpackedMb = Math.ceil(
    [...sizes.values()].reduce((sum, size) => sum + size, 0) / 1024 / 1024
  );
  if (unpackedMb > MAX_UNPACKED_MB) {
    throw new ImportError(
      `This workbook unpacks to ${unpackedMb} MB, and the limit is ${MAX_UNPACKED_MB} MB. Copy the stops into a new workbook.`
    );
  }
  if (sizes.size > MAX_PARTS)
    throw new ImportError(
      'This workbook has too many sheets. Copy the stops into a new workbook.'
    );
  return sizes;
}

/** Regroups a part's pieces into runs of whole elements, each of about `size` characters. The last run is what follows them. */
export function* runsOf(
  pieces: string[],
  tag: string,
  size: number
): Generator<string> {
  const closing = new RegExp(`</(?:\\w+:)?${tag}>`, 'g');
  let rest = '';
  for (const piece of pieces) {
    const searched = rest.length - tag.length - 16;
    rest += piece;
    let from = 0;
    for (
      closing.lastIndex = Math.max(size, searched);
      closing.test(rest);
      closing.lastIndex = from + size
    ) {
      yield rest.slice(from, closing.lastIndex);
      from = closing.lastIndex;
    }
    rest = rest.slice(from);
  }
  yield rest;
}
