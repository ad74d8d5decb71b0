import { LRUCache } from 'lru-cache';

/** Remembers a function's latest `limit` results. */
export function remembered<
  Key extends NonNullable<unknown>,
  Value extends NonNullable<unknown>,
>(limit: number, compute: (key: Key) => Value): (key: Key) => Value {
  // Unlike `max`, `maxSize` sets no room aside, and some of these last for one query.
  const known = new LRUCache<Key, Value>({
    maxSize: limit,
    sizeCalculation: () => 1,
    memoMethod: (key) => compute(key),
  });
  return (key) => known.memo(key);
}
