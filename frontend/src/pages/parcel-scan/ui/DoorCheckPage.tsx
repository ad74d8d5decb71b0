import type { Plan } from '@route-optimizer/core/model';
import {
  currentDoor,
  type Scan,
  scanAtDoor,
  stopsWithCode,
} from '@route-optimizer/core/running';
import { describeParcel, numberedName } from '@route-optimizer/core/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useAppNavigation, type ScreenParams } from '@/shared/navigation';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { Scanner } from './Scanner';
import { ScanResult } from './ScanResult';

export function DoorCheckPage({
  routeId,
}: ScreenParams['DoorCheck']): ReactElement {
  return (
    <PlanGate routeId={routeId}>{(plan) => <DoorCheck plan={plan} />}</PlanGate>
  );
}

function DoorCheck({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const [scan, setScan] = useState<Scan | null>(null);
  const [found, setFound] = useState(new Set<string>());
  const door = currentDoor(plan);

  function check(code: string): void {
    const next = scanAtDoor(plan, code, found);
    setScan(next);
    if (next.verdict === 'here')
      setFound((ids) => new Set(ids).add(next.stop.id));
  }

  return (
    <Screen
      title="Check the parcels"
      onPressBack={navigation.goBack}
      testID="door-check"
    >
      <ScreenScroll>
        <Scanner
          opensCamera
          isKnown={(code) => stopsWithCode(plan.visits, code).length > 0}
          onCode={check}
        />
        {scan && <ScanResult plan={plan} scan={scan} />}
        <Text variant="title" role="heading">
          For this door
        </Text>
        {door.map((stop) => (
          <View key={stop.id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text color="ink">{numberedName(plan, stop)}</Text>
              <Text variant="caption">{describeParcel(stop, units)}</Text>
            </View>
            {found.has(stop.id) ? (
              <Badge tone="done" label="Scanned" />
            ) : (
              <Badge label="Not scanned" />
            )}
          </View>
        ))}
      </ScreenScroll>
      {door.length > 0 && (
        <ActionBar>
          <Button
            label="Take the proof"
            onPress={() =>
              navigation.replace('ProofCapture', {
                routeId: plan.route.id,
                stopId: door[0].id,
              })
            }
            testID="door-check-proof"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
