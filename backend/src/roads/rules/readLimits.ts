import type { OsmTags } from '../../common';
import type { Condition } from './clauses';
import { readClauses, type Direction } from './readClauses';
import { accessReading, signOf } from './readSigns';
import type { Sign } from './signs';
import { readSize } from './units';
import type { Measure } from './vehicle';

const SIZE_KEYS: Record<string, Measure> = {
  maxheight: 'height',
  'maxheight:physical': 'height',
  'maxheight:legal': 'height',
  'maxheight:lanes': 'height',
  maxwidth: 'width',
  'maxwidth:physical': 'width',
  'maxwidth:lanes': 'width',
  maxlength: 'length',
  maxweight: 'weight',
  'maxweight:lanes': 'weight',
  maxweightrating: 'weight',
  maxgcweight: 'weight',
  maxgcweightrating: 'weight',
  maxaxleload: 'axleLoad',
  maxaxles: 'axles',
};
const NO_LIMIT = /^(no|none|default|unlimited)$/;
const NO_SIGN = /^(0|no_sign|no_indications|unsigned|unposted|unknown|fixme)$/;
/** Most bars over a road are there to stop whatever is taller than a car. */
const USUAL_HEIGHT_BAR_M = 2;
/** A road of this width has room for every vehicle that needs no escort. */
const FULL_LANE_M = 3;

/** For a limit that may bar a vehicle, though the map or the profile cannot tell. */
function doubt(kind: Measure, condition: Condition): Sign[] {
  return signOf(kind, [{ ...condition, value: 'last-resort' }]);
}

function sizeSign(tags: OsmTags, key: string, direction: Direction): Sign[] {
  const reading = accessReading((text) => {
    if (text.split('|').some((lane) => !lane || NO_LIMIT.test(lane)))
      return 'open';
    if (NO_SIGN.test(text)) return undefined;
    return readSize(text, SIZE_KEYS[key]) ?? 'last-resort';
  });
  const clauses = [
    ...['destination', 'delivery']
      .flatMap((purpose) =>
        readClauses(tags, `${key}:${purpose}`, direction, reading)
      )
      .map((clause) => ({ ...clause, forStops: true as const })),
    ...readClauses(tags, key, direction, reading),
  ].map((clause) =>
    // A limit without a figure, such as `below_default`, is taken to be for lorries.
    clause.value === 'last-resort'
      ? { ...clause, vehicles: 'hgv' as const }
      : clause
  );
  // "Except deliveries" is often mapped without the class of the limit that it lifts.
  return signOf(SIZE_KEYS[key], [
    ...clauses.filter(({ forStops }) => forStops),
    ...clauses.filter(({ forStops }) => !forStops),
  ]);
}

export function sizeSigns(tags: OsmTags, direction: Direction): Sign[] {
  const [emptyT, bogieT] = [
    tags.maxunladenweight ?? tags.maxemptyweight,
    tags.maxbogieweight,
  ].map((text = '') => readSize(text, 'weight'));
  return [
    ...Object.keys(SIZE_KEYS).flatMap((key) => sizeSign(tags, key, direction)),
    ...(emptyT ? doubt('weight', { sizes: [['weight', '>', emptyT]] }) : []),
    ...(bogieT
      ? doubt('axleLoad', {
          sizes: [
            ['axles', '>', 2],
            ['axleLoad', '>', bogieT / 2],
          ],
        })
      : []),
  ];
}

/** A mapped width is often a guess, and leaves the verges out. */
export function narrowSign({ width = '' }: OsmTags): Sign[] {
  const metres = readSize(width, 'width') ?? Infinity;
  return metres < FULL_LANE_M
    ? doubt('width', { sizes: [['width', '>', metres]] })
    : [];
}

/** For a bar over the road that has no `maxheight`. */
export function heightBarSign({ height = '' }: OsmTags): Sign[] {
  const metres = readSize(height, 'height');
  return metres
    ? signOf('height', [{ value: metres }])
    : doubt('height', { sizes: [['height', '>', USUAL_HEIGHT_BAR_M]] });
}
