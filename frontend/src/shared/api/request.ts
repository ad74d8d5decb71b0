import { create, type AxiosRequestConfig } from 'axios';
import { ApiError, toApiError } from './ApiError';
import { isPublicHttp } from './plainHttp';

const TIMEOUT_MS = 15_000;

const http = create({ timeout: TIMEOUT_MS });

export interface ServerAccess {
  url: string;
  token: string;
}

export function accessOptions({
  url,
  token,
}: ServerAccess): AxiosRequestConfig {
  return {
    baseURL: url,
    headers: { Authorization: token ? `Bearer ${token}` : false },
  };
}

export function connectTo({ url, token }: ServerAccess): void {
  http.defaults.baseURL = url;
  http.defaults.headers.common.Authorization = token
    ? `Bearer ${token}`
    : false;
}

/** The generated client sends every call through here. */
export async function request<Body>(
  call: AxiosRequestConfig,
  options?: AxiosRequestConfig
): Promise<Body> {
  if (isPublicHttp(options?.baseURL ?? http.defaults.baseURL ?? '')) {
    throw new ApiError(
      'refused',
      'Nothing was sent, since http:// would show your token and addresses to others. A server outside your own network needs an https:// address.'
    );
  }
  const headers = { ...call.headers, ...options?.headers };
  const reply = await http
    .request<Body>({ ...call, ...options, headers })
    .catch((error: unknown) => {
      throw toApiError(error);
    });
  // No call answers with text, so this is a Wi-Fi sign-in page or a wrong address.
  if (typeof reply.data === 'string' && reply.status !== 204) {
    throw new ApiError(
      'refused',
      'That address is not a Route Optimizer server.'
    );
  }
  return reply.data;
}
