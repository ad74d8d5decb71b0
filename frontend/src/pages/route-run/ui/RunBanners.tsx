import {
  numberOf,
  type Plan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { firstWithoutRoom, openVisits } from '@route-optimizer/core/running';
import type { ReactElement } from 'react';
import { LookupBanner, useGeocodePending } from '@/features/geocode-stops';
import { OptimizeStatus, type Optimizer } from '@/features/optimize-route';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';

interface RunBannersProps {
  plan: Plan;
  vehicle: VehicleProfile;
  optimizer: Optimizer;
}

/** What stands in the way of the stops that are left. */
export function RunBanners({
  plan,
  vehicle,
  optimizer,
}: RunBannersProps): ReactElement {
  const navigation = useAppNavigation();
  const lookup = useGeocodePending(plan);
  const unresolved = openVisits(plan).find(({ location }) =>
    ['ambiguous', 'failed'].includes(location.status)
  );
  const crowded = firstWithoutRoom(plan, vehicle.capacity);
  return (
    <>
      <LookupBanner lookup={lookup} testID="route-run-lookup" />
      {unresolved && (
        <Banner
          title="An address needs a look"
          message={unresolved.address}
          action={{
            label: 'Review',
            onPress: () =>
              navigation.navigate('AddressReview', {
                routeId: plan.route.id,
                stopId: unresolved.id,
              }),
          }}
        />
      )}
      {crowded && (
        <Banner
          tone="late"
          title={`No room for the collection at stop ${numberOf(plan, crowded.id)}`}
          message="With what is still aboard, it would overload the vehicle. Skip it unless you can make room."
          testID="route-run-no-room"
        />
      )}
      <OptimizeStatus plan={plan} optimizer={optimizer} />
    </>
  );
}
