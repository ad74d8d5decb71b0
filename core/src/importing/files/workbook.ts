import { strToU8, zipSync } from 'fflate';
import { read, type CellObject, type Range, type WorkBook } from 'xlsx';
import { ImportError } from '../importError';
import { stage, type Progress } from '../progress';
import type { Sheet } from '../sheet';
import { textOfCell } from './workbookCell';
import {
  damagedWorkbook,
  runsOf,
  unpackWorkbook,
  type WorkbookParts,
} from './workbookParts';

const STEP_CHARS = 40_000;
const MAX_ROWS = 1_048_576;
const MAX_CELLS = 5_000_000;
const MAIN =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const PREFIX = /(<\/?)\w+:/g;
const SHARED_STRING =
  /(<c\b[^>]*\bt=["']s["'][^>]*>\s*(?:<f\b[^>]*\/>\s*|<f\b[^>]*>[^<]*<\/f>\s*)?<v\b[^>]*>)\s*(\d+)/g;
const HIDDEN_ROW = /<row\b(?=[^>]*\bhidden="(?:1|true)")[^>]*\br="(\d+)"/g;

/**
 * SheetJS reads a workbook in one call, which would freeze a phone for a minute on a large one.
 * So it is given many small workbooks, each with a run of rows and the strings that they use.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  progress: Progress
): Promise<Sheet[]> {
  const parts = await unpackWorkbook(bytes, stage(progress, 0, 0.15));
  const sheetPaths = [...parts.keys()].filter((path) =>
    /\/(?:worksheets\/|sheet)/i.test(path)
  );
  const readRun = await createRunReader(
    parts,
    sheetPaths,
    stage(progress, 0.15, 0.2)
  );
  const total = sheetPaths
    .flatMap((path) => parts.get(path) ?? [])
    .reduce((sum, { length }) => sum + length, 0);
  const sheets = new Map<string, Sheet>();
  let order: string[] = [];
  let done = 0;
  let cellCount = 0;

  for (const path of sheetPaths) {
    const sheet = {
      name: '',
      rows: [] as string[][],
      hiddenRows: new Set<number>(),
    };
    for (const written of runsOf(parts.get(path) ?? [], 'row', STEP_CHARS)) {
      const run = written.replace(PREFIX, '$1');
      if (/<(?:v|is|mergeCell)\b/.test(run)) {
        const book = readRun(path, run);
        const name = book.SheetNames.find(
          (each) =>
            book.Sheets[each]?.['!data']?.length ||
            book.Sheets[each]?.['!merges']
        );
        if (name !== undefined) {
          sheets.set(name, Object.assign(sheet, { name }));
          order = visibleFirst(book);
          cellCount += addRows(
            sheet.rows,
            book,
            name,
            /<row\b[^>]*\br=/.test(run) ? 0 : sheet.rows.length
          );
          cellCount += fillMerges(
            sheet.rows,
            book.Sheets[name]['!merges'] ?? []
          );
        }
        for (const [, row] of run.matchAll(HIDDEN_ROW))
          sheet.hiddenRows.add(Number(row));
      }
      if (cellCount > MAX_CELLS)
        throw new ImportError(
          'This workbook has too many cells. Copy the stops into a new workbook.'
        );
      done += written.length;
      await progress(0.2 + (0.8 * done) / Math.max(1, total));
    }
  }
  return order.flatMap((name) => sheets.get(name) ?? []);
}

function visibleFirst({
  SheetNames: names,
  Workbook: settings,
}: WorkBook): string[] {
  const hidden = names.filter((_, index) => settings?.Sheets?.[index]?.Hidden);
  return [...names.filter((name) => !hidden.includes(name)), ...hidden];
}

async function createRunReader(
  parts: WorkbookParts,
  sheetPaths: string[],
  progress: Progress
): Promise<(path: string, run: string) => WorkBook> {
  const stringsPath = [...parts.keys()].find((path) =>
    /sharedStrings/i.test(path)
  );
  const strings = await splitStrings(
    parts.get(stringsPath ?? '') ?? [],
    progress
  );
  const frame: Record<string, Uint8Array> = {};
  for (const [path, pieces] of parts) {
    if (path === stringsPath) continue;
    const xml = sheetPaths.includes(path) ? worksheetOf('') : pieces.join('');
    frame[path] = strToU8(
      /styles/i.test(path) ? numberFormatsOf(xml) : xml,
      true
    );
  }
  frame['[Content_Types].xml'] = strToU8(typesOf(parts), true);

  return (path, run) => {
    const used: string[] = [];
    const renumbered = run.replace(
      SHARED_STRING,
      (_, opening: string, index: string) => {
        if (strings[Number(index)] === undefined) throw damagedWorkbook();
        return opening + (used.push(strings[Number(index)]) - 1);
      }
    );
    const files = { ...frame, [path]: strToU8(worksheetOf(renumbered), true) };
    if (stringsPath)
      files[stringsPath] = strToU8(`<sst ${MAIN}>${used.join('')}</sst>`, true);
    try {
      const book = read(zipSync(files, { level: 0 }), {
        type: 'array',
        dense: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        cellFormula: false,
      });
      // SheetJS leaves out a sheet that it cannot parse, and says nothing.
      if (
        Object.keys(book.Sheets).length >=
        Math.min(sheetPaths.length, book.SheetNames.length)
      )
        return book;
    } catch {
      throw damagedWorkbook();
    }
    throw damagedWorkbook();
  };
}

/** Without the entries for parts that were left packed, which SheetJS would go looking for. */
function typesOf(parts: WorkbookParts): string {
  const xml = (parts.get('[Content_Types].xml') ?? []).join('');
  return xml.replace(
    /<(?:\w+:)?Override\b[^>]*PartName="\/?([^"]*)"[^>]*\/>/g,
    (entry, path: string) => (parts.has(path) ? entry : '')
  );
}

async function splitStrings(
  pieces: string[],
  progress: Progress
): Promise<string[]> {
  const strings: string[] = [];
  for (const run of runsOf(pieces, 'si', STEP_CHARS)) {
    for (const item of run
      .replace(PREFIX, '$1')
      .split(/<si\b[^>]*>/)
      .slice(1)) {
      const end = item.indexOf('</si>');
      strings.push(`<si>${end > 0 ? item.slice(0, end) : '<t></t>'}</si>`);
    }
    await progress(0);
  }
  return strings;
}

function between(xml: string, tag: string): string {
  const [start, end] = [xml.indexOf(`<${tag}`), xml.indexOf(`</${tag}>`)];
  return start >= 0 && end > start
    ? xml.slice(start, end + tag.length + 3)
    : '';
}

function numberFormatsOf(written: string): string {
  const xml = written.replace(PREFIX, '$1');
  const formats = (between(xml, 'cellXfs').match(/<xf\b[^>]*>/g) ?? []).map(
    (style) =>
      `<xf ${/numFmtId=["']\d+["']/.exec(style)?.[0] ?? 'numFmtId="0"'}/>`
  );
  return `<styleSheet ${MAIN}>${between(xml, 'numFmts')}<cellXfs>${formats.join('')}</cellXfs></styleSheet>`;
}

function worksheetOf(run: string): string {
  const [start, end] = [run.search(/<row\b/), run.lastIndexOf('</row>')];
  const rows =
    start >= 0 && end > start ? run.slice(start, end + '</row>'.length) : '';
  return `<worksheet ${MAIN}><sheetData>${rows}</sheetData>${between(run, 'mergeCells')}</worksheet>`;
}

/** Gives the number of cells added. */
function addRows(
  rows: string[][],
  book: WorkBook,
  name: string,
  offset: number
): number {
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const data: CellObject[][] = book.Sheets[name]['!data'] ?? [];
  if (data.length + offset > MAX_ROWS) throw damagedWorkbook();
  let count = 0;
  for (const key of Object.keys(data)) {
    const index = Number(key);
    if (data[index].length > MAX_CELLS) throw damagedWorkbook();
    while (rows.length < index + offset) rows.push([]);
    rows[index + offset] = Array.from(data[index], (cell) =>
      cell ? textOfCell(cell, date1904) : ''
    );
    count += data[index].length;
  }
  return count;
}

/** A cell merged down several rows holds for each of them. Gives the number of cells filled. */
function fillMerges(rows: string[][], merges: Range[]): number {
  let count = 0;
  for (const { s: first, e: last } of merges) {
    const text = rows[first.r]?.[first.c];
    for (
      let index = first.r + 1;
      text && index <= last.r && index < rows.length && count <= MAX_CELLS;
      index++, count++
    ) {
      if (!rows[index].some(Boolean)) continue;
      for (; rows[index].length < first.c; count++) rows[index].push('');
      rows[index][first.c] = text;
    }
  }
  return count;
}
