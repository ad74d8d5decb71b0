import {
  Accuracy,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { FixListener } from './fix';

const METRES_BETWEEN_FIXES = 10;

/** Reports the device's position until `signal` aborts. */
export async function watchFixes(
  onFix: FixListener,
  signal: AbortSignal
): Promise<void> {
  if (!(await requestForegroundPermissionsAsync()).granted) return;
  const watch = await watchPositionAsync(
    {
      accuracy: Accuracy.High,
      distanceInterval: METRES_BETWEEN_FIXES,
      mayShowUserSettingsDialog: false,
    },
    onFix
  );
  if (signal.aborted) watch.remove();
  else signal.addEventListener('abort', () => watch.remove());
}
