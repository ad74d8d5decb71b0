import type { PlanningPorts } from '@route-optimizer/core/planning';
import { ApiError, getLegs, getMatrix } from '@/shared/api';
import { delay, nextTurn } from '@/shared/lib/turns';

const DEFAULT_RETRY_MS = 1000;

export const planningPorts: PlanningPorts = {
  getMatrix: (request, signal) => getMatrix(request, { signal }),
  getLegs: (request, signal) => getLegs(request, { signal }),
  retryAfterMs(error) {
    const isBusy =
      error instanceof ApiError &&
      (error.code === 'busy' || error.code === 'rate_limited');
    return isBusy ? (error.retryAfterMs ?? DEFAULT_RETRY_MS) : null;
  },
  now: () => Date.now(),
  pause: (ms) => (ms > 0 ? delay(ms) : nextTurn()),
};
