import { formatCount } from '@route-optimizer/core/model';
import type { Receipt } from './receive';

const OUTCOMES: Record<Receipt['outcome'], string> = {
  added: 'added',
  updated: 'updated',
  kept: 'already here, the same or newer',
  forked: 'changed both here and in the file, so both copies are kept',
};

/** `12 routes added. 1 route updated.` */
export function describeReceipts(receipts: readonly Receipt[]): string {
  const sentences = Object.entries(OUTCOMES).flatMap(([kind, words]) => {
    const count = receipts.filter(({ outcome }) => outcome === kind).length;
    return count > 0 ? `${formatCount(count, 'route')} ${words}.` : [];
  });
  return sentences.join(' ') || 'The backup holds no routes.';
}
