import {
  type Place,
  pointOf,
  roadProblemOf,
  type Stop,
  type Suggestion,
} from '@route-optimizer/core/model';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Matches, type Trouble } from '@/features/geocode-stops';
import { MapCanvas, type MapPin } from '@/shared/map';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

interface StopReviewProps {
  stop: Stop;
  heading: string;
  trouble: Trouble | null;
  /** Says how the look-up is going, while the stop is pending. */
  lookupBanner?: ReactNode;
  onPick: (place: Place) => void;
  onPressRetype: () => void;
  onPressPin: () => void;
  onPressVehicle: () => void;
  /** Absent for the start, and for a stop that has been attempted. */
  onPressRemove?: () => void;
  onPressLookUpAll?: () => void;
}

const MAP_SHARE_OF_WINDOW = 0.22;

function matchesOf({ location }: Stop): Suggestion[] {
  return location.status === 'ambiguous' ? location.suggestions : [];
}

function pinsOf(stop: Stop): MapPin[] {
  const point = pointOf(stop);
  if (point)
    return [
      { ...point, id: stop.id, kind: 'late', label: '!', title: stop.address },
    ];
  return matchesOf(stop).map(({ lat, lon, address }, index) => ({
    lat,
    lon,
    id: `${index}`,
    kind: 'stop',
    label: `${index + 1}`,
    title: address,
  }));
}

export function StopReview({
  stop,
  heading,
  trouble,
  lookupBanner,
  onPick,
  onPressRetype,
  onPressPin,
  onPressVehicle,
  onPressRemove,
  onPressLookUpAll,
}: StopReviewProps): ReactElement {
  const { height } = useWindowDimensions();
  const pins = pinsOf(stop);
  return (
    <>
      <ScreenScroll>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-1">
            <Text variant="label" testID="address-review-heading">
              {heading}
            </Text>
            <Text variant="section" selectable testID="address-review-address">
              {stop.address}
            </Text>
          </View>
          {onPressRemove && (
            <IconButton
              icon={Trash}
              label="Remove this stop"
              color="danger"
              onPress={onPressRemove}
              testID="address-review-remove"
            />
          )}
        </View>
        {trouble ? (
          <Banner
            tone={stop.location.status === 'ambiguous' ? 'late' : 'danger'}
            title={trouble.title}
            message={trouble.message}
            action={
              trouble.vehicleMatters
                ? {
                    label: 'Edit vehicle',
                    onPress: onPressVehicle,
                    testID: 'address-review-vehicle',
                  }
                : undefined
            }
            testID="address-review-trouble"
          />
        ) : (
          lookupBanner
        )}
        {pins.length > 0 && (
          <View
            className="overflow-hidden rounded-card border border-hairline"
            style={{ height: height * MAP_SHARE_OF_WINDOW }}
          >
            <MapCanvas pins={pins} focus={pins} />
          </View>
        )}
        <View>
          <Matches
            place={stop}
            onPick={onPick}
            testID="address-review-suggestion"
          />
          {onPressLookUpAll && (
            <Button
              compact
              variant="outline"
              label="Look up every unclear stop again"
              onPress={onPressLookUpAll}
              testID="address-review-look-up-all"
            />
          )}
        </View>
      </ScreenScroll>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            variant={stop.location.status === 'failed' ? 'primary' : 'outline'}
            icon={Pencil}
            label="Retype"
            onPress={onPressRetype}
            className="flex-1"
            testID="address-review-retype"
          />
          <Button
            variant={roadProblemOf(stop) ? 'primary' : 'outline'}
            icon={MapPinIcon}
            label={stop.location.status === 'ok' ? 'Move pin' : 'Drop a pin'}
            onPress={onPressPin}
            className="flex-1"
            testID="address-review-pin"
          />
        </View>
      </ActionBar>
    </>
  );
}
