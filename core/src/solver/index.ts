export { checkSolution, evaluateOrder } from './checker';
export { InvalidProblemError, InvalidSolutionError } from './errors';
export { bestInsertion } from './insertion';
export {
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Opening,
  type Problem,
  type Solution,
  type Timetable,
} from './problem';
export { createSearch, type Search, type SearchOptions } from './search';
