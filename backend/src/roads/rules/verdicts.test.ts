import { resolveLimits } from '@route-optimizer/core/model';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bestWayVerdict,
  hoursOf,
  inForceAt,
  readNode,
  readTurnRestriction,
  readWay,
  turnVerdict,
  wayVerdict,
} from '.';
import { tagsOf } from '../testing/tagsOf';

const [CAR, VAN, TRUCK] = (['car', 'van', 'truck'] as const).map((type) =>
  resolveLimits({ type })
);
const FRANKFURT = { lat: 50.11, lon: 8.68 };
/** A Tuesday. */
const NOON = '03-02T12:00';
const MARK = { open: '+', 'last-resort': '?', barred: '-' };

function at(clock: string) {
  return inForceAt(FRANKFURT, Date.parse(`2027-${clock}+01:00`));
}

/** Through JSON, as an engine stores it. */
function road(tags: string) {
  return JSON.parse(
    JSON.stringify(readWay({ highway: 'tertiary', ...tagsOf(tags) }))
  );
}

/** A mark for each vehicle: + is open, ? a last resort and - barred. */
function marks(
  tags: string,
  { clock = NOON, forward = true, vehicles = [CAR, VAN, TRUCK] } = {}
) {
  const way = road(tags);
  return vehicles
    .map((vehicle) =>
      way ? MARK[wayVerdict(way, forward, vehicle, at(clock)).access] : '-'
    )
    .join('');
}

describe('a way, for a car, a van and a truck', () => {
  it.each([
    ['access=no', '---'],
    ['access=private', '???'],
    ['access=Nur für Anwohner', '???'],
    ['access=no & motor_vehicle=yes', '+++'],
    ['access=no & motorcar=yes', '++-'],
    ['access=yes & vehicle=agricultural', '---'],
    ['vehicle=agricultural; destination', '???'],
    ['access:motor_vehicle=destination', '???'],
    ['motorcar=no', '---'],
    ['motorcar=no & hgv=yes', '--+'],
    ['goods=no', '+--'],
    ['motor_vehicle=no & goods=yes', '-+-'],
    ['hgv=no', '++-'],
    ['hgv=delivery', '++?'],
    ['access:N3=destination', '++?'],
    ['access:lanes=yes|no', '+++'],
    ['access:lanes=no|psv', '---'],
    ['hgv:lanes=no|', '+++'],
    ['hgv:lanes=no|yes & access=private', '???'],
    ['highway=residential & width=2.2', '++?'],
    ['ice_road=yes', '???'],
    ['route=ferry', '???'],
    ['route=ferry & vehicle=yes', '+++'],
    ['maxweight=3 1/2', '++?'],
    ['maxheight=no_sign', '+++'],
    ['maxheight:lanes=|3.2', '+++'],
    ['maxunladenweight=5', '++?'],
    ['highway=track', '???'],
    ['highway=footway & access=yes', '---'],
    ['highway=path & motor_vehicle=destination', '???'],
    ['highway=pedestrian', '---'],
    ['highway=pedestrian & access=delivery', '???'],
    ['highway=service & service=emergency_access', '---'],
    ['highway=construction', '---'],
    ['smoothness=impassable', '---'],
    ['route=ferry & foot=yes', '---'],
    ['route=ferry & motorcar=yes & hgv=no', '++-'],
    ['maxheight=2.6', '++-'],
    ['maxheight=default & maxheight:physical=2.5', '+--'],
    ['maxheight=below_default', '++?'],
    ['maxwidth=2', '++-'],
    ['maxlength=10', '+++'],
    ['maxweight:hgv=2.8', '+--'],
    ['maxweightrating:hgv=7.5', '++-'],
    ['maxweight:hgv_articulated=7.5', '+++'],
    ['maxweight=7.5 & maxweight:hgv=none', '+++'],
    ['maxweight:bus=1', '+++'],
    ['maxaxleload=2', '+--'],
    ['maxweight=3 & maxweight:conditional=none @ destination', '+??'],
    ['maxweight:hgv=7.5 & maxweight:conditional=none @ (delivery)', '++?'],
    ['maxweight=7.5 & maxweight:destination=none', '++?'],
    [
      'maxheight=3 & maxweight=3 & maxweight:conditional=none @ delivery',
      '+?-',
    ],
    ['access:conditional=no @ (weight > 3.5)', '++-'],
    ['hgv:conditional=destination @ (length>=5)', '+??'],
    ['hgv=no & hgv:conditional=yes @ (weight<20)', '+++'],
    ['maxweight:conditional=15 st @ (axles=2); 25 st @ (axles=3)', '++-'],
    ['access:conditional=no @ snow', '+++'],
    ['access:conditional=no @ 15.03. bis 15.09. Betretungsverbot', '???'],
    ['access=no & access:conditional=yes @ "when the flag is down"', '---'],
  ])('%s is %s', (tags, expected) => {
    expect(marks(tags)).toBe(expected);
  });

  it.each([
    ['oneway=yes', '+++', '---'],
    ['oneway=-1', '---', '+++'],
    ['junction=roundabout', '+++', '---'],
    ['highway=motorway', '+++', '---'],
    ['highway=motorway & oneway=no', '+++', '+++'],
    ['oneway=reversible', '---', '---'],
    ['oneway:hgv=yes', '+++', '++-'],
    ['oneway=yes & oneway:bicycle=no', '+++', '---'],
    ['maxweight:backward:hgv=7.5', '+++', '++-'],
    ['vehicle:lanes:backward=no', '+++', '---'],
    ['hgv:backward=no', '+++', '++-'],
    ['hgv=no & hgv:forward=delivery', '++?', '++-'],
    ['maxheight:forward=3', '++-', '+++'],
  ])('%s is %s along it and %s against it', (tags, along, against) => {
    expect([marks(tags), marks(tags, { forward: false })]).toEqual([
      along,
      against,
    ]);
  });

  it.each([
    ['hgv:conditional=no @ (22:00-06:00)', '+++', '03-03T05:59', '++-'],
    [
      'vehicle:conditional=no @ 22:00-24:00; no @ 0:00-6:00',
      '+++',
      '03-02T23:00',
      '---',
    ],
    [
      'access:conditional=no @ (7:30-19:00 AND weight>7.5)',
      '++-',
      '03-02T19:00',
      '+++',
    ],
    [
      'access:conditional=no @ (Mo-Fr); destination @ (Tu)',
      '???',
      '03-03T12:00',
      '---',
    ],
    ['hgv=yes & access:conditional=no @ (Sa)', '+++', '03-06T12:00', '--+'],
    ['maxweight:conditional=3 @ (Sa,Su)', '+++', '03-07T12:00', '+--'],
    [
      'highway=pedestrian & vehicle:conditional=delivery @ (Mo-Fr 06:00-11:00;Sa 06:00-09:00)',
      '---',
      '03-06T08:00',
      '???',
    ],
    ['access:conditional=yes @ (06:00-20:00)', '+++', '03-02T21:00', '???'],
    [
      'oneway:conditional=-1 @ (Mo-Fr 07:00-09:00)',
      '+++',
      '03-02T08:00',
      '---',
    ],
    [
      'oneway=reversible & oneway:conditional=yes @ (05:00-13:00); -1 @ (14:00-23:00)',
      '+++',
      '03-02T13:30',
      '---',
    ],
    ['hgv:conditional=no @ (Su,PH 00:00-22:00)', '+++', '03-26T12:00', '++-'],
    [
      'access:conditional=no @ (Mo-Fr 07:00-18:00; PH off)',
      '---',
      '03-26T12:00',
      '+++',
    ],
    [
      'access:conditional=no @ (Mo-Fr 11:00-13:00; SH off)',
      '---',
      '03-06T12:00',
      '+++',
    ],
    ['access:conditional=no @ (sunset-sunrise)', '+++', '03-02T18:30', '---'],
    [
      'access:conditional=no @ ((sunset-02:00)-sunrise)',
      '+++',
      '03-02T16:30',
      '---',
    ],
    [
      'access:conditional=no @ (2027-02-25 - 2027-03-02)',
      '---',
      '03-03T00:00',
      '+++',
    ],
    ['access:conditional=no @ winter', '---', '07-01T12:00', '+++'],
    [
      'access:conditional=no @ (2027 Feb 25 - 2027 Mar 02)',
      '---',
      '03-03T00:00',
      '+++',
    ],
  ])(
    '%s is %s on a Tuesday noon, and at %s is %s',
    (tags, atNoon, clock, then) => {
      expect([marks(tags), marks(tags, { clock })]).toEqual([atNoon, then]);
      expect(hoursOf(road(tags))).not.toEqual([]);
    }
  );

  it.each([
    ['toll=yes', { avoidTolls: true }, '---'],
    ['toll:hgv=yes', { avoidTolls: true }, '++-'],
    ['toll:N3=yes & toll:N2=no', { avoidTolls: true }, '++-'],
    ['highway=motorway_link', { avoidMotorways: true }, '---'],
    ['route=ferry & motor_vehicle=yes', { avoidFerries: true }, '---'],
    ['trailer=no', { lengthM: 16.5 }, '++-'],
    ['hgv:conditional=no @ trailer', { lengthM: 16.5 }, '+--'],
    ['maxbogieweight=16', { axles: 3 }, '++?'],
    ['hazmat=no', { hazmat: true }, '---'],
    ['hazmat:water=destination', { hazmat: true }, '???'],
    ['hgv:conditional=no @ hazmat', { hazmat: true }, '++-'],
  ])('%s holds only with %o', (tags, wish, expected) => {
    const vehicles = [CAR, VAN, TRUCK].map((each) => ({ ...each, ...wish }));
    expect([marks(tags), marks(tags, { vehicles })]).toEqual(['+++', expected]);
  });
});

it.each([
  ['hazmat:adr_tunnel_cat=A', '+++++'],
  ['hazmat:adr_tunnel_cat=B', '--+++'],
  ['hazmat:tunnel_cat=D', '----+'],
  ['hazmat:C=no', '---++'],
  [
    'hazmat:adr_tunnel_cat=B & hazmat:adr_tunnel_cat:conditional=D @ (05:00-23:00)',
    '----+',
  ],
  ['hazmat:E:forward=no', '-----'],
  ['hazmat:E:conditional=no @ (22:00-05:00)', '+++++'],
])(
  'a tunnel with %s is %s for a load without a code, and for B to E',
  (tags, expected) => {
    const vehicles = ([null, 'B', 'C', 'D', 'E'] as const).map(
      (tunnelCode) => ({ ...TRUCK, hazmat: true, tunnelCode })
    );
    expect(marks(tags, { vehicles })).toBe(expected);
  }
);

it.each([
  ['barrier=gate', '+++'],
  ['barrier=gate & access=private', '???'],
  ['barrier=gate & access=yes & locked=yes', '---'],
  ['barrier=gate & locked:conditional=yes @ (11:00-13:00)', '---'],
  ['barrier=lift_gate & opening_hours=Sa 08:00-14:00', '---'],
  ['barrier=lift_gate & opening_hours=Mo-Fr 08:00-14:00', '+++'],
  ['barrier=bollard', '---'],
  ['barrier=bollard & access=permissive', '---'],
  ['barrier=bollard & motor_vehicle=yes', '+++'],
  ['barrier=bollard & bollard=rising', '???'],
  ['barrier=chain & access=private', '???'],
  ['barrier=sump_buster', '---'],
  ['barrier=log', '---'],
  ['barrier=cattle_grid', '+++'],
  ['barrier=kerb & kerb=raised', '---'],
  ['barrier=height_restrictor & maxheight=2.2', '+--'],
  ['barrier=height_restrictor', '+??'],
  ['barrier=height_restrictor & height=3', '++-'],
  ['barrier=gate & width=2.2', '++?'],
  ['barrier=bollard & access:conditional=delivery @ (06:00-13:00)', '???'],
  ['barrier=bollard & access:conditional=delivery @ (06:00-11:00)', '---'],
  ['barrier=gate & locked=unknown', '+++'],
  ['maxweight:forward=7.5', '++-'],
  ['maxweight:backward=7.5', '+++'],
  ['highway=crossing & motor_vehicle=no', '+++'],
])('a node with %s is %s', (tags, expected) => {
  const node = readNode(tagsOf(tags));
  const found = [CAR, VAN, TRUCK].map((vehicle) =>
    node ? MARK[wayVerdict(node, true, vehicle, at(NOON)).access] : '+'
  );
  expect(found.join('')).toBe(expected);
});

it.each([
  ['restriction=no_left_turn', ['no', 'no', 'no']],
  ['restriction=only_straight_on & except=psv; hgv', ['only', 'only', null]],
  ['restriction:hgv=no_right_turn', [null, null, 'no']],
  ['type=restriction:hgv & restriction=no_entry', [null, null, 'no']],
  ['type=restriction:bus & restriction=no_entry', [null, null, null]],
  ['restriction=no_right_turn_on_red', [null, null, null]],
  [
    'restriction:conditional=no_u_turn @ (Mo-Fr 07:00-09:00)',
    [null, null, null],
  ],
  ['restriction:conditional=no_u_turn @ (length>6)', [null, null, 'no']],
  [
    'restriction=no_u_turn & restriction:conditional=none @ (10:00-16:00)',
    [null, null, null],
  ],
])('a turn with %s is %j', (tags, expected) => {
  const rules = readTurnRestriction({ type: 'restriction', ...tagsOf(tags) });
  expect(
    [CAR, VAN, TRUCK].map(
      (vehicle) => rules && turnVerdict(rules, vehicle, at(NOON))
    )
  ).toEqual(expected);
});

it('names the limit that bars a vehicle', () => {
  expect(
    bestWayVerdict(road('maxweight=7.5 & bridge=yes'), true, TRUCK).limit
  ).toEqual({ kind: 'weight', value: 7.5, structure: 'bridge' });
  expect(
    bestWayVerdict(road('hgv:conditional=no @ (length>9)'), true, TRUCK).limit
  ).toEqual({ kind: 'length', value: 9 });
});

it('is at no hour better than its best verdict', () => {
  const tags = fc.subarray(
    [
      'access=no',
      'hgv=destination',
      'oneway:conditional=-1 @ (07:00-09:00)',
      'access:conditional=yes @ (08:00-18:00); delivery @ (Sa)',
      'maxweight:conditional=7.5 @ (17:00-08:30)',
    ],
    { minLength: 1 }
  );
  const order = Object.keys(MARK);
  fc.assert(
    fc.property(tags, fc.nat(7 * 48), (some, halfHours) => {
      const way = road(some.join(' & '));
      fc.pre(way !== null);
      const inForce = inForceAt(
        FRANKFURT,
        Date.parse('2027-03-01') + halfHours * 1_800_000
      );
      return (
        order.indexOf(wayVerdict(way, true, TRUCK, inForce).access) >=
        order.indexOf(bestWayVerdict(way, true, TRUCK).access)
      );
    }),
    { seed: 1, numRuns: 300 }
  );
});
