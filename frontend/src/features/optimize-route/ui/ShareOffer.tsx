import type { Plan } from '@route-optimizer/core/model';
import { countVehiclesNeeded } from '@route-optimizer/core/planning';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useVehicle } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { planningPorts } from '../api/planningPorts';
import { loadJob } from '../model/loadJob';

/** For a day that is too much for one vehicle: how many could do it, and the way to share it. */
export function ShareOffer({ plan }: { plan: Plan }): ReactElement | null {
  const { id: routeId, optimizedAt, updatedAt, vehicleProfileId } = plan.route;
  const navigation = useAppNavigation();
  const vehicle = useVehicle(vehicleProfileId);
  // A drag changes the order, and not what the day needs.
  const version = plan.schedule ? optimizedAt : updatedAt;
  const { data: count, isPending } = useQuery({
    queryKey: ['vehicles-needed', routeId, version, vehicle],
    async queryFn({ signal }) {
      const job = await loadJob(routeId, signal);
      const outcome = job && (await countVehiclesNeeded(job, planningPorts));
      return outcome?.kind === 'counted' ? outcome.count : null;
    },
  });
  if (count === 1) return null;
  return (
    <Banner
      tone="info"
      title="Too much for one vehicle"
      message={
        count
          ? `${count} like this one could do it.`
          : isPending
            ? 'Counting how many could…'
            : 'Share the stops among several.'
      }
      action={{
        label: 'Share',
        onPress: () =>
          navigation.navigate('StopSharing', {
            routeId,
            ...(count && { count }),
          }),
        testID: 'share-offer-action',
      }}
      testID="share-offer"
    />
  );
}
