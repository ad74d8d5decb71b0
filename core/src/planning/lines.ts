import { isSamePoint } from '../geo';
import {
  callsAhead,
  departureOf,
  destinationOf,
  type Failure,
  failureOf,
  type Leg,
  legDrivenTo,
  type Plan,
  resolveLimits,
  stopsOf,
  type VehicleLimits,
} from '../model';
import {
  createClient,
  type Door,
  doorOf,
  fetchLegs,
  type JobControls,
  type LegRequest,
  type PlanningPorts,
  type RoutedLeg,
} from '../travel';

/** A drive of a route, as the server was asked for its times. */
export interface RouteLeg
  extends Pick<LegRequest, 'from' | 'to' | 'departAt'>, Pick<Leg, 'routing'> {
  /** The stop that it leads to, while it is still to be driven. */
  aheadTo?: string;
}

/** The legs driven and the legs ahead, in order. */
export function everyLegOf(plan: Plan): RouteLeg[] {
  const legs: RouteLeg[] = [];
  const doors = new Map(stopsOf(plan).map((stop) => [stop.id, doorOf(stop)]));
  const departAt = departureOf(plan);
  let from = doorOf(plan.start);
  function driveTo(
    to: Door | null | undefined,
    leg: Leg | null | undefined,
    aheadTo?: string
  ): void {
    if (!to || !leg) return;
    if (from) legs.push({ from, to, departAt, routing: leg.routing, aheadTo });
    from = to;
  }
  for (const event of plan.record?.events ?? [])
    driveTo(
      event.kind === 'replanned'
        ? event.point
        : doors.get(event.kind === 'attempt' ? event.stopId : plan.start.id),
      legDrivenTo(event)
    );
  for (const { stop, call } of callsAhead(plan))
    driveTo(doors.get(stop.id), call.leg, stop.id);
  const endId = destinationOf(plan)?.id ?? '';
  driveTo(doors.get(endId), plan.record?.completion?.finalLeg, endId);
  return legs;
}

/** False between two parcels at one door. */
export function isDriven({ from, to, routing }: RouteLeg): boolean {
  return routing !== undefined || !isSamePoint(from, to);
}

/** The legs that have a line. */
export function routeLegsOf(plan: Plan): RouteLeg[] {
  return everyLegOf(plan).filter(isDriven);
}

/** Fetches legs' lines and turns a few at a time, and hands each to `onLeg` as it arrives. */
export async function fetchLines(
  job: JobControls & {
    vehicle: VehicleLimits;
    legs: readonly RouteLeg[];
    onLeg: (leg: RoutedLeg, index: number) => void;
  },
  ports: PlanningPorts
): Promise<{ kind: 'ready' } | Failure> {
  try {
    const requests = job.legs.map(({ from, to, departAt, routing }) => ({
      from,
      to,
      fromApproach: routing?.fromApproach,
      toApproach: routing?.toApproach,
      departAt: routing?.departAt ?? departAt,
      takesSeconds: routing?.takesSeconds,
    }));
    await fetchLegs(
      createClient(ports, job),
      resolveLimits(job.vehicle),
      requests,
      job.onLeg
    );
    return { kind: 'ready' };
  } catch (error) {
    return failureOf(error);
  }
}
