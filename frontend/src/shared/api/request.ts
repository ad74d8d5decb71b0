import { create, type AxiosRequestConfig } from 'axios';
import { toApiError } from './ApiError';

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
  try {
    const headers = { ...call.headers, ...options?.headers };
    return (await http.request<Body>({ ...call, ...options, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}
