import type { Point } from './point';

const COORDINATES =
  /^\(?([+-]?\d{1,2}(?:\.\d+)?)\s*,\s*([+-]?\d{1,3}(?:\.\d+)?)\)?$/;

/** Reads `39.42, -76.78`. Any other text is an address. */
export function parseCoordinates(text: string): Point | null {
  const match = COORDINATES.exec(text.trim());
  if (!match) return null;
  const lat = Number(match[1]);
  const lon = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** The inverse of `parseCoordinates`, to about a metre. */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
