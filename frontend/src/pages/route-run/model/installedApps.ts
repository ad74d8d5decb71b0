import type { Point } from '@route-optimizer/core/geo';
import {
  type DeviceKind,
  type NavigationLink,
  navigationLinks,
} from '@route-optimizer/core/running';
import { canOpenURL } from 'expo-linking';
import { Platform } from 'react-native';

export async function installedApps(point: Point): Promise<NavigationLink[]> {
  const links = navigationLinks(point, Platform.OS as DeviceKind);
  // iOS rejects a scheme that the plist does not list, as it does in Expo Go.
  const opens = await Promise.all(
    links.map(({ url }) => canOpenURL(url).catch(() => false))
  );
  return links.filter((_, index) => opens[index]);
}
