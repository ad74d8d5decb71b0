import type { TalliedRoute } from '@route-optimizer/core/history';
import {
  formatNumber,
  MAX_VISITS,
  type Units,
} from '@route-optimizer/core/model';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen, useTabBarClearance } from '@/shared/ui/Screen';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { routeSections } from '../model/routeSections';
import { RouteCard, type RouteActions } from './RouteCard';

interface RoutesListScreenProps extends RouteActions {
  /** Missing while they load, or when that has failed. */
  routes?: TalliedRoute[];
  failure?: string;
  units: Units;
  isDemo: boolean;
  openFileButton?: ReactNode;
  onPressNew: () => void;
  onPressRetry: () => void;
}

export function RoutesListScreen({
  routes,
  failure,
  units,
  isDemo,
  openFileButton,
  onPressNew,
  onPressRetry,
  ...actions
}: RoutesListScreenProps): ReactElement {
  const sections = useMemo(() => routeSections(routes ?? []), [routes]);
  const clearance = useTabBarClearance();
  return (
    <Screen
      title="Routes"
      headerAction={
        <>
          {openFileButton}
          <Button
            compact
            icon={Plus}
            label="New route"
            className="mr-2"
            onPress={onPressNew}
            testID="routes-list-new"
          />
        </>
      }
      testID="routes-list"
    >
      <SectionList
        sections={sections}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => (
          <RouteCard {...item} {...actions} units={units} />
        )}
        renderSectionHeader={({ section }) => (
          <View className="flex-row items-baseline gap-2 pb-2 pt-4">
            <Text variant="section" role="heading">
              {section.key}
            </Text>
            <Text variant="label">{formatNumber(section.data.length)}</Text>
          </View>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={{
          paddingHorizontal: 16,
          paddingBottom: clearance,
        }}
        ListHeaderComponent={
          isDemo ? (
            <View className="pt-3">
              <Banner
                tone="info"
                title="You are in the demo town"
                message="Try a made-up address such as 282 Main Street. For real ones, start the server with a map of your region."
                testID="routes-list-demo"
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View className="pt-4">
            {routes ? (
              <Notice
                kind="empty"
                icon={RouteIcon}
                title="Create your first route"
                message={`Add up to ${MAX_VISITS} stops, and get the best order to drive them with an arrival time for each.`}
                actions={[
                  {
                    label: 'Create a route',
                    onPress: onPressNew,
                    testID: 'routes-list-first',
                  },
                ]}
                testID="routes-list-empty"
              />
            ) : failure ? (
              <Notice
                kind="error"
                icon={CircleAlert}
                title="Could not load your routes"
                message={failure}
                actions={[{ label: 'Retry', onPress: onPressRetry }]}
              />
            ) : (
              <Skeleton />
            )}
          </View>
        }
      />
    </Screen>
  );
}
