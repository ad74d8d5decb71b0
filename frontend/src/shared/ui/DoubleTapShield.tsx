import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment, so that the second half of a double tap does not press what the
 * first half brought up. It goes last among its siblings, and a new `key` raises it again.
 */
export function DoubleTapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  // A phone would otherwise drop a view that draws nothing.
  return isUp ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
