import { formatCount, type Plan } from '@route-optimizer/core/model';
import { type FleetGoal, MAX_FLEET } from '@route-optimizer/core/planning';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlanGate } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useVehicles } from '@/entities/vehicle';
import { OptimizeStatus, useOptimizer } from '@/features/optimize-route';
import {
  showOverTabs,
  useAppNavigation,
  type ScreenParams,
} from '@/shared/navigation';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { ChoiceField, type Choice } from '@/shared/ui/ChoiceField';
import { LinkButton } from '@/shared/ui/LinkButton';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { VehicleCounter } from './VehicleCounter';

const FEWEST = 2;
const GOALS: Choice<FleetGoal>[] = [
  { value: 'least-driving', label: 'Least driving' },
  { value: 'even-days', label: 'Even days' },
];
const GOAL_HINTS: Record<FleetGoal, string> = {
  'least-driving': 'A vehicle that is not needed stays at home.',
  'even-days': 'Every driver finishes at about the same time.',
};

export function StopSharingPage({
  routeId,
  count,
}: ScreenParams['StopSharing']): ReactElement {
  // A link gives the count as text.
  const suggested = Math.min(MAX_FLEET, Math.max(FEWEST, Number(count) | 0));
  return (
    <PlanGate routeId={routeId}>
      {(plan) => <Sharing plan={plan} suggested={suggested} />}
    </PlanGate>
  );
}

function Sharing({
  plan,
  suggested,
}: {
  plan: Plan;
  suggested: number;
}): ReactElement {
  const { id: routeId, vehicleProfileId } = plan.route;
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const profiles = useVehicles();
  const [counts, setCounts] = useState({ [vehicleProfileId]: suggested });
  const [goal, setGoal] = useState<FleetGoal>('least-driving');
  const optimizer = useOptimizer(routeId, () =>
    navigation.dispatch(showOverTabs('Fleet', { routeId }))
  );
  const vehicles = profiles.flatMap((profile) =>
    Array.from({ length: counts[profile.id] ?? 0 }, () => profile)
  );
  return (
    <Screen
      title="Share among vehicles"
      onPressBack={navigation.goBack}
      testID="stop-sharing"
    >
      <ScreenScroll>
        <Text>
          Pick {FEWEST} to {MAX_FLEET} vehicles for{' '}
          {formatCount(plan.visits.length, 'stop')}. Each gets its own route.
        </Text>
        <View className="gap-2">
          {profiles.map((vehicle) => (
            <VehicleCounter
              key={vehicle.id}
              vehicle={vehicle}
              count={counts[vehicle.id] ?? 0}
              canAdd={vehicles.length < MAX_FLEET}
              units={units}
              onChange={(count) =>
                setCounts({ ...counts, [vehicle.id]: count })
              }
            />
          ))}
          <LinkButton
            icon={Plus}
            label="Add a vehicle"
            onPress={() => navigation.navigate('VehicleEditor', {})}
            testID="stop-sharing-add-vehicle"
          />
        </View>
        <ChoiceField
          label="Aim for"
          hint={GOAL_HINTS[goal]}
          choices={GOALS}
          value={goal}
          onChange={setGoal}
          testID="stop-sharing-goal"
        />
      </ScreenScroll>
      <ActionBar>
        <OptimizeStatus plan={plan} optimizer={optimizer} only="share">
          <Button
            label={
              vehicles.length < FEWEST
                ? `Pick at least ${FEWEST} vehicles`
                : `Share among ${vehicles.length} vehicles`
            }
            disabled={vehicles.length < FEWEST || plan.record !== null}
            onPress={() => optimizer.run({ kind: 'share', vehicles, goal })}
            testID="stop-sharing-share"
          />
        </OptimizeStatus>
      </ActionBar>
    </Screen>
  );
}
