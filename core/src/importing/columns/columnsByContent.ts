import { parseCoordinates } from '../../geo';
import { hasStreet, looksLikeAddress, namesStreet } from '../cells/address';
import { isDegrees, parsePriorityWord } from '../cells/values';
import { parseMoment } from '../hours/moments';
import { parseOpenings } from '../hours/openingHours';
import { cellLine, columnValues, widthOf } from '../sheet';
import {
  holdsHouseNumbers,
  holdsPostcodes,
  withUnnamedParts,
} from './addressParts';
import type { Columns } from './fields';
import { isFree, type Header } from './headers';

/** Lines of a plain list, which a CSV parser has cut at the commas inside each address. */
function isPlainList(sample: string[][]): boolean {
  const later = sample.flatMap((row) => row.slice(1)).filter(Boolean);
  const isCutProse =
    later.filter((cell) => cell.startsWith(' ')).length >= later.length / 2;
  return isCutProse && !later.some((cell) => isClock(cellLine(cell)));
}

function isClock(value: string): boolean {
  return (
    /:|[ap]m$|^[0-2]\d[03]0$/i.test(value) &&
    Boolean(parseMoment(value, null)?.time)
  );
}

function isWindow(value: string): boolean {
  return /:|[ap]m|uhr/i.test(value) && parseOpenings(value, null) !== null;
}

function isPlaceName(value: string): boolean {
  return (
    /^[^\d@:!?]{2,30}$/.test(value) &&
    value.split(' ').length <= 3 &&
    !parsePriorityWord(value)
  );
}

function isLocality(value: string): boolean {
  const isCode =
    /^(?:\D{2,25} )?(?:\d{4,6}(?:-\d{3,4})?|\d\d-\d{3}|\d{3} \d\d|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])(?: \D{2,30})?$/.test(
      value
    );
  const isUnit =
    /^(?:apt|unit|suite|ste|flat|#)\.? ?\w{1,5}$|^\d{1,3} ?[a-z]$/i.test(value);
  return (isCode && !isClock(value)) || isUnit || isPlaceName(value);
}

/** Fills in what the headers left open, for a sheet whose headers name no address or that has none. */
export function columnsByContent(
  sample: string[][],
  named: Columns,
  headers: Header[]
): Columns {
  const everyColumn = Array.from(
    { length: widthOf(sample) },
    (_, column) => column
  );
  const isPairs = sample.every((row) => parseCoordinates(row.join(',')));
  if (headers.length === 0 && (isPairs || isPlainList(sample)))
    return { ...named, address: everyColumn };

  const values = everyColumn.map((column) => columnValues(sample, column));
  const free = new Set(everyColumn.filter((column) => isFree(headers[column])));
  function share(column: number, test: (value: string) => boolean): number {
    return (
      values[column].filter(test).length / Math.max(1, values[column].length)
    );
  }
  function take(
    known: number[],
    test: (value: string) => boolean,
    among: number[] = everyColumn
  ): number[] {
    if (known.length > 0) return known;
    const found = among.find(
      (column) => free.has(column) && share(column, test) >= 0.5
    );
    if (found === undefined) return [];
    free.delete(found);
    return [found];
  }

  const columns = { ...named };
  const pairAt = everyColumn.find(
    (column) =>
      share(column, isDegrees) > 0.5 &&
      values[column + 1] &&
      share(column + 1, isDegrees) > 0.5
  );
  if (pairAt !== undefined) {
    columns.lat = take([], isDegrees, [pairAt]);
    columns.lon = take([], isDegrees, [pairAt + 1]);
  }
  const street = take(
    take(take([], hasStreet), looksLikeAddress),
    (value) => parseCoordinates(value) !== null
  );
  const filled = everyColumn.filter((column) => values[column].length > 0);
  const hasPostcodes = filled.some((column) => holdsPostcodes(sample, column));
  const open = filled.filter((column) => free.has(column));
  const bareStreet =
    street.length > 0
      ? undefined
      : (open.find((column) => share(column, namesStreet) > 0.5) ??
        open.find(
          (column) =>
            hasPostcodes &&
            share(column, isPlaceName) > 0.5 &&
            holdsHouseNumbers(sample, column + 1) &&
            !holdsPostcodes(sample, column + 1)
        ));
  const first =
    street[0] ??
    bareStreet ??
    (filled.length === 1 && headers.length === 0 ? filled[0] : undefined);
  columns.address = first === undefined ? [] : [first];
  if (first !== undefined) {
    free.delete(first);
    const isWhole =
      share(
        first,
        (value) =>
          /, .*\D{3}/.test(value) &&
          !/(?:apt|unit|suite|flat)\W*\w+$/i.test(value)
      ) > 0.5;
    for (const next of filled.filter((column) => column > first && !isWhole)) {
      const isNumber = next === first + 1 && bareStreet !== undefined;
      if (
        take(
          [],
          (value) => isLocality(value) || (isNumber && /^\d/.test(value)),
          [next]
        ).length === 0
      )
        break;
      columns.address.push(next);
    }
    columns.address = withUnnamedParts(columns.address, sample, headers);
    for (const column of columns.address) free.delete(column);
  }

  columns.window = take(named.window, isWindow);
  const clocks = everyColumn.filter(
    (column) => free.has(column) && share(column, isClock) > 0.5
  );
  if (clocks.length >= 2) {
    columns.windowStart = take(named.windowStart, isClock);
    columns.windowEnd = take(named.windowEnd, isClock);
  }
  columns.priority = take(
    named.priority,
    (value) => value.length > 2 && parsePriorityWord(value) !== null
  );
  const before = everyColumn.slice(0, first ?? pairAt ?? 0);
  columns.externalId = take(
    named.externalId,
    (value) =>
      /^\S*\d\S*$/.test(value) &&
      !parseMoment(value, null)?.date &&
      !value.includes('@'),
    before
  );
  columns.label = take(
    named.label,
    (value) => /^[^@]*[^\d\s@]{2}[^@]*$/.test(value),
    before
  );
  return columns;
}

/** Where the headers name a town but no street, the street is under a header that the table lacks. */
export function withUnnamedStreet(
  address: number[],
  sample: string[][],
  headers: Header[]
): number[] {
  const meanings = address.map((column) => headers[column].meaning);
  if (
    address.length === 0 ||
    meanings.includes('line1') ||
    meanings.includes('fullAddress')
  )
    return address;
  const free = headers.flatMap((header, column) =>
    isFree(header) ? [column] : []
  );
  function holds(column: number, test: (value: string) => boolean): boolean {
    return (
      sample.filter((row) => test(cellLine(row[column]))).length >=
      sample.length / 2
    );
  }
  const street =
    free.find((column) => holds(column, hasStreet)) ??
    free.find((column) => holds(column, namesStreet)) ??
    free.find(
      (column) =>
        holds(column, isPlaceName) &&
        holdsHouseNumbers(sample, column + 1) &&
        !holdsPostcodes(sample, column + 1)
    ) ??
    free.find(
      (column) =>
        holds(column, isPlaceName) &&
        /^(?:houseNumber|houseSuffix|streetAffix)$/.test(
          headers[column - 1]?.meaning ?? ''
        )
    );
  return street === undefined ? address : [street, ...address];
}
