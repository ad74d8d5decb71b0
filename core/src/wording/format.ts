import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  formatCount,
  formatNumber,
  hasLoad,
  type Leg,
  type Capacity,
  type Quantity,
  type Schedule,
  toUserUnits,
  type Traffic,
  unitLabel,
  type Units,
  type WeatherKind,
} from '../model';
import {
  clockOf,
  type ClockTime,
  dateOf,
  type IsoDate,
  type IsoInstant,
  MINUTE,
  type Seconds,
} from '../time';

export type ClockStyle = '24h' | '12h';

/** How the user reads figures and times. */
export interface Formats {
  units: Units;
  clock: ClockStyle;
}

export const METRIC: Formats = { units: 'km', clock: '24h' };

/** `12.4 km`, `1,250 mi` */
export function formatDistance(km: number, units: Units): string {
  const value = toUserUnits(km, 'distance', units);
  const decimals = Math.abs(value) < 99.95 ? 1 : 0;
  return `${formatNumber(value, decimals)} ${unitLabel('distance', units)}`;
}

/** `45 min`, `2 h`, `2 h 5 min` */
export function formatDuration(duration: Seconds): string {
  const whole = Math.round(duration / MINUTE);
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
    leg.drive < MINUTE / 2 ? 'under 1 min' : formatDuration(leg.drive);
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

/** `14:05` or `2:05 pm` */
export function formatClock(time: ClockTime, { clock }: Formats): string {
  if (clock === '24h') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

/** `14:05` on the route's date, and `Wed 3 Mar 00:30` on another. */
export function formatEta(
  eta: IsoInstant,
  routeDate: IsoDate,
  formats: Formats
): string {
  const clock = formatClock(clockOf(eta), formats);
  return dateOf(eta) === routeDate
    ? clock
    : `${formatDay(dateOf(eta))} ${clock}`;
}

/** `260 m`, `850 ft` */
export function formatRoadGap(metres: number, units: Units): string {
  const tens = Math.round(toUserUnits(metres, 'height', units) / 10);
  return `${formatNumber(10 * tens)} ${unitLabel('height', units)}`;
}

/** `480 kg · 2.5 m³ · 12 parcels`, with only the measures that it has. */
export function formatLoad(
  { weightKg, volumeM3, parcels }: Capacity,
  units: Units
): string {
  function amount(value: number, quantity: Quantity): string {
    const shown = toUserUnits(value, quantity, units);
    const text =
      shown < 100 ? String(Number(shown.toPrecision(3))) : formatNumber(shown);
    return `${text} ${unitLabel(quantity, units)}`;
  }
  return [
    weightKg && amount(weightKg, 'load'),
    volumeM3 && amount(volumeM3, 'volume'),
    parcels && formatCount(parcels, 'parcel'),
  ]
    .filter(Boolean)
    .join(' · ');
}

const TRAFFIC_TEXT: Record<Traffic, string> = {
  live: 'Live traffic',
  typical: 'Typical traffic',
  none: 'No traffic data',
};
const WEATHER_TEXT: Record<WeatherKind, string> = {
  rain: 'Rain',
  fog: 'Fog',
  snow: 'Snow',
  ice: 'Freezing rain',
  storm: 'Thunderstorms',
};

/** `12% slower`, or null where that rounds to nothing. */
export function describePace(factor: number): string | null {
  const percent = Math.round((factor - 1) * 100);
  return percent === 0
    ? null
    : `${Math.abs(percent)}% ${percent > 0 ? 'slower' : 'faster'}`;
}

/** `Typical traffic`, with `Snow, +25%` and `Your pace: 12% slower` where those count. */
export function describeConditions({
  traffic,
  weather,
  pace,
}: Pick<Schedule, 'traffic' | 'weather' | 'pace'>): string[] {
  const conditions = [TRAFFIC_TEXT[traffic]];
  if (weather) {
    const percent = Math.round((weather.factor - 1) * 100);
    conditions.push(
      `${weather.kind ? WEATHER_TEXT[weather.kind] : 'Weather'}, ${percent < 0 ? '' : '+'}${percent}%`
    );
  }
  const ownPace = describePace(pace);
  return ownPace ? [...conditions, `Your pace: ${ownPace}`] : conditions;
}

/** `Load at departure: 480 kg`, `Highest load: 495 kg` and the trips, on a route that carries any. */
export function describeLoads(
  { calls, departureLoad, peakLoad }: Schedule,
  units: Units
): string[] {
  const reloads = Object.values(calls).filter((call) => call?.reload).length;
  return hasLoad(peakLoad)
    ? [
        `Load at departure: ${formatLoad(departureLoad, units) || 'none'}`,
        `Highest load: ${formatLoad(peakLoad, units)}`,
        ...(reloads > 0
          ? [
              `${reloads + 1} trips, with ${formatCount(reloads, 'reload')} at the start`,
            ]
          : []),
      ]
    : [];
}
