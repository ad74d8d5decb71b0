import { mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import {
  decodeBlock,
  NodeStore,
  readBlobs,
  scanExtract,
  UNITS_PER_DEGREE,
  writeExtract,
  type Extract,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../../common';
import type { Point } from '../../generated';
import { RoadDensity } from '../graph/build/RoadDensity';
import { districtOf } from '../graph/build/Rulebook';
import { metresAlong, pointOf } from '../graph/geometry';
import {
  countsForDensity,
  drivesOnRight,
  PlainTagger,
  readNode,
  readWay,
  signsOfBothSides,
  streetNamesOf,
  withLength,
  type ResolvedVehicle,
  type Sign,
} from '../rules';
import { SEAL_ROAD, sealFor } from './seal';

class Normalizer {
  private readonly density = new RoadDensity();
  private readonly tagger: PlainTagger;
  private readonly signposts = new Map<number, Sign[]>();
  private readonly sides = new LRUCache<number, boolean, Point>({
    max: 100_000,
    memoMethod: (_district, _stale, { context }) => drivesOnRight(context),
  });
  private lastNode = 0;
  private lastWay = 0;

  constructor(
    private readonly extractPath: string,
    private readonly positions: NodeStore,
    private readonly osrmVehicle?: ResolvedVehicle
  ) {
    this.tagger = new PlainTagger(osrmVehicle);
  }

  /** A road's speed depends on the roads round it, so they are all measured first. */
  async measure(): Promise<void> {
    await scanExtract(
      { extractPath: this.extractPath },
      {
        position: (id, lat, lon) => {
          this.positions.add(id, lat, lon);
          this.lastNode = id;
        },
        way: ({ id, refs, tags }) => {
          const way = readWay(tags);
          const line = way ? this.positions.locate(refs) : [];
          if (way && line.length > 1 && countsForDensity(way))
            this.density.add(line);
          this.lastWay = id;
        },
      }
    );
  }

  async *parts(): AsyncGenerator<Extract> {
    const sealNodes = SEAL_ROAD.map((point, at) => ({
      id: this.lastNode + 1 + at,
      ...point,
      tags: {},
    }));
    const seal = {
      id: this.lastWay + 1,
      refs: sealNodes.map(({ id }) => id),
      tags: { highway: 'residential', name: sealFor(this.osrmVehicle) },
    };
    for await (const { type, data } of readBlobs(this.extractPath)) {
      if (type !== 'OSMData') continue;
      const part = {
        nodes: [] as OsmNode[],
        ways: [] as OsmWay[],
        relations: [] as OsmRelation[],
      };
      decodeBlock(data, {
        position: (id, lat, lon) =>
          part.nodes.push({
            id,
            lat: lat / UNITS_PER_DEGREE,
            lon: lon / UNITS_PER_DEGREE,
            tags: {},
          }),
        node: (node) =>
          (part.nodes[part.nodes.length - 1].tags = this.nodeTags(node)),
        way: (way) => part.ways.push({ ...way, tags: this.wayTags(way) }),
        relation: (relation) =>
          part.relations.push({
            ...relation,
            tags: this.tagger.relationTags(relation.tags),
          }),
      });
      if (part.nodes.at(-1)?.id === this.lastNode)
        part.nodes.push(...sealNodes);
      if (part.ways.at(-1)?.id === this.lastWay) part.ways.push(seal);
      yield part;
    }
  }

  private nodeTags({ id, tags }: OsmNode): OsmTags {
    const node = readNode(tags);
    if (!node) return {};
    const signs = signsOfBothSides(node);
    if (signs.length > 0 && !this.tagger.isClosed(signs))
      this.signposts.set(id, signs);
    return this.tagger.nodeTags(node);
  }

  /** A way that is no road keeps its shape, since it may be part of a border. */
  private wayTags({ refs, tags }: OsmWay): OsmTags {
    const way = readWay(tags);
    const line = way ? this.positions.locate(refs) : [];
    if (!way || line.length < 2) return {};
    const metres = metresAlong(line);
    return this.tagger.wayTags({
      way: withLength(way, metres),
      nodeSigns: refs.flatMap((id) => this.signposts.get(id) ?? []),
      names: streetNamesOf(tags),
      metres,
      urban: this.density.urbanShareOf(line),
      drivesOnRight: this.sides.memo(districtOf(line[0]), {
        context: pointOf(line[0]),
      }),
    });
  }
}

/** Writes an extract's roads with our rules and speeds in plain tags: for Valhalla, or for OSRM and one vehicle. */
export async function normalizeExtract(
  extractPath: string,
  outputPath: string,
  osrmVehicle?: ResolvedVehicle
): Promise<void> {
  const scratch = await mkdtemp(`${outputPath}-`);
  const positions = new NodeStore(scratch);
  try {
    const normalizer = new Normalizer(extractPath, positions, osrmVehicle);
    await normalizer.measure();
    const unfinished = join(scratch, 'extract');
    await writeExtract(unfinished, normalizer.parts());
    await rename(unfinished, outputPath);
  } finally {
    positions.close();
    await rm(scratch, { recursive: true });
  }
}
