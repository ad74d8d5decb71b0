import { dayDriven, type TalliedRoute } from '@route-optimizer/core/history';
import { searchWordsOf, type Units } from '@route-optimizer/core/model';
import {
  formatDistance,
  formatDuration,
  formatFullDay,
} from '@route-optimizer/core/wording';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScreenScroll, useTabBarClearance } from '@/shared/ui/Screen';
import { StopSearchField } from '@/shared/ui/StopSearchField';
import { Text } from '@/shared/ui/Text';
import type { HistoryView } from '../model/historyView';
import { AnalyticsPanel } from './AnalyticsPanel';
import { FoundStops } from './FoundStops';
import { HistoryFilters, type HistoryFiltersProps } from './HistoryFilters';

interface RouteListProps {
  /** Null when no route passes the filters. */
  view: HistoryView | null;
  filters: HistoryFiltersProps;
  units: Units;
  exportButton: ReactNode;
  onPressRoute: (routeId: string) => void;
}

export function EmptyHistoryScreen({
  onPressRoutes,
}: {
  onPressRoutes: () => void;
}): ReactElement {
  return (
    <Screen title="History" testID="history">
      <ScreenScroll inTab>
        <Notice
          kind="empty"
          icon={ChartColumn}
          title="No completed routes yet"
          message="Drive a route to its last stop, and its totals and proofs will be here."
          actions={[{ label: 'Go to routes', onPress: onPressRoutes }]}
          testID="history-empty"
        />
      </ScreenScroll>
    </Screen>
  );
}

/** A search looks in all the `completed` routes, whatever the filters. */
export function HistoryScreen({
  completed,
  ...list
}: RouteListProps & { completed: TalliedRoute[] }): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen title="History" testID="history">
      <StopSearchField
        query={query}
        onChange={setQuery}
        className="px-4 pb-2"
        testID="history-search"
      />
      {searchWordsOf(query).length > 0 ? (
        <FoundStops routes={completed} query={query} />
      ) : (
        <RouteList {...list} />
      )}
    </Screen>
  );
}

function RouteList({
  view,
  filters,
  units,
  exportButton,
  onPressRoute,
}: RouteListProps): ReactElement {
  const clearance = useTabBarClearance();
  const showAll = {
    label: 'Show all routes',
    onPress: () => filters.onChoose({ period: { kind: 'all' }, tag: null }),
  };
  return (
    <FlatList
      data={view?.routes}
      keyExtractor={({ route }) => route.id}
      renderItem={({ item }) => (
        <RouteRow
          row={item}
          units={units}
          onPress={() => onPressRoute(item.route.id)}
        />
      )}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: 16 + clearance,
      }}
      ListHeaderComponent={
        <View className="gap-2">
          <HistoryFilters {...filters} />
          {view ? (
            <>
              <AnalyticsPanel view={view} />
              {exportButton}
              <Text variant="section" role="heading" className="pt-4">
                Completed routes
              </Text>
            </>
          ) : (
            <Notice
              kind="empty"
              icon={CalendarSearch}
              title="No routes match"
              message="None was completed in these days, or none has this tag."
              actions={[showAll]}
              testID="history-no-match"
            />
          )}
        </View>
      }
    />
  );
}

function RouteRow({
  row: { route, tally },
  units,
  onPress,
}: {
  row: TalliedRoute;
  units: Units;
  onPress: () => void;
}): ReactElement {
  const day = formatFullDay(dayDriven({ route, tally }));
  return (
    <Card
      onPress={onPress}
      className="mt-3 gap-1"
      testID={`history-route-${route.id}`}
    >
      <Text variant="title" numberOfLines={1}>
        {route.name}
      </Text>
      <Text variant="label">
        {[
          day,
          formatDistance(tally.km, units),
          formatDuration(tally.drive),
        ].join(' · ')}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-1">
        <Badge tone="done" label={`${tally.delivered} delivered`} />
        {tally.failed > 0 && (
          <Badge tone="danger" label={`${tally.failed} failed`} />
        )}
        {tally.skipped > 0 && <Badge label={`${tally.skipped} skipped`} />}
      </View>
    </Card>
  );
}
