import { readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { openGeocoding } from './index';
import { INDEX_FILE } from './indexFormat';
import { type BuiltMap, TestMap } from './testMap';

const map = new TestMap();
let built: BuiltMap;

function house(street: string | undefined, number: string, more = {}) {
  return { 'addr:street': street, 'addr:housenumber': number, ...more };
}

function drawTwoVillages() {
  const municipality = (name: string) => ({
    boundary: 'administrative',
    admin_level: '8',
    name,
  });
  map.boundary([48, 10, 48.05, 10.05], municipality('Gemeinde Westheim'));
  map.boundary([48, 10.05, 48.05, 10.1], municipality('Ostheim'));
  map.boundary([48, 10, 48.05, 10.05], {
    boundary: 'postal_code',
    postal_code: '87001',
  });
  map.boundary([47.9, 9.9, 48.2, 10.2], {
    boundary: 'administrative',
    admin_level: '6',
    name: 'Ostheim',
  });
  map.labelled('west', 48.02, 10.049, house('Dorfstraße', '1'));
  map.labelled(
    'east',
    48.02,
    10.052,
    house('Dorfstraße', '1', {
      'addr:city': 'Ostheim',
      'addr:postcode': '87002',
    })
  );
  map.labelled('east neighbour', 48.021, 10.052, house('Dorfstraße', '3'));
  map.labelled('west only', 48.03, 10.03, house('Mühlgasse', '7'));
  map.labelled('farm', 48.04, 10.09, {
    'addr:place': 'Einöd',
    'addr:housenumber': '12',
  });

  const ends = [
    map.node(48.01, 10.01, house('Lange Gasse', '2')),
    map.node(48.01, 10.014, house('Lange Gasse', '10')),
  ];
  map.way(ends, { 'addr:interpolation': 'even' });
  map.labelled('mapped 8', 48.0105, 10.0145, house('Lange Gasse', '8'));

  const member = map.labelled('member', 48.015, 10.02, house(undefined, '4'));
  map.relation([{ type: 'node', ref: member, role: 'house' }], {
    type: 'associatedStreet',
    name: 'Am Anger',
  });

  const corners = [
    [48.005, 10.06],
    [48.005, 10.0604],
    [48.0054, 10.0604],
    [48.0054, 10.06],
  ].map(([lat, lon]) => map.node(lat, lon));
  const outline = map.way([...corners, corners[0]]);
  map.relation([{ type: 'way', ref: outline, role: 'outer' }], {
    type: 'multipolygon',
    ...house('Schulweg', '5;7'),
  });

  map.labelled(
    'museum',
    48.025,
    10.06,
    house('Schulweg', '20', {
      tourism: 'museum',
      name: 'Museum der Alpenflora',
      'name:en': 'Alpine Flower Museum',
    })
  );
  map.labelled('view', 48.045, 10.07, {
    tourism: 'viewpoint',
    name: 'Adlerblick',
  });
  map.labelled('west shop', 48.01, 10.03, { shop: 'bakery', name: 'Kornhaus' });
  map.labelled('east shop', 48.01, 10.08, { shop: 'bakery', name: 'Kornhaus' });
  map.node(48.035, 10.08, { amenity: 'parking', name: 'Dorfstraße' });
  map.way([map.node(48.04, 10.01), map.node(48.041, 10.011)], {
    highway: 'residential',
    name: 'Leerweg',
  });
}

function drawElsewhere() {
  map.node(39.4, -76.7, house('Tower Road', '5'));
  map.node(47, 15, { place: 'village', name: 'Oberau' });
  map.node(47, 15.04, { place: 'village', name: 'Unterau' });
  map.labelled('oberau', 47.001, 15.001, house('Kirchweg', '2'));
  map.labelled('unterau', 47.001, 15.039, house('Kirchweg', '2'));

  map.way([map.node(60.17, 24.94), map.node(60.171, 24.94)], {
    highway: 'primary',
    name: 'Aleksanterinkatu',
    'name:sv': 'Alexandersgatan',
  });
  map.labelled('helsinki', 60.1705, 24.9402, house('Aleksanterinkatu', '9'));
  map.labelled(
    'brussels',
    50.84,
    4.35,
    house('Rue Haute - Hoogstraat', '30', {
      'addr:city': 'Bruxelles - Brussel',
    })
  );
  const tokyo = {
    'addr:province': '東京都',
    'addr:city': '千代田区',
    'addr:quarter': '丸の内',
    'addr:neighbourhood': '一丁目',
    'addr:postcode': '100-0005',
  };
  map.labelled('tokyo', 35.681, 139.767, {
    ...tokyo,
    'addr:block_number': '9',
    'addr:housenumber': '1',
  });
}

beforeAll(async () => {
  drawTwoVillages();
  drawElsewhere();
  built = await map.build();
});
afterAll(() => built.remove());

async function offered(query: string, more = {}) {
  return (await built.service.geocode({ query, ...more })).map(
    ({ address }) => address
  );
}

describe('patchy map data', () => {
  it.each([
    ['Dorfstraße 1, Westheim', 'west'],
    ['Dorfstraße 1, 87001', 'west'],
    ['Dorfstraße 1, Ostheim', 'east'],
    ['Dorfstraße 3, 87002 Ostheim', 'east neighbour'],
    ['Mühlgasse 7, 87001 Westheim, Ostheim', 'west only'],
    ['Kirchweg 2, Unterau', 'unterau'],
    ['Kirchweg 2, 8010 Oberau', 'oberau'],
    ['Einöd 12, Ostheim', 'farm'],
    ['Am Anger 4', 'member'],
    ['Schulweg 7', '48.0052 10.0602'],
    ['Lange Gasse 6, Westheim', '48.0100 10.0120'],
    ['Lange Gasse 8, Westheim', 'mapped 8'],
    ['Alexandersgatan 9', 'helsinki'],
    ['Hoogstraat 30, Brussel', 'brussels'],
    ['Rue Haute 30, 1000 Bruxelles', 'brussels'],
    ['〒100-0005 東京都千代田区丸の内１丁目９番１号', 'tokyo'],
    ['千代田区丸の内1-9-1', 'tokyo'],
    ['丸の内一丁目9-1', 'tokyo'],
  ])('finds %s', async (query, label) => {
    expect(await built.accepted(query)).toBe(label);
  });

  it.each([
    'Dorfstraße 1',
    'Dorfstraße 3, Westheim',
    'Dorfstraße 3, 87001 Ostheim',
    'Mühlgasse 7, Ostheim',
    'Kirchweg 2',
    'Zwirnweg 12, Einöd',
    'zwirnweg 12 einöd',
    'Lange Gasse 5, Westheim',
    'Lange Gasse 12, Westheim',
    '丸の内2-9-1',
    '丸の内1-9-2',
  ])('does not accept %s', async (query) => {
    expect(await built.accepted(query)).toBeNull();
  });
});

describe('named places', () => {
  it.each([
    ['Museum der Alpenflora', 'museum'],
    ['alpine flower museum, Ostheim', 'museum'],
    ['Museum der Alpenflora, Schulweg, Ostheim', 'museum'],
    ['Adlerblik, Ostheim', 'view'],
    ['Kornhaus Westheim', 'west shop'],
  ])('finds %s', async (query, label) => {
    expect(await built.accepted(query)).toBe(label);
  });

  it.each([
    'Kornhaus',
    'Adlerblick, Hamburg',
    'Adlerblick 4',
    'Museum der Alpenflora, Schulweg 2',
    'Alpenflora',
    'Dorfstraße, Ostheim',
    'Ostheim',
  ])('offers %s without accepting it', async (query) => {
    expect(await built.accepted(query)).toBeNull();
    expect(await offered(query)).not.toEqual([]);
  });
});

describe('suggestions', () => {
  it('offers the street and its nearest numbers for a number that it lacks', async () => {
    expect(
      await built.service.geocode({ query: 'Lange Gasse 14, Westheim' })
    ).toMatchObject([
      { address: 'Lange Gasse, 87001 Gemeinde Westheim', exact: false },
      { address: 'Lange Gasse 10, 87001 Gemeinde Westheim', exact: false },
      { address: 'Lange Gasse 8, 87001 Gemeinde Westheim', exact: false },
    ]);
  });

  it('offers a street that has no houses, and nothing for one that does not exist', async () => {
    expect(await offered('Leerweg 3, Westheim')).toEqual([
      'Leerweg, 87001 Gemeinde Westheim',
    ]);
    expect(await offered('Zwirnweg 3, Westheim')).toEqual([]);
    expect(await offered('5 Gorsebank Road')).toEqual([]);
  });

  it('ranks by near without hiding the other house', async () => {
    expect(await offered('Kirchweg 2', { near: { lat: 47, lon: 15 } })).toEqual(
      ['Kirchweg 2, Oberau', 'Kirchweg 2, Unterau']
    );
    expect(
      await offered('Kirchweg 2', { near: { lat: 47, lon: 15.04 } })
    ).toEqual(['Kirchweg 2, Unterau', 'Kirchweg 2, Oberau']);
  });

  it.each([
    ['Mühlg', 'Mühlgasse, 87001 Gemeinde Westheim'],
    ['7 muehl', 'Mühlgasse 7, 87001 Gemeinde Westheim'],
    ['Lange G', 'Lange Gasse, 87001 Gemeinde Westheim'],
    ['Kirchweg 2, Unt', 'Kirchweg 2, Unterau'],
    ['Dorfstr. 1, 8700', 'Dorfstraße 1, 87001 Gemeinde Westheim'],
    ['alpenfl', 'Museum der Alpenflora, Schulweg 20, Ostheim'],
  ])('completes %s', async (query, address) => {
    expect((await offered(query, { partial: true }))[0]).toBe(address);
  });
});

describe('the service', () => {
  it('answers a batch in order, coordinates and repeats included', async () => {
    const lists = await built.service.geocodeBatch({
      queries: ['Am Anger 4', '48.5, -3.25', '???', 'Am Anger 4'],
    });
    expect(
      lists.map((list) => list.map((found) => map.labelAt(found)))
    ).toEqual([['member'], ['48.5000 -3.2500'], [], ['member']]);
  });

  it('stops a batch when its caller leaves', async () => {
    await expect(
      built.service.geocodeBatch(
        { queries: ['Am Anger 4'] },
        AbortSignal.abort()
      )
    ).rejects.toThrow(/abort/i);
  });

  it('never accepts a house for text that lacks its number', async () => {
    const words = fc.constantFrom(
      'Dorfstraße',
      'Lange Gasse',
      'Westheim',
      'Nr.',
      ',',
      '-',
      '/',
      '#',
      '99',
      '87001',
      'a',
      'м',
      '丸',
      "'",
      '%',
      '\u0000',
      'constructor'
    );
    const text = fc.array(
      fc.oneof(
        words,
        words,
        fc
          .string({ unit: 'grapheme', maxLength: 2 })
          .filter((part) => !/\p{N}/u.test(part))
      ),
      { maxLength: 12 }
    );
    await fc.assert(
      fc.asyncProperty(text, async (parts) => {
        await built.service.geocode({ query: parts.join(''), partial: true });
        expect(await built.accepted(parts.join(' '))).toBeNull();
      }),
      { numRuns: 400 }
    );
  });

  it('leaves only the index behind, and refuses a damaged one', async () => {
    const other = await new TestMap().build();
    expect(await other.service.geocode({ query: '1 Main Street' })).toEqual([]);
    expect((await readdir(other.dir)).sort()).toEqual([
      INDEX_FILE,
      'test.osm.pbf',
    ]);
    await truncate(join(other.dir, INDEX_FILE), 5000);
    expect(() => openGeocoding(other.dir)).toThrow();
    await other.remove();
  });
});
