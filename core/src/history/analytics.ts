import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { dateOf, type IsoDate, type Route, shiftDate } from '../planning';
import type { TalliedRoute } from './tally';

export interface Totals {
  routes: number;
  delivered: number;
  failed: number;
  km: number;
  driveHours: number;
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
export function dayDriven(route: Route): IsoDate {
  return route.completedAt ? dateOf(route.completedAt) : route.date;
}

export function totalsOf(routes: readonly TalliedRoute[]): Totals {
  function sum(figure: (row: TalliedRoute) => number): number {
    return routes.reduce((total, row) => total + figure(row), 0);
  }
  const delivered = sum(({ tally }) => tally.delivered);
  const failed = sum(({ tally }) => tally.failed);
  const timed = sum(({ tally }) => tally.timed);
  const workedMs = sum(({ route }) => timeWorkedMs(route));
  return {
    routes: routes.length,
    delivered,
    failed,
    km: sum(({ route }) => route.totalKm),
    driveHours: sum(({ route }) => route.driveMin) / 60,
    onTimeRate: timed > 0 ? sum(({ tally }) => tally.onTime) / timed : null,
    stopsPerHour:
      workedMs >= millisecondsInMinute
        ? (delivered + failed) / (workedMs / millisecondsInHour)
        : null,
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
    const day = dayDriven(row.route);
    byDay.set(day, [...(byDay.get(day) ?? []), row]);
  }
  const days: DayTotals[] = [];
  for (let day = first; day <= last; day = shiftDate(day, 1)) {
    days.push({ day, totals: totalsOf(byDay.get(day) ?? []) });
  }
  return days;
}

function timeWorkedMs({ startedAt, completedAt }: Route): number {
  if (!startedAt || !completedAt) return 0;
  return Math.max(0, Date.parse(completedAt) - Date.parse(startedAt));
}
