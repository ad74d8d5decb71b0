import { isSamePoint, pointKey } from '../geo';
import { ANY_TIME, pointOf, serviceOf } from '../model';
import {
  dateOf,
  instantIn,
  MINUTE,
  offsetAt,
  type Seconds,
  shiftDate,
  timeAt,
  weekdayOf,
  type Zone,
  zoneAt,
} from '../time';
import { RoadTable } from '../travel';
import { closedSpansAt, shutSpansOf } from './bans';
import { createDrivingLimits } from './drivingLimits';
import type { DutyRule } from './duty';
import {
  type Calendar,
  createCalendar,
  type Openings,
  type Span,
} from './openings';
import { createSlowdown, type Slowdown } from './traffic';
import { nodePointsOf, type Trip } from './trip';
import { createWorkday } from './workday';

/** All that times a trip except its drives, by node, counted from its start. */
export interface Rules {
  zones: Zone[];
  service: Seconds[];
  openings: Openings[];
  /** When timed bans shut each node in. */
  closed: Span[][];
  /** False while the vehicle is still at its start, where it can wait for a ban to end. */
  isUnderWay: boolean;
  /** Of the drive that leaves each node. */
  slowdowns: (Slowdown | null)[];
  duty: DutyRule | null;
  waitWeight: number;
}

function dutyOf(
  { vehicle: { hours }, startAt, stints }: Trip,
  service: Seconds[],
  zones: Zone[],
  calendar: Calendar
): DutyRule | null {
  if (hours.kind === 'workday')
    return createWorkday(hours, service, zones, calendar);
  if (hours.kind === 'none') return null;
  const date = dateOf(instantIn(startAt, zones[0]));
  const monday = timeAt(
    shiftDate(date, 1 - weekdayOf(date)),
    '00:00',
    zones[0]
  );
  return createDrivingLimits(hours.kind, service, monday - startAt, stints);
}

export function rulesOf(trip: Trip, table: RoadTable): Rules {
  const { vehicle, visits, destination, startAt } = trip;
  const points = nodePointsOf(trip);
  const zones: Zone[] = [];
  for (const point of points)
    zones.push(point ? zoneAt(point) : zones[zones.length - 1]);
  const calendar = createCalendar(startAt, zones[0], trip.departure);
  const service = [
    0,
    ...visits.map(serviceOf),
    0,
    (vehicle.reloadMin ?? 0) * MINUTE,
  ];
  const hours = [
    ANY_TIME,
    ...visits.map((stop) => stop.hours),
    destination?.kind === 'end' ? destination.hours : ANY_TIME,
    ANY_TIME,
  ];
  const slowdownIn = new Map(
    Array.from(new Set(zones), (zone) => [
      zone,
      createSlowdown(
        table,
        startAt,
        offsetAt(startAt, zone),
        vehicle.pace.factor
      ),
    ])
  );
  const slowdowns = zones.map((zone) => slowdownIn.get(zone) ?? null);
  const closed = points.map((point) => closedSpansAt(table, point));
  const mustDriveOut =
    destination !== null ||
    visits.some((_, index) => closed[index + 1].length === 0);
  return {
    zones,
    service,
    openings: points.map((point, node) => {
      const depth = point && table.facts.banDepths[pointKey(point)];
      const drivesOut = mustDriveOut && node !== visits.length + 1;
      const needs = {
        wayIn: depth?.wayIn ?? 0,
        wayOut: depth && drivesOut ? depth.wayOut : 0,
        service: service[node],
      };
      return calendar(
        hours[node],
        zones[node],
        shutSpansOf(closed[node], needs, slowdowns[node], startAt)
      );
    }),
    closed: closed.map((spans) =>
      spans.map(([from, until]) => [from - startAt, until - startAt])
    ),
    isUnderWay: !isSamePoint(trip.origin.point, pointOf(trip.depot)),
    slowdowns,
    duty: dutyOf(trip, service, zones, calendar),
    waitWeight: trip.waitWeight,
  };
}
