/** Osmium and Osmosis fill each block with this many elements, but for the last. */
const FULL_BLOCK = 8000;
/** Other writers choose some multiple of this. */
const ROUND_COUNT = 1000;
const MOST_SAMPLED = 20_000;
/** In a whole extract, next to no node is without both tags and a way. */
const FEWEST_TELLING = 100;

/** A .osm.pbf has no end mark, so a file cut between two blocks shows only in what it lacks. */
export class TruncationCheck {
  private readonly unusedNodes = new Set<number>();
  private sampleStep = 1;
  private nodes = 0;
  private ways = 0;
  private relations = 0;

  addNode(id: number): void {
    this.nodes += 1;
    if (this.nodes % this.sampleStep === 0) this.unusedNodes.add(id);
    if (this.unusedNodes.size < MOST_SAMPLED) return;
    this.sampleStep *= 2;
    [...this.unusedNodes].forEach((sampled, at) => {
      if (at % 2 === 0) this.unusedNodes.delete(sampled);
    });
  }

  markTagged(id: number): void {
    this.unusedNodes.delete(id);
  }

  addWay(refs: number[]): void {
    this.ways += 1;
    for (const ref of refs) this.unusedNodes.delete(ref);
  }

  addRelation(): void {
    this.relations += 1;
  }

  /** True of a cut just after the ways, but also of an extract that was filtered on purpose. */
  get lacksRelations(): boolean {
    return this.relations === 0 && this.ways > FULL_BLOCK;
  }

  /** What shows that the file's end is missing, if anything does. */
  evidence(): string | null {
    const { nodes, ways, relations } = this;
    const endsWithBlockOf = (size: number): boolean =>
      [relations || ways, nodes + ways + relations].some(
        (count) => count % size === 0
      );
    if (relations > 0)
      return endsWithBlockOf(FULL_BLOCK)
        ? 'its relations end with a full block'
        : null;
    if (!endsWithBlockOf(ROUND_COUNT)) return null;
    const unused = this.unusedNodes.size * this.sampleStep;
    return unused >= FEWEST_TELLING
      ? `it has no relations, and the ways of ${Math.round((100 * unused) / nodes)}% of its nodes are missing`
      : null;
  }
}
