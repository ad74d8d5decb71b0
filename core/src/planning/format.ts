import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type {
  IsoDate,
  IsoInstant,
  Leg,
  RouteReport,
  TimeWindow,
  Traffic,
  Units,
  WeatherKind,
} from './model';
import { toUserUnits, unitLabel } from './units';
import { clockOf, dateOf } from './zones';

export function formatNumber(value: number, decimals = 0): string {
  const [whole, fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** `1 stop`, `1,200 rows` */
export function formatCount(
  count: number,
  noun: string,
  plural = `${noun}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? noun : plural}`;
}

/** `12.4 km`, `1,250 mi` */
export function formatDistance(km: number, units: Units): string {
  const value = toUserUnits(km, 'distance', units);
  const decimals = Math.abs(value) < 99.95 ? 1 : 0;
  return `${formatNumber(value, decimals)} ${unitLabel('distance', units)}`;
}

/** `45 min`, `2 h`, `2 h 5 min` */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  const hours = `${formatNumber(Math.floor(whole / 60))} h`;
  return whole % 60 === 0 ? hours : `${hours} ${whole % 60} min`;
}

const NEXT_DOOR_KM = 0.08;

/** `1.6 km · 2 min`. Null where there is no drive. */
export function formatLeg(leg: Leg | null, units: Units): string | null {
  if (!leg || leg.km === 0) return null;
  if (leg.km < NEXT_DOOR_KM && !leg.estimated) return 'Next door';
  const time =
    leg.driveMin < 0.5 ? 'under 1 min' : formatDuration(leg.driveMin);
  return `${leg.estimated ? 'about ' : ''}${formatDistance(leg.km, units)} · ${time}`;
}
// A list names the same few days for 200 stops.
const dayNames = new Map<IsoDate, string>();

/** `Tue 2 Mar` */
export function formatDay(date: IsoDate): string {
  const name = dayNames.get(date) ?? format(parseISO(date), 'EEE d MMM');
  dayNames.set(date, name);
  return name;
}

/** `Tue 2 Mar 2027`, for records. */
export function formatFullDay(date: IsoDate): string {
  return `${formatDay(date)} ${date.slice(0, 4)}`;
}

/** `14:05` on the route's date, and `Wed 3 Mar 00:30` on another. */
export function formatEta(eta: IsoInstant, routeDate: IsoDate): string {
  const day = dateOf(eta);
  return day === routeDate ? clockOf(eta) : `${formatDay(day)} ${clockOf(eta)}`;
}

/** `09:00–12:00`, `from 09:00 daily`, `Wed 3 Mar 22:00–02:00 next day`, or null with no window. */
export function formatWindow(window: TimeWindow): string | null {
  const { windowStart: start, windowEnd: end } = window;
  if (!start && !end) return null;
  const span =
    start && end ? `${start}–${end}` : start ? `from ${start}` : `by ${end}`;
  return [
    window.windowDate && formatDay(window.windowDate),
    span,
    end && window.windowEndsNextDay && 'next day',
    window.windowDaily && 'daily',
  ]
    .filter(Boolean)
    .join(' ');
}

const TRAFFIC_TEXT: Record<Traffic, string> = {
  live: 'Live traffic',
  typical: 'Typical traffic',
  none: 'No traffic data',
};
const WEATHER_TEXT: Record<WeatherKind, string> = {
  rain: 'Rain',
  fog: 'Fog',
  ice: 'Freezing rain',
  storm: 'Thunderstorm',
  snow: 'Snow',
};

/** `Typical traffic`, and `Snow, +25%` when the weather counts. */
export function describeConditions({
  traffic,
  weather,
}: RouteReport): string[] {
  if (!weather) return [TRAFFIC_TEXT[traffic]];
  const percent = Math.round((weather.factor - 1) * 100);
  const name = weather.kind ? WEATHER_TEXT[weather.kind] : 'Weather';
  return [
    TRAFFIC_TEXT[traffic],
    `${name}, ${percent < 0 ? '' : '+'}${percent}%`,
  ];
}
