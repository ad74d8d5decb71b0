export { formatCoordinates, parseCoordinates } from './coordinates';
export { greatCircleKm, isSamePoint, type Point, pointKey } from './point';
