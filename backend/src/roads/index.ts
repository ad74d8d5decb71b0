export { chunks } from './blocks';
export { roadsBuildStep } from './buildRoads';
export { FULL_CAPABILITIES, MAX_MATRIX_SIDE } from './capabilities';
export { openRoads, type Roads, type RoadsOptions } from './openRoads';
export { normalizeExtract } from './remote/normalizeExtract';
export { cellOf, emptyTable, FULLY_URBAN } from './roadEngine';
export { encodeTable } from './tables';
export {
  accuracy,
  calibrate,
  profileText,
  type Accuracy,
  type RoutedTrip,
} from './traffic/fitProfile';
export type { TrafficProfile } from './traffic/typicalTraffic';
