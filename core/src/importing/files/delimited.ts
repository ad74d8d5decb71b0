import Papa from 'papaparse';
import { ImportError } from '../importError';
import { HEADER_SEARCH_ROWS, headerScore } from '../columns/headerRow';
import type { Progress } from '../progress';

/** In order of preference: a tab or a semicolon is seldom part of an address, and a comma often is. */
const DELIMITERS = ['\t', ';', '|', ','];
const OPENING_CHARS = 30_000;
const STEP_CHARS = 32_000;

/** Splits CSV text, or cells copied from a spreadsheet, into rows. */
export async function parseDelimited(
  written: string,
  progress: Progress
): Promise<string[][]> {
  const declared = /^"?sep=(.)"?.*/i.exec(written);
  // The `sep=` line is emptied and not removed, so that rows keep their numbers.
  const text = written.slice(declared?.[0].length ?? 0).replace(/\r\n?/g, '\n');
  const delimiter =
    declared?.[1] ?? chooseDelimiter(text.slice(0, OPENING_CHARS));
  const rows: string[][] = [];

  for (let start = 0, size = STEP_CHARS; start < text.length;) {
    const lineEnd = text.indexOf('\n', start + size);
    const end = lineEnd < 0 ? text.length : lineEnd;
    const step = text.slice(start, end);
    let { data, errors } = parse(step, delimiter);
    if (
      errors.length > 0 &&
      end < text.length &&
      errors[0].code === 'MissingQuotes'
    ) {
      // The step ended inside a quoted cell.
      size *= 2;
      continue;
    }
    // Amazon's tab-separated reports quote nothing, so a cell may well begin with a quotation mark.
    if (errors.length > 0 && delimiter === '\t') {
      ({ data, errors } = Papa.parse<string[]>(step, {
        delimiter,
        newline: '\n',
        fastMode: true,
      }));
    }
    if (errors.length > 0) {
      const row = rows.length + (errors[0].row ?? 0) + 1;
      throw new ImportError(
        `Row ${row} has a quotation mark (") that is not closed where its cell ends. Close or remove it.`
      );
    }
    for (const row of data) rows.push(row);
    [start, size] = [end + 1, STEP_CHARS];
    await progress(end / text.length);
  }
  return rows;
}

/** A spreadsheet that opened a CSV file with the wrong delimiter holds each line in one cell, and saves it so. */
export async function splitJoinedCells(
  rows: string[][],
  progress: Progress
): Promise<string[][]> {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  const isJoined =
    opening.every((row) => !row.slice(1).some(Boolean)) &&
    opening.some(([line = '']) => headerScore(line.split(/[,;|\t]/)) > 3);
  if (!isJoined) return rows;
  return parseDelimited(
    rows.map((row) => row.filter(Boolean).join(',')).join('\n'),
    progress
  );
}

function parse(
  text: string,
  delimiter: string,
  preview = 0
): Papa.ParseResult<string[]> {
  const config = { delimiter, newline: '\n', preview } as const;
  const result = Papa.parse<string[]>(text, config);
  const isLoose =
    result.errors.some(({ code }) => code === 'InvalidQuotes') ||
    result.data.some((row) => row.some((cell) => /^ +"/.test(cell)));
  return isLoose
    ? Papa.parse<string[]>(withStrictQuotes(text, delimiter), config)
    : result;
}

/** People type `a, "b, c"`, `"12" pan, large"` and `"Big" box`. Papa knows only the strict form. */
function withStrictQuotes(text: string, delimiter: string): string {
  const mark = delimiter.replace(/\W/, '\\$&');
  const ends = ` *(?=[${mark}\n]|$)`;
  const strict = `("(?:[^"]|"")*")${ends}`;
  const unescaped = `"([^"\n]*"(?:[^${mark}\n]|${mark}(?! *"))*?)"${ends}`;
  const unquoted = `("[^"\n]*"[^${mark}\n]*)`;
  return text.replace(
    new RegExp(`(^|[${mark}\n]) *(?:${strict}|${unescaped}|${unquoted})`, 'g'),
    (_, before: string, quoted?: string, inner?: string, plain?: string) =>
      before + (quoted ?? `"${(inner ?? plain ?? '').replace(/"/g, '""')}"`)
  );
}

/** Papa's own guess is misled by title rows and by commas inside addresses, so known headers decide first. */
function chooseDelimiter(opening: string): string {
  const trials = DELIMITERS.filter((delimiter) =>
    opening.includes(delimiter)
  ).map((delimiter) => {
    const rows = parse(opening, delimiter, HEADER_SEARCH_ROWS).data.filter(
      (row) => row.some((cell) => cell.trim())
    );
    return {
      delimiter,
      score: Math.max(
        0,
        ...rows
          .filter((row) => row.length > 1)
          .slice(0, 10)
          .map(headerScore)
      ),
      splitsMost: rows.filter((row) => row.length > 1).length > rows.length / 2,
    };
  });
  const bestScore = Math.max(...trials.map(({ score }) => score));
  const chosen = trials.find(({ score, splitsMost }) =>
    bestScore > 0 ? score === bestScore : splitsMost
  );
  return chosen?.delimiter ?? ',';
}
