import {
  completedRoutes,
  dailyTotals,
  dayDriven,
  type TalliedRoute,
  totalsOf,
} from '@route-optimizer/core/history';
import type { Units } from '@route-optimizer/core/model';
import {
  daysBetween,
  type IsoDate,
  shiftDate,
} from '@route-optimizer/core/time';
import { type Figure, figuresOf } from '@route-optimizer/core/wording';

export type Period =
  | { kind: 'week' | 'month' | 'all' }
  | { kind: 'dates'; from: IsoDate; to: IsoDate };

export interface HistoryChoice {
  period: Period;
  tag: string | null;
}

export interface BarRow extends Figure {
  /** One value a day. */
  days: number[];
}

export interface HistoryView {
  routes: TalliedRoute[];
  bars: BarRow[];
  firstDay: IsoDate;
  lastDay: IsoDate;
}

const PERIOD_DAYS = { week: 7, month: 30 };
/** A longer range is drawn from its first route to its last, not from its first day. */
const MOST_DAYS_DRAWN = 366;

export function rangeOf(
  period: Period,
  today: IsoDate
): { from: IsoDate | null; to: IsoDate | null } {
  if (period.kind === 'dates') return period;
  // Left open, because a stop's own day can be ahead of the phone's.
  return {
    from:
      period.kind === 'all'
        ? null
        : shiftDate(today, 1 - PERIOD_DAYS[period.kind]),
    to: null,
  };
}

/** Null when no route passes the filter. */
export function historyViewOf(
  all: readonly TalliedRoute[],
  { period, tag }: HistoryChoice,
  today: IsoDate,
  units: Units
): HistoryView | null {
  const { from, to } = rangeOf(period, today);
  const routes = completedRoutes(all, { from, to, tag });
  if (routes.length === 0) return null;
  const driven = routes.map(dayDriven).sort();
  const [earliest, latest] = [driven[0], driven[driven.length - 1]];
  const weekBefore = shiftDate(today, 1 - PERIOD_DAYS.week);
  const start = from ?? (earliest < weekBefore ? earliest : weekBefore);
  const end = to ?? (latest > today ? latest : today);
  const [firstDay, lastDay] =
    daysBetween(start, end) < MOST_DAYS_DRAWN
      ? [start, end]
      : [earliest, latest];
  const days = dailyTotals(routes, firstDay, lastDay);
  const bars = figuresOf(totalsOf(routes), units).map((figure) => ({
    ...figure,
    days: days.map(({ totals }) => totals[figure.key] ?? 0),
  }));
  return { routes, bars, firstDay, lastDay };
}
