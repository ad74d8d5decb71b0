import Pbf from 'pbf';
import {
  MEMBER_TYPES,
  UNITS_PER_DEGREE,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './elements';

const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;

/** A kind of element without a callback is skipped undecoded. */
export interface BlockVisitor {
  /** Every node, in units of 1e-7 degrees. */
  position?: (id: number, lat: number, lon: number) => void;
  /** Only nodes that have tags. */
  node?: (node: OsmNode) => void;
  way?: (way: OsmWay) => void;
  relation?: (relation: OsmRelation) => void;
}

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

interface TaggedFields {
  id: number;
  keys: number[];
  values: number[];
}

function readDeltas(pbf: Pbf, into: number[]): void {
  const first = Math.max(1, into.length);
  pbf.readPackedSVarint(into);
  for (let i = first; i < into.length; i++) into[i] += into[i - 1];
}

function readTaggedField(field: number, element: TaggedFields, pbf: Pbf): void {
  if (field === 1) element.id = pbf.readVarint(true);
  else if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
}

function tagsOf({ keys, values }: TaggedFields, { strings }: Block): OsmTags {
  const tags: OsmTags = {};
  for (let i = 0; i < keys.length; i++)
    tags[strings[keys[i]]] = strings[values[i]];
  return tags;
}

function visitNode(
  block: Block,
  visitor: BlockVisitor,
  id: number,
  storedLat: number,
  storedLon: number,
  tags: OsmTags | undefined
): void {
  const lat = Math.round(
    (block.latOffset + block.granularity * storedLat) / NANODEGREES_PER_UNIT
  );
  const lon = Math.round(
    (block.lonOffset + block.granularity * storedLon) / NANODEGREES_PER_UNIT
  );
  visitor.position?.(id, lat, lon);
  if (tags)
    visitor.node?.({
      id,
      lat: lat / UNITS_PER_DEGREE,
      lon: lon / UNITS_PER_DEGREE,
      tags,
    });
}

function decodeNode(pbf: Pbf, block: Block, visitor: BlockVisitor): void {
  const node = pbf.readMessage(
    (field, found) => {
      if (field === 1) found.id = pbf.readSVarint();
      else if (field === 8) found.lat = pbf.readSVarint();
      else if (field === 9) found.lon = pbf.readSVarint();
      else readTaggedField(field, found, pbf);
    },
    { id: 0, keys: [], values: [], lat: 0, lon: 0 }
  );
  const tags = node.keys.length > 0 ? tagsOf(node, block) : undefined;
  visitNode(block, visitor, node.id, node.lat, node.lon, tags);
}

function decodeDenseNodes(pbf: Pbf, block: Block, visitor: BlockVisitor): void {
  const ids: number[] = [];
  const lats: number[] = [];
  const lons: number[] = [];
  // Key, value, key, value…, with a 0 after each node's pairs.
  const pairs: number[] = [];
  pbf.readMessage((field) => {
    if (field === 1) readDeltas(pbf, ids);
    else if (field === 8) readDeltas(pbf, lats);
    else if (field === 9) readDeltas(pbf, lons);
    else if (field === 10 && visitor.node) pbf.readPackedVarint(pairs);
  }, null);
  for (let i = 0, pair = 0; i < ids.length; i++, pair++) {
    let tags: OsmTags | undefined;
    for (; pair < pairs.length && pairs[pair] !== 0; pair += 2) {
      (tags ??= {})[block.strings[pairs[pair]]] =
        block.strings[pairs[pair + 1]];
    }
    visitNode(block, visitor, ids[i], lats[i], lons[i], tags);
  }
}

function decodeWay(pbf: Pbf, block: Block): OsmWay {
  const refs: number[] = [];
  const way = pbf.readMessage<TaggedFields>(
    (field, found) =>
      field === 8 ? readDeltas(pbf, refs) : readTaggedField(field, found, pbf),
    { id: 0, keys: [], values: [] }
  );
  return { id: way.id, refs, tags: tagsOf(way, block) };
}

function decodeRelation(pbf: Pbf, block: Block): OsmRelation {
  const roles: number[] = [];
  const refs: number[] = [];
  const types: number[] = [];
  const relation = pbf.readMessage<TaggedFields>(
    (field, found) => {
      if (field === 8) pbf.readPackedVarint(roles);
      else if (field === 9) readDeltas(pbf, refs);
      else if (field === 10) pbf.readPackedVarint(types);
      else readTaggedField(field, found, pbf);
    },
    { id: 0, keys: [], values: [] }
  );
  const members = refs.map((ref, i) => ({
    type: MEMBER_TYPES[types[i]],
    ref,
    role: block.strings[roles[i]],
  }));
  return { id: relation.id, members, tags: tagsOf(relation, block) };
}

function readBlockField(field: number, block: Block, pbf: Pbf): void {
  if (field === 1)
    pbf.readMessage(() => block.strings.push(pbf.readString()), null);
  else if (field === 2) block.groups.push(pbf.readBytes());
  else if (field === 17) block.granularity = pbf.readVarint();
  else if (field === 19) block.latOffset = pbf.readVarint(true);
  else if (field === 20) block.lonOffset = pbf.readVarint(true);
}

/** Decodes one PrimitiveBlock. Field numbers are those of the format's osmformat.proto. */
export function decodeBlock(data: Uint8Array, visitor: BlockVisitor): void {
  const block = new Pbf(data).readFields<Block>(readBlockField, {
    strings: [],
    groups: [],
    granularity: NANODEGREES_PER_UNIT,
    latOffset: 0,
    lonOffset: 0,
  });
  const wantsNodes = visitor.position ?? visitor.node;
  for (const group of block.groups) {
    new Pbf(group).readFields((field, _, pbf) => {
      if (field === 1 && wantsNodes) decodeNode(pbf, block, visitor);
      else if (field === 2 && wantsNodes) decodeDenseNodes(pbf, block, visitor);
      else if (field === 3) visitor.way?.(decodeWay(pbf, block));
      else if (field === 4) visitor.relation?.(decodeRelation(pbf, block));
    }, null);
  }
}
