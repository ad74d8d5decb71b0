import { type Point, pointKey } from '../geo';
import {
  type Drive,
  pointOf,
  type Schedule,
  serviceOf,
  type Stop,
  sumOf,
} from '../model';
import {
  clockOf,
  type ClockTime,
  dateOf,
  instantIn,
  type IsoInstant,
  MINUTE,
  type Seconds,
  timeOf,
  type Zone,
  zoneAt,
} from '../time';
import { type Closure, RoadTable } from '../travel';
import {
  createLegTimer,
  type LegTimer,
  nodesToEnd,
  type TimedLeg,
} from './legs';
import { GRACE } from './openings';
import { weatherSpan } from './traffic';
import type { Trip } from './trip';

/** A shorter wait is not worth a new departure time. */
const LEAST_DELAY = 5 * MINUTE;

export function wholeMinutes(seconds: Seconds): Seconds {
  return Math.floor(seconds / MINUTE) * MINUTE;
}

export function conditionsOf(
  trip: Trip,
  table: RoadTable
): Pick<Schedule, 'traffic' | 'weather' | 'pace'> {
  const { traffic, weatherFactor, weather } = table.facts.conditions;
  const applies =
    weatherFactor !== 1 && weatherSpan(table, trip.startAt).until > 0;
  return {
    traffic,
    weather: applies
      ? { kind: weather?.kind ?? null, factor: weatherFactor }
      : null,
    pace: trip.vehicle.pace.factor,
  };
}

export function outOfReachIds(
  trip: Trip,
  timeLegs: LegTimer,
  legs: readonly TimedLeg[]
): string[] {
  return legs.flatMap(({ node, late }) => {
    if (late <= GRACE || node > trip.visits.length) return [];
    const [direct] = timeLegs([node]);
    return direct.late > GRACE && !direct.estimated
      ? [trip.visits[node - 1].id]
      : [];
  });
}

export function laterDepartTime(
  trip: Trip,
  table: RoadTable,
  zone: Zone,
  legs: readonly TimedLeg[]
): ClockTime | null {
  function delayed(delay: Seconds, visits: Stop[]): TimedLeg[] {
    const later = { ...trip, visits, startAt: trip.startAt + delay };
    return createLegTimer(later, table)(nodesToEnd(later));
  }
  if (legs[0].eta - legs[0].arrival < LEAST_DELAY) return null;
  // The first drive takes another time at another hour, so the longest delay is found by halving.
  let [harmless, tooLong] = [0, wholeMinutes(legs[0].eta) + MINUTE];
  while (tooLong - harmless > MINUTE) {
    const delay = wholeMinutes((harmless + tooLong) / 2);
    if (delay + delayed(delay, trip.visits.slice(0, 1))[0].eta <= legs[0].eta)
      harmless = delay;
    else tooLong = delay;
  }
  const departAt = instantIn(trip.startAt + harmless, zone);
  if (harmless < LEAST_DELAY || dateOf(departAt) !== trip.departure.date)
    return null;
  const harms = delayed(harmless, trip.visits).some(
    (leg, index) => wholeMinutes(leg.late) > wholeMinutes(legs[index].late)
  );
  return harms ? null : clockOf(departAt);
}

/** The drive through `enteredIds`, followed by the visits added since. That order says nothing of where to reload. */
export function enteredDrive(
  trip: Trip,
  table: RoadTable,
  timeLegs: LegTimer,
  enteredIds: readonly string[]
): Drive | null {
  if (table.facts.isWide || trip.reloadsBefore.length > 0) return null;
  const ranks = new Map(enteredIds.map((id, rank) => [id, rank]));
  const rankOf = (node: number): number =>
    ranks.get(trip.visits[node - 1]?.id) ?? enteredIds.length + node;
  const legs = timeLegs(nodesToEnd(trip).sort((a, b) => rankOf(a) - rankOf(b)));
  const km = sumOf(legs, (leg) => leg.km);
  return Number.isFinite(km)
    ? { km, drive: sumOf(legs, (leg) => leg.drive) }
    : null;
}

/** The first that holds at some moment of the work at a point. */
function closureDuring(
  table: RoadTable,
  point: Point,
  at: IsoInstant,
  service: Seconds
): Closure | undefined {
  const closures = table.closuresAt(point);
  if (closures.length === 0) return undefined;
  const lastSecond = timeOf(at) + Math.max(0, service - 1);
  const [begins, ends] = [at, instantIn(lastSecond, zoneAt(point))].map(
    (instant) => instant.slice(0, 16)
  );
  return closures.find(
    ({ from, until }) => from <= ends && (!until || begins < until)
  );
}

/** What the map says of the stops that are due at these times. */
export function roadNoticesOf(
  table: RoadTable,
  due: readonly { stop: Stop; at: IsoInstant }[]
): Pick<Schedule, 'roadGaps' | 'closedRoads'> {
  const gaps = new Map<string, number>();
  const closed = new Map<string, string | null>();
  for (const { stop, at } of due) {
    const point = pointOf(stop);
    if (!point) continue;
    const closure = closureDuring(table, point, at, serviceOf(stop));
    if (closure && !closed.has(stop.id))
      closed.set(stop.id, closure.until ?? null);
    const metres = table.facts.roadGaps[pointKey(point)];
    if (metres) gaps.set(stop.id, metres);
  }
  return {
    roadGaps: Array.from(gaps, ([stopId, metres]) => ({ stopId, metres })).sort(
      (a, b) => b.metres - a.metres
    ),
    closedRoads: Array.from(closed, ([stopId, until]) => ({ stopId, until })),
  };
}
