import {
  legRequestsOf,
  type Plan,
  type VehicleProfile,
} from '@route-optimizer/core/planning';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOfflineTiles } from '@/shared/map';
import {
  completeRoadLines,
  editionOf,
  legKey,
  loadRoadLines,
  saveRoadLines,
} from '../api/roadLines';

const RETRY_MS = 10_000;

/**
 * The roads of a timed route, to draw. They are fetched when missing, and kept on the device
 * with the streets around them. Offline, a leg that a move has just made is left undrawn.
 */
export function useRouteLines(plan: Plan, vehicle: VehicleProfile): string[] {
  const queryClient = useQueryClient();
  const routeId = plan.route.id;
  const edition = editionOf(plan.route, vehicle);
  const legs = useMemo(() => legRequestsOf(plan), [plan]);
  const path = useMemo(() => legs.map(legKey).join(' '), [legs]);

  const storedKey = ['road-lines', routeId, edition];
  const { data: known } = useQuery({
    queryKey: storedKey,
    queryFn: () => loadRoadLines(routeId, edition),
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
      await saveRoadLines(routeId, edition, lines);
      return null;
    },
  });

  const lines = useMemo(
    () => found.filter((line) => typeof line === 'string'),
    [found]
  );
  const stops = useMemo(
    () => legs.flatMap(({ from, to }) => [from, to]),
    [legs]
  );
  useOfflineTiles(path, stops, isIncomplete ? [] : lines);
  return lines;
}
