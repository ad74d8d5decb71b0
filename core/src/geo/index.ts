export { contains } from './contains';
export {
  formatCoordinates,
  parseCoordinates,
  parseShortPlusCode,
} from './coordinates';
export { pinsInLink } from './mapLinks';
export { greatCircleKm, isSamePoint, type Point, pointKey } from './point';
