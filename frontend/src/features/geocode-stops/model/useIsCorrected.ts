import { addressKey } from '@route-optimizer/core/addressing';
import { useQuery } from '@tanstack/react-query';
import { correctionsQuery } from '../api/corrections';

export function useIsCorrected(address: string): boolean {
  return useQuery(correctionsQuery).data?.has(addressKey(address)) ?? false;
}
