import {
  type Call,
  departureOf,
  type Drive,
  greaterLoad,
  type Plan,
  Refusal,
  type Schedule,
  stateOf,
  type Stop,
  type TimedPlan,
  type VehicleProfile,
  type VisitCall,
} from '../model';
import { dateOf, instantIn, type IsoInstant, type Seconds } from '../time';
import { indexAt, RoadTable } from '../travel';
import { loadsAlong } from './cargo';
import { createLegTimer, nodesToEnd, type TimedLeg } from './legs';
import { GRACE } from './openings';
import {
  conditionsOf,
  enteredDrive,
  laterDepartTime,
  outOfReachIds,
  roadNoticesOf,
  wholeMinutes,
} from './report';
import { rulesOf } from './rules';
import type { Trip } from './trip';

/** What timing a plan needs besides the plan. All of it is on the device. */
export interface RoadData {
  vehicle: VehicleProfile;
  table: RoadTable | null;
}

/** A stop is at risk if drives this much longer would make it late. */
export const RISK_STRETCH = 1.15;

function refuseBrokenLegs(
  trip: Trip,
  table: RoadTable,
  legs: readonly TimedLeg[]
): void {
  const index = legs.findIndex((leg) => !Number.isFinite(leg.km));
  if (index < 0) return;
  const { km, hop } = legs[index];
  if (!hop || Number.isNaN(km))
    throw new Refusal({
      kind: 'no-connection',
      cause: 'The roads between these stops are not on this device yet.',
    });
  // The fault lies with the stop being left if no road leads from there back to the origin either.
  const back = table.cells.quickest(
    indexAt(hop.from),
    table.indexOf(trip.origin.point)
  );
  const { node } =
    legs[index > 0 && back?.seconds === Infinity ? index - 1 : index];
  const stop = trip.visits[node - 1] ?? trip.destination ?? trip.depot;
  throw new Refusal({ kind: 'no-road', stopIds: [stop.id] });
}

/**
 * Gives the plan the trip's order and times, after the stops already handled. `entered` saves
 * working out the drive in the order entered, where only the order has changed.
 */
export function withSchedule(
  plan: Plan,
  trip: Trip,
  table: RoadTable,
  entered?: Drive | null
): TimedPlan {
  const rules = rulesOf(trip, table);
  const timeLegs = createLegTimer(trip, table, rules);
  const nodes = nodesToEnd(trip);
  const legs = timeLegs(nodes);
  refuseBrokenLegs(trip, table, legs);
  const canClose = rules.openings.some(({ closes }) => closes[0] < Infinity);
  const slowLegs = canClose ? timeLegs(nodes, RISK_STRETCH) : legs;
  const steps = nodes
    .slice(0, -1)
    .map((node): Stop | null => trip.visits[node - 1] ?? null);
  const loads = loadsAlong(trip.cargo, steps);

  function callAt(index: number): Call {
    const {
      node,
      km,
      drive,
      estimated,
      routing,
      leftAt,
      arrival,
      eta,
      wait,
      late,
    } = legs[index];
    const instant = (time: Seconds, at: number): IsoInstant =>
      instantIn(trip.startAt + time, rules.zones[at]);
    const rests = legs[index].rests.map(({ kind, from, until }) => {
      // Where a rest is taken is not known, so it is told by the clock of the nearer end.
      const near =
        from - leftAt < arrival - until ? (nodes[index - 1] ?? 0) : node;
      return {
        kind,
        startAt: instant(from, near),
        endAt: instant(until, near),
      };
    });
    const slow = slowLegs[index];
    // Opening hours are never late: a missed one costs the wait until the next day.
    const losesTheDay =
      slow.wait > wait &&
      dateOf(instant(slow.eta, node)) > dateOf(instant(eta, node));
    return {
      leg: { km, drive, estimated, rests, routing },
      eta: instant(eta, node),
      wait,
      lateBy: wholeMinutes(late),
      isAtRisk: late <= GRACE && (slow.late > GRACE || losesTheDay),
      aboard: loads[Math.min(index + 1, steps.length)],
    };
  }

  const calls: Schedule['calls'] = {};
  const due = plan.record ? [] : [{ stop: plan.start, at: departureOf(plan) }];
  let tripNumber = trip.reloadsDone + 1;
  steps.forEach((stop, index) => {
    if (!stop) return void tripNumber++;
    const call: VisitCall = Object.assign(callAt(index), { trip: tripNumber });
    if (steps[index - 1] === null) call.reload = callAt(index - 1);
    calls[stop.id] = call;
    due.push({ stop, at: call.eta });
  });
  const finish = callAt(steps.length);
  if (trip.destination) due.push({ stop: trip.destination, at: finish.eta });

  const schedule: Schedule = {
    calls,
    finish,
    departureLoad: loads[0],
    peakLoad: Array.from(new Set(loads)).reduce(greaterLoad),
    ...conditionsOf(trip, table),
    ...roadNoticesOf(table, due),
    entered: plan.record
      ? null
      : (entered ?? enteredDrive(trip, table, timeLegs, plan.route.enteredIds)),
    outOfReachIds: outOfReachIds(trip, timeLegs, legs),
    laterDepartTime: plan.record
      ? null
      : laterDepartTime(trip, table, rules.zones[0], legs),
  };
  const handled = plan.visits.filter(
    ({ id }) => stateOf(plan, id).status !== 'pending'
  );
  return { ...plan, visits: [...handled, ...trip.visits], schedule };
}
