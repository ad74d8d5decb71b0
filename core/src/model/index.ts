export {
  addStops,
  canEditStop,
  canRemoveStop,
  createPlan,
  doubted,
  type EditContext,
  editRoute,
  editStop,
  mapStops,
  markRoadProblems,
  movedVisits,
  moveStop,
  noteVehicleChange,
  removeStop,
  returnToDraft,
  type RouteFields,
  setEnd,
  setStart,
} from './editing';
export { type Failure, failureOf, Refusal, type StopProblem } from './failure';
export {
  ANY_TIME,
  between,
  type Departure,
  EVERY_DAY,
  type Hours,
  openingDateOf,
  repeatedDaily,
  type TimeWindow,
  type WeeklyWindow,
} from './hours';
export { type ImportBatch, type ImportSource } from './importBatch';
export {
  DEFAULT_SERVICE_MIN,
  exceedsRouteLimit,
  MAX_LENGTH,
  MAX_ROUTE_KM,
  MAX_SERVICE_MIN,
  MAX_TAGS,
  MAX_VISITS,
  MAX_LOAD,
  MAX_WINDOW_DAYS,
  MAX_WINDOWS,
  VEHICLE_RANGES,
} from './limits';
export {
  addLoad,
  type Capacity,
  greaterLoad,
  hasLoad,
  type Load,
  LOAD_MEASURES,
  LOAD_STEPS,
  NO_LOAD,
} from './load';
export {
  type GeocodeStatus,
  locatedAt,
  locationFor,
  type Place,
  pointOf,
  type RoadLimit,
  type RoadProblem,
  roadProblemOf,
  type StopLocation,
  type Suggestion,
} from './location';
export {
  callsAhead,
  hasAvoidableLateness,
  hasEstimatedLegs,
  isTimed,
  lateVisits,
  numberOf,
  pendingVisits,
  type Plan,
  type RouteStatus,
  routeTotalsOf,
  statusOf,
  type TimedPlan,
} from './plan';
export { optimizeBlocker, type OptimizeBlocker } from './readiness';
export {
  type Arrival,
  type Attempt,
  attemptsAt,
  type DriveRecord,
  legDrivenTo,
  type Proof,
  stateOf,
  type StopStatus,
  type VisitState,
  type Waypoint,
} from './record';
export {
  emptyCopyOf,
  overflowPlans,
  partName,
  leftoverVisits,
  repeatPlan,
  wholeName,
} from './repeat';
export {
  departureOf,
  destinationOf,
  findStop,
  type Route,
  type RouteGoal,
  type RouteRequest,
  type Stint,
  stopsOf,
  zoneOf,
} from './route';
export {
  type Approach,
  type Call,
  type Drive,
  type Leg,
  type Rest,
  type Schedule,
  type Traffic,
  type VisitCall,
  type WeatherKind,
} from './schedule';
export { type Shipment, shipmentsOf, stopsOfShipment } from './shipments';
export {
  defaultStopDetails,
  detailsOf,
  type NewStop,
  PLACEMENT_RANKS,
  type Priority,
  serviceOf,
  type Stop,
  type StopDetails,
  type StopKind,
  stopName,
  type StopTask,
} from './stops';
export { searchTextOf, searchWordsOf, stopMatcher } from './stopSearch';
export {
  formatCount,
  formatNumber,
  fromUserUnits,
  type Quantity,
  toFeetAndInches,
  toUserUnits,
  unitLabel,
  type Units,
} from './units';
export {
  type FieldErrors,
  validateRoute,
  validateStop,
  validateVehicle,
  validateWindow,
  type VehicleField,
} from './validation';
export { chunksOf, median, patched, sumOf } from './values';
export {
  BUILT_IN_VEHICLES,
  DEFAULT_LIMITS,
  DEFAULT_WORKDAY,
  type DriverHours,
  type DrivingLaw,
  type Pace,
  type ResolvedLimits,
  resolveLimits,
  SIZE_QUANTITIES,
  type VehicleLimits,
  type VehicleProfile,
  type VehicleSize,
  type VehicleType,
  type Workday,
} from './vehicle';
export {
  presetOf,
  VEHICLE_PRESETS,
  type VehiclePreset,
  withPreset,
} from './vehiclePresets';
export {
  counterpartOf,
  covers,
  isSameBuild,
  lineageOf,
  nameOfCopy,
  type RouteCopy,
} from './copies';
