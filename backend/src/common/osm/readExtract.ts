import type { BuildInput } from '../buildStep';
import { decodeBlock, type BlockVisitor } from './decodeBlock';
import type { LonLat, OsmWay } from './elements';
import { NodeStore } from './NodeStore';
import { readBlobs } from './readBlobs';

export interface ExtractVisitor extends Pick<
  BlockVisitor,
  'node' | 'relation'
> {
  /** `points()` looks the way's nodes up, so call it only for ways that you keep. */
  way?: (way: OsmWay, points: () => LonLat[]) => void;
}

type ScanInput = Pick<BuildInput, 'extractPath'> &
  Partial<Pick<BuildInput, 'onProgress' | 'signal'>>;

/** One pass over an extract, without the positions of ways. */
export async function scanExtract(
  input: ScanInput,
  visitor: BlockVisitor
): Promise<void> {
  for await (const blob of readBlobs(input.extractPath)) {
    input.signal?.throwIfAborted();
    if (blob.type === 'OSMData') decodeBlock(blob.data, visitor);
    input.onProgress?.(blob.end / blob.fileSize);
  }
}

/**
 * One pass over a sorted extract in bounded memory: tagged nodes, then ways, then relations.
 * Node positions that do not fit in memory go to a scratch file in `outputDir`.
 */
export async function readExtract(
  input: ScanInput & Pick<BuildInput, 'outputDir'>,
  { way: visitWay, ...visitor }: ExtractVisitor
): Promise<void> {
  if (!visitWay) return scanExtract(input, visitor);
  const nodes = new NodeStore(input.outputDir);
  try {
    await scanExtract(input, {
      ...visitor,
      position: (id, lat, lon) => nodes.add(id, lat, lon),
      way: (way) => visitWay(way, () => nodes.locate(way.refs)),
    });
  } finally {
    nodes.close();
  }
}
