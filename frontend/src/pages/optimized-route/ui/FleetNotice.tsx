import {
  hasAvoidableLateness,
  type TimedPlan,
} from '@route-optimizer/core/model';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { ShareOffer } from '@/features/optimize-route';
import { useAppNavigation } from '@/shared/navigation';
import { LinkButton } from '@/shared/ui/LinkButton';

/** The way to the other routes of a shared list, or the offer to share where more vehicles would be on time. */
export function FleetNotice({
  plan,
}: {
  plan: TimedPlan;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { id: routeId, fleetId } = plan.route;
  if (fleetId)
    return (
      <LinkButton
        icon={Truck}
        label="See all vehicles"
        onPress={() => navigation.navigate('Fleet', { routeId }, { pop: true })}
        testID="optimized-route-fleet"
      />
    );
  return hasAvoidableLateness(plan) ? <ShareOffer plan={plan} /> : null;
}
