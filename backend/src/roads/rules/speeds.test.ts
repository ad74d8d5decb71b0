import { resolveLimits } from '@route-optimizer/core/model';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  junctionSeconds,
  nodeSeconds,
  rankOf,
  readNode,
  readWay,
  ROAD_CLASSES,
  speedKmh,
  withLength,
} from '.';

const CAR = resolveLimits({ type: 'car' });
const LIGHT_TRUCK = resolveLimits({ type: 'truck', weightT: 7.5 });
const LOADED_TRUCK = resolveLimits({ type: 'truck', weightT: 40 });

it('is never above the limit, and no faster in town or in a heavier vehicle', () => {
  const highways = fc.constantFrom(
    ...ROAD_CLASSES.filter((name) => name !== 'ferry')
  );
  fc.assert(
    fc.property(
      highways,
      fc.integer({ min: 5, max: 140 }),
      fc.nat(10),
      (highway, limit, tenths) => {
        const way = readWay({ highway, maxspeed: `${limit}` })!;
        const speeds = [
          limit,
          speedKmh(way, true, 0, CAR),
          ...[CAR, LIGHT_TRUCK, LOADED_TRUCK].map((vehicle) =>
            speedKmh(way, true, tenths / 10, vehicle)
          ),
        ];
        expect(speeds).toEqual(speeds.toSorted((a, b) => b - a));
      }
    )
  );
});

it.each([
  [{ 'maxspeed:hgv': '50' }, [false, true]],
  [{ 'maxspeed:conditional': '50 @ (weight>7.5)' }, [false, true]],
  [{ 'maxspeed:forward': '30 mph' }, [true, true]],
  [{ 'zone:maxspeed': 'DE:30' }, [true, true]],
  [{ maxspeed: '70', 'source:maxspeed': 'DE:urban' }, [false, false]],
  [{ 'maxspeed:backward': '50' }, [false, false]],
  [{ 'maxspeed:conditional': '50 @ (06:00-19:00)' }, [true, true]],
  [{ 'maxspeed:conditional': '50 @ wet' }, [false, false]],
])('%o holds a car and a truck under 50: %j', (tags, expected) => {
  const way = readWay({ highway: 'trunk', ...tags })!;
  expect(
    [CAR, LOADED_TRUCK].map((vehicle) => speedKmh(way, true, 0, vehicle) < 50)
  ).toEqual(expected);
});

it('sails a ferry in its mapped time, whatever it carries', () => {
  const ferry = withLength(
    readWay({ route: 'ferry', motorcar: 'yes', duration: '0:30' })!,
    20_000
  );
  expect(speedKmh(ferry, true, 0, { ...LOADED_TRUCK, maxSpeedKmh: 25 })).toBe(
    40
  );
});

it('charges more for a turn across oncoming traffic, on either side of the road', () => {
  const street = readWay({ highway: 'residential' })!;
  function seconds(drivesOnRight: boolean) {
    return [-90, 0, 90].map((angle) =>
      junctionSeconds(
        {
          from: street,
          to: street,
          angle,
          roadCount: 4,
          topRank: rankOf(street),
          drivesOnRight,
        },
        CAR
      )
    );
  }
  const [left, straight, right] = seconds(true);
  expect(left).toBeGreaterThan(right);
  expect(right).toBeGreaterThan(straight);
  expect(seconds(false)).toEqual([right, straight, left]);
});

it('waits at signals only in the direction that they face', () => {
  const signals = readNode({
    highway: 'traffic_signals',
    'traffic_signals:direction': 'backward',
  })!;
  expect(nodeSeconds(signals, CAR, true)).toBe(0);
  expect(nodeSeconds(signals, CAR, false)).toBeGreaterThan(5);
});
