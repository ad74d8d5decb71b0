import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type BuiltMap, TestMap } from './testMap';

interface Style {
  /** Latitude, longitude, town, postcode and houses. */
  towns: [number, number, string, string, ...string[]][];
  /** `query => street|number|town`, of which the end may be left out. */
  accepted: string[];
  refused: string[];
}

// prettier-ignore
const STYLES: Record<string, Style> = {
  'United States': {
    towns: [
      [39.80, -89.65, 'Springfield', '62701', 'North Main Street|12', 'South Main Street|12', 'North Main Street|14', 'Oak Hill Road|7', 'Oak Mill Road|9', 'Elm Court|3', 'Elm Street|5', 'Saint Johns Avenue|40', 'West 5th Street|210', 'Mount Vernon Drive|4510 1/2', 'Mount Vernon Drive|4510', "O'Connell Boulevard|88 A", 'Martin Luther King Junior Drive|900', 'Avenue N|31', 'State Route 29|1200', 'Commerce Parkway|100-104', 'McArthur Lane|62701', 'Lyons Mill Road|20', 'Pennsylvania Avenue Northwest|1600', 'Broadway|55', 'Park Avenue|1', 'Park Avenue|1C'],
      [39.90, -89.65, 'West Springfield', '62790', 'Elm Street|5', 'Cedar Lane|2'],
    ],
    accepted: [
      '12 N Main St, Springfield, IL 62701 => North Main Street|12', '12 s. main st springfield illinois usa => South Main Street|12', '14 Main St N, Springfield => North Main Street|14',
      '5 Elm St, Springfield => Elm Street|5|Springfield', '5 Elm St, W Springfield, IL => Elm Street|5|West Springfield', '5 Elm Street 62790 => Elm Street|5|West',
      "40 St. John's Ave #3, Springfield IL 62701-1234 => Saint Johns", '210 W Fifth St, Springfield => West 5th', '210 West 5 Street Springfield => West 5th',
      '4510½ Mt Vernon Dr => Mount Vernon Drive|4510 1/2', '4510 Mt. Vernon Dr Apt 1/2, Springfield => Mount Vernon Drive|4510|', '88a OConnell Blvd, Springfield => O', '900 Martin Luther King Jr Dr, Springfield => Martin',
      '31 Ave N, Springfield => Avenue N', '1200 State Rte 29, Springfield, IL => State', '102 Commerce Pkwy, Springfield => Commerce', '62701 Mc Arthur Ln, Springfield 62701 => McArthur',
      'Apt 5, 3 Elm Ct, Springfield => Elm Court|3', 'Suite 5 3 Elm Ct Springfield => Elm Court|3', '3 Elm Ct 5, Springfield => Elm Court|3', 'Acme Tools Inc, Attn: Pat Doe, 3 Elm Ct, 2nd Floor, Springfield, IL 62701, United States => Elm Court|3',
      'John Smith 3 Elm Ct Springfield (217) 555-0134 => Elm Court|3', '3 Elm Ct, Springfield, IL 62701 - leave in porch => Elm Court|3', '3 Elm Court, Sprngfield => Elm Court|3', '3 Elm Cuort, Springfield => Elm Court|3', '3 Elm Court\nSpringfield IL => Elm Court|3',
      '20 Lyonsmill Rd, Springfield => Lyons', '1600 Pennsylvania Ave NW => Penn', '1600 Pennsylvania Ave, Springfield => Penn', '55 Broadway Ste 1200, Springfield => Broadway', '1 Park Ave Springfield => Park Avenue|1|', '1 C Park Ave => Park Avenue|1C', '7 Oak Hill, Springfield => Oak Hill', '3 Elm Ct Rear, Springfield => Elm Court|3', '3 Elm Ct., Bldg. C, Unit 2204, Springfield => Elm Court|3',
    ],
    refused: [
      '12 Main St, Springfield', '14 Main St, Springfield', '14 S Main St, Springfield', '14 E Main St, Springfield', '5 Elm St', '3 Elm St, Springfield', '3 Elm Lane, Springfield', '3 Elm Ct East, Springfield', '3 Old Elm Ct, Springfield', '3 W Elm Ct, Springfield',
      '9 Oak Hill Road, Springfield', '20 Mill Road, Springfield', '20 Lyons Road, Springfield', '210 W 6th St, Springfield', '31 Avenue M, Springfield', '1200 State Route 28', '3B Elm Ct, Springfield', 'Elm Court, Springfield', 'Apt 3, Elm Court, Springfield', 'Elm Court Apt 3, Springfield',
      '3 Elm Ct, Springfield, MA', '3 Elm Ct, Springfield, Ohio', '3 Elm Ct, Springfield, Australia', '3 Elm Ct, Springfield 01103', '3 Elm Ct, West Springfield', '3 Elm Ct, North Springfield', '3 elm ct new springfield', '2 Cedar Lane, Springfield', '3 Elm Ct, Chicago', '1600 Pennsylvania Ave SE', 'McArthur Lane, Springfield 62701', 'McArthur Lane, 62701', '7 Oak Hill Court, Springfield', 'PO Box 3, Springfield',
    ],
  },
  Queens: {
    towns: [[40.75, -73.89, 'Jackson Heights', '11372', '35th Avenue|82-11', '35th Avenue|82-01', '82nd Street|35-11', '82nd Street|37-41', '35th Road|82']],
    accepted: ['82-11 35th Ave, Jackson Heights, NY 11372 => 35th Avenue|82-11', '82-01 35 Ave, Jackson Heights => 35th Avenue|82-01', '35-11 82 St Apt 2F Jackson Heights NY => 82nd Street|35-11', '8211 35th Avenue, Jackson Heights => 35th Avenue|82-11'],
    refused: ['82-13 35th Ave, Jackson Heights', '39 82nd St, Jackson Heights', '82-11 35th Road, Jackson Heights', '82-11 36th Ave', '11 35th Ave'],
  },
  Britain: {
    towns: [[51.45, -2.6, 'Bristol', 'BS1 4DJ', 'High Street|221b', "Saint Mary's Road|12", 'The Crescent|4', 'Queen Square|10-14', 'Church Close|3'], [51.47, -2.6, 'Bristol', 'BS6 5TZ', 'Church Close|3']],
    accepted: ['221B High St, Bristol BS1 4DJ, UK => High', 'Flat 2, 12 St Marys Rd, Bristol, bs14dj => Saint', '4 The Crescent, Clifton Wood, BS1 4DJ => The', '12 Queen Sq, Bristol BS1, England => Queen', '10-14 Queen Square => Queen', 'Rose House, 12 St. Mary’s Road, Bristol => Saint', '2/12 St Marys Road, Bristol => Saint'],
    refused: ['221 High Street, Bristol', '3 Church Close, Bristol', '221b High Street, Bristol BS2 9ZZ', '221b High Street, Bath', '11 Queen Square, Bristol', '221b High Street, Bristol BS9'],
  },
  France: {
    towns: [[45.76, 4.83, 'Lyon', '69002', 'Rue Victor Hugo|12', 'Rue Victor Hugo|12 bis', "Avenue de l'Église|3", 'Boulevard du Général Leclerc|40', 'Rue du 8 Mai 1945|7', 'Place Saint-Jean|2', 'Impasse Victor Hugo|5', 'Chemin des Écoliers|9ter'], [45.44, 4.39, 'Saint-Étienne', '42000', 'Rue Victor Hugo|12']],
    accepted: ['12, rue Victor-Hugo, 69002 Lyon, France => Rue Victor Hugo|12|Lyon', '12bis r. Victor Hugo Lyon => Rue Victor Hugo|12 bis', '12 rue V. Hugo, St Etienne => Rue Victor Hugo|12|Saint', "3 av de l eglise 69002 LYON CEDEX 02 => Avenue", '3 avenue Eglise, Lyon => Avenue', '40 bd du Gal Leclerc, Bât. B, 3e étage, Lyon 2e => Boulevard', '7 rue du 8 mai 1945 69002 lyon => Rue du 8', '2 pl. St-Jean, F-69002 Lyon => Place', 'M. Dupont, 9 ter ch. des Ecoliers, Lyon => Chemin', '12 B rue Victor Hugo, Lyon => Rue Victor Hugo|12 bis'],
    refused: ['12 rue Victor Hugo', '12 ter rue Victor Hugo, Lyon', '5 rue Victor Hugo, Lyon', '12 avenue Victor Hugo, Lyon', '12 rue Victor Hugo, 75016 Paris', '12 rue Victor, Lyon', '2 place Jean, Lyon', '7 rue du 9 mai 1945, Lyon', '12 rue Victor Hugo prolongée, Lyon'],
  },
  Spain: {
    towns: [[40.42, -3.7, 'Madrid', '28013', 'Calle de Alcalá|45', 'Gran Vía|28', 'Plaza de España|3', 'Avenida de la Constitución|10', 'Calle del Doctor Esquerdo|7'], [41.39, 2.16, 'Barcelona', '08007', "Carrer d'Aragó|255", 'Passeig de Gràcia|43']],
    accepted: ['C/ Alcalá, 45, 3º B, 28013 Madrid => Calle de Alcalá', 'c/alcala nº 45 2º izq madrid españa => Calle de Alcalá', 'Alcalá 45, Madrid => Calle de Alcalá', 'Calle Gran Vía 28, Madrid => Gran', 'Pza. España 3, 28013 Madrid (Madrid) => Plaza', 'Avda. Constitucion, 10 - 4º A, Madrid => Avenida', 'C. Dr. Esquerdo 7, Bajo, Madrid => Calle del', 'C/ Aragó 255, 2n 1a, 08007 Barcelona => Carrer', 'Pg. de Gracia, 43, Barcelona => Passeig'],
    refused: ['Calle España 3, Madrid', 'Calle de Alcalá 45, Barcelona', 'Calle de Alcalá, 3º, Madrid', 'Calle de Alcalá s/n, Madrid', 'Paseo de Alcalá 45, Madrid'],
  },
  'Portugal and Brazil': {
    towns: [[38.72, -9.14, 'Lisboa', '1100-053', 'Rua de São João|24', 'Avenida 5 de Outubro|12', 'Praça Dom Pedro IV|7'], [-23.56, -46.65, 'São Paulo', '01310-100', 'Avenida Paulista|1578', 'Rua Doutor Rafael de Barros|210']],
    accepted: ['R. S. João, n.º 24, 3.º Dto, 1100-053 Lisboa => Rua de São', 'Av 5 Outubro 12 r/c, 1100 Lisboa, Portugal => Avenida 5', 'Pç. D. Pedro IV 7, Lisboa => Praça', 'Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-100, Brasil => Avenida Paulista', 'rua dr rafael de barros 210 apto 52 sao paulo sp cep 01310100 => Rua Doutor'],
    refused: ['Avenida 5 de Outubro, Lisboa', 'Praça Dom Pedro V 7, Lisboa', 'Av. Paulista 1578, São Paulo - RJ', 'Rua de São João 24, 4050-552 Lisboa', 'Rua de São João 24, 1100-999 Lisboa'],
  },
  Italy: {
    towns: [[45.46, 9.19, 'Milano', '20121', 'Via Giuseppe Garibaldi|12', 'Corso Buenos Aires|33/A', 'Via XX Settembre|5', 'Piazza San Babila|1', 'Via Pietro Verri|8', 'Via Alessandro Verri|2', "Via Sant'Andrea|6"]],
    accepted: ['Via Garibaldi, 12, 20121 Milano (MI) => Via Giuseppe', 'via G. Garibaldi n. 12 int. 4 Milano MI Italia => Via Giuseppe', 'C.so Buenos Aires 33a, Milano => Corso', 'Via 20 Settembre 5, Milano => Via XX', 'P.za S. Babila 1, Milano => Piazza', 'Via P. Verri 8, Milano => Via Pietro', 'Via S. Andrea 6, Milano => Via Sant'],
    refused: ['Via Verri 8, Milano', 'Corso Garibaldi 12, Milano', 'Via Anita Garibaldi 12, Milano', 'Via Garibaldi 12, Milano (RM)', 'Via XXI Settembre 5, Milano'],
  },
  Netherlands: {
    towns: [[52.09, 5.12, 'Utrecht', '3511 AB', 'Oudegracht|12-2', 'Oudegracht|14', 'Burgemeester Reigerstraat|7A', 'Tweede Daalsedijk|5', 'Van der Mondestraat|30', "Laan 1940-1945|3"], [52.08, 4.31, "'s-Gravenhage", '2511 CV', 'Spui|70']],
    accepted: ['Oudegracht 12-2, 3511AB Utrecht => Oudegracht|12-2', 'Oude Gracht 14-3, 3511 AB Utrecht, Nederland => Oudegracht|14', 'Burg. Reigerstr. 7 a, Utrecht => Burg', '2e Daalsedijk 5, 3511 Utrecht => Tweede', 'v.d. Mondestraat 30, Utrecht => Van', 'Laan 1940-1945 3, Utrecht => Laan', 'Spui 70, 2511 CV Den Haag => Spui', 'Oudegracht 14 3511 AB => Oudegracht|14'],
    refused: ['Oudegracht 14, 3511 ZZ Utrecht', 'Eerste Daalsedijk 5, Utrecht', 'Oudegracht 2, Utrecht', 'Spui 70, Amsterdam'],
  },
  Germany: {
    towns: [[50.11, 8.68, 'Frankfurt am Main', '60311', 'Goethestraße|5', 'Landstraße|9', 'Karl-Marx-Straße|12a', 'An der Hauptwache|1', 'Große Bockenheimer Straße|20-24', 'Straße des 17. Juni|4', 'Josefstraße|3', 'Müllerweg|2'], [50.3, 8.75, 'Adorf', '61169', 'Hauptstraße|1'], [50.31, 8.75, 'Bdorf', '61169', 'Hauptstraße|2']],
    accepted: ['Goethestr.5, D-60311 Frankfurt => Goethe', 'Goethe Strasse 5, Frankfurt a. M. => Goethe', 'Goethestraße 5, Frankfurt/Main, Hessen, Deutschland => Goethe', 'karl marx str 12 a 60311 frankfurt => Karl', 'K.-Marx-Str. 12A, Hinterhaus, Frankfurt am Main => Karl', 'A.d. Hauptwache 1, Frankfurt => An der', 'Gr. Bockenheimer Str. 22, Frankfurt => Große', 'Str. des 17. Juni 4, Frankfurt => Straße', 'Hans Meier Landstraße 9 60311 Frankfurt => Land', 'Meier GmbH Landstraße 9, 60311 Frankfurt => Land', '60311 Frankfurt, Muellerweg 2 => Müller', '5 Goethestrasse, Frankfurt => Goethe', 'Goethestraße Nr. 5, 3. Stock links, Frankfurt => Goethe', 'Hauptstr. 2, 61169 Bdorf => Hauptstraße|2', 'Goethestraße 5, 60311 Frankfurt-Innenstadt => Goethe'],
    refused: ['Alte Landstraße 9, Frankfurt', 'Mainzer Landstraße 9, Frankfurt', 'Kaiser-Franz-Josef-Straße 3, Frankfurt', 'Kaiser Franz Josef Straße 3, Frankfurt', 'Goetheplatz 5, Frankfurt', 'Hauptstraße 2, 61169 Adorf', 'Goethestraße 5, Frankfurt (Oder)', 'Goethestraße 5, Frankfurt an der Oder', 'Kleine Bockenheimer Straße 22, Frankfurt', 'Hamburg, Goethestraße 5', 'Goethestraße 5, 22767 Hamburg', 'Goethestraße 5b, Frankfurt', 'Goethestraße 5-7, Frankfurt'],
  },
  'Poland and Czechia': {
    towns: [[51.76, 19.46, 'Łódź', '90-001', 'Piotrkowska|104', 'Adama Mickiewicza|15', 'Aleja Tadeusza Kościuszki|3', 'Świętej Teresy|8', '3 Maja|6', 'Plac Wolności|2/4'], [50.08, 14.42, 'Praha', '110 00', 'Vodičkova|704/36', 'náměstí Míru|820/9', 'Na Příkopě|12']],
    accepted: ['ul. Piotrkowska 104/12, 90-001 Łódź => Piotr', 'Piotrkowska 104 m. 12, Lodz, Polska => Piotr', 'ul. Mickiewicza 15 lok. 3, Łódź => Adama', 'al. Kościuszki 3, Łódź => Aleja', 'ul. św. Teresy 8, Łódź => Święt', 'ul. 3 Maja 6, Łódź => 3 Maja', 'pl. Wolnosci 2/4 Lodz => Plac', 'Vodičkova 704/36, 110 00 Praha 1 => Vod', 'Vodickova 36, 11000 Praha => Vod', 'Vodičkova 704, Praha => Vod', 'nám. Míru 9, Praha 2 => nám', 'Na Prikope 12 Praha => Na'],
    refused: ['Piotrkowska 12/104, Łódź', 'Piotrkowska 104, 00-950 Łódź', 'ul. 1 Maja 6, Łódź', 'Vodičkova 705/36, Praha', 'Vodičkova 36, Brno', 'ul. Wolności 2/4, Łódź'],
  },
  'Nordic countries': {
    towns: [[59.33, 18.06, 'Stockholm', '111 51', 'Drottninggatan|53', 'Sankt Eriksgatan|12B', 'Södra Vägen|4'], [55.68, 12.57, 'København', '1620', 'Nørrebrogade|20', 'H.C. Andersens Boulevard|27', 'Åboulevard|3'], [59.91, 10.75, 'Oslo', '0154', 'Karl Johans gate|22', 'Kirkeveien|5'], [60.17, 24.94, 'Helsinki', '00100', 'Mannerheimintie|12', 'Hakaniemenkatu|3']],
    accepted: ['Drottningg. 53, lgh 1102, 11151 Stockholm => Drott', 'S:t Eriksgatan 12 B, 3 tr, SE-111 51 Stockholm => Sankt', 'Sodra v. 4, Stockholm, Sverige => Södra', 'Noerrebrogade 20, 3. th., 1620 København V => Nørre', 'HC Andersens Blvd. 27, st. tv, Kobenhavn => H.C.', 'Aaboulevard 3, 1620 København => Åb', 'Karl Johans gt. 22, 0154 Oslo => Karl', 'Kirkevn. 5, Oslo, Norge => Kirke', 'Mannerheimintie 12 B 34, 00100 Helsinki => Manner'],
    refused: ['Norra Vägen 4, Stockholm', 'Drottninggatan 53, Göteborg', 'Kirkegata 5, Oslo', 'Haapaniemenkatu 3, Helsinki'],
  },
  'Cyrillic and Greek': {
    towns: [[55.75, 37.61, 'Москва', '125009', 'Тверская улица|7', 'улица Ленина|5 к2', 'улица Ленина|5', 'проспект Мира|10/1', '1-я Тверская-Ямская улица|3', 'Тверской бульвар|9'], [50.45, 30.52, 'Київ', '01001', 'вулиця Хрещатик|22', 'вулиця Тараса Шевченка|4'], [37.98, 23.73, 'Αθήνα', '105 63', 'Ερμού|15', 'Λεωφόρος Βασιλίσσης Σοφίας|2']],
    accepted: ['125009, Россия, г. Москва, ул. Тверская, д. 7, кв. 12 => Тверская', 'Москва, Ленина ул., д.5, корп. 2 => улица Ленина|5 к2', 'москва ленина 5 => улица Ленина|5|', 'пр-т Мира 10/1, Москва => проспект', '1-я Тверская-Ямская ул., 3 => 1-я', 'Tverskaya ulitsa 7, Moskva => Тверская', 'Твреская улица 7, Москва => Тверская', 'м. Київ, вул. Хрещатик, буд. 22 => вулиця Х', 'вул. Шевченка 4, Київ, 01001 => вулиця Т', 'ΕΡΜΟΥ 15, 10563 ΑΘΗΝΑ => Ερμού', 'Οδός Ερμού 15, Αθήνα, Ελλάδα => Ερμού', 'Λεωφ. Βασ. Σοφίας 2, Αθήνα => Λεωφ', 'Ermou 15, Athina => Ερμού'],
    refused: ['г. Тула, ул. Тверская, д. 7', 'Москва, ул. Ленина, д. 5, корп. 3', 'Москва, проспект Ленина 5', '2-я Тверская-Ямская ул., 3', 'Москва, ул. Тверская, кв. 7', 'пр-т Мира 10/2, Москва', 'Тверская улица 9, Москва', 'Ερμού 15, Πάτρα'],
  },
  'China and Korea': {
    towns: [[31.23, 121.47, '上海市', '200001', '南京东路|100', '南京西路|100号', '东路|8'], [37.5, 127.03, '서울특별시', '06236', '테헤란로|152', '테헤란로7길|22']],
    accepted: ['上海市南京东路100号 => 南京东路', '中国上海南京西路100号3楼 => 南京西路', '上海市黄浦区南京东路100号 => 南京东路', '서울특별시 강남구 테헤란로 152 => 테헤란로|', '테헤란로7길 22, 301호 => 테헤란로7길', '서울 테헤란로 152 => 테헤란로|'],
    refused: ['上海市南京北路100号', '北京市南京东路100号', '上海市北京东路8号', '테헤란로8길 22', '테헤란로152길 3', '부산광역시 테헤란로 152'],
  },
  Australia: {
    towns: [[-33.87, 151.2, 'Sydney', '2000', 'George Street|12', 'George Street|3']],
    accepted: ['3/12 George St, Sydney NSW 2000 => George Street|12', 'Unit 12, 3 George St Sydney => George Street|3', 'Level 3, 12 George Street, Sydney, New South Wales => George Street|12'],
    refused: ['12/5 George St, Sydney', '12 George St, Sydney VIC'],
  },
};

const map = new TestMap();
let built: BuiltMap;

beforeAll(async () => {
  for (const [lat, lon, town, postcode, ...houses] of Object.values(
    STYLES
  ).flatMap(({ towns }) => towns))
    map.town([lat, lon], town, postcode, houses);
  built = await map.build();
});
afterAll(() => built.remove());

describe.each(Object.entries(STYLES))('%s', (_, style) => {
  it.each(style.accepted.map((row) => row.split(' => ')))(
    'finds %s',
    async (query, house) => {
      expect((await built.accepted(query))?.slice(0, house.length)).toBe(house);
    }
  );

  it.each(style.refused)('does not accept %s', async (query) => {
    expect(await built.accepted(query)).toBeNull();
  });
});
