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
import type { CurrentStop } from '../model/runView';
import { RestLines } from './RestLines';

export function CurrentStopCard({
  stop,
  onPress,
}: {
  stop: CurrentStop;
  onPress: () => void;
}): ReactElement {
  const isStacked = useLargeText();
  const place = (
    <View className={isStacked ? '' : 'min-h-10 flex-1 justify-center'}>
      <Text
        variant="section"
        role="heading"
        aria-live="polite"
        testID="route-run-name"
      >
        {stop.name}
      </Text>
      {stop.detail ? (
        <Text testID="route-run-address">{stop.detail}</Text>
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
            aria-label={`Stop ${stop.number}`}
            testID="route-run-number"
          >
            {stop.number}
          </Text>
        </View>
        {isStacked ? <View className="flex-1" /> : place}
        <View className={`items-end ${isStacked ? 'shrink' : 'max-w-[35%]'}`}>
          <Text variant="section" className="text-right" testID="route-run-eta">
            {stop.time}
          </Text>
          <Text variant="caption">{stop.timeLabel}</Text>
        </View>
      </View>
      {isStacked && place}
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {stop.window ? <Fact icon={Clock} text={stop.window} /> : null}
        {stop.externalId ? <Fact icon={Hash} text={stop.externalId} /> : null}
        {stop.drive ? <Fact icon={Route} text={stop.drive} /> : null}
      </View>
      <RestLines rests={stop.rests} />
      {stop.badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {stop.badges.map((badge, index) => (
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
