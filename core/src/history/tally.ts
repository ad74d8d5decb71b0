import {
  departureOf,
  type Drive,
  type Plan,
  type Route,
  type RouteStatus,
  routeTotalsOf,
  stateOf,
  statusOf,
  type StopStatus,
} from '../model';
import type { IsoInstant } from '../time';

/** What lists and analytics need to know of a route, so that they never read its stops. */
export interface RouteTally extends Drive {
  status: RouteStatus;
  departAt: IsoInstant;
  startedAt: IsoInstant | null;
  completedAt: IsoInstant | null;
  visits: number;
  /** Delivered, failed or skipped. */
  done: number;
  delivered: number;
  failed: number;
  skipped: number;
  /** Delivered or failed stops that have a time window. */
  timed: number;
  /** Those of `timed` that were reached within their window. */
  onTime: number;
  /** Each tag once, in order of first use. */
  tags: string[];
}

export interface TalliedRoute {
  route: Route;
  tally: RouteTally;
}

export function tallyOf(plan: Plan): RouteTally {
  const { visits, record } = plan;
  const states = visits.map(({ id }) => stateOf(plan, id));
  const verdicts = states.map((state) =>
    'onTime' in state ? state.onTime : null
  );
  const { km, drive } = routeTotalsOf(plan);
  function countOf(status: StopStatus): number {
    return states.filter((state) => state.status === status).length;
  }
  const delivered = countOf('delivered');
  const failed = countOf('failed');
  const skipped = countOf('skipped');
  return {
    status: statusOf(plan),
    departAt: departureOf(plan),
    startedAt: record?.startedAt ?? null,
    completedAt: record?.completion?.at ?? null,
    km,
    drive,
    visits: visits.length,
    done: delivered + failed + skipped,
    delivered,
    failed,
    skipped,
    timed: verdicts.filter((onTime) => onTime !== null).length,
    onTime: verdicts.filter(Boolean).length,
    tags: [...new Set(visits.flatMap((stop) => stop.tags))],
  };
}
