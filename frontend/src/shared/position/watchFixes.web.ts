import type { FixListener } from './fix';

// expo-location takes the browser's number for a watch as its own, and drops the fixes once the two differ.
export async function watchFixes(
  onFix: FixListener,
  signal: AbortSignal
): Promise<void> {
  const { geolocation } = navigator;
  const watch = geolocation.watchPosition(onFix, null, {
    enableHighAccuracy: true,
  });
  signal.addEventListener('abort', () => geolocation.clearWatch(watch));
}
