import { formatCoordinates, parseCoordinates } from '../../geo';
import {
  addressKey,
  isAddressPart,
  joinAddress,
  type AddressColumn,
  type AddressText,
} from '../cells/address';
import { findAmbiguities } from '../columns/ambiguities';
import type { Candidate, Warn } from '../candidate';
import { isBareNumber, UNKNOWN_HEADER, type Header } from '../columns/headers';
import type { Meaning } from '../columns/knownHeaders';
import { headersOf } from '../columns/headerRow';
import type { Layout } from '../columns/layout';
import {
  cellLine,
  cellText,
  folded,
  isSpreadsheetError,
  type Sheet,
} from '../sheet';
import {
  marksDepot,
  readPoint,
  readPriority,
  readServiceMin,
  readTags,
} from '../cells/values';
import { withoutSerialDate } from '../cells/times';
import { readWindow } from '../cells/window';

/** As a workbook holds it, and as a CSV file is saved: `10-Dec`, `10. Dez`. */
const BARE_DATE =
  /^\d{4}-\d\d-\d\d$|^\d\d?(?:-|\. )(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])$/i;

export interface RowReader {
  /** The candidate's address is '' when the row has none. */
  read(cells: string[], row: number, warn: Warn): Candidate;
  isDepot(cells: string[]): boolean;
}

/** Works out once what the layout means, and then reads any row by it. */
export function createRowReader(sheet: Sheet, layout: Layout): RowReader {
  const { columns, headerRow } = layout;
  const headers = headersOf(sheet, headerRow);
  const { provenDateOrder, priorityNumbers } = findAmbiguities(sheet, layout);
  const dateOrder = layout.dateOrder ?? provenDateOrder;
  const scale = {
    order: layout.priorityOrder,
    smallest: 1,
    largest: 3,
    ...priorityNumbers,
  };
  const unitMin = headers[columns.serviceMin[0]]?.unitMin ?? 1;
  const addresses = groupAddresses(columns.address, headers);
  const hasStreetColumn = addresses
    .flat()
    .some(({ part }) => part === 'line1' || part === 'fullAddress');
  const labels = groupLabels(columns.label, headers);

  function meaning(wanted: Meaning): number[] {
    return headers.flatMap((header, column) =>
      header.meaning === wanted ? [column] : []
    );
  }
  const mapped = Object.values(columns).flat();
  const postcodeColumns = meaning('postcode').filter((column) =>
    columns.address.includes(column)
  );
  const rangeColumns = [
    ...addresses
      .flat()
      .flatMap(({ column, part }) => (part === 'houseNumber' ? [column] : [])),
    ...columns.window,
  ];
  const statusColumns = meaning('orderStatus');
  const cancelledColumns = meaning('cancelled');
  const depotColumns = meaning('depot').map((column) => ({
    column,
    isFlag:
      headerRow !== null &&
      folded(sheet.rows[headerRow][column]).includes('depot'),
  }));

  function isCancelled(cells: string[]): boolean {
    return (
      statusColumns.some(
        (column) =>
          /cancel|storn|refunded$|void/i.test(cells[column] ?? '') &&
          !/partial/i.test(cells[column])
      ) ||
      cancelledColumns.some(
        (column) =>
          !/^(?:|0|no|n|false|nein|falsch)$/i.test(cellLine(cells[column]))
      )
    );
  }

  function read(cells: string[], row: number, warn: Warn): Candidate {
    const { address, hasLine } = firstAddress(cells, addresses);
    const point =
      readPoint(first(cells, columns.lat), first(cells, columns.lon), warn) ??
      parseCoordinates(address);
    if (address && !hasLine && !point && hasStreetColumn)
      warn('no_street', 'The address has no street.');
    for (const column of postcodeColumns) {
      const text = cellLine(cells[column]);
      if (/^\D+$/.test(text) && address.includes(text))
        warn(
          'bad_postcode',
          `"${text}" is not a postcode. Check that this row is a stop, with its values in the right columns.`
        );
    }
    for (const column of rangeColumns) {
      const text = cellLine(cells[column]);
      if (BARE_DATE.test(text))
        warn(
          'turned_into_date',
          `"${text}" is a date, which a spreadsheet makes of a range such as 10-12. If a range was meant, export the column as text.`
        );
    }
    for (const column of mapped) {
      if (isSpreadsheetError(cells[column]))
        warn(
          'error_cell',
          `A cell holds the error ${cells[column]} and was read as empty.`
        );
    }
    if (isCancelled(cells))
      warn('cancelled_order', 'This order was cancelled or refunded.');
    const window = {
      start: withoutSerialDate(first(cells, columns.windowStart)),
      end: withoutSerialDate(first(cells, columns.windowEnd)),
      range: first(cells, columns.window),
      date: withoutSerialDate(first(cells, columns.date)),
    };
    return {
      row,
      address: address || (point ? formatCoordinates(point) : ''),
      label:
        labels
          .map((parts) =>
            parts
              .map((column) => cellLine(cells[column]))
              .join(' ')
              .trim()
          )
          .find(Boolean) ?? '',
      externalId: readId(first(cells, columns.externalId), warn),
      ...readWindow(window, dateOrder, warn),
      serviceMin: readServiceMin(
        first(cells, columns.serviceMin),
        unitMin,
        warn
      ),
      priority: readPriority(first(cells, columns.priority), scale, warn),
      tags: readTags(columns.tags.map((column) => cellText(cells[column]))),
      note: [...new Set(columns.note.map((column) => cellText(cells[column])))]
        .filter(Boolean)
        .join('\n'),
      lat: point?.lat ?? null,
      lon: point?.lon ?? null,
    };
  }

  function isDepot(cells: string[]): boolean {
    return depotColumns.some(({ column, isFlag }) =>
      marksDepot(cellLine(cells[column]), isFlag)
    );
  }

  return { read, isDepot };
}

function first(cells: string[], columns: number[]): string {
  return columns.length > 0 ? cellLine(cells[columns[0]]) : '';
}

export function isRoundedId(id: string): boolean {
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(id);
}

function readId(id: string, warn: Warn): string {
  if (isRoundedId(id))
    warn(
      'rounded_id',
      `A spreadsheet has rounded the ID to ${id}. Export it again with the column as text.`
    );
  return id.replace(/^(\d+)\.0$/, '$1');
}

/** One list of columns for each address that a row can hold, such as home and work. */
function groupAddresses(
  columns: number[],
  headers: Header[]
): AddressColumn[][] {
  const groups = new Map<string, AddressColumn[]>();
  const firstPart = columns
    .map((column) => headers[column])
    .find((header) => isAddressPart(header?.meaning));
  for (const column of columns) {
    const header = headers[column] ?? UNKNOWN_HEADER;
    const meaning = isBareNumber(header) ? 'houseNumber' : header.meaning;
    const part = isAddressPart(meaning) ? meaning : null;
    const key = addressKey(part ? header : (firstPart ?? UNKNOWN_HEADER));
    groups.set(key, [...(groups.get(key) ?? []), { column, part }]);
  }
  return [...groups.values()];
}

function firstAddress(
  cells: string[],
  addresses: AddressColumn[][]
): AddressText {
  let fallback: AddressText = { address: '', hasLine: false };
  for (const columns of addresses) {
    const text = joinAddress(cells, columns);
    if (text.hasLine) return text;
    if (!fallback.address) fallback = text;
  }
  return fallback;
}

/** The label is the first of these that is filled. A first name and the column after it count as one. */
function groupLabels(columns: number[], headers: Header[]): number[][] {
  const firstName = columns.findIndex(
    (column) => headers[column]?.meaning === 'firstName'
  );
  const lastName = columns.findIndex(
    (column) => headers[column]?.meaning === 'lastName'
  );
  const surname =
    lastName >= 0
      ? lastName
      : columns.findIndex((column) => headers[column]?.meaning === 'name');
  if (firstName < 0 || surname < 0) return columns.map((column) => [column]);
  const person = [columns[firstName], columns[surname]];
  return [
    person,
    ...columns
      .filter((column) => !person.includes(column))
      .map((column) => [column]),
  ];
}
