import type { Point } from '../geo';

export type NavigationAppId = 'system' | 'google' | 'waze' | 'sygic' | 'osmand';
export type DeviceKind = 'ios' | 'android' | 'web';

export interface NavigationLink {
  app: NavigationAppId;
  name: string;
  url: string;
}

/** A link to the point for each known app. On a phone, a link opens only if its app is installed. */
export function navigationLinks(
  point: Point,
  device: DeviceKind
): NavigationLink[] {
  const { lat, lon } = decimals(point);
  const waze = `ll=${lat}%2C${lon}&navigate=yes`;
  const sygic: NavigationLink = {
    app: 'sygic',
    name: 'Sygic',
    url: `com.sygic.aura://coordinate%7C${lon}%7C${lat}%7Cdrive`,
  };
  switch (device) {
    case 'ios':
      return [
        {
          app: 'system',
          name: 'Apple Maps',
          url: `maps://?daddr=${lat},${lon}&dirflg=d`,
        },
        {
          app: 'google',
          name: 'Google Maps',
          url: `comgooglemaps://?daddr=${lat},${lon}&directionsmode=driving`,
        },
        { app: 'waze', name: 'Waze', url: `waze://?${waze}` },
        sygic,
        {
          app: 'osmand',
          name: 'OsmAnd',
          url: `osmandmaps://navigate?lat=${lat}&lon=${lon}`,
        },
      ];
    case 'android':
      return [
        {
          app: 'system',
          name: 'Default maps app',
          url: `geo:${lat},${lon}?q=${lat},${lon}`,
        },
        {
          app: 'google',
          name: 'Google Maps',
          url: `google.navigation:q=${lat},${lon}`,
        },
        { app: 'waze', name: 'Waze', url: `waze://?${waze}` },
        sygic,
      ];
    case 'web':
      return [
        { ...browserLink(point), name: 'Google Maps' },
        { app: 'waze', name: 'Waze', url: `https://waze.com/ul?${waze}` },
        {
          app: 'osmand',
          name: 'OsmAnd',
          url: `https://osmand.net/map/?finish=${lat},${lon}&profile=car`,
        },
      ];
  }
}

/** The last resort, which needs no app. */
export function browserLink(point: Point): NavigationLink {
  const { lat, lon } = decimals(point);
  return {
    app: 'google',
    name: 'Google Maps in the browser',
    url: `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}&travelmode=driving&dir_action=navigate`,
  };
}

/** Plain decimals: unrounded, a point on the equator could be written as `1e-7`. */
function decimals({ lat, lon }: Point): { lat: string; lon: string } {
  return {
    lat: String(Number(lat.toFixed(6))),
    lon: String(Number(lon.toFixed(6))),
  };
}
