import type { Candidate, Warn } from '../candidate';
import { parseOpenings } from '../hours/openingHours';
import { readWrittenHours } from '../hours/readHours';
import { splitTimes } from '../lists/hoursInLine';

/** The Danish `By 12`, the Russian `с 2`, and a floor and door such as `3-4`. */
const MAY_BE_A_HOUSE = /^\S{1,3} \d+$|^\d+ ?- ?\d+$/;

/** Takes hours out of an address cell. Beside a window of the row's own they become a note. */
export function withHoursOutOfAddress(stop: Candidate, warn: Warn): Candidate {
  const { text, times, note: rest } = splitTimes(stop.address);
  if (
    !times ||
    !text ||
    MAY_BE_A_HOUSE.test(times) ||
    !parseOpenings(times, null)
  )
    return stop;
  const address = [text, rest].filter(Boolean).join(', ');
  return stop.hours.kind === 'any'
    ? { ...stop, address, ...readWrittenHours(times, stop.date ?? '', warn) }
    : { ...stop, address, note: `${times}\n${stop.note}`.trim() };
}
