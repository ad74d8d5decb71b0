import { decode } from '@mapbox/polyline';
import type { Point } from '@route-optimizer/core/geo';

const LINE_DECIMALS = 6;

export function decodeLine(line: string): Point[] {
  return decode(line, LINE_DECIMALS).map(([lat, lon]) => ({ lat, lon }));
}

/** The copy of a longitude, a whole turn apart, that lies nearest another: the short way across the 180th meridian. */
export function nearestTurn(lon: number, reference: number): number {
  return lon + 360 * Math.round((reference - lon) / 360);
}

/** The middle of the narrowest band of longitudes that holds every point. */
export function middleLongitude(points: Point[]): number {
  const lons = points.map(({ lon }) => lon).sort((a, b) => a - b);
  let widest = { gap: -1, middle: 0 };
  lons.forEach((lon, index) => {
    const gap = (lons[index + 1] ?? lons[0] + 360) - lon;
    if (gap > widest.gap) widest = { gap, middle: lon + gap / 2 - 180 };
  });
  return nearestTurn(widest.middle, 0);
}
