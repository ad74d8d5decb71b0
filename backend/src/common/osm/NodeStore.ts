import { closeSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { UNITS_PER_DEGREE, type LonLat } from './elements';

const NODES_PER_PAGE = 256;
/** A 64-bit id and two 32-bit coordinates. */
const NODE_BYTES = 16;
const PAGE_BYTES = NODES_PER_PAGE * NODE_BYTES;
const DEFAULT_MEMORY_BYTES = 256 * 1024 * 1024;

/**
 * Node positions by id, in fixed memory: a ring of pages that spills to a file once it is full,
 * and then serves as that file's cache. Ids arrive in rising order, all before the first lookup.
 */
export class NodeStore {
  private readonly bytes: Uint8Array;
  private readonly ids: Float64Array;
  private readonly coordinates: Int32Array;
  private readonly pageInSlot: Int32Array;
  private readonly firstIdOfPage: number[] = [];
  private readonly spillPath: string;
  private spillFile: number | undefined;
  private spilledPages = 0;
  private count = 0;

  constructor(scratchDir: string, memoryBytes = DEFAULT_MEMORY_BYTES) {
    // The system commits this memory only as it is touched.
    const memory = new ArrayBuffer(memoryBytes);
    this.bytes = new Uint8Array(memory);
    this.ids = new Float64Array(memory);
    this.coordinates = new Int32Array(memory);
    this.pageInSlot = new Int32Array(memoryBytes / PAGE_BYTES);
    this.spillPath = join(scratchDir, 'spilled.nodes');
  }

  add(id: number, lat: number, lon: number): void {
    const cell = this.count % (this.pageInSlot.length * NODES_PER_PAGE);
    if (cell % NODES_PER_PAGE === 0) {
      if (cell === 0) this.spill();
      this.pageInSlot[cell / NODES_PER_PAGE] = this.firstIdOfPage.length;
      this.firstIdOfPage.push(id);
    }
    this.ids[2 * cell] = id;
    this.coordinates[4 * cell + 2] = lat;
    this.coordinates[4 * cell + 3] = lon;
    this.count++;
  }

  /** Leaves out nodes that the extract lacks, as happens at its border. */
  locate(ids: number[]): LonLat[] {
    const points: LonLat[] = [];
    for (const id of ids) {
      const cell = this.find(id);
      if (cell < 0) continue;
      points.push([
        this.coordinates[4 * cell + 3] / UNITS_PER_DEGREE,
        this.coordinates[4 * cell + 2] / UNITS_PER_DEGREE,
      ]);
    }
    return points;
  }

  close(): void {
    if (this.spillFile === undefined) return;
    closeSync(this.spillFile);
    rmSync(this.spillPath);
  }

  private find(id: number): number {
    if (this.count === 0) return -1;
    const page = this.pageOf(id);
    let low = this.load(page) * NODES_PER_PAGE;
    let high =
      low + Math.min(NODES_PER_PAGE, this.count - page * NODES_PER_PAGE) - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[2 * middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[2 * low] === id ? low : -1;
  }

  private pageOf(id: number): number {
    let low = 0;
    let high = this.firstIdOfPage.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >>> 1;
      if (this.firstIdOfPage[middle] <= id) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  private load(page: number): number {
    const slot = page % this.pageInSlot.length;
    if (this.spillFile !== undefined && this.pageInSlot[slot] !== page) {
      this.spill();
      readSync(
        this.spillFile,
        this.bytes,
        slot * PAGE_BYTES,
        PAGE_BYTES,
        page * PAGE_BYTES
      );
      this.pageInSlot[slot] = page;
    }
    return slot;
  }

  private spill(): void {
    const unwrittenPages = this.firstIdOfPage.length - this.spilledPages;
    if (unwrittenPages === 0) return;
    this.spillFile ??= openSync(this.spillPath, 'w+');
    writeFileSync(
      this.spillFile,
      this.bytes.subarray(0, unwrittenPages * PAGE_BYTES)
    );
    this.spilledPages += unwrittenPages;
  }
}
