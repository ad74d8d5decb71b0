import { formatCount } from '@route-optimizer/core/model';
import type { Interlude } from '@route-optimizer/core/wording';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const GLYPHS: Record<Interlude['kind'], Glyph> = {
  day: CalendarDays,
  clocks: Clock,
  reload: Warehouse,
  break: Coffee,
  daily: Moon,
  weekly: Moon,
  ban: Ban,
};
/** A day's worth: a drive of a week has a dozen. */
const MOST_SHOWN = 4;

export function Interludes({
  interludes,
}: {
  interludes: Interlude[];
}): ReactElement {
  const moreRests = interludes
    .slice(MOST_SHOWN)
    .filter(({ kind }) => ['break', 'daily', 'weekly'].includes(kind)).length;
  return (
    <>
      {interludes.slice(0, MOST_SHOWN).map(({ kind, text }, index) => (
        <View key={index} className="flex-row items-center gap-1">
          <Icon glyph={GLYPHS[kind]} size={14} color="done" />
          <Text variant="label" color="done" className="shrink">
            {text}
          </Text>
        </View>
      ))}
      {moreRests > 0 && (
        <Text variant="label">{`${formatCount(moreRests, 'more rest')} on the way`}</Text>
      )}
    </>
  );
}
