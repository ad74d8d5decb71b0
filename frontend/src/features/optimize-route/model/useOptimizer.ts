import { useCallback, useEffect, useRef } from 'react';
import { attempt } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { IDLE, useOptimizerStates, type PlanRequest } from './optimizerState';
import { planRoute } from './planRoute';

/** It holds no state, so that starting it redraws `OptimizeStatus` and not the whole screen. */
export interface Optimizer {
  /** Does nothing while the route is already being planned. */
  run: (request?: PlanRequest) => void;
}

/** Plans a route and stores the result. `onPlanned` follows a success, if the screen is still there. */
export function useOptimizer(
  routeId: string,
  onPlanned?: () => void
): Optimizer {
  const listener = useRef(onPlanned);
  useEffect(() => {
    listener.current = onPlanned;
    return () => void (listener.current = undefined);
  }, [onPlanned]);

  const run = useCallback(
    async (request: PlanRequest = { kind: 'optimize' }) => {
      if (useOptimizerStates.getState()[routeId]?.kind === 'working') return;
      const controller = new AbortController();
      const { signal } = controller;
      function cancel(): void {
        controller.abort();
        useOptimizerStates.setState({ [routeId]: IDLE });
      }
      useOptimizerStates.setState({ [routeId]: { kind: 'working', cancel } });
      let next = IDLE;
      await attempt(async () => {
        const result = await planRoute(routeId, request, signal, () =>
          listener.current?.()
        );
        if (result.kind === 'failed') next = { ...result, request };
        if (result.kind !== 'planned') return;
        if (
          request.kind === 'share' &&
          result.routeCount < request.vehicles.length
        )
          toast(
            `The day needs only ${result.routeCount} of the ${request.vehicles.length} vehicles.`
          );
        if (request.kind === 'split' && result.routeCount > 1)
          toast(`Split into ${result.routeCount} routes. This is the first.`);
      }, 'Could not optimize');
      if (!signal.aborted) useOptimizerStates.setState({ [routeId]: next });
    },
    [routeId]
  );

  return { run };
}
