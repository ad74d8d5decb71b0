// The only place where the tags of roads are read. Every engine gets its rules and times from here.
export { drivesOnRight } from './country';
export {
  gapSeconds,
  junctionSeconds,
  nodeSeconds,
  pullAwaySeconds,
  turnOnSpotSeconds,
  walkSeconds,
  type Junction,
} from './delays';
export { calendarOf, inForceAt, spansOf, type InForce } from './hours';
export {
  addressStreetOf,
  CENTRE_METRES,
  DOORSTEP_METRES,
  LEEWAY_METRES,
  mayStop,
  mayTurnOnSpot,
  namedIn,
  needsDoorSide,
  streetNamesOf,
  wantsDoorSide,
} from './kerb';
export { instantOfClock, localClockMs, type Span } from './localClock';
export { readNode, type NodeRules } from './readNode';
export { mayEverDrive, readWay, withLength, type WayRules } from './readWay';
export { rankOf, ROAD_CLASSES, type RoadClass } from './roadClasses';
export type { Access, Sign, Verdict } from './signs';
export {
  countsForDensity,
  paceKey,
  speedKmh,
  urbanShare,
  urbanShareAtSpeed,
} from './speeds';
export {
  readTurnRestriction,
  turnVerdict,
  type TurnRules,
} from './turnRestrictions';
export { isHgv, toHundredths, type ResolvedVehicle } from './vehicle';
export {
  bestWayVerdict,
  hoursOf,
  signsOfBothSides,
  wayVerdict,
} from './verdicts';
export { LIGHT_AXLES } from './plainRules';
export { PlainTagger, readLabel } from './plainTags';
