import type { Point } from '../generated';

export interface ForecastHour {
  startMs: number;
  /** WMO weather code. */
  code: number | null;
}

/** The forecast for each of the hours from `startMs`, which is on the hour. */
export type Forecaster = (
  place: Point,
  startMs: number,
  hours: number,
  signal: AbortSignal
) => Promise<ForecastHour[]>;
