export { ApiError } from './ApiError';
export { geocode, geocodeBatch } from './generated/geocoding';
export { recognizeText } from './generated/recognition';
export { getStatus, getTile } from './generated/region';
export { getLegs, getMatrix } from './generated/roads';
export type { Status, TextLine } from './generated/routeOptimizerAPI.schemas';
export { accessOptions, connectTo, type ServerAccess } from './request';
export { useServerStatus } from './useServerStatus';
