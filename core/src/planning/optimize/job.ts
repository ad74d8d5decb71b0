import { type Failure, failureOf, Refusal, type StopProblem } from '../failure';
import { pointOf } from '../geography';
import type { Plan, Point } from '../model';
import { fillTable } from '../roads/fillTable';
import { createLink, type Watch } from '../roads/link';
import type { PlanningPorts } from '../roads/ports';
import { fetchBlock, type Survey } from '../roads/requests';
import {
  emptyTable,
  indexerOf,
  type RoadTable,
  suitsVehicle,
  tableFor,
} from '../roads/table';
import type { RoadData } from '../schedule/schedule';
import { locate, type Origin, placesOf, type Trip } from '../schedule/trip';
import { stopsOf } from '../stops';
import { localInstant, MINUTE_MS, zoneAt } from '../zones';

export interface Job extends RoadData, Watch {
  plan: Plan;
  /** For a running route: only its pending stops are planned, from here. */
  origin?: Origin;
  /** A search that ignores the clock and always gives the same order, in the solver's units. */
  searchWork?: number;
}

/** `table` is the one to store, also after a failure, so that what was fetched is kept. */
export type Outcome<Success> = (Success | Failure) & {
  table: RoadTable | null;
};

/** After this, live traffic is fetched again, and other conditions are checked. */
const CONDITIONS_HOLD_MS = 15 * MINUTE_MS;
/** After this, the server may have another map. */
const ROADS_HOLD_MS = 24 * 60 * MINUTE_MS;

function stillHolds(
  table: RoadTable,
  { plan, vehicle, origin }: Job,
  now: number
): boolean {
  const lifetime =
    table.conditions.traffic === 'live' ? CONDITIONS_HOLD_MS : ROADS_HOLD_MS;
  return (
    suitsVehicle(table, vehicle) &&
    now - table.fetchedAt <= lifetime &&
    // Hourly factors carry a running route's table to any time.
    (origin !== undefined ||
      Date.parse(table.departAt) === Date.parse(plan.route.departAt))
  );
}

function pointsOf({ plan, origin }: Job): Point[] {
  const located = stopsOf(plan).filter((stop) => stop.geocodeStatus === 'ok');
  return [...(origin ? [origin.from] : []), ...located].flatMap(
    (place) => pointOf(place) ?? []
  );
}

function freshTable(job: Job, now: number): RoadTable {
  const { plan, origin } = job;
  const departAt = origin
    ? localInstant(Date.parse(origin.at), zoneAt(origin.from))
    : plan.route.departAt;
  return tableFor(emptyTable(job.vehicle, departAt, now), pointsOf(job));
}

/** Runs the steps of a job on a private copy of its table, and returns a refusal as a value. */
export async function runJob<Success>(
  job: Job,
  ports: PlanningPorts,
  steps: (survey: Survey) => Promise<Success>
): Promise<Outcome<Success>> {
  const now = ports.now();
  const kept = job.table && stillHolds(job.table, job, now) ? job.table : null;
  const table = kept ? tableFor(kept, pointsOf(job)) : freshTable(job, now);
  const survey = { link: createLink(ports, job), table, problems: new Map() };
  try {
    return { ...(await steps(survey)), table: survey.table };
  } catch (error) {
    // A timed route goes on needing its whole table offline.
    return {
      ...failureOf(error),
      table: job.plan.route.status === 'draft' ? survey.table : job.table,
    };
  }
}

/** One pair brings a new forecast, and tells whether live traffic has become available. */
async function checkConditions(job: Job, survey: Survey): Promise<void> {
  const now = survey.link.ports.now();
  if (now - survey.table.checkedAt <= CONDITIONS_HOLD_MS) return;
  await fetchBlock(survey, {
    sources: [0],
    targets: [0, survey.table.points.length - 1],
  });
  if (survey.table.conditions.traffic === 'live')
    survey.table = freshTable(job, now);
  else survey.table.checkedAt = now;
}

function refuseRoadProblems(
  { plan }: Job,
  trip: Trip,
  { table, problems }: Survey
): void {
  const indexOf = indexerOf(table);
  const originStop = stopsOf(plan).find(
    (stop) => stop.lat === trip.origin.lat && stop.lon === trip.origin.lon
  );
  const ids = [
    originStop?.id ?? null,
    ...trip.visits.map((stop) => stop.id),
    trip.destination?.id ?? null,
  ];
  const found = placesOf(trip).flatMap((place, node): StopProblem[] => {
    const reason = problems.get(indexOf(place));
    return reason && ids.indexOf(ids[node]) === node
      ? [{ stopId: ids[node], reason }]
      : [];
  });
  if (found.length > 0)
    throw new Refusal({ kind: 'road-problems', problems: found });
}

function refuseOceans(trip: Trip, table: RoadTable): void {
  const indexOf = indexerOf(table);
  const origin = indexOf(trip.origin);
  const stopIds = [
    ...trip.visits,
    ...(trip.destination ? [trip.destination] : []),
  ]
    .filter((stop) => {
      const index = indexOf(locate(stop));
      return (
        index !== origin &&
        table.minutes[origin * table.points.length + index] === Infinity
      );
    })
    .map((stop) => stop.id);
  if (stopIds.length > 0) throw new Refusal({ kind: 'no-road', stopIds });
}

/** Fetches what the table lacks, and refuses a trip with stops that no road reaches. */
export async function surveyRoads(
  job: Job,
  trip: Trip,
  survey: Survey
): Promise<void> {
  survey.link.report('roads', 0);
  await checkConditions(job, survey);
  await fillTable(survey, () => {
    refuseRoadProblems(job, trip, survey);
    refuseOceans(trip, survey.table);
  });
  survey.link.report('roads', 1);
}
