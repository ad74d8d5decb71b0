import { greatCircleKm } from '@route-optimizer/core/geo';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Logger } from '../common';
import type { Matrix, Point, Weather } from '../generated';
import type { Forecaster, ForecastHour } from './ports';

const TIMEOUT_MS = 2000;
const KEEP_MS = 10 * 60_000;
/** A silent server is left alone for this long, so that it delays one block of a route and not each. */
const RETRY_MS = 30_000;
const WORKING_DAY_HOURS = 8;
/** A route that goes farther than this leaves the start's weather after about two hours. */
const LOCAL_KM = 150;
const LEAVING_HOURS = 2;

/** The share of speed that is lost, by WMO code. docs/operator/travel-times.md has the sources. */
const SLOWDOWNS: {
  kind: Weather['kind'];
  codes: number[];
  speedLoss: number;
}[] = [
  { kind: 'rain', codes: [65, 82], speedLoss: 0.055 },
  { kind: 'fog', codes: [45, 48], speedLoss: 0.11 },
  { kind: 'snow', codes: [71, 77, 85], speedLoss: 0.1 },
  { kind: 'snow', codes: [73], speedLoss: 0.2 },
  { kind: 'snow', codes: [75, 86], speedLoss: 0.4 },
  { kind: 'ice', codes: [56], speedLoss: 0.2 },
  { kind: 'ice', codes: [57, 66], speedLoss: 0.3 },
  { kind: 'ice', codes: [67], speedLoss: 0.4 },
  { kind: 'storm', codes: [95], speedLoss: 0.1 },
  { kind: 'storm', codes: [96], speedLoss: 0.15 },
  { kind: 'storm', codes: [99], speedLoss: 0.25 },
];

export type WeatherOutlook = Pick<Matrix, 'weatherFactor' | 'weather'>;
/** Never rejects: without a forecast the factor is 1. */
export type WeatherService = (
  points: Point[],
  departMs: number
) => Promise<WeatherOutlook>;

export const NO_WEATHER: WeatherOutlook = { weatherFactor: 1 };

/** One factor from departure to the last bad hour, which loses as much distance as those hours do. */
function outlookOf(
  forecast: ForecastHour[],
  startMs: number,
  hours: number
): WeatherOutlook {
  const spells = Array.from({ length: hours }, (_, hour) => {
    const code = forecast.find(
      (entry) => entry.startMs === startMs + hour * millisecondsInHour
    )?.code;
    return SLOWDOWNS.find(({ codes }) => codes.includes(code ?? -1));
  });
  const badHours = spells.filter((spell) => spell !== undefined);
  if (badHours.length === 0) return NO_WEATHER;
  const span = spells.findLastIndex((spell) => spell !== undefined) + 1;
  const meanLoss =
    badHours.reduce((sum, { speedLoss }) => sum + speedLoss, 0) / span;
  const { kind } = badHours.reduce((worst, spell) =>
    spell.speedLoss > worst.speedLoss ? spell : worst
  );
  return {
    weatherFactor: Math.round(100 / (1 - meanLoss)) / 100,
    weather: { kind, hours: span },
  };
}

export function createWeatherService(
  forecaster: Forecaster,
  logger: Logger
): WeatherService {
  const forecasts = new LRUCache<string, Promise<ForecastHour[]>>({
    max: 1000,
    ttl: KEEP_MS,
    ttlAutopurge: true,
  });
  let silentUntil = 0;

  async function ask(
    key: string,
    place: Point,
    startMs: number
  ): Promise<ForecastHour[]> {
    try {
      return await forecaster(
        place,
        startMs,
        WORKING_DAY_HOURS,
        AbortSignal.timeout(TIMEOUT_MS)
      );
    } catch {
      forecasts.delete(key);
      silentUntil = Date.now() + RETRY_MS;
      logger.warn(
        'The weather server gave no forecast, so travel times leave the weather out.'
      );
      return [];
    }
  }

  return async function outlook(points, departMs) {
    // A tenth of a degree is about as fine as a forecast, and tells its server no address.
    const place = {
      lat: Math.round(points[0].lat * 10) / 10,
      lon: Math.round(points[0].lon * 10) / 10,
    };
    const startMs =
      Math.floor(departMs / millisecondsInHour) * millisecondsInHour;
    const key = `${place.lat} ${place.lon} ${startMs}`;
    if (!forecasts.has(key) && Date.now() >= silentUntil)
      forecasts.set(key, ask(key, place, startMs));
    const isLocal = points.every(
      (point) => greatCircleKm(points[0], point) <= LOCAL_KM
    );
    return outlookOf(
      (await forecasts.get(key)) ?? [],
      startMs,
      isLocal ? WORKING_DAY_HOURS : LEAVING_HOURS
    );
  };
}
