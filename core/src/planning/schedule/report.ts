import type { ClockTime, RouteReport } from '../model';
import type { RoadTable } from '../roads/table';
import { clockOf, dateOf, localInstant, MINUTE_MS } from '../zones';
import { createLegTimer, nodesInOrder, sumOf, type TimedLeg } from './legs';
import { weatherSpan } from './pace';
import { type Rules, rulesOf } from './timetable';
import type { Trip } from './trip';
import { GRACE } from './windows';

/** A shorter wait is not worth a new departure time. */
const LEAST_DELAY_MIN = 5;
/** Traffic at the later hour can overshoot the opening, so the delay is trimmed and tried again. */
const DELAY_TRIES = 4;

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
  table: RoadTable,
  rules: Rules,
  legs: readonly TimedLeg[]
): string[] {
  const timeLegs = createLegTimer(trip, table, rules);
  return trip.visits
    .filter(
      (_, index) =>
        legs[index].late > GRACE && timeLegs([index + 1])[0].late > GRACE
    )
    .map((stop) => stop.id);
}

export function laterDepartTime(
  trip: Trip,
  table: RoadTable,
  rules: Rules,
  legs: readonly TimedLeg[]
): ClockTime | null {
  const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);
  let delayMin = wholeMinutes(legs[0].eta - legs[0].arrival);
  for (
    let tries = 0;
    tries < DELAY_TRIES && delayMin >= LEAST_DELAY_MIN;
    tries++
  ) {
    const later = { ...trip, startMs: trip.startMs + delayMin * MINUTE_MS };
    const departAt = localInstant(later.startMs, rules.zones[0]);
    if (dateOf(departAt) !== trip.routeDate) return null;
    const laterLegs = createLegTimer(
      later,
      table,
      rulesOf(later, table)
    )(nodesInOrder(later));
    const overshoot = delayMin * 60 + laterLegs[0].eta - legs[0].eta;
    if (overshoot <= 0) {
      const harms = laterLegs.some(
        (leg, index) => wholeMinutes(leg.late) > wholeMinutes(legs[index].late)
      );
      return harms ? null : clockOf(departAt);
    }
    delayMin -= Math.ceil(overshoot / 60);
  }
  return null;
}

/** The drive through `enteredIds`, followed by the visits added since. */
export function enteredDrive(
  trip: Trip,
  table: RoadTable,
  rules: Rules,
  enteredIds: readonly string[]
): RouteReport['entered'] {
  const ranks = new Map(enteredIds.map((id, rank) => [id, rank]));
  const rankOf = (node: number): number =>
    ranks.get(trip.visits[node - 1]?.id) ?? enteredIds.length + node;
  const nodes = nodesInOrder(trip).sort((a, b) => rankOf(a) - rankOf(b));
  if (table.wide) return null;
  const legs = createLegTimer(trip, table, rules)(nodes);
  const km = sumOf(legs, (leg) => leg.km);
  return Number.isFinite(km)
    ? { km, driveMin: sumOf(legs, (leg) => leg.drive) / 60 }
    : null;
}
