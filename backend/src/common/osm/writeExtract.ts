import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import {
  MEMBER_TYPES,
  UNITS_PER_DEGREE,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './elements';

const ELEMENTS_PER_BLOCK = 8000;

export interface Extract {
  nodes: Iterable<OsmNode>;
  ways: Iterable<OsmWay>;
  relations?: Iterable<OsmRelation>;
}

type Intern = (text: string) => number;

function encode(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, i) => value - (values[i - 1] ?? 0));
}

function tagIndexes(
  tags: OsmTags,
  intern: Intern
): [key: number, value: number][] {
  return Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [[intern(key), intern(value)]]
  );
}

function writeIdAndTags(
  pbf: Pbf,
  { id, tags }: OsmWay | OsmRelation,
  intern: Intern
): void {
  const pairs = tagIndexes(tags, intern);
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(
    2,
    pairs.map(([key]) => key)
  );
  pbf.writePackedVarint(
    3,
    pairs.map(([, value]) => value)
  );
}

function writeNodes(pbf: Pbf, nodes: OsmNode[], intern: Intern): void {
  pbf.writeMessage(
    2,
    () => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(
        8,
        deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)))
      );
      pbf.writePackedSVarint(
        9,
        deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE)))
      );
      pbf.writePackedVarint(
        10,
        nodes.flatMap(({ tags }) => [...tagIndexes(tags, intern).flat(), 0])
      );
    },
    null
  );
}

function writeWays(pbf: Pbf, ways: OsmWay[], intern: Intern): void {
  for (const way of ways) {
    pbf.writeMessage(
      3,
      () => {
        writeIdAndTags(pbf, way, intern);
        pbf.writePackedSVarint(8, deltas(way.refs));
      },
      null
    );
  }
}

function writeRelations(
  pbf: Pbf,
  relations: OsmRelation[],
  intern: Intern
): void {
  for (const relation of relations) {
    const { members } = relation;
    pbf.writeMessage(
      4,
      () => {
        writeIdAndTags(pbf, relation, intern);
        pbf.writePackedVarint(
          8,
          members.map(({ role }) => intern(role))
        );
        pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
        pbf.writePackedVarint(
          10,
          members.map(({ type }) => MEMBER_TYPES.indexOf(type))
        );
      },
      null
    );
  }
}

function frame(type: string, data: Uint8Array): Buffer {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* dataBlobs<Element>(
  elements: Iterable<Element>,
  writeGroup: (pbf: Pbf, batch: Element[], intern: Intern) => void
): Generator<Buffer> {
  function blobOf(batch: Element[]): Buffer {
    const strings = new Map([['', 0]]);
    function intern(text: string): number {
      if (!strings.has(text)) strings.set(text, strings.size);
      return strings.get(text)!;
    }
    const group = encode((pbf) => writeGroup(pbf, batch, intern));
    const block = encode((pbf) => {
      pbf.writeMessage(
        1,
        () => strings.forEach((_, text) => pbf.writeStringField(1, text)),
        null
      );
      pbf.writeBytesField(2, group);
    });
    return frame('OSMData', block);
  }

  const batch: Element[] = [];
  for (const element of elements) {
    if (batch.push(element) === ELEMENTS_PER_BLOCK)
      yield blobOf(batch.splice(0));
  }
  if (batch.length > 0) yield blobOf(batch);
}

type Parts = Iterable<Extract> | AsyncIterable<Extract>;

async function* blobs(parts: Parts): AsyncGenerator<Buffer> {
  const header = encode((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield frame('OSMHeader', header);
  for await (const { nodes, ways, relations = [] } of parts) {
    yield* dataBlobs(nodes, writeNodes);
    yield* dataBlobs(ways, writeWays);
    yield* dataBlobs(relations, writeRelations);
  }
}

/** Streams a .osm.pbf to disk, whole or in parts. Each kind of element must come in rising order of id. */
export async function writeExtract(
  path: string,
  extract: Extract | Parts
): Promise<void> {
  await writeFile(path, blobs('nodes' in extract ? [extract] : extract));
}
