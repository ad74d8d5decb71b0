export {
  addStops,
  createPlan,
  type EditContext,
  editRoute,
  editStop,
  moveStop,
  noteVehicleChange,
  type Place,
  removeStop,
  type RouteFields,
  setEnd,
  setStart,
  setStopLocation,
} from './editing';
export {
  describeConditions,
  formatCount,
  formatDay,
  formatDistance,
  formatDuration,
  formatEta,
  formatFullDay,
  formatLeg,
  formatNumber,
  formatWindow,
} from './format';
export {
  formatCoordinates,
  greatCircleKm,
  parseCoordinates,
  pointOf,
} from './geography';
export {
  DEFAULT_SERVICE_MIN,
  MAX_LENGTH,
  MAX_SERVICE_MIN,
  MAX_TAGS,
  MAX_VISITS,
} from './limits';
export type * from './model';
export { repeatPlan } from './repeat';
export { optimizeBlocker, type OptimizeBlocker } from './readiness';
export {
  defaultStopDetails,
  destinationOf,
  detailsOf,
  findStop,
  locatedAt,
  mapStops,
  type NewStop,
  patched,
  PLACEMENT_RANKS,
  stopName,
  stopsOf,
} from './stops';
export { fromUserUnits, type Quantity, toUserUnits, unitLabel } from './units';
export {
  type FieldErrors,
  validateRoute,
  validateStop,
  validateVehicle,
  type VehicleField,
} from './validation';
export { BUILT_IN_VEHICLES, DEFAULT_WORKDAY, limitsOf } from './vehicles';
export {
  clockFromMinutes,
  clockOf,
  dateOf,
  daysBetween,
  instantAt,
  isClockTime,
  isIsoDate,
  lagMin,
  localInstant,
  minutesFromClock,
  shiftDate,
  type Zone,
  zoneAt,
} from './zones';
export {
  describeFailure,
  describeRefusedMove,
  type Failure,
  markRoadProblems,
  ROAD_PROBLEM_TEXT,
  type StopProblem,
} from './failure';
export {
  askAboutOpeningHours,
  describeRest,
  type Interlude,
  interludesOf,
  offersFor,
  savingsOf,
  stopsWithPlainWindows,
  treatWindowsAsOpeningHours,
} from './itinerary';
export type { Job, Outcome } from './optimize/job';
export {
  fetchRoads,
  hasEstimatedLegs,
  insertStops,
  optimizePlan,
  type Planned,
  retimePlan,
} from './optimize/optimize';
export { problemOf } from './optimize/problem';
export { overflowPlans, splitPlan } from './optimize/split';
export { fetchLines, legRequestsOf } from './roads/lines';
export type { Progress } from './roads/link';
export type {
  LegRequest,
  LegsRequest,
  Matrix,
  MatrixRequest,
  PlanningPorts,
  RoutedLeg,
} from './roads/ports';
export {
  describeRoadGap,
  formatRoadGap,
  type RoadGaps,
  roadGapsOf,
} from './roads/roadGaps';
export { type ClosedRoads, closedRoadsOf } from './roads/closures';
export { packRoadTable, type RoadTable, unpackRoadTable } from './roads/table';
export { comparePlans, type PlanChange, reorderPlan } from './schedule/reorder';
export { rescheduleRest, type RoadData } from './schedule/schedule';
export { type Origin, tripOf } from './schedule/trip';
export { hasWindow, windowAround } from './schedule/windows';
export { followOn, movedFinishOf } from './sequel';
