import axios from 'axios';
import { z } from 'zod';
import type { Forecaster } from './ports';

const Reply = z.object({
  hourly: z.object({
    time: z.array(z.number()),
    weather_code: z.array(z.number().nullable()),
  }),
});

function utcHour(ms: number): string {
  return new Date(ms).toISOString().slice(0, 16);
}

export function openMeteo(url: string): Forecaster {
  return async function forecast(place, startMs, hours, signal) {
    const { status, data } = await axios.get('v1/forecast', {
      baseURL: url,
      params: {
        latitude: place.lat,
        longitude: place.lon,
        hourly: 'weather_code',
        timeformat: 'unixtime',
        start_hour: utcHour(startMs),
        end_hour: utcHour(startMs + (hours - 1) * 3_600_000),
      },
      signal,
      validateStatus: (code) => code === 200 || code === 400,
    });
    // A date beyond the forecast is refused with 400.
    if (status === 400) return [];
    const { time, weather_code: codes } = Reply.parse(data).hourly;
    return time.map((seconds, index) => ({
      startMs: seconds * 1000,
      code: codes[index] ?? null,
    }));
  };
}
