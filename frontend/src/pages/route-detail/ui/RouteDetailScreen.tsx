import type { Plan, Proof } from '@route-optimizer/core/model';
import {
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
import { Text } from '@/shared/ui/Text';
import { StopRecord } from './StopRecord';

interface RouteDetailScreenProps {
  plan: Plan;
  proofs: Proof[];
  formats: Formats;
  banner: ReactNode;
  headerAction: ReactNode;
  /** Shown under the totals. */
  actions: ReactNode;
  onPressBack: () => void;
}

function spanOf({ record }: Plan, { day, start, finish }: Itinerary): string {
  return `${formatFullDay(day)} · ${start.time.text} to ${finish.time.text}${record?.completion?.isEarly ? ' · finished early' : ''}`;
}

export function RouteDetailScreen({
  plan,
  proofs,
  formats,
  banner,
  headerAction,
  actions,
  onPressBack,
}: RouteDetailScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  const itinerary = itineraryOf(plan, formats);
  const proofOf = new Map(proofs.map((proof) => [proof.stopId, proof]));
  return (
    <Screen
      title={plan.route.name}
      onPressBack={onPressBack}
      headerAction={headerAction}
      testID="route-detail"
    >
      <FlatList
        data={itinerary.stops}
        renderItem={({ item }) => (
          <StopRecord
            row={item}
            proof={proofOf.get(item.id)}
            day={itinerary.day}
            formats={formats}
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
            <Text variant="label">{spanOf(plan, itinerary)}</Text>
            <FigureGrid figures={routeFiguresOf(plan, formats.units)} />
            {actions}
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
