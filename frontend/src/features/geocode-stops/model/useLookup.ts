import {
  type Answers,
  knownAnswers,
  locateAddresses,
} from '@route-optimizer/core/addressing';
import type { Point } from '@route-optimizer/core/geo';
import { configure, useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useState } from 'react';
import { readCorrections } from '@/entities/correction';
import { geocodeBatch } from '@/shared/api';
import { describeFailure } from '@/shared/ui/prompts';

// Left to itself, the library asks a server of Google's every minute whether the internet is there.
configure({ reachabilityShouldRun: () => false });

export interface LookupState {
  busy: boolean;
  /** The last try failed, and `failure` says why. */
  offline: boolean;
  failure: string;
  retry: () => void;
}

/**
 * Looks the addresses up in one batch whenever they change, and again on Retry or when the network
 * comes back. What needs no server is handed over first, so corrections work offline.
 */
export function useLookup(
  addresses: readonly string[],
  near: Point | null,
  onAnswers: (answers: Answers) => Promise<unknown> | void
): LookupState {
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{
    run: string;
    failure: string;
  } | null>(null);
  const { isConnected } = useNetInfo();
  const run =
    addresses.length > 0
      ? JSON.stringify([tries, isConnected === false, addresses])
      : null;

  const lookUp = useEffectEvent(async (signal: AbortSignal): Promise<void> => {
    const corrections = await readCorrections();
    const known = knownAnswers(addresses, corrections);
    if (known.size > 0) await onAnswers(known);
    const answers = await locateAddresses(
      addresses,
      {
        corrections,
        geocodeBatch: (queries) =>
          geocodeBatch({ queries, near: near ?? undefined }, { signal }),
      },
      near
    );
    if (!signal.aborted) await onAnswers(answers);
  });

  useEffect(() => {
    if (run === null) return;
    const controller = new AbortController();
    lookUp(controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted)
        setOutcome({ run, failure: describeFailure(error) });
    });
    return () => {
      controller.abort();
      setOutcome(null);
    };
  }, [run]);

  const failure = outcome?.run === run ? outcome.failure : null;
  return {
    busy: run !== null && failure === null,
    offline: failure !== null,
    failure: failure ?? '',
    retry: () => setTries(tries + 1),
  };
}
