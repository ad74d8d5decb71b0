export { MapCanvas, type MapCanvasProps } from './MapCanvas';
export type { MapPin, PinKind } from './messages';
export { useOfflineTiles } from './tiles/useOfflineTiles';
