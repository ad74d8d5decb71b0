import { farStops, repeatedOrders } from '@route-optimizer/core/addressing';
import { type Plan, removeStop, stopName } from '@route-optimizer/core/model';
import { formatDistance } from '@route-optimizer/core/wording';
import { type ReactElement, useMemo } from 'react';
import { changePlan } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { attempt, confirm } from '@/shared/ui/prompts';

interface NoticeProps {
  plan: Plan;
}

const MOST_FAR_SHOWN = 2;

function FarBanners({ plan }: NoticeProps): ReactElement[] {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const far = useMemo(() => farStops(plan).sort((a, b) => b.km - a.km), [plan]);
  return far.slice(0, MOST_FAR_SHOWN).map(({ stop, km }) => (
    <Banner
      key={stop.id}
      tone="late"
      title={`${formatDistance(km, units)} from any other stop`}
      message={stopName(stop)}
      action={{
        label: 'Check pin',
        onPress: () =>
          navigation.navigate('PinEditor', {
            routeId: plan.route.id,
            stopId: stop.id,
          }),
        testID: 'address-notices-check-pin',
      }}
      testID="address-notices-far"
    />
  ));
}

function RepeatBanner({ plan }: NoticeProps): ReactElement | null {
  const repeats = useMemo(() => repeatedOrders(plan), [plan]);
  if (repeats.length === 0) return null;
  const [{ stop, original }] = repeats;
  const [kept, repeated] = [original, stop].map(
    (visit) => plan.visits.indexOf(visit) + 1
  );
  const identical = repeats.filter(
    (repeat) => repeat.stop.address === repeat.original.address
  );
  // The same ID at another address may be a slip in the ID, so those go one at a time.
  const removed = identical.length === repeats.length ? repeats : [repeats[0]];

  async function remove(): Promise<void> {
    const agreed = await confirm(
      removed.length === 1
        ? {
            title: `Remove stop ${repeated}?`,
            message: `It is at ${stop.address}. Stop ${kept}, at ${original.address}, stays.`,
            confirmLabel: 'Remove',
          }
        : {
            title: `Remove ${removed.length} repeats?`,
            message: 'The first entry of each order stays.',
            confirmLabel: 'Remove',
          }
    );
    if (!agreed) return;
    await attempt(() =>
      changePlan(plan.route.id, (current, context) =>
        removed.reduce(
          (next, repeat) => removeStop(next, repeat.stop.id, context),
          current
        )
      )
    );
  }

  return (
    <Banner
      tone="late"
      title={
        repeats.length === 1
          ? 'An order is entered twice'
          : `${repeats.length} orders are entered twice`
      }
      message={`Stops ${kept} and ${repeated}: ${stop.externalId || stopName(stop)}`}
      action={{
        label: 'Remove',
        onPress: () => void remove(),
        testID: 'address-notices-remove-repeats',
      }}
      testID="address-notices-repeated"
    />
  );
}

/** Points out stops that look like a slip, though they can be planned. */
export function OddStopNotices({ plan }: NoticeProps): ReactElement {
  return (
    <>
      <FarBanners plan={plan} />
      <RepeatBanner plan={plan} />
    </>
  );
}
