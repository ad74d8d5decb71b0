import { dayDriven, type TalliedRoute } from '@route-optimizer/core/history';
import { formatCount, stopName } from '@route-optimizer/core/model';
import { formatFullDay } from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { describeFailure } from '@/shared/ui/prompts';
import { ScreenScroll, useTabBarClearance } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { MOST_FOUND, useStopSearch } from '../model/useStopSearch';

function describeCount(count: number): string {
  if (count === 0)
    return 'No completed route has such a stop. Try fewer words.';
  return count < MOST_FOUND
    ? `${formatCount(count, 'stop')} in all completed routes`
    : `The latest ${MOST_FOUND} stops. Add a word to find an older one.`;
}

export function FoundStops({
  routes,
  query,
}: {
  routes: TalliedRoute[];
  query: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const clearance = useTabBarClearance();
  const { data: found, error, refetch } = useStopSearch(routes, query);
  if (!found)
    return (
      <ScreenScroll inTab>
        {error ? (
          <Banner
            title="Could not search"
            message={describeFailure(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        ) : (
          <Skeleton />
        )}
      </ScreenScroll>
    );
  return (
    <FlatList
      data={found}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item: { stop, listed } }) => (
        <Card
          onPress={() =>
            navigation.navigate('RouteDetail', {
              routeId: stop.routeId,
              stopId: stop.id,
            })
          }
          className="mt-3 gap-1"
          testID="history-stop"
        >
          <Text variant="title" numberOfLines={2}>
            {stopName(stop)}
          </Text>
          <Text variant="label">
            {[
              stop.label && stop.address,
              formatFullDay(dayDriven(listed)),
              listed.route.name,
              stop.externalId,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Card>
      )}
      ListHeaderComponent={
        <Text variant="caption" aria-live="polite" testID="history-found">
          {describeCount(found.length)}
        </Text>
      }
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: 16 + clearance,
      }}
    />
  );
}
