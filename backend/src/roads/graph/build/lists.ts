/** A growing array of numbers, outside the garbage collector's heap. */
export class List<Items extends Int32Array | Uint16Array | Float64Array> {
  items: Items;
  length = 0;

  constructor(private readonly Type: new (length: number) => Items) {
    this.items = new Type(1024);
  }

  push(value: number): void {
    if (this.length === this.items.length) {
      const grown = new this.Type(this.length * 2);
      grown.set(this.items);
      this.items = grown;
    }
    this.items[this.length++] = value;
  }

  view(): Items {
    return this.items.subarray(0, this.length) as Items;
  }
}

export type IntList = List<Int32Array>;

export function intList(...values: number[]): IntList {
  const list = new List<Int32Array>(Int32Array);
  for (const value of values) list.push(value);
  return list;
}

export interface Groups {
  /** Group k is members[first[k]] up to members[first[k + 1]]. */
  first: Int32Array;
  members: Int32Array;
}

/** The positions of `keys`, grouped by key and ascending in each group. */
export function groupPositions(keys: Int32Array, keyCount: number): Groups {
  const first = new Int32Array(keyCount + 1);
  for (let at = 0; at < keys.length; at++) first[keys[at] + 1]++;
  for (let key = 0; key < keyCount; key++) first[key + 1] += first[key];
  const next = first.slice();
  const members = new Int32Array(keys.length);
  for (let at = 0; at < keys.length; at++) members[next[keys[at]]++] = at;
  return { first, members };
}

/** The positions of `keys`, by ascending key. */
export function sortPositions(keys: Int32Array): Int32Array {
  // As the halves of 64-bit numbers, which sort many times quicker than by a function.
  const pairs = new Int32Array(2 * keys.length);
  for (let at = 0; at < keys.length; at++) {
    pairs[2 * at] = at;
    pairs[2 * at + 1] = keys[at];
  }
  new BigInt64Array(pairs.buffer).sort();
  return keys.map((_, at) => pairs[2 * at]);
}
