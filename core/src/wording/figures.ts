import { tallyOf, type Totals, totalsOf } from '../history';
import { formatNumber, type Plan, type Units } from '../model';
import { formatDistance, formatDuration } from './format';

export interface Figure {
  key: keyof Totals;
  label: string;
  text: string;
}

const UNKNOWN = '–';

export function figuresOf(totals: Totals, units: Units): Figure[] {
  const { onTimeRate, stopsPerHour } = totals;
  return [
    { key: 'routes', label: 'Routes', text: formatNumber(totals.routes) },
    {
      key: 'delivered',
      label: 'Delivered',
      text: formatNumber(totals.delivered),
    },
    { key: 'failed', label: 'Failed', text: formatNumber(totals.failed) },
    { key: 'km', label: 'Distance', text: formatDistance(totals.km, units) },
    {
      key: 'drive',
      label: 'Drive time',
      text: formatDuration(totals.drive),
    },
    // Rounded down, so that 100% means that no stop was late.
    {
      key: 'onTimeRate',
      label: 'On time',
      text:
        onTimeRate === null
          ? UNKNOWN
          : `${Math.floor(Math.round(onTimeRate * 1e6) / 1e4)}%`,
    },
    {
      key: 'stopsPerHour',
      label: 'Stops an hour',
      text: stopsPerHour === null ? UNKNOWN : formatNumber(stopsPerHour, 1),
    },
  ];
}

/** The figures that say something of a single route. */
export function routeFiguresOf(plan: Plan, units: Units): Figure[] {
  return figuresOf(
    totalsOf([{ route: plan.route, tally: tallyOf(plan) }]),
    units
  ).filter(({ key }) => key !== 'routes');
}
