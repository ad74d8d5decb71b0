import {
  type Capacity,
  LOAD_MEASURES,
  LOAD_STEPS,
  PLACEMENT_RANKS,
  pointOf,
  type Priority,
  serviceOf,
  type Stop,
  sumOf,
} from '../model';
import {
  createTimetable,
  type DriveTimes,
  GRACE,
  LATE_WEIGHT,
  roadsOf,
  type Rules,
  rulesOf,
  type Trip,
} from '../schedule';
import { DAY, HOUR, MINUTE, type Seconds } from '../time';
import { FULLY_URBAN, RoadTable } from '../travel';
import { NO_ROAD, type Problem, type Opening, type Vehicle } from '../solver';

const PRIORITIES: Record<Priority, number> = { high: 1, normal: 0, low: -1 };
/** A good tour against the sum of each stop's shortest hop, generously. */
const TOUR_TO_HOPS = 2;
/** Room in the list of openings for nights, rests and a poor first order. */
const OPENINGS_SLACK = 5;
const SPARE_DAYS = 7;

/** A trip, and the seconds between its places. */
export interface TripDrives {
  trip: Trip;
  table: RoadTable;
  rows: Float64Array[];
}

/** Gives the rows one at a time, so that a caller can let the screen draw between them. */
export function driveRowsOf(
  trip: Trip,
  table: RoadTable
): (() => Float64Array)[] {
  const { tablePlaces, seconds } = roadsOf(trip, table);
  return tablePlaces.map((_, from) => () => {
    const row = new Float64Array(tablePlaces.length);
    for (let to = 0; to < row.length; to++) {
      const drive = seconds(from, to);
      row[to] = drive < NO_ROAD ? drive : NO_ROAD;
    }
    return row;
  });
}

function amountsOf(load: Capacity): number[] {
  return LOAD_MEASURES.map((measure) =>
    Math.round((load[measure] ?? Infinity) * LOAD_STEPS)
  );
}

/** A trip's loads alone, which is enough to tell whether an order can be driven. */
export function loadProblemOf({
  visits,
  cargo,
  vehicle,
  waitWeight,
}: Trip): Problem {
  const nodeOf = (stop: Stop): number => visits.indexOf(stop) + 1;
  return {
    visits: visits.map((stop) => {
      const handling = cargo.handlings.get(stop.id);
      return {
        service: serviceOf(stop),
        ...(handling && {
          drop: amountsOf(handling.drop),
          collect: amountsOf(handling.collect),
          goods: handling.goods,
        }),
      };
    }),
    pairs: cargo.pairs
      .map(({ collection, delivery, load }) => ({
        from: nodeOf(collection),
        to: nodeOf(delivery),
        load: amountsOf(load),
      }))
      .filter(({ from, to }) => from > 0 && to > 0),
    vehicles: [
      {
        capacity: amountsOf(vehicle.capacity),
        carried: amountsOf(cargo.carried),
        ...(vehicle.reloadMin !== null && {
          reload: vehicle.reloadMin * MINUTE,
          // Dearer than waiting as long, or a reload that no load needs would pay by filling a wait.
          reloadCost: (waitWeight * vehicle.reloadMin + 1) * MINUTE,
        }),
      },
    ],
    lateWeight: LATE_WEIGHT,
    waitWeight,
  };
}

/** Roughly how long the trip's work and driving take, and how much of the driving is in town. */
function roughOutline(
  drives: DriveTimes,
  rows: Float64Array[],
  { service }: Rules
): { duration: Seconds; urban: number } {
  let [hops, inTown] = [0, 0];
  for (let node = 0; node < service.length - 2; node++) {
    const from = rows[2 * node][2 * node] < NO_ROAD ? 2 * node : 2 * node + 1;
    const row = rows[from];
    let nearest = -1;
    for (let to = 2, least = NO_ROAD; to < row.length - 2; to++)
      if (row[to] < least && row[to] > 0 && to >> 1 !== node)
        least = row[(nearest = to)];
    if (nearest < 0) continue;
    hops += row[nearest];
    inTown += row[nearest] * drives.urban(from, nearest);
  }
  const farthest = Math.max(
    0,
    ...[0, 1].flatMap((from) =>
      Array.from(rows[from]).filter((seconds) => seconds < NO_ROAD)
    )
  );
  return {
    duration: Math.max(
      HOUR,
      TOUR_TO_HOPS * hops + farthest + sumOf(service, (seconds) => seconds)
    ),
    urban: hops && inTown / hops,
  };
}

function vehicleOf({ trip, table, rows }: TripDrives): {
  vehicle: Vehicle;
  openings: (Opening[] | undefined)[];
} {
  const rules = rulesOf(trip, table);
  const { tablePlaces } = roadsOf(trip, table);
  const { urban, width } = table.cells;
  const drives: DriveTimes = {
    seconds: (from, to) => rows[from][to],
    urban: (from, to) =>
      urban[tablePlaces[from] * width + tablePlaces[to]] / FULLY_URBAN || 0,
  };
  const outline = roughOutline(drives, rows, rules);
  const [slowdown] = rules.slowdowns;
  const distinct = Array.from(new Set(rules.openings));
  const horizon =
    Math.max(0, ...distinct.map(({ opens, nextAt }) => opens[nextAt(0)])) +
    OPENINGS_SLACK * outline.duration +
    SPARE_DAYS * DAY;
  const lists = distinct.map(({ opens, closes, nextAt }) => {
    if (opens[0] === -Infinity && closes[0] === Infinity) return undefined;
    const [first, last] = [nextAt(-GRACE), nextAt(horizon)];
    return opens
      .slice(first, last + 1)
      .map((open, index) => ({ open, close: closes[first + index] }));
  });
  const needsClock =
    slowdown ||
    rules.duty ||
    rules.closed.some((spans) => spans.length > 0) ||
    lists.some((list) => list && list.length > 1);
  return {
    vehicle: {
      ...loadProblemOf(trip).vehicles[0],
      approaches: rows,
      pace: slowdown
        ? slowdown.duration(0, outline.duration, outline.urban) /
          outline.duration
        : 1,
      timetable: needsClock ? createTimetable(rules, drives) : undefined,
    },
    openings: rules.openings.map(
      (openings) => lists[distinct.indexOf(openings)]
    ),
  };
}

/**
 * The solver's view of one list of visits, as each of some vehicles would drive it. Its moves know
 * one set of openings for a visit: those of the vehicle that `guides` names for it, or of the first.
 */
export function problemOf(
  fleet: readonly TripDrives[],
  guides: readonly number[] = []
): Problem {
  const [{ trip, table }] = fleet;
  const views = fleet.map(vehicleOf);
  const [{ openings }] = views;
  const loads = loadProblemOf(trip);
  return {
    ...loads,
    visits: trip.visits.map((stop, index) => ({
      ...loads.visits[index],
      openings: views[guides[index] ?? 0].openings[index + 1],
      priority: PRIORITIES[stop.priority],
      placement: PLACEMENT_RANKS[stop.placement],
      door: table.indexOf(pointOf(stop)),
    })),
    endOpenings: openings[trip.visits.length + 1],
    vehicles: views.map(({ vehicle }) => vehicle),
  };
}
