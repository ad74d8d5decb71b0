export { handOver, mergeFleet, stopsMovingWith } from './handOver';
export { type Job, type Outcome, type PlanWithRoads } from './job';
export {
  everyLegOf,
  fetchLines,
  isDriven,
  type RouteLeg,
  routeLegsOf,
} from './lines';
export {
  offersFor,
  stopsWithPlainWindows,
  treatWindowsAsOpeningHours,
} from './offers';
export {
  fetchRoads,
  insertStops,
  optimizePlan,
  type Planned,
  retimePlan,
} from './optimize';
export { driveRowsOf, problemOf } from './problem';
export {
  comparePlans,
  type PlanChange,
  reorderPlan,
  rescheduleRest,
} from './reorder';
export {
  followOn,
  lastPlaceOf,
  movedFinishOf,
  plainWindowDateOf,
  rejoin,
} from './sequel';
export {
  countVehiclesNeeded,
  type FleetGoal,
  MAX_FLEET,
  sharePlan,
} from './share';
export { splitPlan } from './split';
