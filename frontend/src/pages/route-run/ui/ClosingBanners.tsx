import {
  formatCount,
  type Plan,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { canRetry } from '@route-optimizer/core/running';
import { describePace } from '@route-optimizer/core/wording';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { saveSettings, useSettings } from '@/entities/settings';
import { Banner } from '@/shared/ui/Banner';
import { attempt } from '@/shared/ui/prompts';
import { learnHabits } from '../api/learnHabits';

/** What a completed route leaves to do, and what it has taught. */
export function ClosingBanners({
  plan,
  vehicle,
}: {
  plan: Plan;
  vehicle: VehicleProfile;
}): ReactElement {
  const { defaultServiceMin } = useSettings();
  // What a fault here leaves unlearned is learned after the next route.
  const { data: habits } = useQuery({
    queryKey: ['habits', vehicle.id, plan.route.updatedAt],
    queryFn: () => learnHabits(vehicle.id),
    gcTime: 0,
  });
  const [now] = useState(() => new Date().toISOString());
  const missed = plan.visits.filter(({ id }) => canRetry(plan, id, now)).length;
  const pace =
    vehicle.pace.source === 'learned' && describePace(vehicle.pace.factor);
  const usual = habits?.serviceMin ?? defaultServiceMin;
  return (
    <>
      {missed > 0 && (
        <Banner
          tone="neutral"
          title={`${formatCount(missed, 'stop')} failed or skipped`}
          message="Tap one below to try it again."
        />
      )}
      {pace && (
        <Banner
          tone="info"
          title={`Your pace: ${pace}`}
          message={`ETAs for ${vehicle.name} allow for it. You can change it in the vehicle’s settings.`}
          testID="route-run-pace"
        />
      )}
      {usual !== defaultServiceMin && (
        <Banner
          tone="info"
          title={`Your stops take about ${usual} min`}
          message={`New stops are planned with ${defaultServiceMin} min.`}
          action={{
            label: `Use ${usual} min`,
            onPress: () =>
              void attempt(() => saveSettings({ defaultServiceMin: usual })),
            testID: 'route-run-use-service',
          }}
        />
      )}
    </>
  );
}
