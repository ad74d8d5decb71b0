import type { Plan, Route, StopStatus } from '../planning';

/** What lists and analytics need to know of a route's stops, so that they never read the stops. */
export interface RouteTally {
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

export function tallyOf({ visits }: Plan): RouteTally {
  function countOf(status: StopStatus): number {
    return visits.filter((stop) => stop.status === status).length;
  }
  const delivered = countOf('delivered');
  const failed = countOf('failed');
  const skipped = countOf('skipped');
  return {
    visits: visits.length,
    done: delivered + failed + skipped,
    delivered,
    failed,
    skipped,
    timed: visits.filter((stop) => stop.onTime !== null).length,
    onTime: visits.filter((stop) => stop.onTime === true).length,
    tags: [...new Set(visits.flatMap((stop) => stop.tags))],
  };
}
