import type { GeocodeRequest, Suggestion } from '../generated';

/** A source of addresses. A lone exact suggestion is a promise that no other place can be meant. */
export interface Geocoder {
  readonly source: 'embedded' | 'photon';
  /** How many searches of one batch may run at once. */
  readonly concurrency: number;
  search(request: GeocodeRequest, signal?: AbortSignal): Promise<Suggestion[]>;
  close(): void;
}
