import { formatCount } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { Banner } from '@/shared/ui/Banner';
import type { LookupState } from '../model/useLookup';

interface LookupBannerProps {
  lookup: LookupState & { pendingCount: number };
  testID: string;
}

export function LookupBanner({
  lookup,
  testID,
}: LookupBannerProps): ReactElement | null {
  const { pendingCount, offline, failure, retry } = lookup;
  if (pendingCount === 0) return null;
  const addresses = formatCount(pendingCount, 'address', 'addresses');
  return offline ? (
    <Banner
      title="Needs connection"
      message={`${addresses} still to look up. ${failure}`}
      action={{ label: 'Retry', onPress: retry, testID: `${testID}-retry` }}
      testID={`${testID}-offline`}
    />
  ) : (
    <Banner
      tone="neutral"
      title={`Looking up ${addresses}…`}
      testID={`${testID}-busy`}
    />
  );
}
