import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

test.each([
  [
    'Molenweg 7-2, Utrecht',
    'Straat;Huisnr;Toev;Plaats',
    'Molenweg;7;2;Utrecht',
  ],
  [
    'Plein 1945 12, 3511 AB Utrecht',
    'Straat;Nr;Postcode;Plaats',
    'Plein 1945;12;3511 AB;Utrecht',
  ],
  [
    'Rua 25 de Março 100, Santos',
    'Cidade;Endereço;Número',
    'Santos;Rua 25 de Março;100',
  ],
  [
    'Kirkeveien 12B, 0368 Oslo',
    'Gatenavn;Nr;Xy;Postnr;Sted',
    'Kirkeveien;12;B;0368;Oslo',
    'Kirkeveien;30;;0368;Oslo',
  ],
  [
    'Mayor 12 bis, 28001 Madrid',
    'Calle;Número;Bis;CP;Ciudad',
    'Mayor;12;bis;28001;Madrid',
  ],
  [
    '12 rue des Lilas, 33000 Bordeaux',
    'N° voie;Type de voie;Xy;CP;Commune',
    '12;rue;des Lilas;33000;Bordeaux',
  ],
  [
    'Vestergade 45, 2., th, 8000 Aarhus',
    'Vejnavn;Husnr.;Etage;Dør;Postnr.;By',
    'Vestergade;45;2.;th;8000;Aarhus',
  ],
  [
    'Kirkevej 5, 8000 Aarhus',
    'Betalingsadresse;Leveringsadresse;Leveringspostnummer;Leveringsby',
    'Storgade 1;Kirkevej 5;8000;Aarhus',
  ],
  [
    'Bergweg 3, 69117 Heidelberg',
    'RE Straße;RE PLZ;RE Ort;LF Straße;LF PLZ;LF Ort',
    'Talstr. 9;68159;Mannheim;Bergweg 3;69117;Heidelberg',
  ],
  [
    'Długa 12, 00-238 Warszawa',
    'Aa;Bb;Cc;Dd;Ee',
    'Jan Kot;Długa;12;00-238;Warszawa',
  ],
])('leaves no part of %s behind', async (address, ...lines) => {
  expect((await readLines(...lines)).stops[0].address).toBe(address);
});

test.each([
  ['Weight', '2 x 15 kg', { load: { weightKg: 30 } }],
  ['Gewicht in to', '1,2', { load: { weightKg: 1200 } }],
  ['Volume', '120x80x100 cm', { load: { volumeM3: 0.96 } }],
  ['Volume (gal)', '55', { load: { volumeM3: 0.208 } }],
  ['Parcels', '2 pallets', { load: { parcels: 2 } }],
  ['Address Stop Type', 'PICKUP', { task: 'collection' }],
])('reads %s: %s', async (header, cell, stop) => {
  expect(
    await readLines(`Address;${header}`, `5 Oak Street;${cell}`)
  ).toMatchObject({ stops: [stop], warnings: [] });
});

test.each([
  ['Shipping Method', 'Local pickup', 'customer_collects'],
  ['Item Name;Quantity;Weight (kg)', 'Soil;4;10', 'bad_load'],
])('warns of %s: %s', async (header, cell, code) => {
  expect(
    await readLines(`Address;${header}`, `5 Oak Street;${cell}`)
  ).toMatchObject({
    stops: [{ task: 'delivery' }],
    warnings: [{ code }],
  });
});
