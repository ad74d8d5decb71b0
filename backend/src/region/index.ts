export { watchCache } from './cacheHealth';
export {
  prepareRegion,
  type PrepareOptions,
  type Region,
} from './prepareRegion';
export { removeFolder } from './RegionCache';
export { sourceOf, type RegionSource } from './regionSource';
