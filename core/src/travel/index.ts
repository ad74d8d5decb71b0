export {
  approachAt,
  APPROACHES,
  FULLY_URBAN,
  type Hop,
  indexAt,
  placeOf,
  type Road,
} from './Cells';
export { RoadTable } from './RoadTable';
export {
  type Client,
  createClient,
  type JobControls,
  type Progress,
  SLICE_MS,
} from './client';
export { doorOf, fetchLegs } from './legs';
export {
  type CallFault,
  type Capabilities,
  type Closure,
  type Door,
  type LegRequest,
  type LegsRequest,
  type Matrix,
  type MatrixRequest,
  type PlanningPorts,
  type RoutedLeg,
  type TurnStep,
} from './ports';
export { type Ban } from './tableFacts';
