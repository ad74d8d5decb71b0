import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError } from '../../common';
import type { Drive } from './remoteRouter';

const TIMEOUT_MS = 14_000;

export function upstreamDown(name: string, reason: string): ApiError {
  return new ApiError('upstream_down', `The ${name} server ${reason}.`, {
    retryAfterSeconds: 5,
  });
}

/** The body of a reply or of a refusal. Errors carry no cause, since it would hold the coordinates. */
export async function askUpstream(
  name: string,
  request: AxiosRequestConfig
): Promise<unknown> {
  try {
    const { data } = await axios.request({
      ...request,
      timeout: TIMEOUT_MS,
      validateStatus: (status) => status === 200 || status === 400,
    });
    return data;
  } catch (error) {
    if (axios.isCancel(error)) throw (request.signal as AbortSignal).reason;
    const status = axios.isAxiosError(error)
      ? error.response?.status
      : undefined;
    throw upstreamDown(
      name,
      status ? `answered with status ${status}` : 'did not answer'
    );
  }
}

export function readReply<T>(
  name: string,
  schema: z.ZodType<T>,
  reply: unknown
): T {
  const { success, data } = schema.safeParse(reply);
  if (!success) throw upstreamDown(name, 'gave a reply that could not be read');
  return data;
}

type Rows = (number | null)[][];

/** A pair without a duration may come with a distance of 0, and a very short one with one below it. */
export function drivesOf(
  name: string,
  { durations, distances }: { durations: Rows; distances: Rows },
  [sources, targets]: unknown[][],
  metresPerUnit: number
): (Drive | null)[][] {
  const fits = [durations, distances].every(
    (rows) =>
      rows.length === sources.length &&
      rows.every((row) => row.length === targets.length)
  );
  if (!fits) throw upstreamDown(name, 'gave a table of the wrong size');
  return durations.map((row, from) =>
    row.map((seconds, to) => {
      const distance = distances[from][to];
      return seconds === null || distance === null
        ? null
        : {
            seconds: Math.max(0, seconds),
            metres: Math.max(0, distance * metresPerUnit),
          };
    })
  );
}
