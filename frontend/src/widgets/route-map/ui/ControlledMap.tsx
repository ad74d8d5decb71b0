import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/shared/config';
import { MapCanvas } from '@/shared/map';
import { IconButton } from '@/shared/ui/IconButton';
import type { MapSheetProps } from './mapSheetProps';

const GAP = 8;
/** What the buttons take, below the safe area. */
export const CONTROLS_HEIGHT = sizes.touch + 2 * GAP;

interface ControlledMapProps extends Pick<
  MapSheetProps,
  'map' | 'actions' | 'onPressBack' | 'onRecenter'
> {
  coveredHeight?: number;
}

/** Fills its parent with the map and the buttons that float on it. */
export function ControlledMap({
  map,
  coveredHeight = 0,
  actions,
  onPressBack,
  onRecenter,
}: ControlledMapProps): ReactElement {
  const top = useSafeAreaInsets().top + GAP;
  const [recenterCount, setRecenterCount] = useState(0);

  function recenter(): void {
    onRecenter?.();
    setRecenterCount(recenterCount + 1);
  }

  return (
    <>
      <MapCanvas
        {...map}
        recenterCount={recenterCount}
        insets={{ top: top + sizes.touch, bottom: coveredHeight }}
      />
      <View className="absolute left-3" style={{ top }}>
        <IconButton
          floating
          icon={ChevronLeft}
          label="Back"
          onPress={onPressBack}
          testID="back"
        />
      </View>
      <View className="absolute right-3 flex-row gap-2" style={{ top }}>
        <IconButton
          floating
          icon={Scan}
          label="Recentre the map"
          onPress={recenter}
          testID="map-recenter"
        />
        {actions}
      </View>
    </>
  );
}
