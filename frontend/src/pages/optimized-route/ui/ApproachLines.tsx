import type { ItineraryRow } from '@route-optimizer/core/wording';
import Ban from 'lucide-react-native/icons/ban';
import Coffee from 'lucide-react-native/icons/coffee';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { RowMetrics } from '../lib/rowLayout';

const MARKS = {
  break: { glyph: Coffee, color: 'done' },
  daily: { glyph: Moon, color: 'done' },
  weekly: { glyph: Moon, color: 'done' },
  ban: { glyph: Ban, color: 'late' },
  reload: { glyph: PackagePlus, color: 'ink' },
  clocks: { glyph: Globe, color: 'body' },
} as const;

export function DayHeading({
  text,
  metrics,
}: {
  text: string;
  metrics: RowMetrics;
}): ReactElement {
  return (
    <View
      className="flex-row items-center gap-4"
      style={{ height: metrics.interlude }}
      testID="optimized-route-day"
    >
      <Text variant="strong" role="heading">
        {text}
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}

/** The drive to a stop, with the rests, days and clock changes on the way. */
export function ApproachLines({
  approach,
  metrics,
}: {
  approach: Pick<ItineraryRow, 'interludes' | 'drive'>;
  metrics: RowMetrics;
}): ReactElement {
  return (
    <>
      <View
        className={`ml-[26px] justify-center border-l-2 border-outline ${metrics.isStacked ? 'pl-2' : 'pl-6'}`}
        style={{ height: approach.drive ? metrics.drive : metrics.gap }}
      >
        {approach.drive && (
          <Text variant="caption" numberOfLines={1}>
            {approach.drive}
          </Text>
        )}
      </View>
      {approach.interludes.map(({ kind, text }, index) =>
        kind === 'day' ? (
          <DayHeading key={index} text={text} metrics={metrics} />
        ) : (
          <View
            key={index}
            className="flex-row items-center gap-4"
            style={{ height: metrics.interlude }}
            testID={`optimized-route-${kind}`}
          >
            <View className="pl-[18px]">
              <Icon {...MARKS[kind]} size={18} />
            </View>
            <Text
              variant="label"
              color={MARKS[kind].color}
              numberOfLines={metrics.isStacked ? 2 : 1}
              className="flex-1"
            >
              {text}
            </Text>
          </View>
        )
      )}
    </>
  );
}
