import BottomSheet from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, shadows, sizes } from '@/shared/config';
import { IconButton } from '@/shared/ui/IconButton';
import { ControlledMap, CONTROLS_HEIGHT } from './ControlledMap';
import type { MapSheetProps } from './mapSheetProps';

const [LOW, MIDDLE, HIGH] = [0, 1, 2];
/** The default spring lays the list out anew for half a second after it opens. */
const SLIDE = { duration: 220 };
const NO_OFFSET = { top: 0, bottom: 0, left: 0, right: 0 };
/** Until the first layout has measured them. */
const GUESSED = { header: 76, footer: 81 };

// The sheet takes its handle as a component, which would lose its state if it were made anew for each header.
const HandleContent = createContext<ReactNode>(null);

function Handle(): ReactNode {
  return use(HandleContent);
}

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
  const sheet = useRef<BottomSheet>(null);
  const [height, setHeight] = useState(
    window.height - (footer ? GUESSED.footer : 0)
  );
  const [headerHeight, setHeaderHeight] = useState(GUESSED.header);
  const [rest, setRest] = useState(MIDDLE);

  const controlsBottom = safeArea.top + CONTROLS_HEIGHT;
  const low = headerHeight + (footer ? 0 : safeArea.bottom);
  const middle = Math.max(Math.round(height * restAt), low + sizes.touch);
  const high = Math.max(height - controlsBottom, middle + 1);
  const snapPoints = useMemo(() => [low, middle, high], [low, middle, high]);

  const container = useDerivedValue(
    () => ({ height, offset: NO_OFFSET }),
    [height]
  );
  const sheetTop = useSharedValue(window.height);
  const bodySize = useAnimatedStyle(() => ({
    height: Math.max(middle, height - sheetTop.get()) - headerHeight,
  }));

  // The sheet takes a few frames to find its place, and starting the map would hold up each of them.
  const [isPlaced, setPlaced] = useState(false);
  useAnimatedReaction(
    () => sheetTop.get() < height,
    (isUp, wasUp) => {
      if (isUp && !wasUp) scheduleOnRN(setPlaced, true);
    },
    [height]
  );

  // A selected stop should show both on the map and in the list.
  useEffect(() => {
    if (map.selectedId) sheet.current?.snapToIndex(MIDDLE);
  }, [map.selectedId]);

  function recenter(): void {
    onRecenter?.();
    if (rest === HIGH) sheet.current?.snapToIndex(MIDDLE);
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
          onPress={() =>
            sheet.current?.snapToIndex(rest === MIDDLE ? HIGH : MIDDLE)
          }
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
          map={isPlaced ? map : null}
          coveredHeight={rest === LOW ? low : middle}
          actions={actions}
          onPressBack={onPressBack}
          onRecenter={recenter}
        />
        <HandleContent value={handle}>
          <BottomSheet
            ref={sheet}
            index={MIDDLE}
            snapPoints={snapPoints}
            // Left to measure itself, a covered sheet would find no room and sink. `$modal` makes it take our height.
            $modal
            containerLayoutState={container}
            animatedPosition={sheetTop}
            onChange={setRest}
            animateOnMount={false}
            animationConfigs={SLIDE}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            style={[
              shadows.card,
              {
                backgroundColor: colors.surface,
                borderTopLeftRadius: radii.sheet,
                borderTopRightRadius: radii.sheet,
                marginHorizontal: Math.max(
                  0,
                  (window.width - sizes.column) / 2
                ),
              },
            ]}
          >
            <Animated.View style={bodySize}>{children}</Animated.View>
          </BottomSheet>
        </HandleContent>
      </View>
      {footer && (
        <View className="bg-surface">
          <View className="w-full max-w-column self-center">{footer}</View>
        </View>
      )}
    </View>
  );
}
