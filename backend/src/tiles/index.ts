import type { BuildStep } from '../common';

export { openTiles } from './tileService';

export const tilesBuildStep: BuildStep = {
  version: 2,
  // Loaded on demand: a start from the cache cuts no tiles.
  build: async (input) => (await import('./buildTiles')).buildTiles(input),
};
