import { numberOf, type Plan, stopName } from '@route-optimizer/core/model';
import type { Scan } from '@route-optimizer/core/running';
import { describeParcel } from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { useColors } from '@/shared/config';
import { Banner } from '@/shared/ui/Banner';
import { Text } from '@/shared/ui/Text';
import { TONES, type Tone } from '@/shared/ui/tones';

const VERDICTS: Record<Exclude<Scan['verdict'], 'unknown'>, [string, Tone]> = {
  load: ['Load it', 'done'],
  'later-trip': ['Leave it for a later trip', 'late'],
  collected: ['Not to load: it is collected on the way', 'late'],
  here: ['Right parcel for this door', 'done'],
  elsewhere: ['Not for this door', 'danger'],
  handled: ['This stop is behind you', 'late'],
};
const LONGEST_CODE_SHOWN = 60;
/** To be read at arm's length, with a parcel in the other hand. */
const LARGE = { fontSize: 64, lineHeight: 72 };

export function ScanResult({
  plan,
  scan,
}: {
  plan: Plan;
  scan: Scan;
}): ReactElement {
  const colors = useColors();
  const { units } = useSettings();
  if (scan.verdict === 'unknown')
    return (
      <Banner
        title="Not on this route"
        message={`No stop has the code ${scan.code.slice(0, LONGEST_CODE_SHOWN)}`}
        testID="scan-result"
      />
    );
  const [title, tone] = VERDICTS[scan.verdict];
  const { fill, ink } = TONES[tone];
  const number = numberOf(plan, scan.stop.id);
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-4 rounded-card p-3"
      style={{ backgroundColor: colors[fill] }}
      testID="scan-result"
    >
      <Text
        variant="page"
        color={ink}
        style={LARGE}
        aria-label={`Stop ${number}`}
        testID="scan-number"
      >
        {number}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text variant="title" color={ink}>
          {title}
        </Text>
        <Text numberOfLines={2}>{stopName(scan.stop)}</Text>
        <Text variant="label" color="body" numberOfLines={2}>
          {describeParcel(scan.stop, units)}
        </Text>
      </View>
    </View>
  );
}
