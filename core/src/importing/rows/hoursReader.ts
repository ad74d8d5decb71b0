import { DAY, HOUR, type Seconds } from '../../time';
import type { Candidate, Warn } from '../candidate';
import type { Columns } from '../columns/fields';
import type { Header } from '../columns/headers';
import { countedTimeUnit } from '../columns/sampledColumns';
import {
  clockAt,
  parseMoment,
  withoutSerialDate,
  type DateOrder,
} from '../hours/moments';
import { readHours, type WindowCells } from '../hours/readHours';
import { cellLine, columnValues } from '../sheet';

type ReadHours = Pick<Candidate, 'hours' | 'date'>;

/** `32400-39600`, or `[[32400, 39600]]` as routing programs write it. */
const COUNTED_RANGE =
  /\[*\b(0|[1-9]\d{2,5})(?: ?- ?|, ?(?=\d+\]))(\d{3,6})\b\]*/g;

export function createHoursReader(
  columns: Columns,
  headers: Header[],
  sample: string[][],
  dateOrder: DateOrder | null
): (cells: string[], warn: Warn) => ReadHours {
  const ends = [...columns.windowStart, ...columns.windowEnd];
  const all = [...ends, ...columns.window, ...columns.date];
  function valuesOf(indexes: number[]): string[] {
    return indexes.flatMap((column) => columnValues(sample, column));
  }
  const unit = countedTimeUnit(valuesOf(ends), headers[ends[0]]?.unit);
  const rangeUnit = countedTimeUnit(
    [...valuesOf(columns.window).join('\n').matchAll(COUNTED_RANGE)].flatMap(
      (range) => range.slice(1)
    ),
    headers[columns.window[0]]?.unit
  );
  const written = valuesOf([...ends, ...columns.window]).join('\n');
  const uses24Hours =
    /(?<![\d:.])(?:1[3-9]|2\d)[:.]\d\d(?![.\d])/.test(written) &&
    !/\d ?p\.?m/i.test(written);
  const closing = columns.window
    .filter((column) => headers[column]?.meaning === 'closed')
    .sort((a, b) => a - b);
  const opening = columns.window.filter((column) => !closing.includes(column));
  const pairs = pairedEnds(columns);

  function timeIn(cell: string | undefined): string {
    const text = cellLine(cell);
    if (!unit || !/^\d+(?:\.0)?$/.test(text)) return withoutSerialDate(text);
    return clockOf(text, unit);
  }

  function windowsIn(cell: string | undefined): string {
    return cellLine(cell).replace(COUNTED_RANGE, (range, start, end) =>
      rangeUnit
        ? `${clockOf(start, rangeUnit)}-${clockOf(end, rangeUnit)}`
        : range
    );
  }

  function read(cells: string[], warn: Warn): ReadHours {
    const fromEnds = pairs.map(([start, end]) => ({
      start: timeIn(cells[start]),
      end: timeIn(cells[end]),
      weekday: headers[start ?? end]?.weekday,
    }));
    // An agreed window beats the opening hours beside it.
    const isAgreed = fromEnds.some(
      ({ start, end, weekday }) => (start || end) && !weekday
    );
    const windows: WindowCells[] = [
      ...fromEnds,
      ...(isAgreed ? [] : opening).map((column) => ({
        text: windowsIn(cells[column]),
        weekday: headers[column]?.weekday,
      })),
      ...closuresIn(closing.map((column) => cellLine(cells[column]))),
    ];
    const day = withoutSerialDate(cellLine(cells[columns.date[0]]));
    return readHours(windows, day, { dateOrder, uses24Hours }, warn);
  }

  // Most orders share a few slots.
  const known = new Map<string, [ReadHours, Parameters<Warn>[]]>();
  return (cells, warn) => {
    const key = all.map((column) => cells[column]).join('\0');
    const found: Parameters<Warn>[] = [];
    const [hours, warnings] = known.get(key) ?? [
      read(cells, (...warning) => found.push(warning)),
      found,
    ];
    known.set(key, [hours, warnings]);
    for (const warning of warnings) warn(...warning);
    return hours;
  };
}

/** Two lone times, as under `Lunch start` and `Lunch end`, are one closure. */
function closuresIn(texts: string[]): WindowCells[] {
  const ends = texts.filter((text) => parseMoment(text, null));
  return [
    ends.join(' - '),
    ...texts.filter((text) => !ends.includes(text)),
  ].map((text) => ({ text, isClosed: true }));
}

function clockOf(count: string, unit: Seconds): string {
  const time = Number(count) * unit;
  return clockAt(time > DAY && time < DAY + 12 * HOUR ? time - DAY : time);
}

/** In the sheet's order, however they were ticked. */
function pairedEnds({ windowStart, windowEnd }: Columns): [number, number][] {
  const [starts, ends] = [windowStart, windowEnd].map((side) =>
    [...side].sort((a, b) => a - b)
  );
  return Array.from(
    { length: Math.max(starts.length, ends.length) },
    (_, at) => [starts[at], ends[at]]
  );
}
