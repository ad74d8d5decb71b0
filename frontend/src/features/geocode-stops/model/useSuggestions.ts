import { parseCoordinates, type Point } from '@route-optimizer/core/geo';
import type { Suggestion } from '@route-optimizer/core/model';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { geocode } from '@/shared/api';

const PAUSE_MS = 150;
const SHORTEST = 3;
const KEPT_MS = 30_000;

export type Suggestions =
  | { kind: 'idle' | 'offline' }
  /** Stale ones answer earlier text, and only keep the list from flickering. */
  | { kind: 'found'; suggestions: Suggestion[]; isStale: boolean };

/** Asks the server once the typing pauses. An empty text asks nothing. */
export function useSuggestions(text: string, near: Point | null): Suggestions {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const wanted = [text.trim(), query].every(
    (typed) => typed.length >= SHORTEST && !parseCoordinates(typed)
  );
  const { data, isError, isPlaceholderData } = useQuery({
    queryKey: ['server', 'suggestions', query, near],
    queryFn: ({ signal }) =>
      geocode({ query, near: near ?? undefined, partial: true }, { signal }),
    enabled: wanted,
    placeholderData: keepPreviousData,
    gcTime: KEPT_MS,
  });
  if (wanted && isError) return { kind: 'offline' };
  return wanted && data
    ? {
        kind: 'found',
        suggestions: data,
        isStale: isPlaceholderData || query !== text.trim(),
      }
    : { kind: 'idle' };
}
