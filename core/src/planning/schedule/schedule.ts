import { departureOf } from '../editing';
import { Refusal } from '../failure';
import { pointOf } from '../geography';
import type {
  IsoInstant,
  Leg,
  Plan,
  RouteReport,
  Stop,
  VehicleProfile,
} from '../model';
import { indexerOf, type RoadTable } from '../roads/table';
import { patched } from '../stops';
import { localInstant, type Zone } from '../zones';
import { createLegTimer, nodesInOrder, sumOf, type TimedLeg } from './legs';
import {
  conditionsOf,
  enteredDrive,
  laterDepartTime,
  outOfReachIds,
} from './report';
import { rulesOf } from './timetable';
import { type Origin, type Trip, tripOf } from './trip';
import { GRACE } from './windows';

/** What timing a plan needs besides the plan. All of it is on the device. */
export interface RoadData {
  vehicle: VehicleProfile;
  table: RoadTable | null;
}

type Timing = Pick<Stop, 'leg' | 'eta' | 'waitMin' | 'late' | 'lateMin'>;

const UNTIMED: Timing = {
  leg: null,
  eta: null,
  waitMin: 0,
  late: false,
  lateMin: 0,
};

function timingOf(
  timed: TimedLeg,
  startMs: number,
  fromZone: Zone,
  toZone: Zone
): Timing {
  const instant = (seconds: number, zone: Zone): IsoInstant =>
    localInstant(startMs + seconds * 1000, zone);
  const rests = timed.rests.map(({ kind, from, until }) => {
    // Where a rest is taken is not known, so it is told by the clock of the nearer end.
    const zone =
      from - timed.leftAt < timed.arrival - until ? fromZone : toZone;
    return { kind, startAt: instant(from, zone), endAt: instant(until, zone) };
  });
  return {
    leg: {
      km: timed.km,
      driveMin: timed.drive / 60,
      estimated: timed.estimated,
      rests,
    },
    eta: instant(timed.eta, toZone),
    waitMin: Math.round(timed.wait / 60),
    late: timed.late > GRACE,
    lateMin: Math.floor(timed.late / 60),
  };
}

function assemble(
  plan: Plan,
  trip: Trip,
  timings: Timing[],
  untimed: Stop[]
): Plan {
  const isActive = plan.route.status === 'active';
  const visits = [
    ...plan.visits.filter((stop) => stop.status !== 'pending'),
    ...trip.visits.map((stop, index) =>
      patched<Stop>(stop, {
        ...timings[index],
        roadProblem: null,
        sequence: isActive ? stop.sequence : index + 1,
      })
    ),
    ...untimed.map((stop) => patched<Stop>(stop, UNTIMED)),
  ];
  const finish = timings[trip.visits.length];
  const finalLeg = trip.destination ? finish.leg : null;
  const legs = [...visits.map((stop) => stop.leg), finalLeg].filter(
    (leg): leg is Leg => leg !== null
  );
  const route = patched(plan.route, {
    departAt: departureOf(plan.route, plan.start),
    totalKm: sumOf(legs, (leg) => leg.km),
    driveMin: sumOf(legs, (leg) => leg.driveMin),
    serviceMin: sumOf(visits, (stop) =>
      stop.status === 'skipped' ? 0 : stop.serviceMin
    ),
    finalLeg,
    finishAt: finish.eta,
  });
  const start = patched(plan.start, { roadProblem: null });
  const end =
    plan.end &&
    patched<Stop>(
      plan.end,
      trip.destination ? { ...finish, roadProblem: null } : UNTIMED
    );
  return { route, start, visits, end };
}

function refuseBrokenLegs(
  trip: Trip,
  table: RoadTable,
  legs: readonly TimedLeg[]
): void {
  const index = legs.findIndex((leg) => !Number.isFinite(leg.km));
  if (index < 0) return;
  if (Number.isNaN(legs[index].km))
    throw new Refusal({
      kind: 'no-connection',
      cause: 'The roads between these stops are not on this device yet.',
    });
  // The fault lies with the stop being left if no road leads from there back to the origin either.
  const size = table.points.length;
  const back =
    Math.floor(legs[index].cell / size) * size + indexerOf(table)(trip.origin);
  const isDeadEnd = index > 0 && table.minutes[back] === Infinity;
  const stop = trip.visits[isDeadEnd ? index - 1 : index] ?? trip.destination;
  throw new Refusal({ kind: 'no-road', stopIds: [stop.id] });
}

interface Givens {
  /** Pending visits that the trip leaves out. */
  untimed?: Stop[];
  /** The drive in the order entered, where it is known to be as it was. */
  entered?: RouteReport['entered'];
}

/** Writes the trip's order and times into the plan, after the stops already handled. */
export function schedule(
  plan: Plan,
  trip: Trip,
  table: RoadTable,
  { untimed = [], entered }: Givens = {}
): Plan {
  const rules = rulesOf(trip, table);
  const timeLegs = createLegTimer(trip, table, rules);
  const legs = timeLegs(nodesInOrder(trip));
  refuseBrokenLegs(trip, table, legs);
  const timings = legs.map((leg, index) =>
    timingOf(leg, trip.startMs, rules.zones[index], rules.zones[index + 1])
  );
  const timed = assemble(plan, trip, timings, untimed);
  const isActive = plan.route.status === 'active';
  const report = {
    ...conditionsOf(trip, table),
    entered: isActive
      ? null
      : (entered ?? enteredDrive(trip, table, timeLegs, plan.route.enteredIds)),
    outOfReachIds: outOfReachIds(trip, timeLegs, legs),
    laterDepartTime: isActive
      ? null
      : laterDepartTime(trip, table, rules, legs),
  };
  return { ...timed, route: patched(timed.route, { report }) };
}

/**
 * Times the pending stops of a running route in their order, offline. A stop that the table has no
 * road to, such as one just added, is left without an ETA. So are all, if it lacks the origin.
 */
export function rescheduleRest(
  plan: Plan,
  origin: Origin,
  { vehicle, table }: RoadData
): Plan {
  const pending = plan.visits.filter((stop) => stop.status === 'pending');
  const indexOf = indexerOf(table ?? { points: [] });
  const indexAt = (place: Origin['from']): number => {
    const point = pointOf(place);
    return point ? indexOf(point) : -1;
  };
  let at = indexAt(origin.from);
  if (!table || at < 0) {
    const visits = plan.visits.map((stop) =>
      stop.status === 'pending'
        ? patched<Stop>(stop, { ...UNTIMED, leg: stop.leg })
        : stop
    );
    return { ...plan, visits, route: patched(plan.route, { finishAt: null }) };
  }
  const reaches = (stop: Stop): boolean => {
    const to = indexAt(stop);
    const minutes =
      to === at ? 0 : table.minutes[at * table.points.length + to];
    const known =
      to >= 0 &&
      (Number.isFinite(minutes) || (table.wide && Number.isNaN(minutes)));
    if (known) at = to;
    return known;
  };
  const whole = tripOf(plan, vehicle.hours, origin);
  const visits = pending.filter(reaches);
  const destination =
    whole.destination && reaches(whole.destination) ? whole.destination : null;
  const untimed = pending.filter((stop) => !visits.includes(stop));
  const timed = schedule(plan, { ...whole, visits, destination }, table, {
    untimed,
  });
  const byId = new Map(timed.visits.map((stop) => [stop.id, stop]));
  return {
    ...timed,
    visits: plan.visits.map((stop) => byId.get(stop.id) ?? stop),
  };
}
