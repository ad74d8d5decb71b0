/** An index into the map's `zones`. */
export type ZoneIndex = number;

/** A square that a border crosses. A point is in the first of `parts` that holds it, or else in `rest`. */
export interface BorderSquare {
  /** Rings are encoded polylines of [north, east], from the square's south-west corner. */
  parts: [zone: ZoneIndex, ...rings: string[]][];
  rest: ZoneIndex;
}

/** Quarters are listed south-west, south-east, north-west, north-east. A string is a square as JSON. */
export type Square = ZoneIndex | BorderSquare | Square[] | string;

export interface ZoneMap {
  zones: string[];
  world: Square;
}

/** The source's world, which stops just short of the poles and the 180th meridian. */
export const WORLD_REACH = { lat: 89.9999, lon: 179.9999 };
/** The side of a border square in the units of its rings, which makes one unit at most 20 m. */
export const SQUARE_UNITS = 4096;
