import type { Point } from '@route-optimizer/core/geo';
import { ImportError, openFile } from '@route-optimizer/core/importing';
import {
  instantIn,
  isClockTime,
  isIsoDate,
  timeAt,
  zoneAt,
  type IsoInstant,
} from '@route-optimizer/core/time';
import { readBytes } from '../read';

const RANGES = {
  fromLat: [-90, 90],
  fromLon: [-180, 180],
  toLat: [-90, 90],
  toLon: [-180, 180],
  minutes: [0.1, 1440],
  km: [0, 10_000],
};
const REQUIRED = [
  'departAt',
  'fromLat',
  'fromLon',
  'toLat',
  'toLon',
  'minutes',
];
const DEPARTURE =
  /^(\S{10})[T ](\d?\d:\d\d)(:[\d.]+)? ?(Z|[+-]\d\d(:?\d\d)?)?$/;

export interface Trip {
  row: number;
  from: Point;
  to: Point;
  /** With the offset of the place that it left. */
  departAt: IsoInstant;
  minutes: number;
  km?: number;
}

class BadCell extends Error {}

function departureOf(text: string, from: Point): IsoInstant {
  const [, date = '', typedClock = '', , offset] = DEPARTURE.exec(text) ?? [];
  const clock = typedClock.padStart(5, '0');
  const zone = zoneAt(from);
  const isValid = isIsoDate(date) && isClockTime(clock);
  const time =
    isValid &&
    (offset
      ? Date.parse(`${date} ${clock}${offset}`) / 1000
      : timeAt(date, clock, zone));
  if (!time)
    throw new BadCell(
      `departAt "${text.slice(0, 40)}" is not a time such as 2027-03-02T08:00:00+01:00`
    );
  return instantIn(time, zone);
}

function tripOf(cell: (column: string) => string, row: number): Trip {
  function number(column: keyof typeof RANGES): number {
    const [least, most] = RANGES[column];
    const value = cell(column) ? Number(cell(column).replace(',', '.')) : NaN;
    if (value >= least && value <= most) return value;
    throw new BadCell(
      `${column} "${cell(column).slice(0, 40)}" is not a number from ${least} to ${most}`
    );
  }
  const from = { lat: number('fromLat'), lon: number('fromLon') };
  return {
    row,
    from,
    to: { lat: number('toLat'), lon: number('toLon') },
    departAt: departureOf(cell('departAt'), from),
    minutes: number('minutes'),
    km: cell('km') ? number('km') : undefined,
  };
}

function plainName(header: string): string {
  return header.toLowerCase().replace(/[^a-z]/g, '');
}

/** Leaves out bad rows, telling `skip` why. Throws an `ImportError` for a file that holds no trips. */
export async function readTrips(
  path: string,
  skip: (row: number, reason: string) => void
): Promise<Trip[]> {
  const [{ rows }] = (await openFile(await readBytes(path))).sheets;
  const filled = rows
    .map((cells, at) => ({
      cells: cells.map((cell) =>
        cell.normalize('NFKC').replace('−', '-').trim()
      ),
      row: at + 1,
    }))
    .filter(({ cells }) => cells.some(Boolean));
  const headerAt = filled.findIndex(({ cells }) =>
    cells.some((cell) => REQUIRED.map(plainName).includes(plainName(cell)))
  );
  const names = filled[headerAt]?.cells.map(plainName) ?? [];
  const missing = REQUIRED.filter(
    (column) => !names.includes(plainName(column))
  );
  if (missing.length > 0)
    throw new ImportError(`${path} lacks the columns ${missing.join(', ')}.`);
  return filled.slice(headerAt + 1).flatMap(({ cells, row }) => {
    try {
      return tripOf(
        (column) => cells[names.indexOf(plainName(column))] ?? '',
        row
      );
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      skip(row, error.message);
      return [];
    }
  });
}
