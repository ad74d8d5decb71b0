import { resolveLimits } from '@route-optimizer/core/model';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isHgv, LIGHT_AXLES, PlainTagger, readWay } from '.';
import { plainAccess, plainRulesOf, worstAccess } from './plainRules';
import { SEVERITY } from './signs';

function plainTags(tags: object) {
  const way = readWay({ highway: 'tertiary', ...tags })!;
  return new PlainTagger().wayTags({
    way,
    nodeSigns: [],
    names: [],
    metres: 100,
    urban: 0,
    drivesOnRight: true,
  });
}

it.each([
  [{ 'maxweightrating:hgv': '7,5 t' }, { hgv: 'yes', maxweight: '7.5' }],
  [{ 'hgv:conditional': 'no @ (22:00-06:00)' }, { motorcar: 'yes', hgv: 'no' }],
  [
    { 'hgv:conditional': 'destination @ (length>=12)' },
    {
      hgv: 'yes',
      maxlength: '11.99',
      'maxlength:conditional': 'none @ destination',
    },
  ],
  [{ 'oneway:conditional': '-1 @ (07:00-09:00)' }, { oneway: '-1' }],
  [{ 'hazmat:adr_tunnel_cat': 'C' }, { hazmat: 'no' }],
  [{ 'toll:N3': 'yes' }, { toll: 'yes', hgv: 'yes' }],
])('writes %o as %o', (tags, plain) => {
  expect(plainTags(tags)).toMatchObject(plain);
});

it.each([
  [
    { 'restriction:conditional': 'no_left_turn @ (07:00-09:00)' },
    { restriction: 'no_left_turn' },
  ],
  [
    { type: 'restriction:hgv', restriction: 'only_straight_on' },
    { 'restriction:hgv': 'only_straight_on' },
  ],
  [
    { restriction: 'no_u_turn', except: 'psv;hgv' },
    { restriction: 'no_u_turn', except: 'hgv' },
  ],
])('writes the turn restriction %o as %o', (tags, plain) => {
  expect(
    new PlainTagger().relationTags({ type: 'restriction', ...tags })
  ).toEqual({ type: 'restriction', ...plain });
});

it('never lets a vehicle farther than the signs do', () => {
  const tags = fc.subarray(
    Object.entries({
      hgv: 'destination',
      goods: 'no',
      'access:N3': 'no',
      maxheight: '3.5',
      maxaxleload: '2',
      maxaxles: '3',
      'maxweight:hgv': '7.5',
      'maxweight:hgv_articulated': '20',
      'maxweight:conditional': '15 @ (axles=3); none @ delivery',
      'access:conditional':
        'no @ (weight>12 AND length>10); destination @ (height<2)',
      'hgv:conditional': 'no @ (hazmat AND weight>7.5)',
      'hazmat:C': 'no',
    }),
    { maxLength: 4 }
  );
  const vehicles = fc
    .record({
      type: fc.constantFrom('car', 'van', 'truck'),
      heightM: fc.constantFrom(1.5, 3.5, 4),
      lengthM: fc.constantFrom(5, 10, 11, 16.5),
      weightT: fc.constantFrom(2, 3.5, 5, 7.5, 12, 18, 40),
      axles: fc.integer({ min: 2, max: 5 }),
      hazmat: fc.boolean(),
    })
    .map(resolveLimits)
    .map((vehicle) =>
      isHgv(vehicle) ? vehicle : { ...vehicle, ...LIGHT_AXLES, hazmat: false }
    );
  fc.assert(
    fc.property(
      tags,
      fc.array(vehicles, { minLength: 30 }),
      (entries, fleet) => {
        const { signs } = readWay({
          highway: 'primary',
          ...Object.fromEntries(entries),
        })!.forward;
        const plain = plainRulesOf(signs);
        return fleet.every(
          (vehicle) =>
            SEVERITY[plainAccess(plain, vehicle)] >=
            SEVERITY[worstAccess(signs, vehicle)]
        );
      }
    ),
    { numRuns: 300 }
  );
});
