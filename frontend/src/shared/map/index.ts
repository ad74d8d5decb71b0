export { MapCanvas } from './MapCanvas';
export type { MapCanvasProps } from './MapWebView';
export type { MapPin, MapRoute, PinKind } from './messages';
export { useOfflineTiles } from './tiles/useOfflineTiles';
