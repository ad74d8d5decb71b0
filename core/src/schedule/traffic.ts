import { HOUR, type Seconds, timeOf } from '../time';
import { RoadTable } from '../travel';

/** How traffic, weather and the driver's pace stretch empty roads' times. Times count from the origin. */
export interface Slowdown {
  /** How long `base` seconds of the table take from `time`, each hour at that hour's speed. */
  duration(time: Seconds, base: Seconds, urban: number): Seconds;
  /** The inverse: the table seconds covered between two times. */
  progress(time: Seconds, until: Seconds, urban: number): Seconds;
}

/** For a factor that comes without its hours. */
const DEFAULT_WEATHER_HOURS = 24;
/** A driver who leaves this much before the planned time still meets the forecast weather. */
const EARLY_START = 3 * HOUR;

/** When the weather factor holds, in seconds from the origin. */
export function weatherSpan(
  { facts }: RoadTable,
  origin: Seconds
): { from: Seconds; until: Seconds } {
  const departure = timeOf(facts.departAt) - origin;
  const hours = facts.conditions.weather?.hours ?? DEFAULT_WEATHER_HOURS;
  return { from: departure - EARLY_START, until: departure + hours * HOUR };
}

/** For drives in a zone that is `offset` ahead of UTC. Null when the table's times hold at every hour. */
export function createSlowdown(
  table: RoadTable,
  origin: Seconds,
  offset: Seconds,
  pace: number
): Slowdown | null {
  const { conditions, trafficFrom } = table.facts;
  const { trafficByHour, weatherFactor } = conditions;
  if (
    [pace, weatherFactor, ...trafficByHour.urban, ...trafficByHour.rural].every(
      (factor) => factor === 1
    )
  )
    return null;
  const period = trafficByHour.urban.length;
  // The factors go by the local clock, so a rush hour comes later further west.
  const firstHour =
    timeOf(`${trafficFrom.slice(0, 13)}:00:00Z`) - offset - origin;
  const { from: weatherFrom, until: weatherUntil } = weatherSpan(table, origin);

  // The stretch of steady speed that was last looked up. Most legs fall in the same one.
  let since = 0;
  let until = 0;
  let ruralFactor = 1;
  let urbanExtra = 0;

  function lookUp(time: number): void {
    const hour = Math.floor((time - firstHour) / HOUR);
    since = firstHour + hour * HOUR;
    until = since + HOUR;
    let scale = pace;
    if (time < weatherFrom) until = Math.min(until, weatherFrom);
    else if (time >= weatherUntil) since = Math.max(since, weatherUntil);
    else {
      scale *= weatherFactor;
      since = Math.max(since, weatherFrom);
      until = Math.min(until, weatherUntil);
    }
    const index = ((hour % period) + period) % period;
    ruralFactor = scale * trafficByHour.rural[index];
    urbanExtra = scale * trafficByHour.urban[index] - ruralFactor;
  }

  return {
    duration(time, base, urban) {
      for (let clock = time, left = base; ; clock = until) {
        if (clock < since || clock >= until) lookUp(clock);
        const factor = ruralFactor + urban * urbanExtra;
        const end = clock + left * factor;
        if (end <= until) return Math.round(end - time);
        left -= (until - clock) / factor;
      }
    },
    progress(time, end, urban) {
      let covered = 0;
      for (let clock = time; clock < end; clock = until) {
        if (clock < since || clock >= until) lookUp(clock);
        covered +=
          (Math.min(end, until) - clock) / (ruralFactor + urban * urbanExtra);
      }
      return covered;
    },
  };
}
