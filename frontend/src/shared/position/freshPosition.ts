import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

interface Position {
  lat: number;
  lon: number;
}

const OLDEST_FIX_MS = 60_000;

async function askDevice(withinMetres: number): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  // Only the browser reads `maximumAge`, and without it would answer with a fix of any age.
  const options = {
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
    maximumAge: OLDEST_FIX_MS,
  };
  const { coords } = await getCurrentPositionAsync(options);
  if ((coords.accuracy ?? 0) > withinMetres) return null;
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Where the device is now. Null when that is refused, unknown, or not known within `waitMs` and `withinMetres`. */
export function freshPosition(
  waitMs: number,
  withinMetres = Infinity
): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, waitMs, null);
    askDevice(withinMetres)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
