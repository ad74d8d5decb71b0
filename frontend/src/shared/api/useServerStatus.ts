import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getStatus } from './generated/region';
import type { Status } from './generated/routeOptimizerAPI.schemas';

const FRESH_MS = 60_000;

export function useServerStatus(): UseQueryResult<Status> {
  return useQuery({
    queryKey: ['server', 'status'],
    queryFn: ({ signal }) => getStatus({ signal }),
    staleTime: FRESH_MS,
  });
}
