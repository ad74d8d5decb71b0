import {
  addressKey,
  type Correction,
  type Corrections,
} from '@route-optimizer/core/addressing';
import type { Point } from '@route-optimizer/core/geo';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/shared/lib/queryClient';
import { userDatabase } from '@/shared/storage';

export const correctionsQuery = queryOptions({
  queryKey: ['address-corrections'],
  queryFn: async (): Promise<Corrections> => {
    const rows = await userDatabase.read((connection) =>
      connection.getAllAsync<{ key: string; body: string }>(
        'SELECT key, body FROM address_corrections ORDER BY key'
      )
    );
    return new Map(
      rows.map(({ key, body }) => [key, JSON.parse(body) as Correction])
    );
  },
});

export function readCorrections(): Promise<Corrections> {
  return queryClient.fetchQuery(correctionsQuery);
}

const NONE: Corrections = new Map();

export function useCorrections(): Corrections {
  return useQuery(correctionsQuery).data ?? NONE;
}

async function write(sql: string, ...values: string[]): Promise<void> {
  await userDatabase.write((connection) => connection.runAsync(sql, values));
  await queryClient.invalidateQueries({ queryKey: correctionsQuery.queryKey });
}

export function rememberCorrection(
  address: string,
  { lat, lon }: Point,
  meant = address
): Promise<void> {
  return write(
    'INSERT OR REPLACE INTO address_corrections (key, body) VALUES (?, ?)',
    addressKey(address),
    JSON.stringify({ lat, lon, address, ...(meant !== address && { meant }) })
  );
}

export function forgetCorrection(address: string): Promise<void> {
  return write(
    'DELETE FROM address_corrections WHERE key = ?',
    addressKey(address)
  );
}

export function forgetAllCorrections(): Promise<void> {
  return write('DELETE FROM address_corrections');
}
