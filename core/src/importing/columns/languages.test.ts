import { expect, test } from 'vitest';
import { readSheet } from '../rows/readSheet';
import { wordsIn } from '../sheet';
import { readLines } from '../testFiles';
import { KNOWN_HEADERS } from './knownHeaders';
import { suggestLayout } from './layout';
import { TRANSLATED_HEADERS } from './translatedHeaders';

test.each([
  [
    'N° de commande;Destinataire;Tél.;Créneau de livraison;Poids (kg);N°;Voie;CP;Commune',
    '14;impasse des Lilas;69003;Lyon',
    '14 impasse des Lilas, 69003 Lyon',
  ],
  [
    'Nº pedido;Nombre del cliente;Teléfono;Horario de entrega;Peso;Calle;Número;Piso;C.P.;Población',
    'Calle del Olmo;8;2º B;28012;Madrid',
    'Calle del Olmo 8, 2º B, 28012 Madrid',
  ],
  [
    'Pedido;Destinatário;Celular;Janela;Peso (kg);Endereço;Nº;Bairro;Cidade;UF;CEP',
    'Rua das Acácias;1578;Centro;Recife;PE;50010-000',
    'Rua das Acácias 1578, Centro, 50010-000 Recife, PE',
  ],
  [
    'N. ordine;Ragione sociale;Telefono;Fascia oraria;Peso kg;Indirizzo;N. civico;CAP;Comune',
    'Via dei Tigli;7/A;40121;Bologna',
    'Via dei Tigli 7/A, 40121 Bologna',
  ],
  [
    'Ordernummer;Naam;Telefoon;Tijdvak;Gewicht;Postcode;Huisnr.;Toevoeging;Straat;Plaats',
    '3511 AB;12;a;Merelhof;Utrecht',
    'Merelhof 12a, 3511 AB Utrecht',
  ],
  [
    'Ordernr;Mottagare;Mobil;Leveranstid;Vikt;Leveransadress;Postnr;Postort',
    'Lärkvägen 4;752 36;Uppsala',
    'Lärkvägen 4, 752 36 Uppsala',
  ],
  [
    'Ordrenr.;Navn;Tlf.;Tidsrum;Vægt;Vej;Husnr.;Postnr.;By',
    'Lærkevej;9;8000;Aarhus',
    'Lærkevej 9, 8000 Aarhus',
  ],
  [
    'Tilausnumero;Vastaanottaja;Puhelin;Toimitusaika;Paino;Katuosoite;Postinumero;Kaupunki',
    'Tiirakatu 3;33100;Tampere',
    'Tiirakatu 3, 33100 Tampere',
  ],
  [
    'Numer zamówienia;Odbiorca;Nr telefonu;Godziny dostawy;Waga [kg];Miasto;Ulica;Nr domu;Nr lokalu',
    'Kraków;Wróbla;12;4',
    'Wróbla 12, Apt 4, Kraków',
  ],
  [
    'Číslo objednávky;Jméno;Telefon;Čas doručení;Hmotnost;Ulice;Číslo popisné;PSČ;Město',
    'Sýkorova;1204;602 00;Brno',
    'Sýkorova 1204, 602 00 Brno',
  ],
  [
    'Rendelésszám;Név;Telefonszám;Időablak;Súly;Irányítószám;Település;Utca;Házszám',
    '6720;Szeged;Rigó utca;5',
    'Rigó utca 5, 6720 Szeged',
  ],
  [
    'Nr. comandă;Nume;Telefon;Interval orar;Greutate;Strada;Nr.;Oraș',
    'Mierlei;21;Sibiu',
    'Mierlei 21, Sibiu',
  ],
  [
    '№ заказа;ФИО;Тел.;Время доставки;Вес, кг;Город;Улица;Дом',
    'Тверь;ул. Галочья;7',
    'ул. Галочья 7, Тверь',
  ],
  [
    'Αριθμός παραγγελίας;Όνομα;Τηλέφωνο;Ώρα παράδοσης;Βάρος;Οδός;Αριθμός;Τ.Κ.;Πόλη',
    'Ελιάς;6;26221;Πάτρα',
    'Ελιάς 6, 26221 Πάτρα',
  ],
  [
    'order.id;customer.name;customer.phone;delivery.slot;weight_kg;address.street;address.number;address.city',
    'Oak Street;5;Reno',
    '5 Oak Street, Reno',
  ],
  [
    '1. Ref Num;2. Pantry Name;3. Phone 1;4. Hours;5. Weight;6. Address City;7. Address Street;8. Address Num',
    'Reno;Oak Street;1711',
    '1711 Oak Street, Reno',
  ],
])('reads every column of %s', async (headers, cells, address) => {
  expect(
    await readLines(headers, `A17;Ana Roth;5550100;9-12;2,5;${cells}`)
  ).toMatchObject({
    stops: [
      {
        address,
        externalId: 'A17',
        label: 'Ana Roth',
        phone: '5550100',
        windows: '09:00-12:00',
        load: { weightKg: 2.5 },
        extras: [],
      },
    ],
    warnings: [],
  });
});

test('no header stands for two things', () => {
  const keys = [KNOWN_HEADERS, TRANSLATED_HEADERS].flatMap((table) =>
    Object.values(table).flatMap((names) => [...new Set(wordsIn(names))])
  );
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.each([
  [
    [
      'Name;Door;Street;Town',
      'Orla;8603;Oak Street;Reno',
      'Tom;1711;Elm Road;Reno',
    ],
    '8603 Oak Street, Reno',
  ],
  [
    ['Street;Town;Bldg', 'Oak Street;Reno;5', 'Elm Road;Reno;19b'],
    '5 Oak Street, Reno',
  ],
  [
    [
      'Vardas;Gatvė;Namas;Indeksas;Miestas',
      'Ona;Pilies;12;01123;Vilnius',
      'Rūta;Vokiečių;7;01130;Vilnius',
    ],
    'Pilies 12, 01123 Vilnius',
  ],
  [['Orla;216;Oak Street;Reno', 'Tom;9;Elm Road;Reno'], '216 Oak Street, Reno'],
  [
    ['No;Street;Town', '1;Oak Street;Reno', '2;Elm Road;Reno'],
    'Oak Street, Reno',
  ],
  [['Address;Guests', 'Lantern Falls;4', 'Clock Museum;12'], 'Lantern Falls'],
])('tells house numbers by their values: %j', async (lines, address) => {
  expect((await readLines(...lines)).stops[0].address).toBe(address);
});

test.each([
  [
    ['Reno', '89509', 'Apt 3', 'Oak Street', 'NV', '5'],
    '5 Oak Street, Apt 3, Reno, NV 89509',
  ],
  [['Dresden', '12a', 'Drosselweg', '01067'], 'Drosselweg 12a, 01067 Dresden'],
])(
  "joins %j in its country's order, however it was ticked",
  async (row, address) => {
    const sheet = {
      name: '',
      rows: [row.map((_, column) => `F${column}`), row],
    };
    const layout = suggestLayout(sheet, 0);
    for (const ticked of [[...row.keys()], [...row.keys()].reverse()]) {
      const { stops } = await readSheet(sheet, {
        ...layout,
        columns: { ...layout.columns, address: ticked },
      });
      expect(stops[0].address).toBe(address);
    }
  }
);
