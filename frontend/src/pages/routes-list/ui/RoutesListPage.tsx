import { useFocusEffect } from '@react-navigation/native';
import type { TalliedRoute } from '@route-optimizer/core/history';
import { useCallback, type ReactElement } from 'react';
import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { createDraft } from '@/features/create-route';
import { askToDelete } from '@/features/delete-route';
import { OpenRouteFileButton } from '@/features/transfer-routes';
import { useServerStatus } from '@/shared/api';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { ROUTE_SCREENS, useAppNavigation } from '@/shared/navigation';
import { attempt, describeFailure } from '@/shared/ui/prompts';
import { discardUntouchedDrafts } from '../model/untouchedDrafts';
import { RoutesListScreen } from './RoutesListScreen';

export function RoutesListPage(): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refetch } = useRoutes();
  const { units } = useSettings();
  const isDemo = useServerStatus().data?.region.demo ?? false;
  const [, exclusively] = useOneAtATime();

  useFocusEffect(
    // They are not listed, so one that cannot be removed now can wait.
    useCallback(() => void discardUntouchedDrafts().catch(() => undefined), [])
  );

  const open = useCallback(
    ({ route, tally }: TalliedRoute) =>
      navigation.navigate(ROUTE_SCREENS[tally.status], {
        routeId: route.id,
      }),
    [navigation]
  );

  async function create(): Promise<void> {
    navigation.navigate('RouteEditor', { routeId: await createDraft() });
  }

  return (
    <RoutesListScreen
      routes={data}
      failure={error ? describeFailure(error) : undefined}
      units={units}
      isDemo={isDemo}
      openFileButton={<OpenRouteFileButton onOpened={open} />}
      onPressRoute={open}
      onPressDelete={askToDelete}
      onPressNew={() =>
        void exclusively(() => attempt(create, 'Could not create a route'))
      }
      onPressRetry={() => void refetch()}
    />
  );
}
