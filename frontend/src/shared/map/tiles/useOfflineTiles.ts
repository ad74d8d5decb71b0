import type { Point } from '@route-optimizer/core/geo';
import { useQuery } from '@tanstack/react-query';
import { useServerStatus } from '../../api';
import { tilesForRoute } from './routeTiles';
import { keepStreetTiles } from './streetTiles';

/** Keeps the streets of a route on the device. `version` changes whenever its stops or its lines do. */
export function useOfflineTiles(
  version: string,
  stops: Point[],
  lines: string[]
): void {
  const region = useServerStatus().data?.region.id;
  useQuery({
    queryKey: ['offline-tiles', region, version],
    enabled: region !== undefined && lines.length > 0,
    retry: 3,
    // Without a signal of the query's, leaving the screen does not end the download.
    queryFn: async () => {
      await keepStreetTiles(await tilesForRoute(stops, lines), region!);
      return true;
    },
  });
}
