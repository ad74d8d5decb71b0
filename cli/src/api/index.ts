import {
  setTimeout as sleep,
  setImmediate as yieldTurn,
} from 'node:timers/promises';
import type { AddressSources } from '@route-optimizer/core/addressing';
import type { PlanningPorts } from '@route-optimizer/core/travel';
import { geocodeBatch, getLegs, getMatrix, getStatus } from './generated';
import { ServerError } from './request';

export { ServerError };
export { serverOption, tokenOption } from './serverOptions';

/** What core needs of a server, over HTTP. */
export function connect(
  url: string,
  token?: string
): PlanningPorts & AddressSources {
  const options = {
    baseURL: url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
  return {
    geocodeBatch: (queries, near) =>
      geocodeBatch({ queries, near: near ?? undefined }, options),
    getStatus: (signal) => getStatus({ ...options, signal }),
    getMatrix: (request, signal) => getMatrix(request, { ...options, signal }),
    getLegs: (request, signal) => getLegs(request, { ...options, signal }),
    faultOf: (error) =>
      error instanceof ServerError ? error.fault : { kind: 'no-connection' },
    now: Date.now,
    pause: (ms) => (ms > 0 ? sleep(ms) : yieldTurn()),
  };
}
