import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readKmh, readSeconds, readSize } from './units';

function each(spellings: Record<number, string[]>) {
  return Object.entries(spellings).flatMap(([value, texts]) =>
    texts.map((text) => [text, Number(value)] as const)
  );
}

it.each(
  each({
    3.5: [
      '3.5',
      '3,5',
      '3.5 m',
      '3.50m',
      '3m50',
      '3.5 Meters',
      '350 cm',
      '350',
      '~3.5',
      '3.5-3.9',
      '3.8 / 3.5',
      '3.8, 3.5',
      '3.5;3.8',
      '3.8; 3.5',
      '3.2|3.5',
    ],
    3.51: [
      `11'6"`,
      `11' 6"`,
      '11′6″',
      '11’6”',
      "11'6''",
      "11'6",
      `11'-6"`,
      '11 ft 6 in',
      '11ft. 6in.',
      '11.5 feet',
      '138"',
      `11'6" (3.5 m)`,
    ],
  })
)('reads the height %s', (text, metres) => {
  expect(readSize(text, 'height')).toBe(metres);
});

it.each(
  each({
    7.5: [
      '7.5',
      '7,5t',
      '7.5 T',
      '7t5',
      '7.5 tonnes',
      '7500 kg',
      '7.500 kg',
      '7500',
    ],
    9.07: ['10 st', '10 tons', '20000 lbs', '20,000 lb'],
    10.16: ['10 lt', '200 cwt'],
  })
)('reads the weight %s', (text, tonnes) => {
  expect(readSize(text, 'weight')).toBe(tonnes);
});

it.each(['', 'none', 'default', '0', '-3', '3.5 t', 'none|3.2', '1.2.3'])(
  'finds no height in "%s"',
  (text) => {
    expect(readSize(text, 'height')).toBeUndefined();
  }
);

it.each(
  each({
    45: [
      '45',
      '0:45',
      '00:45:00',
      'PT45M',
      '45 min',
      '45 minutes',
      '30-45',
      'ca. 45 min',
    ],
    90: ['1:30', 'PT1H30M', '1h30', '1.5 h', '1 hour 30 mins'],
    1560: ['26:00', 'P1DT2H'],
  })
)('reads the duration %s', (text, minutes) => {
  expect(readSeconds(text)).toBe(60 * minutes);
});

it.each(
  each({
    7: ['walk', 'DE:living_street'],
    30: ['30', '30 km/h', 'DE:zone30', 'DE:zone:30', '50; 30'],
    48.28: ['30 mph'],
    50: ['RO:urban'],
  })
)('reads the speed %s', (text, kmh) => {
  expect(readKmh(text)).toBe(kmh);
});

it('reads any text as a size or as nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0159.,;|'" mtft-`) });
  fc.assert(
    fc.property(text, (value) =>
      Number.isFinite(readSize(value, 'height') ?? 0)
    ),
    { seed: 1, numRuns: 2000 }
  );
});
