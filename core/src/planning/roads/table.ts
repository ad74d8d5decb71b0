import { Buffer } from 'buffer';
import type { IsoInstant, Point, VehicleLimits } from '../model';
import { limitsOf } from '../vehicles';
import type { Closure, Conditions } from './ports';

/**
 * One route's road data, for one vehicle and departure. It is keyed by point, so stops can be
 * edited, removed and reordered without a new fetch. A pair's cell is `from * points.length + to`,
 * and holds NaN until it is asked for and Infinity where no road leads.
 */
export interface RoadTable {
  vehicle: VehicleLimits;
  departAt: IsoInstant;
  /** When the first cells and the conditions were fetched, in milliseconds since 1970. */
  fetchedAt: number;
  checkedAt: number;
  conditions: Conditions;
  /** Too wide for every pair to be routed: the gaps are estimated. */
  wide: boolean;
  points: Point[];
  minutes: Float32Array;
  km: Float32Array;
  /** In a table of live traffic, the cells routed again without it, for legs on later days. */
  typicalCells: number[];
  /** Metres by `pointKey`, for the points that are far from the road they are served from. */
  roadGaps?: Record<string, number>;
  /** By `pointKey`, when timed bans close every way to a point. */
  closures?: Record<string, Closure[]>;
}

const FORMAT = 1;
const PREFIX_BYTES = 8;

export function pointKey({ lat, lon }: Point): string {
  return `${Math.round(lat * 1e6)},${Math.round(lon * 1e6)}`;
}

// Timing a route looks its stops up several times, and a table's points never change.
const indexesByPoints = new WeakMap<readonly Point[], Map<string, number>>();

/** Finds points in a table, giving −1 for one that it lacks. */
export function indexerOf({
  points,
}: Pick<RoadTable, 'points'>): (point: Point) => number {
  const indexes =
    indexesByPoints.get(points) ??
    new Map(points.map((point, index) => [pointKey(point), index]));
  indexesByPoints.set(points, indexes);
  return (point) => indexes.get(pointKey(point)) ?? -1;
}

export function emptyTable(
  vehicle: VehicleLimits,
  departAt: IsoInstant,
  now: number
): RoadTable {
  return {
    vehicle: limitsOf(vehicle),
    departAt,
    fetchedAt: now,
    checkedAt: now,
    conditions: { traffic: 'none', hourlyFactors: [1], weatherFactor: 1 },
    wide: false,
    points: [],
    minutes: new Float32Array(0),
    km: new Float32Array(0),
    typicalCells: [],
  };
}

/** The stretches of points that follow each other in the old table too, and so are copied whole. */
function runsOf(
  oldIndexes: readonly number[]
): { start: number; oldStart: number; length: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  oldIndexes.forEach((oldStart, start) => {
    if (oldStart > 0 && oldIndexes[start - 1] === oldStart - 1)
      runs[runs.length - 1].length++;
    else if (oldStart >= 0) runs.push({ start, oldStart, length: 1 });
  });
  return runs;
}

/** A copy for exactly these places, with all that `table` knows of them. */
export function tableFor(
  table: RoadTable,
  places: readonly Point[]
): RoadTable {
  const distinct = new Map(
    places.map(({ lat, lon }) => [pointKey({ lat, lon }), { lat, lon }])
  );
  const points = Array.from(distinct.values());
  const size = points.length;
  const oldSize = table.points.length;
  const oldIndexes = points.map(indexerOf(table));
  const minutes = new Float32Array(size * size).fill(NaN);
  const km = minutes.slice();
  const runs = runsOf(oldIndexes);
  for (let from = 0; from < size; from++) {
    const oldFrom = oldIndexes[from];
    if (oldFrom < 0) continue;
    for (const { start, oldStart, length } of runs) {
      const cell = from * size + start;
      const oldCell = oldFrom * oldSize + oldStart;
      if (length > 1) {
        minutes.set(table.minutes.subarray(oldCell, oldCell + length), cell);
        km.set(table.km.subarray(oldCell, oldCell + length), cell);
      } else {
        minutes[cell] = table.minutes[oldCell];
        km[cell] = table.km[oldCell];
      }
    }
  }
  const typicalCells = table.typicalCells.flatMap((cell) => {
    const from = oldIndexes.indexOf(Math.floor(cell / oldSize));
    const to = oldIndexes.indexOf(cell % oldSize);
    return from < 0 || to < 0 ? [] : [from * size + to];
  });
  function stillWanted<Fact>(facts: Record<string, Fact> = {}): typeof facts {
    return Object.fromEntries(
      Object.entries(facts).filter(([key]) => distinct.has(key))
    );
  }
  return {
    ...table,
    points,
    minutes,
    km,
    typicalCells,
    roadGaps: stillWanted(table.roadGaps),
    closures: stillWanted(table.closures),
  };
}

export function suitsVehicle(
  table: RoadTable,
  vehicle: VehicleLimits
): boolean {
  return JSON.stringify(table.vehicle) === JSON.stringify(limitsOf(vehicle));
}

/** About 330 KB for 200 stops. */
export function packRoadTable({
  minutes,
  km,
  ...header
}: RoadTable): Uint8Array {
  const text = Buffer.from(JSON.stringify(header));
  const bytes = new Uint8Array(
    PREFIX_BYTES + minutes.byteLength * 2 + text.length
  );
  new Uint32Array(bytes.buffer, 0, 2).set([FORMAT, minutes.length]);
  const cells = new Float32Array(
    bytes.buffer,
    PREFIX_BYTES,
    minutes.length * 2
  );
  cells.set(minutes);
  cells.set(km, minutes.length);
  bytes.set(text, PREFIX_BYTES + cells.byteLength);
  return bytes;
}

/** Null for bytes of another format, or cut short: the table is then fetched again. */
export function unpackRoadTable(packed: Uint8Array): RoadTable | null {
  // The copy starts on the boundary that typed views need.
  const { buffer } = new Uint8Array(packed);
  try {
    const prefix = new Uint32Array(buffer, 0, 2);
    if (prefix[0] !== FORMAT) return null;
    const minutes = new Float32Array(buffer, PREFIX_BYTES, prefix[1]);
    const km = new Float32Array(
      buffer,
      PREFIX_BYTES + minutes.byteLength,
      prefix[1]
    );
    const text = Buffer.from(buffer, PREFIX_BYTES + minutes.byteLength * 2);
    return { ...JSON.parse(text.toString()), minutes, km };
  } catch {
    return null;
  }
}
