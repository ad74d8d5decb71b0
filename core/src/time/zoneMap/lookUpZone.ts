import polyline from '@mapbox/polyline';
import isInRing from 'point-in-polygon';
import type { Point } from '../../geo';
import {
  type BorderSquare,
  type Square,
  SQUARE_UNITS,
  WORLD_REACH,
  type ZoneIndex,
  type ZoneMap,
} from './format';
import zoneMap from './generated/zoneMap.json';

const { zones, world }: ZoneMap = zoneMap;

const cornersByRing = new Map<string, number[][]>();

function cornersOf(ring: string): number[][] {
  const corners = cornersByRing.get(ring) ?? polyline.decode(ring, 0);
  cornersByRing.set(ring, corners);
  return corners;
}

function zoneIn({ parts, rest }: BorderSquare, spot: number[]): ZoneIndex {
  const part = parts.find(([, ...rings]) =>
    rings.reduce(
      (isIn, ring) => isIn !== isInRing(spot, cornersOf(ring)),
      false
    )
  );
  return part ? part[0] : rest;
}

/** From 0 up to but not including 1. */
function shareOf(degrees: number, reach: number): number {
  return Math.max(0, Math.min(1 - 1e-9, (degrees + reach) / (2 * reach)));
}

/** A zone that keeps the same time as the point: Berlin may get `Europe/Paris`. The open sea gets a shore's. */
export function lookUpZone({ lat, lon }: Point): string {
  let north = shareOf(lat, WORLD_REACH.lat);
  let east = shareOf(lon, WORLD_REACH.lon);
  let square = world;
  while (Array.isArray(square)) {
    const quarter = (north < 0.5 ? 0 : 2) + (east < 0.5 ? 0 : 1);
    north = (2 * north) % 1;
    east = (2 * east) % 1;
    const inner = square[quarter];
    // Only the parts of the world that routes visit are ever unpacked.
    if (typeof inner === 'string')
      square[quarter] = JSON.parse(inner) as Square;
    square = square[quarter];
  }
  return zones[
    typeof square === 'object'
      ? zoneIn(square, [north * SQUARE_UNITS, east * SQUARE_UNITS])
      : (square as ZoneIndex)
  ];
}
