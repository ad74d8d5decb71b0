import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/shared/config';
import { IconButton } from '@/shared/ui/IconButton';
import { ControlledMap, CONTROLS_HEIGHT } from './ControlledMap';
import type { MapSheetProps } from './mapSheetProps';
import { SlidingPanel } from './SlidingPanel';

const [LOW, MIDDLE, HIGH] = [0, 1, 2];
/** Until the first layout has measured them. */
const GUESSED = { header: 76, footer: 81 };

/** In a browser, a screen that another covers measures nothing. */
function noteHeight(
  { nativeEvent: { layout } }: LayoutChangeEvent,
  setHeight: (height: number) => void
): void {
  if (layout.height > 0) setHeight(layout.height);
}

/** A map that fills the screen, under a sheet that rests low, midway or high. */
export function SheetOverMap({
  map,
  header,
  children,
  footer,
  actions,
  restAt = 0.45,
  onPressBack,
  onRecenter,
  testID,
}: MapSheetProps): ReactElement {
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [height, setHeight] = useState(
    window.height - (footer ? GUESSED.footer : 0)
  );
  const [headerHeight, setHeaderHeight] = useState(GUESSED.header);
  const [rest, setRest] = useState(MIDDLE);

  const controlsBottom = safeArea.top + CONTROLS_HEIGHT;
  const low = headerHeight + (footer ? 0 : safeArea.bottom);
  const middle = Math.max(Math.round(height * restAt), low + sizes.touch);
  const high = Math.max(height - controlsBottom, middle + 1);

  // A selected stop should show both on the map and in the list.
  const [shownId, setShownId] = useState(map.selectedId);
  if (shownId !== map.selectedId) {
    setShownId(map.selectedId);
    if (map.selectedId) setRest(MIDDLE);
  }

  function recenter(): void {
    onRecenter?.();
    if (rest === HIGH) setRest(MIDDLE);
  }

  const handle = (
    <View
      onLayout={(event) => noteHeight(event, setHeaderHeight)}
      testID="map-sheet-handle"
    >
      <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />
      <View className="flex-row items-start pb-2 pl-4 pr-1">
        <View className="flex-1">{header}</View>
        <IconButton
          icon={rest === HIGH ? ChevronDown : ChevronUp}
          label={
            rest === HIGH ? 'Show more of the map' : 'Show more of the list'
          }
          color="secondary"
          onPress={() => setRest(rest === MIDDLE ? HIGH : MIDDLE)}
          testID="map-sheet-toggle"
        />
      </View>
    </View>
  );

  return (
    <View className="flex-1 bg-canvas" testID={testID}>
      <View
        className="flex-1 overflow-hidden bg-map-land"
        onLayout={(event) => noteHeight(event, setHeight)}
      >
        <ControlledMap
          map={map}
          coveredHeight={rest === LOW ? low : middle}
          actions={actions}
          onPressBack={onPressBack}
          onRecenter={recenter}
        />
        <SlidingPanel
          heights={[low, middle, high]}
          rest={rest}
          onRest={setRest}
          handle={handle}
        >
          {children}
        </SlidingPanel>
      </View>
      {footer && (
        <View className="bg-surface">
          <View className="w-full max-w-column self-center">{footer}</View>
        </View>
      )}
    </View>
  );
}
