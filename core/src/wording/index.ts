export {
  type AttemptRow,
  attemptRowsOf,
  describeDistanceFromDoor,
  describeMissedCollection,
  describePlannedFinish,
} from './attempts';
export { roadNoticesAt, type StopBadge } from './badges';
export { csvWriter } from './csv';
export {
  arrivalMessage,
  describeExtra,
  describeParcel,
  describeReordering,
  describeTurn,
  numberedName,
} from './driving';
export {
  describeFailure,
  describeRefusedMove,
  describeRoadProblem,
} from './failures';
export { type Figure, figuresOf, routeFiguresOf } from './figures';
export {
  describeConditions,
  describeLoads,
  describePace,
  formatClock,
  formatDay,
  formatDistance,
  formatDuration,
  formatEta,
  formatFullDay,
  formatLoad,
  formatRoadGap,
  type Formats,
  METRIC,
} from './format';
export { gpxOf, type Track } from './gpx';
export { askAboutOpeningHours, formatHours, WEEKDAY_NAMES } from './hours';
export {
  describeRest,
  type Interlude,
  type Itinerary,
  itineraryOf,
  type ItineraryRow,
  type StopRow,
  type TimeText,
} from './itinerary';
export { stopSheet } from './sheet';
export { xlsxWriter } from './xlsx';
