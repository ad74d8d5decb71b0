import {
  createContext,
  use,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors, radii, shadows, sizes } from '@/shared/config';

interface SlidingPanelProps {
  heights: [low: number, middle: number, high: number];
  /** The index of the height at which it rests. */
  rest: number;
  onRest: (rest: number) => void;
  /** The part that is dragged. */
  handle: ReactElement;
  children: ReactNode;
}

const SLIDE = { duration: 220 };
/** Less than this is a tap on a button in the handle. */
const DRAG_FROM = 6;
/** A flick counts as if it had gone on for this long. */
const FLICK_SECONDS = 0.15;

const styles = StyleSheet.create({
  panel: {
    ...shadows.card,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

// By context, since a new child would have the detector set its gesture up again.
const Handle = createContext<ReactNode>(null);

function HandleContent(): ReactNode {
  return use(Handle);
}

/** It is in place on its first frame, where a BottomSheet measures itself for several before it shows. */
export function SlidingPanel({
  heights: [low, middle, high],
  rest,
  onRest,
  handle,
  children,
}: SlidingPanelProps): ReactElement {
  const colors = useColors();
  const restHeight = [low, middle, high][rest];
  const shown = useSharedValue(restHeight);
  useEffect(
    () => shown.set(withTiming(restHeight, SLIDE)),
    [shown, restHeight]
  );

  // Below the middle it sinks and does not shrink, since a list with no height loses its place.
  const size = useAnimatedStyle(() => ({
    height: Math.max(shown.get(), middle),
    transform: [{ translateY: Math.max(0, middle - shown.get()) }],
  }));

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_FROM, DRAG_FROM])
    .onChange(({ changeY }) => {
      shown.set(Math.min(high, Math.max(low, shown.get() - changeY)));
    })
    .onEnd(({ velocityY }) => {
      const aim = shown.get() - velocityY * FLICK_SECONDS;
      const nearest =
        aim < (low + middle) / 2 ? 0 : aim < (middle + high) / 2 ? 1 : 2;
      shown.set(withTiming([low, middle, high][nearest], SLIDE));
      scheduleOnRN(onRest, nearest);
    });

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: colors.surface }, size]}
    >
      <Handle value={handle}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <HandleContent />
          </View>
        </GestureDetector>
      </Handle>
      <View className="flex-1">{children}</View>
    </Animated.View>
  );
}
