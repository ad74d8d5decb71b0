import { useEffect, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
/** How far a finger strays between the halves of a double tap. The middle of the next control is further. */
const REACH = 24;

const useLastTap = create<{ tap: { x: number; y: number } | null }>(() => ({
  tap: null,
}));

/** False for the second half of a double tap. Any other tap raises the shield where it fell. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place.
  if (!x || !y) return true;
  const { tap } = useLastTap.getState();
  // A busy phone can take the second touch before it has drawn the shield.
  if (tap && Math.hypot(x - tap.x, y - tap.y) < REACH) return false;
  useLastTap.setState({ tap: { x, y } });
  return true;
}

/**
 * Covers the spot of the last tap for a moment, so that the second half of a double tap does not
 * press whatever the first half brought up. The app has one, above everything else.
 */
export function DoubleTapShield(): ReactElement | null {
  const { tap } = useLastTap();
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(
      () => useLastTap.setState({ tap: null }),
      DOUBLE_TAP_MS
    );
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    tap && (
      <View
        pointerEvents="box-none"
        className="absolute inset-0 overflow-hidden"
      >
        <View
          // A phone would otherwise drop a view that draws nothing.
          collapsable={false}
          className="absolute select-none"
          style={{
            left: tap.x - REACH,
            top: tap.y - REACH,
            width: 2 * REACH,
            height: 2 * REACH,
          }}
        />
      </View>
    )
  );
}
