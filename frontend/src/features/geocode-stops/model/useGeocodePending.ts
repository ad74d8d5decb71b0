import {
  anchorOf,
  applyAnswers,
  pendingStops,
} from '@route-optimizer/core/addressing';
import type { Plan } from '@route-optimizer/core/model';
import { useEffect } from 'react';
import { changePlan } from '@/entities/route';
import { attempt } from '@/shared/ui/prompts';
import { rememberRetyped } from './correctStop';
import { type LookupState, useLookup } from './useLookup';

/** The pending status is the queue, so what was not resolved is taken up again after a restart. */
export function useGeocodePending(
  plan: Plan
): LookupState & { pendingCount: number } {
  const addresses = pendingStops(plan).map(({ address }) => address);
  const state = useLookup(addresses, anchorOf(plan), (answers) =>
    changePlan(plan.route.id, (current, context) =>
      applyAnswers(current, answers, context)
    )
  );
  useEffect(() => {
    void attempt(() => rememberRetyped(plan));
  }, [plan]);
  return { ...state, pendingCount: addresses.length };
}
