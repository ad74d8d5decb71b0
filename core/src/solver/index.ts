export { checkSolution } from './problem/checker';
export {
  InvalidProblemError,
  InvalidSolutionError,
  type SolutionFault,
} from './problem/errors';
export { depotNode, endNode } from './problem/nodes';
export { evaluateRoutes } from './problem/price';
export { findBrokenRule } from './problem/rules';
export {
  NO_ROAD,
  type Load,
  type Opening,
  type Pair,
  type Problem,
  type Routes,
  type Solution,
  type Vehicle,
  type Visit,
} from './problem/types';
export { createRandom, pick, shuffle, type Random } from './random';
export { bestInsertion } from './search/insertion';
export { placeReloads } from './search/reloadPlaces';
export { createSearch, type Search, type SearchOptions } from './search/search';
