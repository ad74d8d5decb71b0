import type { Bounds } from '../generated';

export interface BuildInput {
  /** A sorted .osm.pbf that has been read through once without fault. */
  extractPath: string;
  /** The step's own folder, empty unless it resumes. It moves when the region is complete, so store no absolute path. */
  outputDir: string;
  /** The box around every node of the extract. */
  bounds: Bounds;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Fires on Ctrl-C, or when another step has failed. */
  signal: AbortSignal;
}

/** One module's part of a region. */
export interface BuildStep {
  /** Raise it when the output changes, and cached regions are built again. */
  version: number;
  /** The step can go on from what a stopped run left in `outputDir`, which is then kept. */
  resumes?: boolean;
  build: (input: BuildInput) => Promise<void>;
}
