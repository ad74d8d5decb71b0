import { toByteArray } from 'base64-js';
import {
  LineUtil,
  point,
  type GridLayer,
  type GridLayerOptions,
  type LatLng,
  type Map as LeafletMap,
} from 'leaflet';
import {
  leafletLayer,
  PmtilesSource,
  TileCache,
  View,
  type PreparedTile,
  type Zxy,
} from 'protomaps-leaflet';
import type { Palette } from '../../config';
import { TILE_ZOOMS, type TileSet } from '../messages';
import { buildingRules, labelRules, paintRules } from './baseStyle';
import { onAppMessage, send } from './bridge';

type Archive = ConstructorParameters<typeof PmtilesSource>[0];

export interface BaseLayer {
  /** Nothing is drawn until the first call. */
  paint(colors: Palette): void;
  /** The closest zoom at which a view of this place has something in it. */
  closestDrawnZoom(place: LatLng): Promise<number>;
}

/** Close enough for house numbers, and far enough out for coasts and borders. */
const [DOOR_ZOOM, COUNTRY_ZOOM] = [17, 4];
/** Under half a phone's width, in points. */
const IN_VIEW = 150;
const LEVEL_DIFF = 1;
const TILE_POINTS = 256 << LEVEL_DIFF;
/** Three device pixels a point look no sharper than two, and take twice the memory. */
const MAX_PIXEL_RATIO = 2;

const waiting = new Map<number, (data: string | null) => void>();
let lastRequest = 0;
let isIncomplete = false;

/** The page makes no request of its own: every tile comes through the app. */
function archiveOf(set: TileSet): Archive {
  async function getZxy(
    z: number,
    x: number,
    y: number
  ): Promise<{ data: Uint8Array }> {
    const data = await new Promise<string | null>((resolve) => {
      waiting.set(++lastRequest, resolve);
      send({ type: 'tile', request: lastRequest, set, z, x, y });
    });
    if (data === null) throw new Error('The tile is not on the device.');
    return { data: toByteArray(data) };
  }
  return { getZxy } as unknown as Archive;
}

function cacheOf(set: TileSet): TileCache {
  return new TileCache(new PmtilesSource(archiveOf(set), false), TILE_POINTS);
}

const caches = {
  world: cacheOf('world'),
  streets: cacheOf('streets'),
  buildings: cacheOf('buildings'),
};

/** Offline, a tile that the device lacks is drawn from the nearest coarser one that it has. */
function viewOf(set: TileSet): Pick<View, 'getDisplayTile'> {
  const { min, max } = TILE_ZOOMS[set];
  return {
    async getDisplayTile(tile: Zxy): Promise<PreparedTile> {
      for (
        let level = Math.min(max, tile.z - LEVEL_DIFF);
        level >= min;
        level--
      ) {
        try {
          return await new View(caches[set], level, LEVEL_DIFF).getDisplayTile(
            tile
          );
        } catch {
          isIncomplete = true;
        }
      }
      // protomaps-leaflet skips an aborted source without complaint.
      throw new DOMException('No tile at any zoom.', 'AbortError');
    },
  };
}

/** In points at the zoom above `level`. Infinity when the place's tile has no road, or is not to be had. */
async function distanceToRoad(
  map: LeafletMap,
  place: LatLng,
  level: number
): Promise<number> {
  const pixel = map.project(place, level + LEVEL_DIFF);
  const { x, y } = pixel.divideBy(TILE_POINTS).floor();
  const inTile = pixel.subtract([x * TILE_POINTS, y * TILE_POINTS]);
  const tile = await caches.streets.get({ z: level, x, y }).catch(() => null);
  let least = Infinity;
  for (const line of tile?.get('road')?.flatMap(({ geom }) => geom) ?? [])
    for (let index = 1; index < line.length; index++)
      least = Math.min(
        least,
        LineUtil.pointToSegmentDistance(
          inTile,
          point(line[index - 1]),
          point(line[index])
        )
      );
  return least;
}

async function closestDrawnZoom(
  map: LeafletMap,
  place: LatLng
): Promise<number> {
  const { min, max } = TILE_ZOOMS.streets;
  for (let level = max; level >= min; level--) {
    const distance = await distanceToRoad(map, place, level);
    if (distance < Infinity)
      return Math.min(
        DOOR_ZOOM,
        Math.floor(level + LEVEL_DIFF + Math.log2(IN_VIEW / distance))
      );
  }
  return COUNTRY_ZOOM;
}

function layerOf(
  sets: TileSet[],
  options?: GridLayerOptions
): ReturnType<typeof leafletLayer> {
  const layer = leafletLayer({
    ...options,
    sources: {},
    devicePixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    updateWhenZooming: false,
  });
  for (const set of sets) layer.views.set(set, viewOf(set));
  return layer;
}

export function addBaseLayer(map: LeafletMap): BaseLayer {
  const ground = layerOf(['world', 'streets']);
  // Apart, so that on a weak signal the stored streets do not wait for them.
  const buildings = layerOf(['buildings'], {
    minZoom: TILE_ZOOMS.buildings.min + LEVEL_DIFF,
  });
  map.createPane('names');
  const names = layerOf(['streets'], { pane: 'names' });

  function redraw(): void {
    for (const layer of [ground, buildings, names]) {
      layer.clearLayout();
      // Leaflet's own redraw asks for tiles at a fractional zoom, which do not exist.
      (layer as unknown as GridLayer).remove().addTo(map);
    }
  }

  onAppMessage('tile', ({ request, data }) => {
    waiting.get(request)?.(data);
    waiting.delete(request);
  });
  onAppMessage('retry-tiles', () => {
    if (!isIncomplete) return;
    isIncomplete = false;
    redraw();
    map.fire('tilesretried');
  });
  return {
    paint(colors) {
      Object.assign(buildings, buildingRules(colors));
      ground.paintRules = paintRules(colors);
      ground.backgroundColor = colors['map-land'];
      names.labelRules = labelRules(colors);
      redraw();
    },
    closestDrawnZoom: (place) => closestDrawnZoom(map, place),
  };
}
