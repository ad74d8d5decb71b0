export { MapCanvas } from './MapCanvas';
export type { MapCanvasProps } from './MapWebView';
export type { MapPin, PinKind } from './messages';
export { useOfflineTiles } from './tiles/useOfflineTiles';
export {
  adoptTile,
  type CarriedTile,
  storedTilesFor,
} from './tiles/carriedTiles';
