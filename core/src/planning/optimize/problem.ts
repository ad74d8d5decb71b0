import type { Opening, Problem } from '../../solver';
import type { Priority } from '../model';
import { indexerOf, type RoadTable } from '../roads/table';
import { sumOf } from '../schedule/legs';
import {
  createTimetable,
  LATE_WEIGHT,
  type Rules,
  rulesOf,
} from '../schedule/timetable';
import { placesOf, type Trip } from '../schedule/trip';
import { DAY, GRACE, HOUR, type Window } from '../schedule/windows';
import { PLACEMENT_RANKS } from '../stops';

const PRIORITIES: Record<Priority, number> = { high: 1, normal: 0, low: -1 };
/** Keeps the search off a pair with no road. A result that still uses one is refused. */
const NO_ROAD_SECONDS = 10 * DAY;
/** A good tour against the sum of each stop's shortest hop, generously. */
const TOUR_TO_HOPS = 2;
/** Room in the list of openings for nights, rests and a poor first order. */
const OPENINGS_SLACK = 5;
const SPARE_DAYS = 7;

/** Seconds between the nodes. `minutes` stands in for the table's, with a wide table's gaps filled. */
export function driveRows(
  trip: Trip,
  table: RoadTable,
  minutes = table.minutes
): Float64Array[] {
  const indexes = placesOf(trip).map(indexerOf(table));
  const nodes = trip.visits.length + 2;
  return Array.from({ length: nodes }, (_, from) => {
    const row = new Float64Array(nodes);
    if (from === nodes - 1) return row;
    const own = indexes[from];
    const offset = own * table.points.length;
    for (let to = 1; to < indexes.length; to++) {
      if (indexes[to] === own) continue;
      const value = minutes[offset + indexes[to]];
      row[to] = value < Infinity ? Math.round(value * 60) : NO_ROAD_SECONDS;
    }
    return row;
  });
}

/** Roughly how long the trip's work and driving take. */
function roughDuration(drive: Float64Array[], { service }: Rules): number {
  const hops = sumOf(drive, (row) => {
    let shortest = NO_ROAD_SECONDS;
    for (let to = 1; to < row.length; to++)
      if (row[to] > 0 && row[to] < shortest) shortest = row[to];
    return shortest < NO_ROAD_SECONDS ? shortest : 0;
  });
  const farthest = Math.max(
    ...Array.from(drive[0]).filter((seconds) => seconds < NO_ROAD_SECONDS)
  );
  return Math.max(
    HOUR,
    TOUR_TO_HOPS * hops + farthest + sumOf(service, (seconds) => seconds)
  );
}

function openingsOf({ daily }: Window, until: number): Opening[] | null {
  if (!daily) return null;
  const [first, last] = [daily.dayAt(-GRACE), daily.dayAt(until)];
  return daily.opens
    .slice(first, last + 1)
    .map((open, index) => ({ open, close: daily.closes[first + index] }));
}

/** The solver's view of a trip. */
export function problemOf(
  trip: Trip,
  table: RoadTable,
  drive = driveRows(trip, table)
): Problem {
  const rules = rulesOf(trip, table);
  const {
    windows,
    paces: [pace],
  } = rules;
  const duration = roughDuration(drive, rules);
  const meanFactor = pace ? pace.duration(0, duration) / duration : 1;
  const hasDaily = windows.some((window) => window.daily);
  const horizon =
    Math.max(0, ...windows.map((window) => window.open)) +
    OPENINGS_SLACK * duration +
    SPARE_DAYS * DAY;
  const openings = new Map(
    Array.from(new Set(windows), (window) => [
      window,
      openingsOf(window, horizon),
    ])
  );
  const doors = placesOf(trip)
    .slice(1, trip.visits.length + 1)
    .map(indexerOf(table));
  return {
    drive:
      meanFactor === 1 ? drive : drive.map((row) => scaled(row, meanFactor)),
    service: rules.service,
    open: windows.map(({ open, close }) =>
      open === -Infinity ? Math.min(0, close) : open
    ),
    close: windows.map(({ close }) => (close === Infinity ? null : close)),
    priority: [0, ...trip.visits.map((stop) => PRIORITIES[stop.priority]), 0],
    placement: [
      0,
      ...trip.visits.map((stop) => PLACEMENT_RANKS[stop.placement]),
      0,
    ],
    door: [-1, ...doors, -2],
    lateWeight: LATE_WEIGHT,
    waitWeight: rules.waitWeight,
    ...(hasDaily && {
      openings: windows.map((window) => openings.get(window) ?? null),
    }),
    ...((pace || rules.duty || hasDaily) && {
      timetable: createTimetable(rules, drive),
    }),
  };
}

function scaled(row: Float64Array, factor: number): Float64Array {
  const result = new Float64Array(row.length);
  for (let to = 0; to < row.length; to++)
    result[to] = Math.round(row[to] * factor);
  return result;
}
