import type { PlanningPorts } from '@route-optimizer/core/travel';
import { ApiError, getLegs, getMatrix, getStatus } from '@/shared/api';
import { delay, nextTurn } from '@/shared/lib/turns';

const DEFAULT_RETRY_MS = 1000;

export const planningPorts: PlanningPorts = {
  getStatus: (signal) => getStatus({ signal }),
  getMatrix: (request, signal) => getMatrix(request, { signal }),
  getLegs: (request, signal) => getLegs(request, { signal }),
  faultOf(error) {
    if (!(error instanceof ApiError)) return { kind: 'no-connection' };
    if (error.code === 'busy' || error.code === 'rate_limited')
      return {
        kind: 'busy',
        retryAfterMs: error.retryAfterMs ?? DEFAULT_RETRY_MS,
      };
    // Any other refusal may pass, so the driver is offered Retry.
    return {
      kind:
        error.code === 'unsupported_vehicle' ? 'server-error' : 'no-connection',
    };
  },
  now: () => Date.now(),
  pause: (ms) => (ms > 0 ? delay(ms) : nextTurn()),
};
