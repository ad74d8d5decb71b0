import { chunks } from '../blocks';
import { DAY_MS, type Shift } from '../shift';
import { HOURS_FIELDS, type Graph } from './format';

const MINUTE_MS = 60_000;

function holdsOn(
  midnight: number,
  [weekdays, , , firstDate, lastDate]: number[]
): boolean {
  const day = new Date(midnight);
  const date = 100 * (day.getUTCMonth() + 1) + day.getUTCDate();
  const isInSeason =
    firstDate <= lastDate
      ? date >= firstDate && date <= lastDate
      : date >= firstDate || date <= lastDate;
  return isInSeason && (weekdays & (1 << day.getUTCDay())) !== 0;
}

function meets({ from, until }: Shift, hours: number[]): boolean {
  const [, firstMinute, lastMinute] = hours;
  // Hours that pass midnight belong to the day on which they begin.
  const overnight = lastMinute <= firstMinute ? DAY_MS : 0;
  const dayBefore = DAY_MS * (Math.floor(from / DAY_MS) - 1);
  for (let midnight = dayBefore; midnight < until; midnight += DAY_MS) {
    if (
      midnight + firstMinute * MINUTE_MS < until &&
      midnight + lastMinute * MINUTE_MS + overnight > from &&
      holdsOn(midnight, hours)
    )
      return true;
  }
  return false;
}

/** The numbers of the records in `banHours` that hold at any time in the shift. */
export function hoursInForce({ edges }: Graph, shift: Shift): number[] {
  return chunks([...edges.banHours], HOURS_FIELDS).flatMap((hours, number) =>
    meets(shift, hours) ? [number] : []
  );
}
