import { formatCoordinates, type Point } from '@route-optimizer/core/geo';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MapCanvas, type MapPin } from '@/shared/map';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

interface PinEditorScreenProps {
  address: string;
  /** The stop has a place already. */
  isLocated: boolean;
  firstView: Point[];
  /** The rest of the route, to find one's way by. */
  otherPins?: MapPin[];
  busy: boolean;
  onSave: (point: Point) => void;
  /** Drops a remembered correction and looks the address up afresh. */
  onPressReset?: () => void;
  onPressBack: () => void;
}

export function PinEditorScreen({
  address,
  isLocated,
  firstView,
  otherPins,
  busy,
  onSave,
  onPressReset,
  onPressBack,
}: PinEditorScreenProps): ReactElement {
  const [moved, setMoved] = useState<Point | null>(null);
  return (
    <Screen
      title={isLocated ? 'Move the pin' : 'Drop a pin'}
      onPressBack={onPressBack}
      testID="pin-editor"
    >
      <View className="flex-1">
        <MapCanvas pins={otherPins} focus={firstView} onPick={setMoved} />
      </View>
      <ActionBar>
        <View className="gap-0.5 pb-1">
          <Text variant="title" numberOfLines={2} testID="pin-editor-address">
            {address}
          </Text>
          <Text variant="label" testID="pin-editor-point">
            {moved
              ? formatCoordinates(moved)
              : 'Drag or tap the map to put the pin at the door.'}
          </Text>
        </View>
        <View className="flex-row gap-2">
          {onPressReset && (
            <Button
              variant="outline"
              label="Reset"
              onPress={onPressReset}
              className="w-[140px]"
              testID="pin-editor-reset"
            />
          )}
          <Button
            label="Save pin"
            disabled={!moved}
            busy={busy}
            onPress={() => moved && onSave(moved)}
            className="flex-1"
            testID="pin-editor-save"
          />
        </View>
      </ActionBar>
    </Screen>
  );
}
