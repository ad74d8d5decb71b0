import { formatCoordinates, parseCoordinates } from '../../geo';
import type { Candidate, Warn } from '../candidate';
import {
  joinAddress,
  type AddressColumn,
  type AddressText,
} from '../cells/joinAddress';
import { parseTask, readTask } from '../cells/loads';
import {
  isYes,
  readId,
  readPoint,
  readPriority,
  readServiceMin,
  readTags,
} from '../cells/values';
import { addressesOf } from '../columns/addressParts';
import { findAmbiguities } from '../columns/ambiguities';
import { columnTitle } from '../columns/columnSummary';
import type { Layout } from '../columns/fields';
import { headersOf, sampleRows } from '../columns/headerRow';
import { columnsMeaning, type Header } from '../columns/headers';
import { HOUR_WORDS, SECOND_WORDS } from '../columns/headerWords';
import { cellLine, cellText, type Sheet } from '../sheet';
import { createCellChecker } from './cellChecker';
import { withHoursOutOfAddress } from './hoursInAddress';
import { createHoursReader } from './hoursReader';
import { createLoadReader } from './loadReader';

export interface RowReader {
  /** The candidate's address is '' when the row has none. */
  read(cells: string[], row: number, warn: Warn): Candidate;
  isDepot(cells: string[]): boolean;
}

/** Works out once what the layout means, and then reads any row by it. Columns outside `used` become extras. */
export function createRowReader(
  sheet: Sheet,
  layout: Layout,
  used: Set<number>
): RowReader {
  const { columns, headerRow } = layout;
  const headers = headersOf(sheet, headerRow);
  const sample = sampleRows(sheet, headerRow);
  const { provenDateOrder, priorityNumbers } = findAmbiguities(sheet, layout);
  const readHours = createHoursReader(
    columns,
    headers,
    sample,
    layout.dateOrder ?? provenDateOrder
  );
  const readLoad = createLoadReader(layout, headers, sample);
  const scale = {
    order: layout.priorityOrder,
    smallest: 1,
    largest: 3,
    ...priorityNumbers,
  };
  const unitMin = minutesIn(headers[columns.serviceMin[0]]?.unit);
  const addresses = addressesOf(columns.address, sample, headers);
  const hasStreetColumn = addresses
    .flat()
    .some(({ part }) => part === 'line1' || part === 'fullAddress');
  const labels = groupLabels(columns.label, headers);
  const isTaskFlag = headers[columns.task[0]]?.meaning === 'collectionFlag';
  const defaultTask =
    headers[columns.address[0]]?.party === 'pickup' ? 'collection' : '';
  const alternatives = [...columns.label, ...columns.phone];
  const checkCells = createCellChecker(layout, headers);
  const depotColumns = columnsMeaning('depot', headers);
  const titles: string[] = [];

  function read(cells: string[], row: number, warn: Warn): Candidate {
    const { address, hasLine } = firstAddress(cells, addresses);
    const point =
      readPoint(first(cells, columns.lat), first(cells, columns.lon), warn) ??
      parseCoordinates(address);
    if (address && !hasLine && !point && hasStreetColumn)
      warn('no_street', 'The address has no street.');
    checkCells(cells, address, warn);
    const label =
      labels
        .map((parts) =>
          parts
            .map((column) => cellLine(cells[column]))
            .join(' ')
            .trim()
        )
        .find(Boolean) ?? '';
    const phone = first(cells, columns.phone);
    return {
      row,
      joinedRows: [],
      address: address || (point ? formatCoordinates(point) : ''),
      label,
      externalId: readId(first(cells, columns.externalId), warn),
      phone: phone.replace(/^(\d+)\.0$/, '$1'),
      ...readHours(cells, warn),
      serviceMin: readServiceMin(cells[columns.serviceMin[0]], unitMin, warn),
      priority: readPriority(first(cells, columns.priority), scale, warn),
      task: readTask(
        first(cells, columns.task) || defaultTask,
        isTaskFlag,
        warn
      ),
      shipment: readId(first(cells, columns.shipment), warn),
      load: readLoad(cells, warn),
      tags: readTags(columns.tags.map((column) => cellText(cells[column]))),
      note: [...new Set(columns.note.map((column) => cellText(cells[column])))]
        .filter(Boolean)
        .join('\n'),
      extras: extrasOf(cells, `${label} ${phone}`),
      lat: point?.lat ?? null,
      lon: point?.lon ?? null,
    };
  }

  /** The columns that feed no field, and a company or second number that lost to the first. */
  function extrasOf(cells: string[], chosen: string): Candidate['extras'] {
    const extras: Candidate['extras'] = [];
    cells.forEach((cell, column) => {
      const isAlternative = alternatives.includes(column);
      const value = isAlternative || !used.has(column) ? cellLine(cell) : '';
      if (value && !(isAlternative && chosen.includes(value)))
        extras.push({
          name: (titles[column] ??= columnTitle(sheet, headerRow, column)),
          value,
        });
    });
    return extras;
  }

  function isDepot(cells: string[]): boolean {
    const marks = depotColumns.map((column) => cellLine(cells[column]));
    return (
      marks.some(isYes) ||
      [...marks, first(cells, columns.task)].some(
        (text) => text && parseTask(text) === 'depot'
      )
    );
  }

  return {
    read: (cells, row, warn) =>
      withHoursOutOfAddress(read(cells, row, warn), warn),
    isDepot,
  };
}

function minutesIn(unit = ''): number {
  if (SECOND_WORDS.includes(unit)) return 1 / 60;
  return HOUR_WORDS.includes(unit) ? 60 : 1;
}

/** The first of these cells that is filled. */
function first(cells: string[], columns: number[]): string {
  for (const column of columns) {
    const text = cellLine(cells[column]);
    if (text) return text;
  }
  return '';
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

/** The label is the first of these that is filled. The two parts of a person's name count as one. */
function groupLabels(columns: number[], headers: Header[]): number[][] {
  const [first, name, last] = ['firstName', 'name', 'lastName'].map((meaning) =>
    columns.find((column) => headers[column]?.meaning === meaning)
  );
  const [forename, surname] = [first ?? name, last ?? name];
  const person =
    forename === undefined || surname === undefined || forename === surname
      ? []
      : [forename, surname];
  return [
    person,
    ...columns
      .filter((column) => !person.includes(column))
      .map((column) => [column]),
  ];
}
