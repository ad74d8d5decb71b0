import { pointToTileFraction } from '@mapbox/tilebelt';
import type { Point } from '@route-optimizer/core/geo';
import { whenCalm } from '../../lib/turns';
import { decodeLine } from '../geometry';
import { TILE_ZOOMS, tileKey, type TileAddress } from '../messages';

const { min: MIN_ZOOM, max: MAX_ZOOM } = TILE_ZOOMS.streets;
/** The road between stops is kept down to the closest zoom that takes no more tiles than this. */
const MAX_ROAD_TILES = 300;
/** In tiles. Half of one fills a phone's width; the ring of neighbours is for zooms where it is cheap. */
const STOP_REACH = 0.4;
const MAX_RINGED_TILES = 16;
/** In tiles of buildings: about 100 m. */
const NEIGHBOUR_REACH = 0.1;
/** The overview goes down to the closest zoom that takes no more tiles than this. */
const MAX_OVERVIEW_TILES = 50;
/** Every stop is also kept at these zooms, however far apart they lie. The map enlarges them for those between. */
const TOWN_ZOOM = 12;
const DISTRICT_ZOOM = 10;

type Spot = [x: number, y: number];

function spotOf({ lat, lon }: Point): Spot {
  const [x, y] = pointToTileFraction(lon, lat, MAX_ZOOM);
  return [x, y];
}

function cover(spots: Spot[], z: number, reach: number): TileAddress[] {
  const [scale, count] = [2 ** (z - MAX_ZOOM), 2 ** z];
  const found = new Set<number>();
  for (const [spotX, spotY] of spots) {
    const bottom = Math.min(count - 1, spotY * scale + reach);
    for (
      let x = Math.floor(spotX * scale - reach);
      x <= spotX * scale + reach;
      x++
    ) {
      for (
        let y = Math.max(0, Math.floor(spotY * scale - reach));
        y <= bottom;
        y++
      ) {
        found.add(y * count + ((x + count) % count));
      }
    }
  }
  return [...found].map((cell) => ({
    z,
    x: cell % count,
    y: Math.floor(cell / count),
  }));
}

/** Spots along a line, about a closest-zoom tile apart. */
function spotsAlong(line: string): Spot[] {
  const spots: Spot[] = [];
  for (const point of decodeLine(line)) {
    const [x, y] = spotOf(point);
    const [lastX, lastY] = spots[spots.length - 1] ?? [x - 1, y];
    const steps = Math.floor(
      Math.max(Math.abs(x - lastX), Math.abs(y - lastY))
    );
    const crossesMeridian = steps > 2 ** MAX_ZOOM / 2;
    for (let step = crossesMeridian ? steps : 1; step <= steps; step++) {
      spots.push([
        lastX + ((x - lastX) * step) / steps,
        lastY + ((y - lastY) * step) / steps,
      ]);
    }
  }
  return spots;
}

/** The street tiles that a route needs offline, the most useful first. It works in slices, to leave the screen live. */
export async function tilesForRoute(
  stops: Point[],
  lines: string[]
): Promise<TileAddress[]> {
  const stopSpots = stops.map(spotOf);
  const spots = [...stopSpots];
  for (const line of lines) {
    spots.push(...spotsAlong(line));
    await whenCalm();
  }
  const overview: TileAddress[] = [];
  const roads: TileAddress[] = [];
  for (let z = MIN_ZOOM; z <= MAX_ZOOM; z++) {
    const road = cover(spots, z, 0);
    if (road.length > MAX_ROAD_TILES) break;
    (road.length <= MAX_OVERVIEW_TILES ? overview : roads).push(
      ...(road.length <= MAX_RINGED_TILES ? cover(spots, z, 1) : road)
    );
    await whenCalm();
  }
  // In dense country the route's share of the store runs out, and that must not cost a stop its streets.
  const tiles = [
    ...cover(stopSpots, MAX_ZOOM, 0),
    ...overview,
    ...cover(stopSpots, MAX_ZOOM, STOP_REACH),
    ...cover(stopSpots, TOWN_ZOOM, 0),
    ...roads,
    ...cover(stopSpots, DISTRICT_ZOOM, 0),
    ...cover(stopSpots, TILE_ZOOMS.buildings.max, NEIGHBOUR_REACH),
  ];
  return [...new Map(tiles.map((tile) => [tileKey(tile), tile])).values()];
}
