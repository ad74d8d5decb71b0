/** A number from 0 up to, but not including, 1. */
export type Random = () => number;

/** Marsaglia's xorshift: among the cheapest generators for an interpreter. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed ^ 0x2545f491, 0x9e3779b1) || 1;
  return function random(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 4294967296;
  };
}

export function pick<Item>(items: readonly Item[], random: Random): Item {
  return items[(random() * items.length) | 0];
}

export function shuffle<Item>(items: Item[], random: Random): void {
  for (let last = items.length - 1; last > 0; last--) {
    const other = (random() * (last + 1)) | 0;
    const item = items[other];
    items[other] = items[last];
    items[last] = item;
  }
}

/** By node, a random whole number. Two sets of nodes with the same sum of keys are the same set. */
export const NODE_KEYS: readonly number[] = drawKeys(256);

function drawKeys(count: number): number[] {
  const random = createRandom(0);
  const half = (): number => Math.floor(random() * 2 ** 22);
  return Array.from({ length: count }, () => half() * 2 ** 22 + half());
}
