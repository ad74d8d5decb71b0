import type { Point } from '@route-optimizer/core/geo';
import type { Color, Palette } from '../config';

/** `stop` and `late` are for a plan; `current`, `done`, `missed` and `upcoming` for a route being driven. */
export type PinKind =
  | 'start'
  | 'end'
  | 'stop'
  | 'late'
  | 'current'
  | 'done'
  | 'missed'
  | 'upcoming';

export interface MapPin extends Point {
  id: string;
  kind: PinKind;
  /** The stop's number. */
  label: string;
  /** What a screen reader says. */
  title: string;
  /** Its route's, where a map has several. */
  color?: Color;
}

export interface RouteLine {
  color: Color;
  /** Encoded polylines with six decimals, in driving order. */
  lines: string[];
}

/** One of several routes on a map. */
export interface MapRoute extends RouteLine {
  pins: MapPin[];
}

/** How much of the map's top and bottom is covered, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export type TileSet = 'world' | 'streets' | 'buildings';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The zooms that each set has data for. A tile is drawn one zoom above its own, 512 points wide. */
export const TILE_ZOOMS = {
  world: { min: 0, max: 4 },
  streets: { min: 4, max: 14 },
  buildings: { min: 15, max: 15 },
} as const;

export function tileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

export type AppMessage =
  | { type: 'colors'; colors: Palette }
  | { type: 'pins'; pins: MapPin[] }
  | { type: 'select'; id: string | null }
  | { type: 'lines'; routes: RouteLine[] }
  | { type: 'highlight'; line: string | null }
  | { type: 'position'; point: Point | null }
  /** No points means every pin and line. */
  | { type: 'frame'; points: Point[] }
  | { type: 'insets'; insets: MapInsets }
  | { type: 'pick' }
  /** Base64; empty where nothing is mapped, and null when the tile is not to be had now. */
  | { type: 'tile'; request: number; data: string | null }
  | { type: 'retry-tiles' };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'failed' }
  | { type: 'pin'; id: string }
  | ({ type: 'picked' } & Point)
  | ({ type: 'tile'; request: number; set: TileSet } & TileAddress);
