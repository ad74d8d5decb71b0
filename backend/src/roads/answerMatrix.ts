import { millisecondsInDay } from 'date-fns/constants';
import { contains } from '@route-optimizer/core/geo';
import type { Bounds, Matrix, MatrixRequest } from '../generated';
import { findCutOff, type Problem, type Stop } from './cutOff';
import {
  emptyTable,
  MAX_WALK_METRES,
  type EngineChoice,
  type Job,
  type RoadEngine,
} from './roadEngine';
import { instantOfClock, localClockMs } from './rules';
import {
  encodeTable,
  hasUnjoinedPair,
  meanUrbanShare,
  plainTables,
  spreadTable,
} from './tables';
import {
  factorFor,
  trafficByHour,
  typicalFactors,
  type TrafficProfile,
} from './traffic/typicalTraffic';

/** Beyond this a stop is not at the kerb, and its caller is told. */
const KERBSIDE_METRES = 100;
/** As long as the longest route lasts. */
const LOOK_AHEAD_MS = 14 * millisecondsInDay;

export interface MatrixParts {
  bounds: Bounds;
  engineFor: EngineChoice;
  profile: TrafficProfile;
  /** The instants at which live reports begin and cease to apply. */
  reportChanges: () => number[];
}

function isNearRoad({ kerb }: Stop): boolean {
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

async function timedRulesOf(
  stops: Stop[],
  engine: RoadEngine,
  job: Job,
  reportChanges: number[]
): Promise<Pick<Matrix, 'closures' | 'changesAt'>> {
  if (stops.length === 0) return {};
  const doors = stops.map(({ point }) => point);
  const departure = localClockMs(doors[0], job.departMs);
  // From midnight, so that an engine can keep its answers for all departures of a day.
  const midnight = departure - (departure % millisecondsInDay);
  const within = {
    from: midnight,
    until: midnight + LOOK_AHEAD_MS + millisecondsInDay,
  };
  const [spans = [], ruleChanges = []] = await Promise.all([
    engine.closures?.(doors, within, job),
    engine.changes?.(doors, within, job),
  ]);
  const closures = spans.flatMap((times, at) =>
    times
      .filter(
        ({ from, until }) =>
          until > departure && from < departure + LOOK_AHEAD_MS
      )
      .map(({ from, until }) => ({
        index: stops[at].index,
        from: wallClock(from),
        ...(until < within.until && { until: wallClock(until) }),
      }))
  );
  const instants = new Set([
    ...ruleChanges.map((clockMs) => instantOfClock(doors[0], clockMs)),
    ...reportChanges,
  ]);
  const changesAt = [...instants]
    .filter((ms) => ms > job.departMs && ms < job.departMs + LOOK_AHEAD_MS)
    .sort((a, b) => a - b)
    .map((ms) => new Date(ms).toISOString());
  return {
    ...(closures.length > 0 && { closures }),
    ...(changesAt.length > 0 && { changesAt }),
  };
}

/** All of a matrix but its weather and the source of its traffic. */
export async function answerMatrix(
  request: MatrixRequest,
  job: Job,
  { bounds, engineFor, profile, reportChanges }: MatrixParts
): Promise<Omit<Matrix, 'weatherFactor' | 'traffic'>> {
  const { coordinates } = request;
  const engine = await engineFor(job.vehicle, job.reports);
  const kerbs = await engine.locate(coordinates, job);
  const stops = coordinates.map((point, index) => ({
    index,
    point,
    kerb: kerbs[index],
  }));
  const onRoads = stops.filter(isNearRoad);

  const sides = [request.sources, request.targets].map(
    (indexes) => indexes?.map((index) => stops[index]) ?? stops
  );
  const [from, to] = sides.map((side) =>
    side.filter(isNearRoad).map(({ point }) => point)
  );
  const routed =
    from.length > 0 && to.length > 0
      ? await engine.table(from, to, job)
      : emptyTable(0, 0);
  const size = sides.map((side) => side.length);
  const table = spreadTable(
    routed,
    sides.map((side) => [...side.keys()].filter((at) => isNearRoad(side[at]))),
    size
  );

  const problems = stops
    .filter((stop) => !isNearRoad(stop))
    .map(({ index, point }): Problem => ({
      index,
      reason: contains(bounds, point) ? 'far_from_road' : 'off_map',
    }));
  if (hasUnjoinedPair(routed, [from.length, to.length]))
    problems.push(...(await findCutOff(onRoads, engineFor, job)));

  const factors = typicalFactors(profile, coordinates[0], job.departMs);
  const byHour = trafficByHour(profile, coordinates[0], job.departMs);
  const share = meanUrbanShare(routed);
  return {
    ...(request.approaches
      ? { minutes: [], km: [], approaches: encodeTable(table) }
      : plainTables(table, size, factors)),
    trafficByHour: byHour,
    hourlyFactors: byHour.urban.map(
      (urban, hour) =>
        factorFor({ urban, rural: byHour.rural[hour] }, share) /
        factorFor(factors, share)
    ),
    problems: problems.sort((a, b) => a.index - b.index),
    ...roadGapsOf(stops, problems),
    ...(routed.crossesBans && { crossesBans: true }),
    ...(await timedRulesOf(onRoads, engine, job, reportChanges())),
  };
}
