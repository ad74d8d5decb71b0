import type { Reading } from './candidate';
import { headerScore } from './columns/headerRow';
import { parseDelimited } from './files/delimited';
import { checkFileSize } from './files/importFile';
import { ignoreProgress, type Progress } from './progress';
import { filledCells, type Sheet } from './sheet';
import { captionedRecords } from './lists/captionedRecords';
import { readList } from './lists/lists';

type PastedText =
  { kind: 'table'; sheet: Sheet } | { kind: 'list'; reading: Reading };

const NEXT_STOP =
  /[ ,.;]*\b(?:next (?:stop|address)|arrêt suivant|prochain arrêt|(?:siguiente|pr[oó]xima) parada|prossima fermata|volgende stop|n(?:ä|ae)chster (?:stopp?|halt))\b[ ,.;:!]*/gi;

/** Cells copied from a spreadsheet, or text under a header row, are a table. Anything else is a list. */
export async function readPastedText(
  text: string,
  progress: Progress = ignoreProgress
): Promise<PastedText> {
  checkFileSize(text.length);
  const rows = captionedRecords(text);
  if (rows) return { kind: 'table', sheet: { name: '', rows } };
  const opening = text.trimStart().split('\n', 5);
  const hasCells = opening.some(
    (line) =>
      filledCells(line.replace(/^\s*(?:\d+[.)]|[•*-])\t/, '').split('\t'))
        .length > 1
  );
  const hasHeader =
    opening.length > 1 &&
    !opening[0].trim().endsWith(':') &&
    headerScore(opening[0].split(/[,;|\t]/)) > 2;
  // A spreadsheet quotes a copied cell that has a line break in it.
  const hasQuotedCells = opening.some((line) => /^"[^"]*$/.test(line));
  if (!hasCells && !hasHeader && !hasQuotedCells)
    return { kind: 'list', reading: await readList(rowsOf(text), progress) };
  return {
    kind: 'table',
    sheet: { name: '', rows: await parseDelimited(text, progress) },
  };
}

/** Dictation has no line breaks unless they are spoken, so "next stop" starts a new address too. Each item stands alone. */
export function readDictation(text: string): Promise<Reading> {
  const lines = text.replace(NEXT_STOP, '\n').replace(/[.!?]+ *$/gm, '');
  return readList(
    rowsOf(lines).filter(([line]) => line.trim()),
    ignoreProgress,
    false
  );
}

function rowsOf(text: string): string[][] {
  return text
    .split(/\r\n|[\r\n\u2028]/)
    .map((line) => [line.replace(/\*\*/g, '')]);
}
