import { stopName } from '@route-optimizer/core/model';
import { describeParcel, type StopRow } from '@route-optimizer/core/wording';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { Badge } from '@/shared/ui/Badge';
import { Icon, type Glyph } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Touchable } from '@/shared/ui/Touchable';
import { Interludes } from './Interludes';
import { StopNotes } from './StopNotes';

/** The door that is next, with each of its stops. */
export function CurrentStopCard({
  door,
  onPress,
}: {
  door: StopRow[];
  onPress: (stopId: string) => void;
}): ReactElement {
  const { units } = useSettings();
  const [row] = door;
  const { stop } = row;
  const isShared = door.length > 1;
  const hasArrived = row.status === 'arrived';
  const badges = new Map(
    door
      .flatMap((each) => [
        ...each.badges,
        ...each.stop.tags.map((label) => ({ label })),
      ])
      .map((badge) => [badge.label, badge])
  );
  const phones = [...new Set(door.map((each) => each.stop.phone))].filter(
    Boolean
  );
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
    <View
      className="rounded-card border-[1.5px] border-accent bg-surface"
      testID="route-run-current"
    >
      <Touchable onPress={() => onPress(row.id)} className="gap-2 p-[14px]">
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
            <Text
              variant="section"
              className="text-right"
              testID="route-run-eta"
            >
              {row.time.text}
            </Text>
            <Text variant="caption">{hasArrived ? 'Here since' : 'ETA'}</Text>
          </View>
        </View>
        {isStacked && place}
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon={Clock} text={!isShared && row.hours} />
          <Fact
            icon={Package}
            text={!isShared && describeParcel(stop, units)}
          />
          <Fact icon={Route} text={!hasArrived && row.drive} />
          <Fact icon={Phone} text={phones.join(', ')} />
        </View>
        <Interludes interludes={row.interludes} />
        {badges.size > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {[...badges.values()].map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
        <StopNotes stops={door.map((each) => each.stop)} />
      </Touchable>
      {isShared &&
        door.map((each) => (
          <Touchable
            key={each.id}
            onPress={() => onPress(each.id)}
            className="min-h-touch flex-row items-center gap-3 border-t border-hairline px-[14px] py-1"
            testID={`route-run-parcel-${each.number}`}
          >
            <Text
              variant="title"
              color="action"
              className="min-w-10 text-center"
            >
              {each.number}
            </Text>
            <Text className="flex-1">
              {[
                each.stop.label,
                each.stop.address !== stop.address && each.stop.address,
                describeParcel(each.stop, units),
                each.hours,
              ]
                .filter(Boolean)
                .join(' · ') || each.name}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

function Fact({
  icon,
  text,
}: {
  icon: Glyph;
  text: string | null | false;
}): ReactElement | null {
  if (!text) return null;
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon glyph={icon} size={14} color="secondary" />
      <Text variant="label" color="body" className="shrink">
        {text}
      </Text>
    </View>
  );
}
