import { addressKey } from '@route-optimizer/core/addressing';
import {
  canEditStop,
  findStop,
  locatedAt,
  type Plan,
  type Stop,
} from '@route-optimizer/core/model';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useCorrections } from '@/entities/correction';
import { PlanGate } from '@/entities/route';
import { correctStop, undoCorrection } from '@/features/geocode-stops';
import { useServerStatus } from '@/shared/api';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { type ScreenParams, useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui/Notice';
import { attempt } from '@/shared/ui/prompts';
import { Screen } from '@/shared/ui/Screen';
import { planPins } from '@/widgets/route-map';
import { firstView } from '../model/firstView';
import { PinEditorScreen } from './PinEditorScreen';

function StopPin({ plan, stop }: { plan: Plan; stop: Stop }): ReactElement {
  const navigation = useAppNavigation();
  const [busy, exclusively] = useOneAtATime();
  const bounds = useServerStatus().data?.region.bounds;
  // The map must not jump when another stop is located meanwhile.
  const [opened] = useState({ plan, stop });
  const canReset =
    useCorrections().has(addressKey(stop.address)) && !plan.record;

  function saveAndLeave(save: () => Promise<void>): void {
    void exclusively(async () => {
      if (await attempt(save)) navigation.goBack();
    });
  }

  return (
    <PinEditorScreen
      address={stop.address}
      isLocated={opened.stop.location.status === 'ok'}
      firstView={firstView(opened.plan, opened.stop, bounds)}
      otherPins={planPins(opened.plan)
        .filter(({ id }) => id !== stop.id)
        .map((pin) => (pin.label ? { ...pin, kind: 'upcoming' } : pin))}
      busy={busy}
      onSave={(point) =>
        saveAndLeave(() => correctStop(stop, locatedAt(point)))
      }
      onPressReset={
        canReset ? () => saveAndLeave(() => undoCorrection(stop)) : undefined
      }
      onPressBack={navigation.goBack}
    />
  );
}

function ClosedStop(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Move the pin" onPressBack={navigation.goBack}>
      <Notice
        kind="error"
        icon={MapPinOff}
        title="This pin cannot be moved"
        message="Its stop is finished, or has been removed from the route."
        actions={[{ label: 'Back', onPress: navigation.goBack }]}
      />
    </Screen>
  );
}

export function PinEditorPage({
  routeId,
  stopId,
}: ScreenParams['PinEditor']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => {
        const stop = findStop(plan, stopId);
        return stop && canEditStop(plan, stopId) ? (
          <StopPin plan={plan} stop={stop} />
        ) : (
          <ClosedStop />
        );
      }}
    </PlanGate>
  );
}
