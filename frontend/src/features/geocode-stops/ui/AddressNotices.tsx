import { stopsNeedingAttention } from '@route-optimizer/core/addressing';
import { formatCount, type Plan } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui/Banner';
import { useKeyboardTop } from '@/shared/ui/useKeyboardTop';
import { useGeocodePending } from '../model/useGeocodePending';
import { LookupBanner } from './LookupBanner';

/** Resolves a route's pending stops, and shows what holds Optimize up. It gives its room to the keyboard. */
export function AddressNotices({ plan }: { plan: Plan }): ReactElement | null {
  const navigation = useAppNavigation();
  const lookup = useGeocodePending(plan);
  const isTyping = useKeyboardTop() !== undefined;
  const { length } = stopsNeedingAttention(plan);
  if (isTyping || (!lookup.offline && length === 0)) return null;
  return (
    <View className="gap-2 px-4 py-2">
      {lookup.offline && (
        <LookupBanner lookup={lookup} testID="address-notices" />
      )}
      {length > 0 && (
        <Banner
          title={`${formatCount(length, 'stop needs', 'stops need')} attention`}
          action={{
            label: 'Review',
            onPress: () =>
              navigation.navigate('AddressReview', { routeId: plan.route.id }),
            testID: 'address-notices-review',
          }}
          testID="address-notices-attention"
        />
      )}
    </View>
  );
}
