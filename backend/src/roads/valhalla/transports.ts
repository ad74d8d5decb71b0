import { availableParallelism } from 'node:os';
import { askUpstream } from '../upstream';
import { valhallaConfig } from './config';

export type Action = 'locate' | 'sources_to_targets' | 'route';

export interface ValhallaTransport {
  /** Calls that may run at once. */
  lanes: number;
  /** The reply, or a refusal as `{ error_code, error }`. */
  ask: (
    action: Action,
    request: object,
    signal: AbortSignal
  ) => Promise<unknown>;
}

const METHODS = {
  locate: 'locate',
  sources_to_targets: 'matrix',
  route: 'route',
} as const;

export function remoteValhalla(url: string): ValhallaTransport {
  return {
    lanes: 8,
    ask: (action, data, signal) =>
      askUpstream('Valhalla', {
        method: 'post',
        baseURL: url,
        url: action,
        data,
        signal,
      }),
  };
}

export async function embeddedValhalla(
  dir: string
): Promise<ValhallaTransport> {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(valhallaConfig(dir));
  return {
    // Calls run on libuv's four threads, and one stays free for files and compression.
    lanes: Math.min(availableParallelism(), 3),
    ask: (action, request) =>
      actor[METHODS[action]](request).catch(
        (error: Error & { code?: unknown }) => {
          if (typeof error.code !== 'number') throw error;
          return { error_code: error.code, error: error.message };
        }
      ),
  };
}
