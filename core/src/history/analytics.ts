import { sumOf } from '../model';
import {
  dateOf,
  HOUR,
  type IsoDate,
  MINUTE,
  type Seconds,
  shiftDate,
  timeOf,
} from '../time';
import type { RouteTally, TalliedRoute } from './tally';

export interface Totals {
  routes: number;
  delivered: number;
  failed: number;
  km: number;
  drive: Seconds;
  /** From 0 to 1, or null when no attempted stop had a window. */
  onTimeRate: number | null;
  /** Attempted stops per hour between Start and completion, or null under a minute of work. */
  stopsPerHour: number | null;
}

export interface DayTotals {
  day: IsoDate;
  totals: Totals;
}

/** The local day on which a route was completed, which need not be the day it was planned for. */
export function dayDriven({ route, tally }: TalliedRoute): IsoDate {
  return tally.completedAt ? dateOf(tally.completedAt) : route.date;
}

export function totalsOf(routes: readonly TalliedRoute[]): Totals {
  const sum = (figure: (row: TalliedRoute) => number): number =>
    sumOf(routes, figure);
  const delivered = sum(({ tally }) => tally.delivered);
  const failed = sum(({ tally }) => tally.failed);
  const timed = sum(({ tally }) => tally.timed);
  const worked = sum(({ tally }) => timeWorked(tally));
  return {
    routes: routes.length,
    delivered,
    failed,
    km: sum(({ tally }) => tally.km),
    drive: sum(({ tally }) => tally.drive),
    onTimeRate: timed > 0 ? sum(({ tally }) => tally.onTime) / timed : null,
    stopsPerHour:
      worked >= MINUTE ? (delivered + failed) / (worked / HOUR) : null,
  };
}

/** One entry for every day from `first` to `last`, idle days included. */
export function dailyTotals(
  routes: readonly TalliedRoute[],
  first: IsoDate,
  last: IsoDate
): DayTotals[] {
  const byDay = new Map<IsoDate, TalliedRoute[]>();
  for (const row of routes) {
    const day = dayDriven(row);
    byDay.set(day, [...(byDay.get(day) ?? []), row]);
  }
  const days: DayTotals[] = [];
  for (let day = first; day <= last; day = shiftDate(day, 1)) {
    days.push({ day, totals: totalsOf(byDay.get(day) ?? []) });
  }
  return days;
}

function timeWorked({ startedAt, completedAt }: RouteTally): Seconds {
  if (!startedAt || !completedAt) return 0;
  return Math.max(0, timeOf(completedAt) - timeOf(startedAt));
}
