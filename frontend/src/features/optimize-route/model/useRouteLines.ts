import type { Plan, VehicleProfile } from '@route-optimizer/core/model';
import { routeLegsOf } from '@route-optimizer/core/planning';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOfflineTiles } from '@/shared/map';
import {
  completeRoadLines,
  type RoadLine,
  legKey,
  loadRoadLines,
  saveRoadLines,
} from '../api/roadLines';

interface RouteLines {
  lines: string[];
  /** The first leg still to drive that leads to a stop. */
  ahead: (stopId: string) => RoadLine | undefined;
}

const RETRY_MS = 10_000;

/**
 * The roads of a timed route, to draw. They are fetched when missing, and kept on the device
 * with the streets around them. Offline, a leg that a move has just made is left undrawn.
 */
export function useRouteLines(plan: Plan, vehicle: VehicleProfile): RouteLines {
  const queryClient = useQueryClient();
  const routeId = plan.route.id;
  const legs = useMemo(() => routeLegsOf(plan), [plan]);
  const path = useMemo(() => legs.map(legKey).join(' '), [legs]);

  const storedKey = ['road-lines', routeId];
  const { data: known } = useQuery({
    queryKey: storedKey,
    queryFn: () => loadRoadLines(routeId),
    gcTime: 0,
  });
  const found = useMemo(
    () => (known && path ? path.split(' ').map((key) => known[key]) : []),
    [known, path]
  );
  const isIncomplete = found.some((line) => line === undefined);

  useQuery({
    queryKey: [...storedKey, path],
    enabled: isIncomplete,
    gcTime: 0,
    refetchInterval: RETRY_MS,
    queryFn: async ({ signal }) => {
      const lines = await completeRoadLines(known!, legs, vehicle, signal);
      if (signal.aborted || Object.keys(lines).every((key) => key in known!))
        return null;
      queryClient.setQueryData(storedKey, lines);
      await saveRoadLines(routeId, lines);
      return null;
    },
  });

  const lines = useMemo(
    () => found.flatMap((road) => road?.line ?? []),
    [found]
  );
  const stops = useMemo(
    () => legs.flatMap(({ from, to }) => [from, to]),
    [legs]
  );
  useOfflineTiles(path, stops, isIncomplete ? [] : lines);
  return useMemo(
    () => ({
      lines,
      ahead: (stopId) =>
        found[legs.findIndex(({ aheadTo }) => aheadTo === stopId)],
    }),
    [lines, found, legs]
  );
}
