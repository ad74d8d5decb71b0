import {
  formatCount,
  type Plan,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { describeSetback, moveToRoute } from '@/features/optimize-route';
import { routeColor } from '@/shared/config';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { toast } from '@/shared/ui/toast';
import { FleetRouteCard } from './FleetRouteCard';

interface StopMoverProps {
  stop: Stop;
  detail: string;
  plans: Plan[];
}

/** The selected stop, and the way to give it to another vehicle. */
export function StopMover({
  stop,
  detail,
  plans,
}: StopMoverProps): ReactElement {
  const { units } = useSettings();
  const [step, setStep] = useState<'idle' | 'choosing' | 'moving'>('idle');
  const [refusal, setRefusal] = useState<string | null>(null);
  const waiting = plans.filter(({ record }) => !record);
  const takers = waiting.filter(({ route }) => route.id !== stop.routeId);

  async function moveTo(taker: Plan): Promise<void> {
    setStep('moving');
    setRefusal(null);
    await attempt(async () => {
      const outcome = await moveToRoute(stop, taker.route.id);
      if (outcome.kind === 'moved')
        return toast(
          `${formatCount(outcome.count, 'stop')} moved to ${taker.route.name}`
        );
      const visits = plans.flatMap((plan) => plan.visits);
      setRefusal(describeSetback(outcome, { ...taker, visits }, units).message);
    });
    setStep('idle');
  }

  return (
    <ActionBar>
      <View testID="fleet-stop">
        <Text variant="title" numberOfLines={1}>
          {stopName(stop)}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {refusal && (
        <Banner title="Not moved" message={refusal} testID="fleet-refusal" />
      )}
      {takers.length > 0 && takers.length < waiting.length ? (
        <Button
          label="Move to another vehicle"
          busy={step === 'moving'}
          onPress={() => setStep('choosing')}
          testID="fleet-move"
        />
      ) : (
        <Text variant="caption">
          Stops move only between routes that have not started.
        </Text>
      )}
      {step === 'choosing' && (
        <Sheet
          title="Move to"
          subtitle={stopName(stop)}
          onClose={() => setStep('idle')}
        >
          {takers.map((taker) => (
            <FleetRouteCard
              key={taker.route.id}
              plan={taker}
              color={routeColor(plans.indexOf(taker))}
              onPress={() => void moveTo(taker)}
              testID="fleet-taker"
            />
          ))}
        </Sheet>
      )}
    </ActionBar>
  );
}
