import {
  anchorOf,
  isInDoubt,
  stopsNeedingAttention,
} from '@route-optimizer/core/addressing';
import {
  canRemoveStop,
  type Plan,
  removeStop,
  type Stop,
  stopName,
} from '@route-optimizer/core/model';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { changePlan, PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import {
  LookupBanner,
  lookUpAgain,
  retypeStop,
  troubleOf,
  useGeocodePending,
} from '@/features/geocode-stops';
import { useServerStatus } from '@/shared/api';
import { type ScreenParams, useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { attempt, confirm } from '@/shared/ui/prompts';
import { Screen } from '@/shared/ui/Screen';
import { reviewStep, stopHeading } from '../model/reviewStep';
import { RetypeForm } from './RetypeForm';
import { StopReview } from './StopReview';

async function remove(stop: Stop): Promise<void> {
  if (
    await confirm({
      title: 'Remove this stop?',
      message: stopName(stop),
      confirmLabel: 'Remove',
    })
  )
    await changePlan(stop.routeId, (plan, context) =>
      removeStop(plan, stop.id, context)
    );
}

function Review({
  plan,
  firstId,
}: {
  plan: Plan;
  firstId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const regionName = useServerStatus().data?.region.name;
  const { units } = useSettings();
  const lookup = useGeocodePending(plan);
  const [preferredIds, setPreferredIds] = useState<
    (string | null | undefined)[]
  >([firstId]);
  const [retypedId, setRetypedId] = useState<string | null>(null);
  const step = reviewStep(plan, preferredIds);
  const routeId = plan.route.id;

  if (step.kind === 'done')
    return (
      <Screen
        title="Check addresses"
        onPressBack={navigation.goBack}
        testID="address-review"
      >
        <Notice
          kind="error"
          icon={CircleCheck}
          title="Every stop has its place"
          message="Picks and pins are remembered for the next time these addresses come in."
          actions={[
            {
              label: 'Back to the route',
              onPress: navigation.goBack,
              testID: 'address-review-finish',
            },
          ]}
          testID="address-review-done"
        />
      </Screen>
    );

  const { stop, left, nextId } = step;
  function act(action: () => Promise<unknown> | void): void {
    setPreferredIds([stop.id, nextId]);
    void attempt(async () => action());
  }

  if (retypedId === stop.id)
    return (
      <Screen
        title={stopHeading(plan, stop)}
        onPressBack={() => setRetypedId(null)}
        testID="address-review"
      >
        <RetypeForm
          address={stop.address}
          near={anchorOf(plan)}
          onSubmit={(place) =>
            act(() => retypeStop(stop, place).then(() => setRetypedId(null)))
          }
          onPressCancel={() => setRetypedId(null)}
        />
      </Screen>
    );

  const unresolved = stopsNeedingAttention(plan).filter(isInDoubt);
  const canRemove = stop.kind !== 'start' && canRemoveStop(plan, stop.id);
  return (
    <Screen
      title={`${left} to check`}
      onPressBack={navigation.goBack}
      headerAction={
        nextId && (
          <Button
            compact
            variant="outline"
            label="Skip"
            onPress={() => setPreferredIds([nextId])}
            className="mr-2 min-w-16"
            testID="address-review-skip"
          />
        )
      }
      testID="address-review"
    >
      <StopReview
        stop={stop}
        heading={stopHeading(plan, stop)}
        trouble={troubleOf(stop, regionName, units)}
        lookupBanner={<LookupBanner lookup={lookup} testID="address-review" />}
        onPick={(place) => act(() => retypeStop(stop, place))}
        onPressRetype={() => setRetypedId(stop.id)}
        onPressPin={() =>
          act(() =>
            navigation.navigate('PinEditor', { routeId, stopId: stop.id })
          )
        }
        onPressVehicle={() =>
          act(() =>
            navigation.navigate('VehicleEditor', {
              vehicleId: plan.route.vehicleProfileId,
            })
          )
        }
        onPressRemove={canRemove ? () => act(() => remove(stop)) : undefined}
        onPressLookUpAll={
          stop.location.status === 'failed' && unresolved.length > 1
            ? () => act(() => lookUpAgain(routeId, isInDoubt))
            : undefined
        }
      />
    </Screen>
  );
}

export function AddressReviewPage({
  routeId,
  stopId,
}: ScreenParams['AddressReview']): ReactElement {
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <Review plan={plan} firstId={stopId} />}
    </PlanGate>
  );
}
