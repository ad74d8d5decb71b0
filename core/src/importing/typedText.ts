import { formatNumber } from '../model';
import type { Reading } from './candidate';
import { headerScore } from './columns/headerRow';
import { parseDelimited } from './files/delimited';
import { checkFileSize } from './files/importFile';
import { ImportError } from './importError';
import { ignoreProgress, type Progress } from './progress';
import { filledCells, LINE_BREAK, LONGEST_CELL, type Sheet } from './sheet';
import { captionedRecords } from './lists/captionedRecords';
import { addressesInLine } from './lists/lineGroups';
import { readList } from './lists/lists';

type PastedText =
  { kind: 'table'; sheet: Sheet } | { kind: 'list'; reading: Reading };

const MAX_LINE_CHARS = 20_000;
const OPENING_LINES = 10;
const STOP_PHRASES = [
  '(?:and |then |the )*next (?:stop|address)(?: is)?',
  'n(?:ä|ae)chster? (?:stopp?|halt|adresse)',
  'arrêt suivant|prochain arrêt|adresse suivante',
  '(?:siguiente|pr[oó]xima) (?:parada|paragem|dirección)',
  'prossima (?:fermata|tappa)|prossimo indirizzo',
  'volgende? (?:stop|adres)',
  'następny (?:przystanek|adres)',
  'n[äæe]st[ae] (?:stopp?|adresse?)|seuraava (?:pysähdys|osoite)',
];
const NEXT_STOP = new RegExp(
  `[ ,.;]*\\b(?:${STOP_PHRASES.join('|')})\\b[ ,.;:!]*`,
  'gi'
);

/** In capitals these are a shop's name: `Last Stop Cafe`. */
const COUNTED_STOP =
  /[ ,.;]*\b(?:[Aa]nd |[Tt]hen? )*(?:[Ff]irst|[Ss]econd|[Tt]hird|[Ll]ast|[Ff]inal) (?:stop|address)(?: is)?\b[ ,.;:!]*/g;
/** The end of a sentence or of a street's name, before a further house. */
const BEFORE_HOUSE =
  /(?:(?<=[a-z]{3})\.|(?<= (?:Street|Road|Avenue|Lane|Drive|Boulevard))) (?=\d+[a-z]? [A-Z]\w+ [A-Z])/g;

/** Cells copied from a spreadsheet, or text under a header row, are a table. Anything else is a list. */
export async function readPastedText(
  text: string,
  progress: Progress = ignoreProgress
): Promise<PastedText> {
  checkFileSize(text.length);
  const rows = captionedRecords(text);
  if (rows) return { kind: 'table', sheet: { name: '', rows } };
  const opening = text.trimStart().split(LINE_BREAK, OPENING_LINES);
  const hasCells = opening.some(
    (line) =>
      filledCells(line.replace(/^\s*(?:\d+[.)]|[•*-])\t/, '').split('\t'))
        .length > 1
  );
  // Below a title it takes more, as a line such as `Street, Somerset` may be an address.
  const hasHeader = opening
    .slice(0, -1)
    .some(
      (line, index) =>
        !line.trim().endsWith(':') &&
        headerScore(line.split(/[,;|\t]/)) > (index === 0 ? 2 : 3)
    );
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
export async function readDictation(text: string): Promise<Reading> {
  const lines = text
    .replace(NEXT_STOP, '\n')
    .replace(COUNTED_STOP, '\n')
    .replace(BEFORE_HOUSE, ', ')
    .replace(/[.!?]+ *$/gm, '');
  return readList(
    rowsOf(lines).filter(([line]) => line.trim()),
    ignoreProgress,
    false
  );
}

/** A line longer than a cell would be cut, so each of its addresses gets a row. */
function rowsOf(text: string): string[][] {
  return text
    .split(LINE_BREAK)
    .flatMap((line, index) => {
      if (line.length > MAX_LINE_CHARS)
        throw new ImportError(
          `Line ${index + 1} has over ${formatNumber(MAX_LINE_CHARS)} characters. Put each address on its own line.`
        );
      return line.length > LONGEST_CELL ? addressesInLine(line) : line;
    })
    .map((line) => [line.replace(/\*\*/g, '')]);
}
