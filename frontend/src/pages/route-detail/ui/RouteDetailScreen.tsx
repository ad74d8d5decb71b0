import {
  type Plan,
  type Proof,
  stopMatcher,
} from '@route-optimizer/core/model';
import {
  attemptRowsOf,
  describePlannedFinish,
  formatFullDay,
  type Formats,
  type Itinerary,
  itineraryOf,
  routeFiguresOf,
} from '@route-optimizer/core/wording';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FigureGrid, ProofPhoto } from '@/entities/proof';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { Screen } from '@/shared/ui/Screen';
import { StopSearchField } from '@/shared/ui/StopSearchField';
import { Text } from '@/shared/ui/Text';
import { StopRecord } from './StopRecord';

interface RouteDetailScreenProps {
  plan: Plan;
  proofs: Proof[];
  /** The only stop to show at first. */
  stopId?: string;
  formats: Formats;
  banner: ReactNode;
  headerAction: ReactNode;
  /** Shown under the totals. */
  actions: ReactNode;
  stopAction?: (stopId: string) => ReactNode;
  onPressBack: () => void;
}

function spanOf({ record }: Plan, { day, start, finish }: Itinerary): string {
  return `${formatFullDay(day)} · ${start.time.text} to ${finish.time.text}${record?.completion?.isEarly ? ' · finished early' : ''}`;
}

export function RouteDetailScreen({
  plan,
  proofs,
  stopId,
  formats,
  banner,
  headerAction,
  actions,
  stopAction,
  onPressBack,
}: RouteDetailScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  const itinerary = itineraryOf(plan, formats);
  const [onlyId, setOnlyId] = useState(stopId);
  const [query, setQuery] = useState('');
  const matches = stopMatcher(query);
  const rows = itinerary.stops.filter(({ stop }) =>
    onlyId ? stop.id === onlyId : matches(stop)
  );
  const times = [spanOf(plan, itinerary), describePlannedFinish(plan, formats)];
  return (
    <Screen
      title={plan.route.name}
      onPressBack={onPressBack}
      headerAction={headerAction}
      testID="route-detail"
    >
      <FlatList
        data={rows}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <StopRecord
            row={item}
            attempts={attemptRowsOf(plan, item.stop, proofs, formats)}
            action={stopAction?.(item.id)}
            onPressPhoto={setEnlarged}
          />
        )}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={{
          paddingHorizontal: 16,
          paddingBottom: 16 + bottom,
        }}
        ListHeaderComponent={
          <View className="gap-2">
            {banner}
            <Text variant="label">{times.filter(Boolean).join('\n')}</Text>
            {onlyId ? (
              <Button
                compact
                variant="outline"
                label="Show the whole route"
                onPress={() => setOnlyId(undefined)}
                testID="route-detail-all"
              />
            ) : (
              <StopSearchField
                query={query}
                onChange={setQuery}
                matches={rows.length}
                testID="route-detail-search"
              />
            )}
            {!onlyId && query === '' && (
              <>
                <FigureGrid figures={routeFiguresOf(plan, formats.units)} />
                {actions}
              </>
            )}
          </View>
        }
      />
      {enlarged && (
        <Dialog title="Photo" onDismiss={() => setEnlarged(null)}>
          <View className="-mx-4 h-[380px]">
            <ProofPhoto
              routeId={plan.route.id}
              name={enlarged}
              label="The photo, enlarged"
              fit="contain"
            />
          </View>
          <Button
            variant="outline"
            label="Close"
            onPress={() => setEnlarged(null)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
