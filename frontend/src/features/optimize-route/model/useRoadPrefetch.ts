import {
  departureOf,
  optimizeBlocker,
  type Plan,
  pointOf,
  resolveLimits,
  statusOf,
  stopsOf,
} from '@route-optimizer/core/model';
import { useEffect, useMemo } from 'react';
import { useVehicle } from '@/entities/vehicle';
import { prefetchRoads } from './planRoute';

/** Long enough to let a run of edits finish. */
const SETTLE_MS = 700;

/** Fetches a draft's road data while its list is on screen, so that Optimize has only the search left to do. */
export function useRoadPrefetch(plan: Plan): void {
  const routeId = plan.route.id;
  const vehicle = useVehicle(plan.route.vehicleProfileId);
  // What the road data depends on: neither the order nor the details of a stop.
  const need = useMemo(() => {
    if (statusOf(plan) !== 'draft' || optimizeBlocker(plan)) return null;
    const places = stopsOf(plan).map((stop) => JSON.stringify(pointOf(stop)));
    return JSON.stringify([
      resolveLimits(vehicle),
      departureOf(plan),
      places.sort(),
    ]);
  }, [plan, vehicle]);

  useEffect(() => {
    if (need === null) return undefined;
    const controller = new AbortController();
    // Optimize meets the same fault, and reports it.
    const timer = setTimeout(
      () => prefetchRoads(routeId, controller.signal).catch(() => undefined),
      SETTLE_MS
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [routeId, need]);
}
