// A stand-in for expo-location, with the answers of its Location.ts.
const watchers = new Set();

export const Accuracy = { High: 4 };

export async function requestForegroundPermissionsAsync() {
  return { status: 'granted', granted: true, canAskAgain: true };
}

export function getCurrentPositionAsync() {
  return Promise.reject(new Error('Current location is unavailable.'));
}

export async function watchPositionAsync(_, watcher) {
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

export function moveTo({ lat, lon }, accuracy = 5) {
  const coords = { latitude: lat, longitude: lon, accuracy };
  watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() }));
}
