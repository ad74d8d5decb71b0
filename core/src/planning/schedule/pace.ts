import type { RoadTable } from '../roads/table';
import { HOUR } from './windows';

/** How traffic and weather stretch a table's drive times. Times are seconds from the origin. */
export interface Pace {
  /** How long `base` seconds of the table take from `time`, each hour at that hour's speed. */
  duration(time: number, base: number): number;
  /** The inverse: the table seconds covered between two times. */
  progress(time: number, until: number): number;
}

/** For a factor that comes without its hours. */
const DEFAULT_WEATHER_HOURS = 24;
/** A driver who leaves this much before the planned time still meets the forecast weather. */
const EARLY_START = 3 * HOUR;

/** When the weather factor holds, in seconds from the origin. */
export function weatherSpan(
  table: RoadTable,
  originMs: number
): { from: number; until: number } {
  const departure = (Date.parse(table.departAt) - originMs) / 1000;
  const hours = table.conditions.weather?.hours ?? DEFAULT_WEATHER_HOURS;
  return { from: departure - EARLY_START, until: departure + hours * HOUR };
}

/** For drives in a zone `lagMin` behind UTC. Null when the table's times hold at every hour. */
export function createPace(
  table: RoadTable,
  originMs: number,
  lagMin: number
): Pace | null {
  const { hourlyFactors, weatherFactor } = table.conditions;
  if (weatherFactor === 1 && hourlyFactors.every((factor) => factor === 1))
    return null;
  const factors = hourlyFactors.length > 0 ? hourlyFactors : [1];
  const period = factors.length;
  // The factors go by the local clock, so a rush hour comes later further west.
  const hourByClock = Date.parse(`${table.departAt.slice(0, 13)}:00:00Z`);
  const firstHour = (hourByClock - originMs) / 1000 + lagMin * 60;
  const { from: weatherFrom, until: weatherUntil } = weatherSpan(
    table,
    originMs
  );

  // The stretch of steady speed that was last looked up. Most legs fall in the same one.
  let since = 0;
  let until = 0;
  let factor = 1;

  function lookUp(time: number): void {
    const hour = Math.floor((time - firstHour) / HOUR);
    since = firstHour + hour * HOUR;
    until = since + HOUR;
    factor = factors[((hour % period) + period) % period];
    if (weatherFactor === 1) return;
    if (time < weatherFrom) until = Math.min(until, weatherFrom);
    else if (time >= weatherUntil) since = Math.max(since, weatherUntil);
    else {
      factor *= weatherFactor;
      since = Math.max(since, weatherFrom);
      until = Math.min(until, weatherUntil);
    }
  }

  return {
    duration(time, base) {
      for (let clock = time, left = base; ; clock = until) {
        if (clock < since || clock >= until) lookUp(clock);
        const end = clock + left * factor;
        if (end <= until) return Math.round(end - time);
        left -= (until - clock) / factor;
      }
    },
    progress(time, end) {
      let covered = 0;
      for (let clock = time; clock < end; clock = until) {
        if (clock < since || clock >= until) lookUp(clock);
        covered += (Math.min(end, until) - clock) / factor;
      }
      return covered;
    },
  };
}
