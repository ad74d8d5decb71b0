import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ControlledMap } from './ControlledMap';
import type { MapSheetProps } from './mapSheetProps';

export function PanelBesideMap({
  header,
  children,
  footer,
  testID,
  ...controlled
}: MapSheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row bg-surface" testID={testID}>
      <View className="flex-1 overflow-hidden bg-map-land">
        <ControlledMap {...controlled} />
      </View>
      <View
        className="w-[420px] border-l border-hairline"
        style={{ paddingTop: top }}
      >
        <View className="px-4 pb-2 pt-4">{header}</View>
        <View className="flex-1">{children}</View>
        {footer}
      </View>
    </View>
  );
}
