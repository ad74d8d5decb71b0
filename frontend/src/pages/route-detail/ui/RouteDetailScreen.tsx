import { dayDriven, routeFiguresOf } from '@route-optimizer/core/history';
import {
  clockOf,
  formatEta,
  formatFullDay,
  type Plan,
  type Proof,
  type Units,
} from '@route-optimizer/core/planning';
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
  units: Units;
  banner: ReactNode;
  headerAction: ReactNode;
  /** Shown under the totals. */
  actions: ReactNode;
  onPressBack: () => void;
}

function spanOf({ route }: Plan): string {
  const { startedAt, completedAt, finishedEarly } = route;
  if (!startedAt || !completedAt) return formatFullDay(route.date);
  const day = dayDriven(route);
  return `${formatFullDay(day)} · ${formatEta(startedAt, day)} to ${clockOf(completedAt)}${finishedEarly ? ' · finished early' : ''}`;
}

export function RouteDetailScreen({
  plan,
  proofs,
  units,
  banner,
  headerAction,
  actions,
  onPressBack,
}: RouteDetailScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState<string | null>(null);
  const proofOf = new Map(proofs.map((proof) => [proof.stopId, proof]));
  return (
    <Screen
      title={plan.route.name}
      onPressBack={onPressBack}
      headerAction={headerAction}
      testID="route-detail"
    >
      <FlatList
        data={plan.visits}
        renderItem={({ item }) => (
          <StopRecord
            stop={item}
            proof={proofOf.get(item.id)}
            routeDate={dayDriven(plan.route)}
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
            <Text variant="label">{spanOf(plan)}</Text>
            <FigureGrid figures={routeFiguresOf(plan, units)} />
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
