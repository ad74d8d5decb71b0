import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
  writeExtract,
} from '../common';
import type { Point } from '../generated';
import {
  geocodingBuildStep,
  type GeocodingService,
  openGeocoding,
} from './index';

/** About 220 m, so that no two houses of a test pass for one. */
const SPACING = 0.002;
const WORLD = { south: -90, west: -180, north: 90, east: 180 };

export interface BuiltMap {
  dir: string;
  service: GeocodingService;
  /** The label of what the query locates without a question. */
  accepted(query: string): Promise<string | null>;
  remove(): Promise<void>;
}

export async function buildWorld(
  extractPath: string,
  outputDir: string
): Promise<GeocodingService> {
  await geocodingBuildStep.build({
    extractPath,
    outputDir,
    bounds: WORLD,
    onProgress: () => undefined,
    signal: new AbortController().signal,
  });
  return openGeocoding(outputDir);
}

/** Draws an extract for a test. */
export class TestMap {
  private readonly nodes: OsmNode[] = [];
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];
  private readonly labels = new Map<string, string>();

  node(lat: number, lon: number, tags: OsmTags = {}): number {
    return this.nodes.push({ id: this.nodes.length + 1, lat, lon, tags });
  }

  way(refs: number[], tags: OsmTags = {}): number {
    return this.ways.push({ id: this.ways.length + 1, refs, tags });
  }

  relation(members: OsmRelation['members'], tags: OsmTags): void {
    this.relations.push({ id: this.relations.length + 1, members, tags });
  }

  /** A boundary in two halves, as real ones come in pieces. */
  boundary([south, west, north, east]: number[], tags: OsmTags): void {
    const [a, b, c, d] = [
      this.node(south, west),
      this.node(south, east),
      this.node(north, east),
      this.node(north, west),
    ];
    const halves = [this.way([a, b, c]), this.way([a, d, c])];
    this.relation(
      halves.map((ref) => ({ type: 'way', ref, role: 'outer' })),
      { type: 'boundary', ...tags }
    );
  }

  /** Each house is `street|number`, and `labelAt` gives it back as `street|number|town`. */
  town(
    [lat, lon]: number[],
    town: string,
    postcode: string,
    houses: string[],
    streetKey = 'addr:street'
  ): void {
    houses.forEach((house, at) => {
      const [street, number] = house.split('|');
      const point = {
        lat: lat + (at % 5) * SPACING,
        lon: lon + Math.floor(at / 5) * 2 * SPACING,
      };
      const tags = {
        [streetKey]: street,
        'addr:housenumber': number,
        'addr:city': town || undefined,
        'addr:postcode': postcode || undefined,
      };
      this.labelled(`${house}|${town}`, point.lat, point.lon, tags);
    });
  }

  labelled(label: string, lat: number, lon: number, tags: OsmTags): number {
    this.labels.set(`${lat.toFixed(4)} ${lon.toFixed(4)}`, label);
    return this.node(lat, lon, tags);
  }

  /** The label of what stands at the point, or else its coordinates. */
  labelAt({ lat, lon }: Point): string {
    const key = `${lat.toFixed(4)} ${lon.toFixed(4)}`;
    return this.labels.get(key) ?? key;
  }

  async build(): Promise<BuiltMap> {
    const dir = await mkdtemp(join(tmpdir(), 'geocoding-'));
    const extractPath = join(dir, 'test.osm.pbf');
    await writeExtract(extractPath, {
      nodes: this.nodes,
      ways: this.ways,
      relations: this.relations,
    });
    const service = await buildWorld(extractPath, dir);
    return {
      dir,
      service,
      accepted: async (query) => {
        const [first, ...others] = await service.geocode({ query });
        return first?.exact && others.length === 0 ? this.labelAt(first) : null;
      },
      async remove() {
        service.close();
        await rm(dir, { recursive: true });
      },
    };
  }
}
