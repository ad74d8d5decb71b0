import {
  type BuildInput,
  type LonLat,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
  readExtract,
  scanExtract,
} from '../../common';
import type { Point } from '../../generated';
import { SOURCE } from '../indexFormat';
import { housesBetween } from './interpolation';
import {
  type Address,
  addressOf,
  areaOf,
  isSettlement,
  isStreet,
  namesOf,
  NO_ADDRESS,
} from './mapTags';
import { placeNamesOf, prominenceOf } from './placeTags';
import type { ScratchWriter } from './ScratchWriter';
import { centreOf, radiusMetres, toPoint } from './shapes';

const FIRST_PASS_SHARE = 0.2;

function hasAddress(tags: OsmTags): boolean {
  return 'addr:housenumber' in tags || 'addr:conscriptionnumber' in tags;
}

function isStop(tags: OsmTags): boolean {
  return hasAddress(tags) || placeNamesOf(tags).length > 0;
}

function filledIn(own: Address, other: Address | null): Address {
  if (!other) return own;
  return {
    number: own.number,
    street: own.street || other.street,
    towns: own.towns.length > 0 ? own.towns : other.towns,
    state: own.state || other.state,
    postcode: own.postcode || other.postcode,
    country: own.country || other.country,
  };
}

function hasOutline({ tags }: OsmRelation): boolean {
  return (
    areaOf(tags) !== null ||
    (tags.type === 'multipolygon' && (isStop(tags) || isStreet(tags)))
  );
}

function outlineWays({ members }: OsmRelation): number[] {
  return members
    .filter(
      ({ type, role }) =>
        type === 'way' && ['outer', 'inner', ''].includes(role)
    )
    .map(({ ref }) => ref);
}

/** Relations come last in an extract, yet say which nodes and ways matter. */
function noteMembers(scratch: ScratchWriter, relation: OsmRelation): void {
  const { tags, members } = relation;
  if (hasOutline(relation))
    for (const ref of outlineWays(relation)) scratch.setMemberWay(ref, []);
  if (
    (tags.type !== 'associatedStreet' && tags.type !== 'street') ||
    !tags.name
  )
    return;
  const address = { ...addressOf(tags), street: tags.name };
  for (const { type, ref, role } of members)
    if (role !== 'street') scratch.addStreetMember(type, ref, address);
}

function addStop(
  scratch: ScratchWriter,
  type: string,
  id: number,
  tags: OsmTags,
  { lat, lon }: Point,
  outline: LonLat[] = []
): Address {
  const names = placeNamesOf(tags);
  const own = addressOf(tags);
  const address = own.street
    ? own
    : filledIn(own, scratch.streetMember(type, id));
  scratch.addFeature({
    kind: 'address',
    lat,
    lon,
    names,
    place:
      names.length > 0
        ? {
            prominence: prominenceOf(tags),
            radiusM: radiusMetres({ lat, lon }, outline),
          }
        : undefined,
    address,
    source: SOURCE.mapped,
  });
  return address;
}

function addNamed(
  scratch: ScratchWriter,
  kind: 'street' | 'area',
  tags: OsmTags,
  { lat, lon }: Point
): void {
  scratch.addFeature({
    kind,
    lat,
    lon,
    names: namesOf(tags),
    address: NO_ADDRESS,
    source: SOURCE.mapped,
  });
}

function addInterpolated(
  scratch: ScratchWriter,
  { id, refs, tags }: OsmWay,
  points: LonLat[]
): void {
  if (points.length !== refs.length) return;
  const shared = filledIn(addressOf(tags), scratch.streetMember('way', id));
  const ends = refs.flatMap((ref, at) => {
    const address = scratch.numberedNode(ref);
    return address ? [{ at, address }] : [];
  });
  ends.slice(1).forEach((to, index) => {
    const from = ends[index];
    const address = filledIn(filledIn(from.address, to.address), shared);
    if (to.address.street && to.address.street !== address.street) return;
    const line = points.slice(from.at, to.at + 1);
    const add = (number: string, { lat, lon }: Point, source: number): void =>
      scratch.addFeature({
        kind: 'address',
        lat,
        lon,
        names: [],
        address: { ...address, number },
        source,
      });
    for (const house of housesBetween(
      from.address.number,
      to.address.number,
      tags['addr:interpolation'] ?? '',
      line
    ))
      add(house.number, house, SOURCE.interpolated);
    for (const end of [from, to])
      if (!end.address.street)
        add(end.address.number, toPoint(points[end.at]), SOURCE.mapped);
  });
}

function addOutlined(
  scratch: ScratchWriter,
  type: string,
  { id, tags }: OsmWay | OsmRelation,
  lines: LonLat[][]
): void {
  const outline = lines.flat();
  const centre = centreOf(outline);
  if (isStop(tags)) addStop(scratch, type, id, tags, centre, outline);
  const area = areaOf(tags);
  if (!area) return;
  scratch.addArea(area, lines);
  if (type === 'relation' && area.level > 6)
    addNamed(scratch, 'area', tags, centre);
}

function readWay(
  scratch: ScratchWriter,
  way: OsmWay,
  locate: () => LonLat[]
): void {
  const { id, tags } = way;
  const isMember = scratch.memberWay(id) !== null;
  const isLine = 'addr:interpolation' in tags;
  if (!isMember && !isLine && !tags.name && !isStop(tags)) return;
  const points = locate();
  if (points.length === 0) return;
  if (isMember) scratch.setMemberWay(id, points);
  if (isLine) addInterpolated(scratch, way, points);
  if (isStreet(tags))
    addNamed(scratch, 'street', tags, toPoint(points[points.length >> 1]));
  if (isStreet(tags) && tags.highway)
    scratch.addStreetPoints(namesOf(tags), points);
  addOutlined(scratch, 'way', way, [points]);
}

function readRelation(scratch: ScratchWriter, relation: OsmRelation): void {
  if (!hasOutline(relation)) return;
  const lines = outlineWays(relation)
    .map((ref) => scratch.memberWay(ref) ?? [])
    .filter((line) => line.length > 0);
  if (lines.length === 0) return;
  if (isStreet(relation.tags))
    addNamed(scratch, 'street', relation.tags, centreOf(lines.flat()));
  addOutlined(scratch, 'relation', relation, lines);
}

/** Streams the extract twice and leaves all that the index needs in the scratch tables. */
export async function collect(
  input: BuildInput,
  scratch: ScratchWriter
): Promise<void> {
  const { onProgress } = input;
  await scanExtract(
    { ...input, onProgress: (done) => onProgress(done * FIRST_PASS_SHARE) },
    { relation: (relation) => noteMembers(scratch, relation) }
  );
  await readExtract(
    {
      ...input,
      onProgress: (done) =>
        onProgress(FIRST_PASS_SHARE + done * (1 - FIRST_PASS_SHARE)),
    },
    {
      node(node) {
        const { id, tags } = node;
        if (isStop(tags)) {
          const address = addStop(scratch, 'node', id, tags, node);
          if (address.number) scratch.addNumberedNode(id, address);
        }
        if (tags.place === 'square') addNamed(scratch, 'street', tags, node);
        if (!isSettlement(tags)) return;
        scratch.addSettlement(node, tags.place ?? '', namesOf(tags));
        addNamed(scratch, 'area', tags, node);
      },
      way: (way, points) => readWay(scratch, way, points),
      relation: (relation) => readRelation(scratch, relation),
    }
  );
}
