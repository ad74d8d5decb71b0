import { stopName } from '@route-optimizer/core/model';
import type { StopRow } from '@route-optimizer/core/wording';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/shared/ui/Badge';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Touchable } from '@/shared/ui/Touchable';
import { Interludes } from './Interludes';

export function CurrentStopCard({
  row,
  onPress,
}: {
  row: StopRow;
  onPress: () => void;
}): ReactElement {
  const { stop } = row;
  const hasArrived = row.status === 'arrived';
  const badges = [...row.badges, ...stop.tags.map((label) => ({ label }))];
  const isStacked = useLargeText();
  const place = (
    <View className={isStacked ? '' : 'min-h-10 flex-1 justify-center'}>
      <Text
        variant="section"
        role="heading"
        aria-live="polite"
        testID="route-run-name"
      >
        {stopName(stop)}
      </Text>
      {stop.label ? (
        <Text testID="route-run-address">{stop.address}</Text>
      ) : null}
    </View>
  );
  return (
    <Touchable
      onPress={() => onPress()}
      className="gap-2 rounded-card border-[1.5px] border-accent bg-surface p-[14px]"
      testID="route-run-current"
    >
      <View className="flex-row items-start gap-3">
        <View className="min-h-10 min-w-10 items-center justify-center rounded-control bg-action px-1">
          <Text
            variant="section"
            color="surface"
            aria-label={`Stop ${row.number}`}
            testID="route-run-number"
          >
            {row.number}
          </Text>
        </View>
        {isStacked ? <View className="flex-1" /> : place}
        <View className={`items-end ${isStacked ? 'shrink' : 'max-w-[35%]'}`}>
          <Text variant="section" className="text-right" testID="route-run-eta">
            {row.time.text}
          </Text>
          <Text variant="caption">{hasArrived ? 'Here since' : 'ETA'}</Text>
        </View>
      </View>
      {isStacked && place}
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {row.hours ? <Fact icon={Clock} text={row.hours} /> : null}
        {stop.externalId ? <Fact icon={Hash} text={stop.externalId} /> : null}
        {row.drive && !hasArrived ? (
          <Fact icon={Route} text={row.drive} />
        ) : null}
      </View>
      <Interludes interludes={row.interludes} />
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </View>
      )}
      {stop.note ? (
        <Text className="rounded-tile bg-panel px-3 py-2">{stop.note}</Text>
      ) : null}
    </Touchable>
  );
}

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon glyph={icon} size={14} color="secondary" />
      <Text variant="label" color="body" className="shrink">
        {text}
      </Text>
    </View>
  );
}
