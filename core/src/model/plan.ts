import type { IsoInstant, Seconds } from '../time';
import { type DriveRecord, legDrivenTo, stateOf } from './record';
import { destinationOf, type RouteRequest } from './route';
import type { Call, Drive, Schedule } from './schedule';
import { serviceOf, type Stop } from './stops';
import { sumOf } from './values';

/** A request, its schedule and the record of its drive: the unit that rules replace and storage saves. */
export interface Plan extends RouteRequest {
  /** Null in a draft, and once the route is completed. */
  schedule: Schedule | null;
  /** Null until Start. */
  record: DriveRecord | null;
}

export type TimedPlan = Plan & { schedule: Schedule };
export type RouteStatus = 'draft' | 'optimized' | 'active' | 'completed';

export interface RouteTotals extends Drive {
  service: Seconds;
  finishAt: IsoInstant | null;
}

export function statusOf({ schedule, record }: Plan): RouteStatus {
  if (record) return record.completion ? 'completed' : 'active';
  return schedule ? 'optimized' : 'draft';
}

export function isTimed(plan: Plan): plan is TimedPlan {
  return plan.schedule !== null;
}

export function pendingVisits(plan: Plan): Stop[] {
  return plan.visits.filter(({ id }) => stateOf(plan, id).status === 'pending');
}

/** The number on a visit's pin and parcel, from 1. */
export function numberOf({ visits, record }: Plan, stopId: string): number {
  return (
    record?.numbers[stopId] ?? visits.findIndex(({ id }) => id === stopId) + 1
  );
}

/** Every arrival still to come, in driving order. A reload's stop is the start. */
export function callsAhead(plan: Plan): { stop: Stop; call: Call }[] {
  const { start, visits, schedule } = plan;
  if (!schedule) return [];
  const ahead: { stop: Stop; call: Call }[] = [];
  for (const stop of visits) {
    const call = schedule.calls[stop.id];
    if (call?.reload) ahead.push({ stop: start, call: call.reload });
    if (call) ahead.push({ stop, call });
  }
  const destination = destinationOf(plan);
  if (destination) ahead.push({ stop: destination, call: schedule.finish });
  return ahead;
}

export function hasEstimatedLegs(plan: Plan): boolean {
  return (
    plan.schedule?.finish.leg.estimated ||
    callsAhead(plan).some(({ call }) => call.leg.estimated)
  );
}

export function lateVisits({ visits, schedule }: Plan): Stop[] {
  return visits.filter(({ id }) => schedule?.calls[id]?.lateBy);
}

/** Whether a stop is late only because others come first. */
export function hasAvoidableLateness(plan: TimedPlan): boolean {
  return lateVisits(plan).length > plan.schedule.outOfReachIds.length;
}

/** What has been driven, and what is still to drive. */
export function routeTotalsOf(plan: Plan): RouteTotals {
  const { visits, schedule, record } = plan;
  const legs = [
    ...(record?.events.map(legDrivenTo) ?? []),
    ...callsAhead(plan).map(({ call }) => call.leg),
    record?.completion?.finalLeg,
  ];
  return {
    km: sumOf(legs, (leg) => leg?.km ?? 0),
    drive: sumOf(legs, (leg) => leg?.drive ?? 0),
    service: sumOf(visits, (stop) =>
      stateOf(plan, stop.id).status === 'skipped' ? 0 : serviceOf(stop)
    ),
    finishAt: record?.completion?.finishAt ?? schedule?.finish.eta ?? null,
  };
}
