export { spanAround } from './bans';
export { loadsAlong } from './cargo';
export { chooseApproaches } from './approaches';
export { createLegTimer, nodesToEnd, roadsOf, type TimedLeg } from './legs';
export { GRACE, windowAround } from './openings';
export { wholeMinutes } from './report';
export { type Rules, rulesOf } from './rules';
export { type RoadData, withSchedule } from './schedule';
export {
  createTimetable,
  type DriveTimes,
  LATE_WEIGHT,
  STATE_COST,
  STATE_ETA,
  STATE_LATE_STOPS,
  type Timetable,
} from './timetable';
export {
  inOrder,
  nodesInOrder,
  type Origin,
  stintsDriven,
  type Trip,
  tripOf,
} from './trip';
