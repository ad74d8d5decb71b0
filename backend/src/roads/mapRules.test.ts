import { afterAll, describe, expect, it } from 'vitest';
import { MapDrawing, offsetBy } from '../demo';
import type { Vehicle } from '../generated';
import { tagsOf } from './testing/tagsOf';
import { ENGINES, TestEngines } from './testing/testEngines';
import { drive } from './testing/testRoads';

const VEHICLES = {
  car: { type: 'car', avoidTolls: true },
  van: { type: 'van' },
  tanker: {
    type: 'truck',
    lengthM: 16.5,
    weightT: 40,
    tunnelCode: 'D',
    avoidTolls: true,
  },
} satisfies Record<string, Vehicle>;
const TUESDAY_NOON = '2027-03-02T12:00:00+01:00';

/** The tags of a way or of a node on it, and who passes. */
const SIGNS = [
  ['way', 'surface=asphalt', 'car van tanker'],
  ['way', 'maxheight:physical=8 ft 2 in', 'car'],
  ['way', 'maxweightrating:hgv=7,5 t', 'car van'],
  ['way', 'maxweight=30 st', 'car van'],
  ['way', "maxlength:forward=40'", 'car van'],
  ['way', 'maxaxles=4', 'car van'],
  ['way', 'hgv_articulated=no', 'car van'],
  ['way', 'motor_vehicle=delivery', ''],
  ['way', 'access=customers', ''],
  ['way', 'maxweight=3 & maxweight:conditional=none @ destination', 'car'],
  [
    'way',
    'access:conditional=no @ (Mo-Fr 07:00-19:00 AND weight>12)',
    'car van',
  ],
  ['way', 'hazmat:water=no', 'car van'],
  ['way', 'tunnel=yes & hazmat:adr_tunnel_cat=E', 'car van'],
  ['way', 'toll=yes', 'van'],
  ['node', 'barrier=toll_booth', 'van'],
  ['node', 'barrier=cattle_grid', 'car van tanker'],
  ['node', 'barrier=swing_gate & access=private', ''],
  ['node', 'barrier=lift_gate & locked=yes', ''],
  ['node', 'barrier=planter', ''],
  ['node', 'barrier=height_restrictor', 'car'],
  ['node', 'maxwidth:physical=190 cm', 'car'],
  ['node', 'maxaxleload:hgv=8000 kg', 'car van'],
];
/** Signs that a remote engine is stricter about: who passes along the way, against it, and along it on Easter Monday. */
const FINE_SIGNS = [
  ['way', 'vehicle=no & goods=yes', 'van', 'van', 'van'],
  ['node', 'maxheight:forward=2.4', 'car', 'car van tanker', 'car'],
  [
    'way',
    'maxweight:hgv:backward=12',
    'car van tanker',
    'car van',
    'car van tanker',
  ],
  ['way', 'toll:N3=yes', 'car van', 'car van', 'car van'],
  ['way', 'hazmat:C=no', 'car van tanker', 'car van tanker', 'car van tanker'],
  [
    'way',
    'hgv:conditional=no @ (Su,PH 00:00-22:00)',
    'car van tanker',
    'car van tanker',
    'car van',
  ],
  [
    'way',
    'oneway:conditional=-1 @ (Mo-Fr 10:00-14:00; PH off)',
    '',
    'car van tanker',
    'car van tanker',
  ],
  [
    'node',
    'barrier=gate & opening_hours=Tu-Fr 06:00-18:00',
    'car van tanker',
    'car van tanker',
    '',
  ],
];
const FERRIES = ['1:10', '01:10:00', 'PT1H10M', '70 min'];

const map = new MapDrawing();
let networks = 0;

/** Two ends 900 m apart. The middle of the road between them has the tags, and the way round is 8 km. */
function drawNetwork(on: string, text: string) {
  const origin = offsetBy({ lat: 50.5, lon: 9 }, 0, 6000 * networks++);
  const at = (east: number, north = 0) => offsetBy(origin, east, north);
  const tags = tagsOf(text);
  const road = { highway: 'tertiary' };
  const [west, east] = [map.node(at(300)), map.node(at(900))];
  map.way([at(0), west], road);
  map.way([east, at(1200)], road);
  if (on === 'ferry') map.way([west, at(8000, 2000), east], tags);
  else {
    const middle = map.node(at(600), on === 'node' ? tags : undefined);
    map.way([west, middle, east], { ...road, ...(on === 'way' && tags) });
    map.way([west, at(300, 3500), at(900, 3500), east], road);
  }
  return { from: at(150), to: at(1050) };
}

const ends = Object.fromEntries([
  ...[...SIGNS, ...FINE_SIGNS].map(([on, tags]) => [
    tags,
    drawNetwork(on, tags),
  ]),
  ...FERRIES.map((duration) => [
    duration,
    drawNetwork('ferry', `route=ferry & motorcar=yes & duration=${duration}`),
  ]),
]);
const engines = new TestEngines(map);
afterAll(() => engines.close());

describe.each(ENGINES)('%s', (engine) => {
  async function passing(trip: Parameters<typeof drive>[1], at = TUESDAY_NOON) {
    const names = [];
    for (const [name, vehicle] of Object.entries(VEHICLES)) {
      const roads = await engines.roads(engine, vehicle);
      if ((await drive(roads, trip, vehicle, at)).km < 1) names.push(name);
    }
    return names;
  }

  it.each(SIGNS)('lets past a %s with %s: "%s"', async (_, tags, expected) => {
    expect((await passing(ends[tags])).join(' ')).toBe(expected);
  });

  it.each(FINE_SIGNS)(
    'is never laxer than a %s with %s',
    async (_, tags, ...allowed) => {
      const { from, to } = ends[tags];
      const found = [
        await passing({ from, to }),
        await passing({ from: to, to: from }),
        await passing({ from, to }, '2027-03-29T12:00:00+02:00'),
      ];
      expect(allowed.map((names) => names.split(' ').filter(Boolean))).toEqual(
        engine === 'embedded'
          ? found
          : found.map((names) => expect.arrayContaining(names))
      );
    }
  );

  it.each(FERRIES)('boards and sails a ferry of %s', async (duration) => {
    const roads = await engines.roads(engine, VEHICLES.van);
    const { minutes } = await drive(
      roads,
      ends[duration],
      VEHICLES.van,
      '2027-03-02T03:00:00+01:00'
    );
    expect(minutes).toBeGreaterThan(82);
    expect(minutes).toBeLessThan(engine === 'embedded' ? 84 : 115);
  });
});
