import type { Point } from '@route-optimizer/core/geo';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchFixes } from './watchFixes';

/** A rougher fix, as under "approximate location", would put a driver who is at the door far from it. */
export const PRECISE_METRES = 100;

/** Follows the device. Null while its position is refused, unknown or rough. */
export function usePosition(isWanted = true): Point | null {
  const [position, setPosition] = useState<Point | null>(null);
  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    // Everything works without a position, so a fault needs no words.
    watchFixes(
      ({ coords: { latitude: lat, longitude: lon, accuracy } }) =>
        setPosition((accuracy ?? 0) <= PRECISE_METRES ? { lat, lon } : null),
      controller.signal
    ).catch(() => undefined);
    // No fix comes while a navigation app is in front.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') setPosition(null);
    });
    return () => {
      controller.abort();
      listener.remove();
      setPosition(null);
    };
  }, [isWanted]);
  return position;
}
