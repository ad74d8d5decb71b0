import { toByteArray } from 'base64-js';
import type { GridLayer, Map as LeafletMap } from 'leaflet';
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
import { labelRules, paintRules } from './baseStyle';
import { onAppMessage, send } from './bridge';

type Archive = ConstructorParameters<typeof PmtilesSource>[0];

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

/** Offline, a tile that the device lacks is drawn from the nearest coarser one that it has. */
function viewOf(set: TileSet): Pick<View, 'getDisplayTile'> {
  const cache = new TileCache(
    new PmtilesSource(archiveOf(set), false),
    TILE_POINTS
  );
  const { min, max } = TILE_ZOOMS[set];
  return {
    async getDisplayTile(tile: Zxy): Promise<PreparedTile> {
      for (
        let level = Math.min(max, tile.z - LEVEL_DIFF);
        level >= min;
        level--
      ) {
        try {
          return await new View(cache, level, LEVEL_DIFF).getDisplayTile(tile);
        } catch {
          isIncomplete = true;
        }
      }
      // protomaps-leaflet skips an aborted source without complaint.
      throw new DOMException('No tile at any zoom.', 'AbortError');
    },
  };
}

/** Nothing is drawn until the returned function gives the colours. */
export function addBaseLayer(map: LeafletMap): (colors: Palette) => void {
  const layer = leafletLayer({
    sources: {},
    devicePixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
    updateWhenZooming: false,
  });
  layer.views.set('world', viewOf('world')).set('streets', viewOf('streets'));

  onAppMessage('tile', ({ request, data }) => {
    waiting.get(request)?.(data);
    waiting.delete(request);
  });
  onAppMessage('retry-tiles', () => {
    if (!isIncomplete) return;
    isIncomplete = false;
    layer.clearLayout();
    layer.redraw();
  });
  return (colors) => {
    layer.paintRules = paintRules(colors);
    layer.labelRules = labelRules(colors);
    layer.backgroundColor = colors['map-land'];
    layer.clearLayout();
    layer.redraw();
    map.addLayer(layer as unknown as GridLayer);
  };
}
