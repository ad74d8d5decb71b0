import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import { clipPolygon, clipPolyline } from 'lineclip';
import type { LonLat } from '../common';
import { isArea, isPoint, type MapFeature } from './mapFeature';

export interface CellPiece {
  x: number;
  y: number;
  parts: LonLat[][];
}

type CellRange = [left: number, top: number, right: number, bottom: number];

/** How far past its cell a piece reaches, in cells, so that strokes are whole along the border. */
const MARGIN = 1 / 64;
const MERCATOR_LIMIT = 85;
/** tilebelt wraps 180° round to the first column. */
const EASTERN_LIMIT = 179.9999999;

function rangeOf(parts: LonLat[][], zoom: number): CellRange {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const part of parts) {
    for (const [lon, lat] of part) {
      west = Math.min(west, lon);
      east = Math.max(east, lon);
      south = Math.min(south, lat);
      north = Math.max(north, lat);
    }
  }
  const [left, top] = pointToTileFraction(
    Math.min(west, EASTERN_LIMIT),
    Math.min(north, MERCATOR_LIMIT),
    zoom
  );
  const [right, bottom] = pointToTileFraction(
    Math.min(east, EASTERN_LIMIT),
    Math.max(south, -MERCATOR_LIMIT),
    zoom
  );
  return [left - MARGIN, top - MARGIN, right + MARGIN, bottom + MARGIN].map(
    (edge) => Math.min(Math.max(Math.floor(edge), 0), 2 ** zoom - 1)
  ) as CellRange;
}

function clip(
  feature: MapFeature,
  [left, top, right, bottom]: CellRange,
  zoom: number
): LonLat[][] {
  if (isPoint(feature.layer)) return feature.parts;
  const [west, , , north] = tileToBBOX([left - MARGIN, top - MARGIN, zoom]);
  const [, south, east] = tileToBBOX([right + MARGIN, bottom + MARGIN, zoom]);
  if (!isArea(feature.layer)) {
    return feature.parts.flatMap((line) =>
      clipPolyline(line, [west, south, east, north])
    );
  }
  const rings = feature.parts.map((ring) =>
    clipPolygon(ring, [west, south, east, north])
  );
  if (rings[0].length === 0) return [];
  return rings
    .filter((ring) => ring.length > 0)
    .map((ring) => [...ring, ring[0]]);
}

/** Cuts a feature along the tiles of one zoom, by halves, so that a sea costs little more than its outline. */
export function splitIntoCells(
  feature: MapFeature,
  zoom: number,
  range = rangeOf(feature.parts, zoom)
): CellPiece[] {
  const [left, top, right, bottom] = range;
  if (left === right && top === bottom)
    return [{ x: left, y: top, parts: feature.parts }];
  const [x, y] = [(left + right) >> 1, (top + bottom) >> 1];
  const halves: CellRange[] =
    right - left > bottom - top
      ? [
          [left, top, x, bottom],
          [x + 1, top, right, bottom],
        ]
      : [
          [left, top, right, y],
          [left, y + 1, right, bottom],
        ];
  return halves.flatMap((half) => {
    const parts = clip(feature, half, zoom);
    return parts.length > 0
      ? splitIntoCells({ ...feature, parts }, zoom, half)
      : [];
  });
}
