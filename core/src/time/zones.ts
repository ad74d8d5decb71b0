import moment from 'moment-timezone';
import {
  clockAfter,
  type ClockTime,
  DAY,
  type IsoDate,
  type IsoInstant,
  MINUTE,
  type Seconds,
  sinceMidnight,
  timeOf,
  twoDigits,
  utcDateAt,
} from './clock';

// Nothing here reads the device's zone or uses Intl.

/** An IANA name, such as `Europe/Berlin`. */
export type Zone = string;

// Looking a zone up by name costs more than reading its offset.
const rulesByZone = new Map<Zone, moment.MomentZone>();

/** How far the zone's clocks are ahead of UTC. */
export function offsetAt(time: Seconds, zone: Zone): Seconds {
  const rules = rulesByZone.get(zone) ?? moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone ${zone}`);
  rulesByZone.set(zone, rules);
  return 0 - rules.utcOffset(time * 1000) * MINUTE;
}

/** A time that the clocks skip falls after the change, and one that they repeat is the first. */
export function timeAt(date: IsoDate, clock: ClockTime, zone: Zone): Seconds {
  const asIfUtc = timeOf(date) + sinceMidnight(clock);
  const byOldClock = asIfUtc - offsetAt(asIfUtc - DAY, zone);
  const newOffset = offsetAt(byOldClock, zone);
  const byNewClock = asIfUtc - newOffset;
  return offsetAt(byNewClock, zone) === newOffset ? byNewClock : byOldClock;
}

/** `2027-03-02T14:00:00-05:00`: the text holds the local day and time. */
export function instantIn(time: Seconds, zone: Zone): IsoInstant {
  const offset = offsetAt(time, zone);
  const local = Math.floor(time + offset);
  return `${utcDateAt(local)}T${clockAfter(local)}:${twoDigits(local % MINUTE)}${offset < 0 ? '-' : '+'}${clockAfter(Math.abs(offset))}`;
}

/** The offset that an instant is written with. */
export function offsetOf(instant: IsoInstant): Seconds {
  return timeOf(`${instant.slice(0, 19)}Z`) - timeOf(instant);
}
