import { setMaxListeners } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../common';
import type {
  Bounds,
  LegsRequest,
  Matrix,
  MatrixRequest,
  RoutedLeg,
  Table,
  Traffic,
} from '../generated';
import type { WeatherService } from '../weather';
import { contains } from './contains';
import { findCutOff, type Problem, type Stop } from './cutOff';
import {
  emptyTable,
  MAX_WALK_METRES,
  type EngineChoice,
  type Hop,
  type Job,
  type RoadEngine,
  type RoadReport,
} from './ports';
import { shiftOf } from './shift';
import {
  hourlyFactors,
  isFlat,
  typicalFactor,
  type TrafficProfile,
} from './traffic/typicalTraffic';

const MAX_OPEN_REQUESTS = 64;
/** Beyond this a stop is not at the kerb, and its caller is told. */
const KERBSIDE_METRES = 100;
/** As long as the longest route lasts. */
const CLOSURES_AHEAD_MS = 14 * millisecondsInDay;
const NO_ROAD: RoutedLeg = { minutes: null, km: null, line: null };

export interface RoadsParts {
  bounds: Bounds;
  engineFor: EngineChoice;
  profile: TrafficProfile;
  /** Empty without a fresh feed. */
  reportsAt: (departMs: number) => readonly RoadReport[];
  weather: WeatherService;
}

export interface RoadsService {
  matrix: (
    request: MatrixRequest,
    signal: AbortSignal,
    client?: string
  ) => Promise<Matrix>;
  legs: (
    request: LegsRequest,
    signal: AbortSignal,
    client?: string
  ) => Promise<RoutedLeg[]>;
  traffic: (departMs: number) => Traffic;
}

function isNearRoad({ kerb }: Pick<Stop, 'kerb'>): boolean {
  return kerb.metres <= MAX_WALK_METRES;
}

function roadGapsOf(
  stops: Stop[],
  problems: Problem[]
): Pick<Matrix, 'roadGaps'> {
  const roadGaps = stops
    .filter(({ index }) => !problems.some((problem) => problem.index === index))
    .map(({ index, kerb }) => ({ index, metres: Math.round(kerb.metres) }))
    .filter(({ metres }) => metres > KERBSIDE_METRES);
  return roadGaps.length > 0 ? { roadGaps } : {};
}

function wallClock(ms: number): string {
  return new Date(ms).toISOString().slice(0, 16);
}

async function closuresOf(
  stops: Stop[],
  engine: RoadEngine,
  job: Job
): Promise<Pick<Matrix, 'closures'>> {
  const within = {
    from: job.shift.from,
    until: job.shift.from + CLOSURES_AHEAD_MS,
  };
  const spans = await engine.closures?.(
    stops.map(({ point }) => point),
    within,
    job
  );
  const closures = spans?.flatMap((times, at) =>
    times.map(({ from, until }) => ({
      index: stops[at].index,
      from: wallClock(from),
      ...(until < within.until && { until: wallClock(until) }),
    }))
  );
  return closures?.length ? { closures } : {};
}

export function createRoadsService({
  bounds,
  engineFor,
  profile,
  reportsAt,
  weather,
}: RoadsParts): RoadsService {
  let openRequests = 0;

  async function admit<T>(
    signal: AbortSignal,
    work: () => Promise<T>
  ): Promise<T> {
    if (openRequests >= MAX_OPEN_REQUESTS)
      throw new ApiError('busy', 'The server is busy with other routes.', {
        retryAfterSeconds: 2,
      });
    // Every waiting part of a request listens for its caller leaving.
    setMaxListeners(0, signal);
    openRequests++;
    try {
      return await work();
    } finally {
      openRequests--;
    }
  }

  function traffic(departMs: number): Traffic {
    if (reportsAt(departMs).length > 0) return 'live';
    return isFlat(profile) ? 'none' : 'typical';
  }

  async function matrix(
    request: MatrixRequest,
    signal: AbortSignal,
    client: string
  ): Promise<Matrix> {
    const { coordinates, vehicle } = request;
    const {
      sources = [...coordinates.keys()],
      targets = [...coordinates.keys()],
    } = request;
    const departMs = Date.parse(request.departAt);
    const job: Job = {
      vehicle,
      client,
      signal,
      reports: reportsAt(departMs),
      shift: shiftOf(coordinates[0], departMs),
    };
    const engine = engineFor(vehicle, job.reports);
    const conditions = {
      traffic: traffic(departMs),
      hourlyFactors: hourlyFactors(profile, coordinates[0], departMs),
    };
    const outlook = weather(coordinates, departMs);

    const kerbs = await engine.locate(coordinates, job);
    const stops = coordinates.map((point, index) => ({
      index,
      point,
      kerb: kerbs[index],
    }));
    const [rows, columns] = [sources, targets].map((indexes) =>
      indexes.filter((index) => isNearRoad(stops[index]))
    );
    const [from, to] = [rows, columns].map((indexes) =>
      indexes.map((index) => coordinates[index])
    );
    const table =
      from.length > 0 && to.length > 0
        ? await engine.table(from, to, job)
        : emptyTable(0, 0);

    const problems = stops
      .filter((stop) => !isNearRoad(stop))
      .map(({ index, point }): Problem => ({
        index,
        reason: contains(bounds, point) ? 'far_from_road' : 'off_map',
      }));
    if (table.seconds.includes(Infinity))
      problems.push(
        ...(await findCutOff(stops.filter(isNearRoad), engineFor, job))
      );

    const [rowOf, columnOf] = [rows, columns].map((indexes) => {
      const positions = new Int32Array(coordinates.length).fill(-1);
      indexes.forEach((index, position) => (positions[index] = position));
      return positions;
    });
    function spread(cells: Float64Array, scale: number): Table {
      return sources.map((source) => {
        const row = rowOf[source];
        return targets.map((target) => {
          const column = columnOf[target];
          const value =
            row < 0 || column < 0
              ? Infinity
              : cells[row * columns.length + column];
          return value === Infinity ? null : value * scale;
        });
      });
    }
    return {
      minutes: spread(
        table.seconds,
        typicalFactor(profile, coordinates[0], departMs) / 60
      ),
      km: spread(table.metres, 1 / 1000),
      ...(await outlook),
      ...conditions,
      problems: problems.sort((a, b) => a.index - b.index),
      ...roadGapsOf(stops, problems),
      ...(await closuresOf(stops, engine, job)),
    };
  }

  async function legs(
    { vehicle, legs: wanted }: LegsRequest,
    signal: AbortSignal,
    client: string
  ): Promise<RoutedLeg[]> {
    const answers = wanted.map(() => NO_ROAD);
    const timed = wanted.map(({ from, to, departAt }, index) => {
      const departMs = Date.parse(departAt);
      return {
        index,
        hop: [from, to] as Hop,
        departMs,
        reports: reportsAt(departMs),
        shift: shiftOf(from, departMs),
      };
    });
    for (let left = timed; left.length > 0;) {
      const [{ reports, shift }] = left;
      const job: Job = { vehicle, client, signal, reports, shift };
      const engine = engineFor(vehicle, reports);
      const group = left.filter(
        (leg) => leg.reports === reports && leg.shift.from === shift.from
      );
      left = left.filter((leg) => !group.includes(leg));
      const kerbs = await engine.locate(
        group.flatMap(({ hop }) => hop),
        job
      );
      const routable = group.filter((_, at) =>
        kerbs.slice(2 * at, 2 * at + 2).every((kerb) => isNearRoad({ kerb }))
      );
      const paths = await engine.paths(
        routable.map(({ hop }) => hop),
        job
      );
      routable.forEach(({ index, hop, departMs }, at) => {
        const path = paths[at];
        if (!path) return;
        const minutes =
          (path.seconds / 60) * typicalFactor(profile, hop[0], departMs);
        answers[index] = { minutes, km: path.metres / 1000, line: path.line };
      });
    }
    return answers;
  }

  return {
    matrix: (request, signal, client = '') =>
      admit(signal, () => matrix(request, signal, client)),
    legs: (request, signal, client = '') =>
      admit(signal, () => legs(request, signal, client)),
    traffic,
  };
}
