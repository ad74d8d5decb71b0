import {
  leftoverVisits,
  type Plan,
  type Stop,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { repeatRoute } from '../model/drafts';

/** Starts a new draft from a completed route: with every stop, or with those that were not delivered. */
export function RepeatRoute({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const [, exclusively] = useOneAtATime();
  const left = leftoverVisits(plan);

  async function open(visits: Stop[]): Promise<void> {
    const routeId = await repeatRoute({ ...plan, visits });
    navigation.popTo('Tabs', { screen: 'Routes' });
    navigation.navigate('RouteEditor', { routeId });
  }

  function button(label: string, visits: Stop[], id: string): ReactElement {
    return (
      <Button
        compact
        variant="outline"
        label={label}
        className="grow"
        onPress={() =>
          void exclusively(() =>
            attempt(() => open(visits), 'Could not create a route')
          )
        }
        testID={id}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {left.length > 0 &&
        left.length < plan.visits.length &&
        button(`Plan the ${left.length} not delivered`, left, 'repeat-left')}
      {button('Plan all again', plan.visits, 'repeat-all')}
    </View>
  );
}
