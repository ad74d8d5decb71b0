/** A growing array of integers, outside the garbage collector's heap. */
export class IntList {
  items = new Int32Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.items.length) {
      const grown = new Int32Array(this.length * 2);
      grown.set(this.items);
      this.items = grown;
    }
    this.items[this.length++] = value;
  }

  view(): Int32Array {
    return this.items.subarray(0, this.length);
  }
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
