import { type Failure, failureOf } from '../failure';
import { pointOf } from '../geography';
import type { Plan, VehicleLimits } from '../model';
import { destinationOf } from '../stops';
import { MINUTE_MS } from '../zones';
import { createLink, type Watch } from './link';
import type { LegRequest, PlanningPorts } from './ports';
import { fetchLegs } from './requests';

/** The drives of a timed route in order, each at the time it begins. */
export function legRequestsOf(plan: Plan): LegRequest[] {
  const destination = destinationOf(plan);
  const stops = [
    ...plan.visits.filter((stop) => stop.status !== 'skipped'),
    ...(destination ? [destination] : []),
  ];
  const requests: LegRequest[] = [];
  let from = pointOf(plan.start);
  let departAt = plan.route.departAt;
  for (const stop of stops) {
    const to = pointOf(stop);
    if (!to) continue;
    if (from && (from.lat !== to.lat || from.lon !== to.lon))
      requests.push({ from, to, departAt });
    from = to;
    if (stop.eta)
      departAt = new Date(
        Date.parse(stop.eta) + stop.serviceMin * MINUTE_MS
      ).toISOString();
  }
  return requests;
}

/** Fetches road lines a few at a time. `onLine` gets each encoded polyline, or null for no road. */
export async function fetchLines(
  job: Watch & {
    vehicle: VehicleLimits;
    legs: readonly LegRequest[];
    onLine: (line: string | null, index: number) => void;
  },
  ports: PlanningPorts
): Promise<{ kind: 'ready' } | Failure> {
  try {
    await fetchLegs(
      createLink(ports, job),
      job.vehicle,
      job.legs,
      ({ line }, index) => job.onLine(line, index)
    );
    return { kind: 'ready' };
  } catch (error) {
    return failureOf(error);
  }
}
