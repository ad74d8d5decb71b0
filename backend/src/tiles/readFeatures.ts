import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  readExtract,
  scanExtract,
  type BuildInput,
  type LonLat,
  type OsmRelation,
  type OsmTags,
} from '../common';
import { isClosed, joinLines } from './joinLines';
import {
  classifyArea,
  classifyLine,
  classifyPlace,
  classifyHouseNumber,
  type FeatureClass,
  type MapFeature,
} from './mapFeature';

/** The share of the reading that the search for multipolygons takes. */
const FIRST_PASS = 0.25;

function areaClassOf({ tags }: OsmRelation): FeatureClass | undefined {
  return tags.type === 'multipolygon' ? classifyArea(tags) : undefined;
}

/** Each outer ring with the holes in it. A ring that the edge of the extract has cut open is left out. */
function polygonsOf(
  relation: OsmRelation,
  outlines: Map<number, Float64Array | null>
): LonLat[][][] {
  function rings(isInner: boolean): LonLat[][] {
    const lines = relation.members.flatMap(({ type, ref, role }) => {
      const flat =
        type === 'way' && (role === 'inner') === isInner && outlines.get(ref);
      return flat
        ? [
            Array.from({ length: flat.length / 2 }, (_, i): LonLat => [
              flat[2 * i],
              flat[2 * i + 1],
            ]),
          ]
        : [];
    });
    return joinLines(lines).filter(isClosed);
  }
  const holes = rings(true);
  return rings(false).map((outer) => [
    outer,
    ...holes.filter(([corner]) =>
      booleanPointInPolygon(corner, { type: 'Polygon', coordinates: [outer] })
    ),
  ]);
}

function middleOf(outline: LonLat[]): LonLat {
  return [0, 1].map((axis) => {
    const values = outline.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  }) as LonLat;
}

/** Reads everything that the map draws. Only the outlines of multipolygons stay in memory meanwhile. */
export async function readFeatures(
  input: BuildInput,
  add: (feature: MapFeature) => void
): Promise<void> {
  const outlines = new Map<number, Float64Array | null>();
  await scanExtract(
    { ...input, onProgress: (done) => input.onProgress(done * FIRST_PASS) },
    {
      relation(relation) {
        if (!areaClassOf(relation)) return;
        for (const { type, ref } of relation.members)
          if (type === 'way') outlines.set(ref, null);
      },
    }
  );
  function addNumber(tags: OsmTags, outline: LonLat[]): void {
    const number = classifyHouseNumber(tags);
    if (number) add({ ...number, parts: [[middleOf(outline)]] });
  }
  await readExtract(
    {
      ...input,
      onProgress: (done) =>
        input.onProgress(FIRST_PASS + done * (1 - FIRST_PASS)),
    },
    {
      node({ lat, lon, tags }) {
        addNumber(tags, [[lon, lat]]);
        const place = classifyPlace(tags);
        if (place)
          add({ ...place, name: tags.name ?? '', parts: [[[lon, lat]]] });
      },
      way({ id, tags }, locate) {
        const [line, area, isOutline] = [
          classifyLine(tags),
          classifyArea(tags),
          outlines.has(id),
        ];
        const points =
          line || area || isOutline || classifyHouseNumber(tags)
            ? locate()
            : [];
        if (points.length < 2) return;
        if (isOutline) outlines.set(id, Float64Array.from(points.flat()));
        if (line)
          add({ ...line, name: tags.name ?? tags.ref ?? '', parts: [points] });
        if (!isClosed(points)) return;
        addNumber(tags, points);
        if (area) add({ ...area, name: '', parts: [points] });
      },
      relation(relation) {
        const area = areaClassOf(relation);
        if (!area) return;
        for (const parts of polygonsOf(relation, outlines)) {
          add({ ...area, name: '', parts });
          addNumber(relation.tags, parts[0]);
        }
      },
    }
  );
}
