import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type BuiltMap, TestMap } from './testMap';

const map = new TestMap();
let built: BuiltMap;

// prettier-ignore
function drawHouses() {
  map.town([45.42, -75.7], 'Ottawa', 'K1P 5G4', ['Tern Street|7', 'Tern Street|210', 'Tern Street|224', 'Tern Street|2']);
  map.town([39.95, -83], 'Columbus', '43215', ['Finch Road|8', 'Finch Road|27', 'Finch Road|827', 'Finch Road|2', 'Finch Road|29', 'Finch Road|12340', 'Finch Road|340', 'South 300 East|1450', 'State Route 161|77']);
  map.town([40.7, -73.8], 'New York', '11432', ['Linnet Avenue|90']);
  map.town([48.37, 10.9], 'Augsburg', '86150', ['Drosselweg|9', 'Drosselweg|9 1/4', 'Drosselweg|1', 'Drosselweg|14', 'Drosselweg|2']);
  map.town([53.21, 6.56], 'Groningen', '9711 LM', ['Vinkstraat|8', 'Vinkstraat|8A', 'Vinkstraat|21', 'Mussenhof|21']);
  map.town([55.86, -4.25], 'Glasgow', 'G12 8QQ', ['Curlew Road|2', 'Curlew Road|1', 'Curlew Road|48']);
  map.town([1.3, 103.85], 'Singapore', '188064', ['Myna Road|100']);
  map.town([50.06, 19.94], 'Kraków', '31-008', ['Szpakowa|7', 'Szpakowa|7a', 'Szpakowa|3', 'Szpakowa|9/11']);
  map.town([47.07, 15.44], 'Graz', '8010', ['Meisengasse|5', 'Meisengasse|2', 'Meisengasse|18-20']);
  map.town([47.5, 19.05], 'Budapest', '1052', ['Rigó utca|6', 'Rigó utca|3']);
  map.town([41.01, 28.97], 'İstanbul', '34110', ['Serçe Sokak|15', 'Serçe Sokak|4']);
  map.town([54.69, 25.28], 'Vilnius', '01103', ['Gandrų gatvė|10', 'Gandrų gatvė|14']);
  map.town([51.05, 3.72], 'Gent', '9000', ['Merelkaai|30', 'Merelkaai|2']);
  map.town([59.92, 10.72], 'Oslo', '0368', ['Lerkeveien|4']);
  map.town([51.05, 13.73], 'Dresden', '01067', ['Elsterweg|3']);
  map.town([57.7, 11.97], 'Göteborg', '411 03', ['Svalgatan|16']);
  map.town([60.39, 5.32], 'Bergen', '5014', ['Måkeveien|3']);
  map.town([39.47, -0.38], 'Valencia', '46002', ['Calle del Mirlo|22', 'Calle del Mirlo|4']);
  map.town([-36.85, 174.76], 'Auckland', '1010', ['Tui Street|3', 'Tui Street|16']);
  map.town([47.21, -1.55], 'Nantes', '44000', ['Rue des Grives|6', 'Rue des Grives|6 ter']);
  map.labelled('Dunlin House', 55.87, -4.26, { 'addr:housename': 'Dunlin House', 'addr:street': 'Curlew Road', 'addr:city': 'Glasgow', 'addr:postcode': 'G12 8QQ' });
}

// prettier-ignore
function drawUntaggedTowns() {
  map.node(41.5, -81.6, { place: 'village', name: 'Ashby' });
  map.node(41.5, -81.53, { place: 'village', name: 'Birchton' });
  map.town([41.5, -81.59], '', '44106', ['Long Road|100']);
  map.town([41.5, -81.54], '', '44106', ['Long Road|900', 'Long Road|902']);
  map.node(49.5, 11, { place: 'village', name: 'Aubach' });
  map.node(49.5, 11.06, { place: 'village', name: 'Bergau' });
  map.town([49.5, 11.001], '', '90427', ['Hauptstraße|4', 'Seeweg|1']);
  map.town([49.5, 11.061], '', '90427', ['Hauptstraße|5']);
}

// prettier-ignore
function drawStreetsAndSights() {
  const road = (name: string, ...refs: number[]) => map.way(refs, { highway: 'residential', name });
  const corner = map.labelled('corner', 39.951, -83.001, {});
  road('Finch Road', map.node(39.95, -83.001), corner, map.node(39.953, -83.001));
  road('Wren Avenue', map.node(39.951, -83.002), corner, map.node(39.951, -83));
  road('High Viaduct', map.node(39.952, -83.002), map.node(39.952, -83));
  const ecke = map.labelled('ecke', 48.371, 10.901, {});
  road('Drosselweg', map.node(48.37, 10.901), ecke);
  road('Kirchstraße', map.node(48.371, 10.902), ecke);

  const place = (label: string, lat: number, lon: number, name: string, tags: object) =>
    map.labelled(label, lat, lon, { name, 'addr:city': 'Augsburg', ...tags });
  place('castle', 48.39, 10.9, 'Schloss Falkenau', { historic: 'castle' });
  place('cathedral', 48.375, 10.93, 'Hoher Dom Sankt Afra', { building: 'cathedral', wikidata: 'Q1' });
  place('town hall', 48.372, 10.94, 'Rathaus Augsburg', { amenity: 'townhall' });
  place('old house', 48.373, 10.95, 'Altes Haus', { historic: 'building' });
  place('stop', 48.394, 10.9, 'Schloss Falkenau', { amenity: 'bus_station' });
  place('café', 48.386, 10.9, 'Schloss Falkenau', { amenity: 'cafe' });
  place('other castle', 48.45, 10.9, 'Schloss Falkenai', { historic: 'castle' });
  place('museum', 48.38, 10.92, 'Museum der Moderne Augsburg (Altbau)', { tourism: 'museum' });
  for (const lat of [48.3, 48.33]) place('chapel', lat, 10.95, 'Annakapelle', { amenity: 'place_of_worship' });
  place('near miss', 48.36, 10.95, 'Annekapelle', { amenity: 'place_of_worship' });
  const park = { name: 'Eulenpark', leisure: 'park' };
  map.node(48.401, 10.951, park);
  const corners = [[48.4, 10.95], [48.4, 10.96], [48.41, 10.96], [48.41, 10.95]].map(([lat, lon]) => map.node(lat, lon));
  map.way([...corners, corners[0]], park);
}

beforeAll(async () => {
  drawHouses();
  drawUntaggedTowns();
  drawStreetsAndSights();
  built = await map.build();
});
afterAll(() => built.remove());

/** `query => label`, of which the end may be left out. A query alone must be a question. */
// prettier-ignore
const FORMS = {
  'towns that the map does not know': [
    '100 Long Rd, Cleveland, OH 44106 => Long Road|100', '100 long rd cuyahoga county oh 44106 => Long Road|100', '100 Long Rd, Birchton, OH 44106 => Long Road|100',
    '90 Linnet Ave, Jamaica, NY 11432 => Linnet', '90 Linnet Ave, Queens 11432 => Linnet', 'Hauptstr. 4, 90427 Nürnberg => Hauptstraße|4', 'Seeweg 1, 90427 Bergau => Seeweg', 'Dunlin House, Curlew Road, Hillhead, Lanarkshire, G12 8QQ => Dunlin',
    'Hauptstraße 4, 90427 Bergau', '1450 300 East, Columbus', '100 Long Rd, Toledo, OH', '100 Long Rd, Toledo, OH 43604', '100 Long Rd, Birchton', '100 Long Rd East, Cleveland, OH 44106',
  ],
  'numbers that leave doubt': [
    '8 27 Finch Rd, Columbus', '12,340 Finch Rd, Columbus', '27 & 29 Finch Rd, Columbus', '27 and 29 Finch Rd, Columbus', '8-27 Finch Rd, Columbus', '27 Finch Rd 8, Columbus', '210-224 Tern St, Ottawa', '3-16 Tui St, Auckland',
    'Drosselweg 1 4, Augsburg', 'Drosselweg 9, 14, 86150 Augsburg', 'Drosselweg 9 1/2, Augsburg', 'Drosselweg 14 2/3, Augsburg', '8 1/2 Finch Rd, Columbus', '8 3/4 Finch Rd, Columbus', '7 1/2 Tern St, Ottawa', '7-1/2 Tern St, Ottawa', 'Meisengasse 5 1/2, Graz', 'Szpakowa 3 7a, Kraków', 'Drosselweg 9 41b, Augsburg', 'Flat 2/1 Curlew Road, Glasgow',
    'Drosselweg 9¼, Augsburg => Drosselweg|9 1/4', '27 Finch Rd, 614, Columbus => Finch Road|27', 'Studio 54, 27 Finch Rd, Columbus => Finch Road|27', '27 Finch Rd, Columbus, 2 parcels => Finch Road|27', '1450 S 300 E, Columbus => South 300', '77 Hwy 161, Columbus => State Route',
  ],
  flats: [
    '1204-224 Tern St, Ottawa ON => Tern Street|224', '#7-210 Tern St, Ottawa => Tern Street|210', 'Apt. 7 - 210 Tern St, Ottawa => Tern Street|210', '1204 - 224 Tern St, Ottawa => Tern Street|224', 'Unit B-210 Tern St => Tern Street|210', 'PH2-210 Tern St, Ottawa => Tern Street|210', 'Suite 8-27 Finch Rd => Finch Road|27',
    'Unit 3/16 Tui St, Auckland => Tui Street|16', 'Flat 2/1, 48 Curlew Road, Glasgow => Curlew Road|48', '2/1 48 Curlew Road, Glasgow => Curlew Road|48', 'Flat 2, Dunlin House, Curlew Rd, G12 8QQ => Dunlin', 'Apartment 48 Dunlin House, Glasgow => Dunlin', '2 Dunlin House, Curlew Road, Glasgow => Dunlin',
    'Szpakowa 7m3, Kraków => Szpakowa|7|', 'ul. Szpakowa 7a m.3, Kraków => Szpakowa|7a', 'Szpakowa 7 m3 => Szpakowa|7|', 'Szpakowa 9/11/3, Kraków => Szpakowa|9/11', 'Szpakowa 9/11 m 3 => Szpakowa|9/11', 'Szpakowa 7A/3 => Szpakowa|7a',
    'Meisengasse 5/2/14, 8010 Graz => Meisengasse|5', 'Meisengasse 5/Top 2, Graz => Meisengasse|5', 'Meisengasse 18-20/Stg. 2/5, Graz => Meisengasse|18', 'Rigó u. 6. II/3, Budapest => Rigó utca|6', '1052 Budapest, Rigó utca 6. 3. em. 2. => Rigó utca|6',
    'Serçe Sk. No:15 D:4, İstanbul => Serçe Sokak|15', 'Serçe Sokak No: 15/4, İstanbul => Serçe Sokak|15', 'Gandrų g. 10-14, Vilnius => Gandrų gatvė|10', 'Merelkaai 30 bus 2, 9000 Gent => Merelkaai|30',
    'Vinkstraat 8-III, Groningen => Vinkstraat|8|', 'Vinkstraat 8 hs => Vinkstraat|8|', 'Vinkstraat 8A-2, Groningen => Vinkstraat|8A', 'Svalgatan 16 1202, 411 03 Göteborg => Sval', 'Svalgatan 16 lgh 1202, Göteborg => Sval', 'Måkeveien 3 H0201, 5014 Bergen => Måke',
    'C/ del Mirlo 22, 4 izq, Valencia => Calle del Mirlo|22', 'Calle Mirlo, 22, 4-2, 46002 Valencia => Calle del Mirlo|22', 'Calle Mirlo 22-4º, Valencia => Calle del Mirlo|22', 'Drosselweg 9 2. OG Augsburg => Drosselweg|9|', 'Drosselweg 9 // Whg. 14, Augsburg => Drosselweg|9|',
  ],
  'a postcode and a number': [
    '9711LM 8 => Vinkstraat|8|', '9711 lm, 8a => Vinkstraat|8A', '8, 9711 LM Groningen => Vinkstraat|8|', '9711 LM nr. 8 => Vinkstraat|8|', '9711 LM Groningen 8 => Vinkstraat|8|', '48, Glasgow, G12 8QQ => Curlew Road|48', '48 G12 8QQ => Curlew Road|48', 'g128qq 48 => Curlew Road|48', 'Flat 2, 48, G12 8QQ, UK => Curlew Road|48', '188064, 100 => Myna', '210, K1P 5G4 => Tern Street|210',
    '9711 LM 21', '9711 LM 9', '9711 LM', 'Flat 2, G12 8QQ', '48 Gorse Lane, G12 8QQ', 'Doornlaan 8 9711 LM Groningen', '86150 9',
  ],
  'business mail': [
    '6, ter rue des Grives, BP 41207, 44012 Nantes Cedex 1 => Rue des Grives|6 ter', 'Société Martin SARL 6 rue des Grives TSA 70 004 44966 NANTES CEDEX 9 => Rue des Grives|6|', '6 rue des Grives - CS 21 - 44000 Nantes => Rue des Grives|6|',
    '27 Finch Rd, P.O. Box 1180, Columbus, OH 43216 => Finch Road|27', 'PO Box 8 27 Finch Rd Columbus => Finch Road|27', 'Drosselweg 9, Postfach 10 14 20, 86004 Augsburg => Drosselweg|9|',
    '6 rue des Grives, 75381 Paris Cedex 8', '6 rue des Grives, 44412 Rezé Cedex', 'BP 6, rue des Grives, Nantes', 'PO Box 27, Finch Rd, Columbus',
  ],
  'floors and door codes': [
    'Drosselweg 14, 2., th, 86150 Augsburg => Drosselweg|14', '27 Finch Rd (gate code 827), Columbus => Finch Road|27', 'Drosselweg 14, 2, 86150 Augsburg', 'Finch Rd gate code 827, Columbus',
  ],
  'parts that come from a spreadsheet': [
    'Lerkeveien 4, 368 Oslo => Lerkeveien|4', 'Elsterweg 3, 1067 Dresden => Elsterweg|3', 'Elsterweg 3, 1099 Dresden', 'Vinkstraat 21, A, Groningen => Vinkstraat|21', 'Vinkstraat 8, A, Groningen',
  ],
  crossings: [
    'Finch Rd & Wren Ave => corner', 'SE corner of Wren and Finch => corner', 'wren and finch, columbus => corner', 'Corner of Finch Road and Wren Avenue, Columbus, OH => corner', 'Wren Ave / Finch Rd => corner', 'Finch Rd at Wren Ave, Downtown, 43215 => corner', 'Drosselweg Ecke Kirchstr., Augsburg => ecke', 'Ecke Kirchstraße/Drosselweg => ecke',
    'Finch Rd & High Viaduct', 'Finch Rd & Gorse Ave', 'Finch Rd & Wren Ave, Toledo', '5 Finch Rd & Wren Ave, Columbus',
  ],
  sights: [
    'Schloss Falkenau => castle', 'Falkenau Castle, Augsburg => castle', 'Museum der Moderne => museum', 'Augsburg Cathedral => cathedral', 'Cathedral', 'Graz Cathedral', 'Augsburg Castle', 'the Eulenpark => 48.40', 'Eulenpark => 48.40', 'Annakapelle', 'Schloss', 'Museum', 'Schloss Falkenau, Hamburg',
    'Augsburg town hall => town hall', 'Old House, Augsburg => old house', 'Graz town hall', 'Augsburg town',
  ],
  'links and short plus codes': [
    'https://www.google.com/maps/search/?api=1&query=Drosselweg+14%2C+Augsburg => Drosselweg|14', 'geo:0,0?q=Drosselweg 14 => Drosselweg|14', '9WC2+22 Augsburg, Germany => 48.3701 10.9001', '9WC2+222, Augsburg => Drosselweg|9|', '9WC2+22 Hamburg', '9WC2+22',
  ],
};

describe.each(Object.entries(FORMS))('%s', (_, rows) => {
  it.each(rows)('%s', async (row) => {
    const [query, label] = row.split(' => ');
    expect((await built.accepted(query))?.slice(0, label?.length)).toBe(label);
  });
});

it.each([
  ['27 Fnich Rd', 'Finch Road', false],
  ['27 Fnich Rd, Columbus', 'Finch Road', true],
  ['27 Fnich Rd 43215', 'Finch Road', true],
  ['27 Finch Rd, Colombus', 'Columbus', true],
  ['27 Finch Rd', undefined, true],
])('says what %s was read as', async (query, readAs, exact) => {
  const [first, ...others] = await built.service.geocode({ query });
  expect([first.readAs, first.exact, others]).toEqual([readAs, exact, []]);
});

it.each([
  ['100 Long Rd, Birchton', '100 Long Road, 44106'],
  ['8 27 Finch Rd, Columbus', '827 Finch Road, Columbus 43215'],
  ['210-224 Tern St', '224 Tern Street, Ottawa K1P 5G4'],
])('asks about %s with the likeliest house first', async (query, address) => {
  expect((await built.service.geocode({ query }))[0]).toMatchObject({
    address,
    exact: false,
  });
});

it('accepts no house whose number has a bare one beside it', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(' ', ',', ', '),
      async (extra, gap) => {
        expect(
          await built.accepted(`${extra}${gap}27 Finch Rd, Columbus`)
        ).toBeNull();
        expect(
          await built.accepted(`Drosselweg 9${gap}${extra}, 86150 Augsburg`)
        ).toBeNull();
      }
    )
  );
});
