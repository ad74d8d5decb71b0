import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const FADE_MS = 800;

/** Grey cards while a list loads. Reanimated keeps them still under Reduce Motion. */
export function Skeleton(): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.45, { duration: FADE_MS }), -1, true)
      ),
    [opacity]
  );
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={fade}>
      {[0, 1, 2].map((card) => (
        <View key={card} className="mb-3 h-20 rounded-card bg-neutral" />
      ))}
    </Animated.View>
  );
}
