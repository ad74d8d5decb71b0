import type { ClockTime, RouteReport } from '../model';
import type { RoadTable } from '../roads/table';
import { clockOf, dateOf, localInstant, MINUTE_MS } from '../zones';
import {
  createLegTimer,
  type LegTimer,
  nodesInOrder,
  sumOf,
  type TimedLeg,
} from './legs';
import { weatherSpan } from './pace';
import { type Rules, rulesOf } from './timetable';
import type { Trip } from './trip';
import { GRACE } from './windows';

/** A shorter wait is not worth a new departure time. */
const LEAST_DELAY_MIN = 5;

export function conditionsOf(
  trip: Trip,
  table: RoadTable
): Pick<RouteReport, 'traffic' | 'weather'> {
  const { traffic, weatherFactor, weather } = table.conditions;
  const applies =
    weatherFactor !== 1 && weatherSpan(table, trip.startMs).until > 0;
  return {
    traffic,
    weather: applies
      ? { kind: weather?.kind ?? null, factor: weatherFactor }
      : null,
  };
}

export function outOfReachIds(
  trip: Trip,
  timeLegs: LegTimer,
  legs: readonly TimedLeg[]
): string[] {
  return trip.visits
    .filter((_, index) => {
      if (legs[index].late <= GRACE) return false;
      const [direct] = timeLegs([index + 1]);
      return direct.late > GRACE && !direct.estimated;
    })
    .map((stop) => stop.id);
}

export function laterDepartTime(
  trip: Trip,
  table: RoadTable,
  rules: Rules,
  legs: readonly TimedLeg[]
): ClockTime | null {
  const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);
  function delayed(delayMin: number, visits: Trip['visits']): TimedLeg[] {
    const later = {
      ...trip,
      visits,
      startMs: trip.startMs + delayMin * MINUTE_MS,
    };
    return createLegTimer(
      later,
      table,
      rulesOf(later, table)
    )(nodesInOrder(later));
  }
  if (legs[0].eta - legs[0].arrival < LEAST_DELAY_MIN * 60) return null;
  // The first drive takes another time at another hour, so the longest delay is found by halving.
  let [harmless, tooLong] = [0, wholeMinutes(legs[0].eta) + 1];
  while (tooLong - harmless > 1) {
    const delayMin = Math.floor((harmless + tooLong) / 2);
    if (
      delayMin * 60 + delayed(delayMin, trip.visits.slice(0, 1))[0].eta <=
      legs[0].eta
    )
      harmless = delayMin;
    else tooLong = delayMin;
  }
  const departAt = localInstant(
    trip.startMs + harmless * MINUTE_MS,
    rules.zones[0]
  );
  if (harmless < LEAST_DELAY_MIN || dateOf(departAt) !== trip.routeDate)
    return null;
  const harms = delayed(harmless, trip.visits).some(
    (leg, index) => wholeMinutes(leg.late) > wholeMinutes(legs[index].late)
  );
  return harms ? null : clockOf(departAt);
}

/** The drive through `enteredIds`, followed by the visits added since. */
export function enteredDrive(
  trip: Trip,
  table: RoadTable,
  timeLegs: LegTimer,
  enteredIds: readonly string[]
): RouteReport['entered'] {
  if (table.wide) return null;
  const ranks = new Map(enteredIds.map((id, rank) => [id, rank]));
  const rankOf = (node: number): number =>
    ranks.get(trip.visits[node - 1]?.id) ?? enteredIds.length + node;
  const nodes = nodesInOrder(trip).sort((a, b) => rankOf(a) - rankOf(b));
  const legs = timeLegs(nodes);
  const km = sumOf(legs, (leg) => leg.km);
  return Number.isFinite(km)
    ? { km, driveMin: sumOf(legs, (leg) => leg.drive) / 60 }
    : null;
}
