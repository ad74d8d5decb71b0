import type { CallFault } from '@route-optimizer/core/travel';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

const TIMEOUT_MS = 15_000;
// A source that is down answers 503 too, but waiting does not help there.
const BUSY_CODES = ['busy', 'rate_limited'];

const http = axios.create({ timeout: TIMEOUT_MS });

/** A call that the server refused or never answered. */
export class ServerError extends Error {
  constructor(
    message: string,
    readonly fault: CallFault = { kind: 'server-error' }
  ) {
    super(message);
  }
}

function toServerError(error: unknown, server: string | undefined): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response)
    return new ServerError(
      `${server} did not answer (${error.message || error.code}).`,
      { kind: 'no-connection' }
    );
  const { status, data, headers } = error.response;
  if (data?.code === 'unauthorized')
    return new ServerError(
      `${server} needs its token. Give it with --token or ROUTE_OPTIMIZER_TOKEN.`
    );
  const seconds = BUSY_CODES.includes(data?.code)
    ? Number(headers['retry-after'])
    : NaN;
  const trace =
    status >= 500 && data?.traceId ? ` Trace id: ${data.traceId}` : '';
  return new ServerError(
    `${server} ${status === 500 ? 'failed' : 'refused'}: ${data?.message ?? `HTTP ${status}.`}${trace}`,
    Number.isNaN(seconds)
      ? undefined
      : { kind: 'busy', retryAfterMs: seconds * 1000 }
  );
}

/** The generated client sends every call through here. */
export async function request<Body>(
  call: AxiosRequestConfig,
  options?: AxiosRequestConfig
): Promise<Body> {
  let data: Body;
  try {
    const headers = { ...call.headers, ...options?.headers };
    ({ data } = await http.request<Body>({ ...call, ...options, headers }));
  } catch (error) {
    throw toServerError(error, options?.baseURL);
  }
  if (typeof data !== 'object')
    throw new ServerError(
      `${options?.baseURL} is not a Route Optimizer server.`
    );
  return data;
}
