export { watchCache } from './cacheHealth';
export { inspectExtract } from './inspectExtract';
export {
  prepareRegion,
  type PrepareOptions,
  type Region,
} from './prepareRegion';
export { removeFolder } from './RegionCache';
export { sourceOf, type RegionSource } from './regionSource';
