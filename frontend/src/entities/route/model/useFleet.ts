import { useIsFocused } from '@react-navigation/native';
import type { Plan, Route } from '@route-optimizer/core/model';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { planQuery } from '../api/planStore';
import { useRoutes } from './useRoutes';

function allOrNone(results: UseQueryResult<Plan | null>[]): Plan[] {
  return results.some(({ isPending }) => isPending)
    ? []
    : results.flatMap(({ data }) => data ?? []);
}

/** A route and the others that its list was shared into, by name. */
export function useFleet({ id, fleetId }: Route): Plan[] {
  const routes = (useRoutes().data ?? [])
    .map(({ route }) => route)
    .filter((route) => (fleetId ? route.fleetId === fleetId : route.id === id))
    .sort((a, b) => a.name.localeCompare(b.name));
  return useQueries({
    queries: routes.map((route) => planQuery(route.id)),
    combine: allOrNone,
    subscribed: useIsFocused(),
  });
}
