import { formatNumber, type ImportSource } from '../planning';
import type { Reading } from './candidate';
import { ImportError } from './importError';
import { likeliestSheet, suggestLayout } from './layout';
import { ignoreProgress, type Progress } from './progress';
import { readSheet } from './readSheet';
import { cellLine, widthOf, type Sheet } from './sheet';

const MAX_FILE_MB = 5;
const MAX_COLUMNS = 1000;
const MEGABYTE = 1024 * 1024;

const OTHER_KINDS: [RegExp, string][] = [
  [
    /^%PDF/,
    'This is a PDF. Import a .csv or .xlsx file, or a photo of the page.',
  ],
  [
    /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|....ftyp)/s,
    'This is a picture. Import it as a photo, or choose a .csv or .xlsx file.',
  ],
  [
    /^\xd0\xcf\x11\xe0/,
    'This is an old .xls workbook or one with a password. Save it as .xlsx without a password.',
  ],
  [
    /^(?:\x1f\x8b|Rar!|7z\xbc\xaf)/,
    'This is a compressed archive. Unpack it and import the .csv or .xlsx file inside.',
  ],
];

export interface OpenedFile {
  source: Extract<ImportSource, 'csv' | 'xlsx'>;
  /** Never empty. */
  sheets: Sheet[];
}

/** Refuses a file by its size, before it is loaded. */
export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_MB * MEGABYTE) return;
  const size = (Math.ceil((byteCount / MEGABYTE) * 10) / 10).toFixed(1);
  throw new ImportError(
    `This file is ${size} MB, and the limit is ${MAX_FILE_MB} MB. Export fewer rows or columns.`
  );
}

/** Tells CSV from XLSX by content, since names and media types are often wrong. */
export async function openFile(
  bytes: Uint8Array,
  progress: Progress = ignoreProgress
): Promise<OpenedFile> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportError('This file is empty.');
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  const refusal = OTHER_KINDS.find(([kind]) => kind.test(signature));
  if (refusal) throw new ImportError(refusal[1]);

  // Both readers bring large libraries, which load on first use and not when the app starts.
  const source = signature.startsWith('PK\x03\x04') ? 'xlsx' : 'csv';
  const all =
    source === 'xlsx'
      ? await (await import('./workbook')).readWorkbook(bytes, progress)
      : [await (await import('./textFile')).readTextFile(bytes, progress)];
  const sheets = all.filter(({ rows }) =>
    rows.some((row) => row.some(cellLine))
  );
  if (sheets.length === 0) throw new ImportError('This file is empty.');
  if (sheets.some(({ rows }) => widthOf(rows) > MAX_COLUMNS)) {
    throw new ImportError(
      `This file has more than ${formatNumber(MAX_COLUMNS)} columns. Remove those that are not needed.`
    );
  }
  return { source, sheets };
}

/** Reads a file as the mapping step would if the user changed nothing. */
export async function importFile(bytes: Uint8Array): Promise<Reading> {
  const { sheets } = await openFile(bytes);
  const sheet = sheets[likeliestSheet(sheets)];
  return readSheet(sheet, suggestLayout(sheet));
}
