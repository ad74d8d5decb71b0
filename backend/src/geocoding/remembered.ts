/** Remembers a function's results, and starts afresh at `limit` so that memory stays bounded. */
export function remembered<Key, Value>(
  limit: number,
  compute: (key: Key) => Value
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= limit) known.clear();
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}
