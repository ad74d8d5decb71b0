/** Gives `record` itself when nothing differs, which is how storage knows what not to save. */
export function patched<T extends object>(record: T, changes: Partial<T>): T {
  let result = record;
  for (const field in changes) {
    const value = changes[field];
    const old = record[field];
    if (value === undefined || value === old) continue;
    if (
      typeof value === 'object' &&
      JSON.stringify(value) === JSON.stringify(old)
    )
      continue;
    if (result === record) result = { ...record };
    result[field] = value as T[typeof field];
  }
  return result;
}

export function sumOf<Item>(
  items: readonly Item[],
  value: (item: Item) => number
): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}

/** The lower of the two middle values, where there are two. */
export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, chunk) =>
    items.slice(chunk * size, (chunk + 1) * size)
  );
}
