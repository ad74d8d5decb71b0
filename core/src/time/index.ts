export {
  clockAfter,
  clockOf,
  type ClockTime,
  dateOf,
  DAY,
  daysBetween,
  HOUR,
  isClockTime,
  isIsoDate,
  type IsoDate,
  type IsoInstant,
  MINUTE,
  type Seconds,
  shiftDate,
  sinceMidnight,
  timeOf,
  utcDateAt,
  type Weekday,
  weekdayOf,
} from './clock';
export { lookUpZone as zoneAt } from './zoneMap/lookUpZone';
export { instantIn, offsetAt, offsetOf, timeAt, type Zone } from './zones';
