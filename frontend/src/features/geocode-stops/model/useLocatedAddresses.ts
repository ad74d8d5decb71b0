import type { Answers } from '@route-optimizer/core/addressing';
import type { Point } from '@route-optimizer/core/geo';
import { useMemo, useState } from 'react';
import { type LookupState, useLookup } from './useLookup';

/** For texts that are not stops yet. One that is missing from `answers` is still pending. */
export function useLocatedAddresses(
  addresses: readonly string[],
  near: Point | null
): LookupState & { answers: Answers } {
  const [answers, setAnswers] = useState<Answers>(new Map());
  const missing = useMemo(
    () => addresses.filter((address) => !answers.has(address)),
    [addresses, answers]
  );
  const state = useLookup(missing, near, (found) =>
    setAnswers((earlier) => new Map([...earlier, ...found]))
  );
  return { ...state, answers };
}
