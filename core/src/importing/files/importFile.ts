import { formatNumber, type ImportSource } from '../../model';
import type { Reading } from '../candidate';
import {
  CODE_PAGES,
  DEFAULT_CODE_PAGE,
  type CodePage,
  type Spellings,
} from './codePages';
import { ImportError } from '../importError';
import { otherColumns } from '../columns/columnSummary';
import { splitJoinedCells } from './delimited';
import { likeliestSheet, suggestLayout } from '../columns/layout';
import { ignoreProgress, stage, type Progress } from '../progress';
import { readSheet } from '../rows/readSheet';
import { cellLine, widthOf, type Sheet } from '../sheet';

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

interface OpenedFile {
  source: Extract<ImportSource, 'csv' | 'xlsx'>;
  /** Never empty. */
  sheets: Sheet[];
  /** Given where the file leaves its code page open. */
  spellings: Spellings | null;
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
  progress: Progress = ignoreProgress,
  codePage: CodePage = DEFAULT_CODE_PAGE
): Promise<OpenedFile> {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportError('This file is empty.');
  const signature = String.fromCharCode(...bytes.subarray(0, 12));
  const refusal = OTHER_KINDS.find(([kind]) => kind.test(signature));
  if (refusal) throw new ImportError(refusal[1]);

  // Both readers bring large libraries, which load on first use and not when the app starts.
  const source = signature.startsWith('PK\x03\x04') ? 'xlsx' : 'csv';
  const { sheets: all, spellings } =
    source === 'xlsx'
      ? {
          sheets: await (
            await import('./workbook')
          ).readWorkbook(bytes, progress),
          spellings: null,
        }
      : await (
          await import('./textFile')
        ).readTextFile(bytes, codePage, progress);
  const sheets: Sheet[] = [];
  for (const sheet of all) {
    if (sheet.rows.some((row) => row.some(cellLine)))
      sheets.push({
        ...sheet,
        rows: await splitJoinedCells(sheet.rows, stage(progress, 1, 1)),
      });
  }
  if (sheets.length === 0) throw new ImportError('This file is empty.');
  if (sheets.some(({ rows }) => widthOf(rows) > MAX_COLUMNS)) {
    throw new ImportError(
      `This file has more than ${formatNumber(MAX_COLUMNS)} columns. Remove those that are not needed.`
    );
  }
  return { source, sheets, spellings };
}

/** Reads a file as the mapping step would if the user changed nothing. What that step shows is added to the notices. */
export async function importFile(
  bytes: Uint8Array,
  codePage?: CodePage
): Promise<Reading> {
  const { sheets, spellings } = await openFile(bytes, ignoreProgress, codePage);
  const sheet = sheets[likeliestSheet(sheets)];
  const layout = suggestLayout(sheet);
  const reading = await readSheet(sheet, layout);
  const others = otherColumns(sheet, layout);
  const choices = [
    spellings &&
      !codePage &&
      `The file is not Unicode, and was read as ${CODE_PAGES[DEFAULT_CODE_PAGE]}: ${spellings(DEFAULT_CODE_PAGE)}. If that looks wrong, name its encoding or save it as "CSV UTF-8".`,
    sheets.length > 1 &&
      `Of ${sheets.length} sheets, only "${sheet.name}" was read.`,
    layout.headerRow !== null &&
      others.length > 0 &&
      `Kept with each stop, and not used for planning: ${others.map(({ title }) => title).join(', ')}.`,
  ].filter((notice) => typeof notice === 'string');
  return { ...reading, notices: [...choices, ...reading.notices] };
}
