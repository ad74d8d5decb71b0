import { useIsFocused } from '@react-navigation/native';
import type { TalliedRoute } from '@route-optimizer/core/history';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { routesQuery } from '../api/planStore';

/** Every route, in no order. A screen that is covered does not redraw until it shows again. */
export function useRoutes(): UseQueryResult<TalliedRoute[]> {
  return useQuery({ ...routesQuery, subscribed: useIsFocused() });
}
