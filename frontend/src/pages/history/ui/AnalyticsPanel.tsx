import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type Color } from '@/shared/config';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import type { BarRow, HistoryView } from '../model/historyView';

const BAR_HEIGHT = 32;
const BAR_SHARE = 0.72;
const IDLE_HEIGHT = 2;
const BAR_COLORS: Partial<Record<BarRow['key'], Color>> = {
  delivered: 'done-mark',
  onTimeRate: 'done-mark',
  failed: 'danger',
};

export function AnalyticsPanel({
  view: { bars, firstDay, lastDay },
}: {
  view: HistoryView;
}): ReactElement {
  const pattern =
    firstDay.slice(0, 4) === lastDay.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  return (
    <Card className="gap-3" testID="history-analytics">
      {bars.map((row) => (
        <View key={row.key} className="flex-row items-end gap-2">
          <View className="w-[42%]">
            <Text variant="caption">{row.label}</Text>
            <Text variant="section" testID={`history-${row.key}`}>
              {row.text}
            </Text>
          </View>
          <DailyBars row={row} />
        </View>
      ))}
      <View className="-mt-1 flex-row gap-2">
        <Text variant="caption" className="w-[42%]">
          One bar a day
        </Text>
        <View className="flex-1 flex-row flex-wrap justify-between">
          <Text variant="caption">{format(parseISO(firstDay), pattern)}</Text>
          <Text variant="caption">{format(parseISO(lastDay), pattern)}</Text>
        </View>
      </View>
    </Card>
  );
}

/** Two paths whatever the number of days, so that years draw as fast as a week. */
function DailyBars({
  row: { key, label, days },
}: {
  row: BarRow;
}): ReactElement {
  const colors = useColors();
  const tallest = key === 'onTimeRate' ? 1 : Math.max(...days);
  const bar = (day: number, height: number): string =>
    `M${day} ${BAR_HEIGHT}v-${height.toFixed(1)}h${BAR_SHARE}V${BAR_HEIGHT}z`;
  const idle = days
    .map((value, day) => (value > 0 ? '' : bar(day, IDLE_HEIGHT)))
    .join('');
  const busy = days
    .map((value, day) =>
      value > 0
        ? bar(day, Math.max(IDLE_HEIGHT, (BAR_HEIGHT * value) / tallest))
        : ''
    )
    .join('');
  return (
    <View role="img" aria-label={`${label} by day`} className="mb-1 flex-1">
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox={`0 0 ${days.length} ${BAR_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={idle} fill={colors.outline} />
        <Path d={busy} fill={colors[BAR_COLORS[key] ?? 'accent']} />
      </Svg>
    </View>
  );
}
