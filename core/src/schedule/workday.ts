import { between, repeatedDaily, type Workday } from '../model';
import { MINUTE, sinceMidnight, type Zone } from '../time';
import { type DutyRule, FIRST_DUTY_SLOT } from './duty';
import { type Calendar, DAYS_BEFORE_ORIGIN } from './openings';

/** The last day whose lunch has been taken. */
const LUNCH_DAY = FIRST_DUTY_SLOT;

/** The driver's own hours, by the clock of the stop last left. An earlier departure starts the first day. */
export function createWorkday(
  { dayStart, dayEnd, lunchAt, lunchMin }: Workday,
  service: readonly number[],
  zones: readonly Zone[],
  calendar: Calendar
): DutyRule {
  const everyDay = repeatedDaily(between(dayStart, dayEnd));
  const days = zones.map((zone) => calendar(everyDay, zone));
  const lunchOffset = sinceMidnight(lunchAt) - sinceMidnight(dayStart);
  const lunchLength = lunchMin * MINUTE;
  const dayLength = sinceMidnight(dayEnd) - sinceMidnight(dayStart);

  function morning(day: number, node: number): number {
    return day === DAYS_BEFORE_ORIGIN ? -Infinity : days[node].opens[day];
  }

  function lunchTime(state: Float64Array, day: number, node: number): number {
    return lunchLength > 0 && state[LUNCH_DAY] < day
      ? days[node].opens[day] + lunchOffset
      : Infinity;
  }

  /** The first time from `time` with `work` seconds of the day left. */
  function inHours(time: number, work: number, node: number): number {
    return Math.max(time, morning(days[node].nextAt(time + work), node));
  }

  return {
    stateSize: FIRST_DUTY_SLOT + 1,
    start(state) {
      const day = days[0].nextAt(0);
      state[LUNCH_DAY] = days[0].opens[day] + lunchOffset < 0 ? day : day - 1;
    },
    allowance(state, time, node) {
      const day = days[node].nextAt(time + 1);
      if (time < morning(day, node)) return 0;
      return (
        Math.min(days[node].closes[day], lunchTime(state, day, node)) - time
      );
    },
    restEnd(_state, time, node) {
      const resumed = inHours(time, 1, node);
      return resumed > time ? resumed : inHours(time + lunchLength, 1, node);
    },
    serviceStart(state, arrival, wanted, node) {
      const work = Math.min(service[node], dayLength);
      const time = inHours(wanted, work, node);
      const lunchIsDue =
        time >= lunchTime(state, days[node].nextAt(time), node);
      return lunchIsDue
        ? inHours(Math.max(time, arrival + lunchLength), work, node)
        : time;
    },
    drive: () => undefined,
    stand(state, from, until, _work, node) {
      if (until - from < lunchLength) return;
      const day = days[node].nextAt(until);
      if (until >= lunchTime(state, day, node)) state[LUNCH_DAY] = day;
    },
    restKind(from, until, node) {
      const day = days[node].nextAt(until);
      return from < morning(day, node) ? 'daily' : 'break';
    },
  };
}
