import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

const US = '14 Quill Lane, Apt 3, Amherst, MA 01002';
const DE = 'Drosselweg 12a, 01067 Dresden';

// Each is written from the product's column names, with invented people.
const EXPORTS: Record<string, [string[], object[]]> = {
  Amazon: [
    [
      'order-id\torder-item-id\tpurchase-date\tbuyer-email\tbuyer-name\tsku\tproduct-name\tship-service-level\trecipient-name\tship-address-1\tship-address-2\tship-address-3\tship-city\tship-state\tship-postal-code\tship-country\tship-phone-number\tdelivery-start-date\tdelivery-end-date\tdelivery-time-zone\tdelivery-Instructions',
      '111-22\t901\t2027-03-01T10:00:00+00:00\ta@example.com\tPat Payer\tS1\t12" pan\tStandard\tOrla Penwick\t14 Quill Lane\tApt 3\t\tAmherst\tMA\t01002\tUS\t555\t\t\t\tSide door',
      '111-22\t902\t2027-03-01T10:00:00+00:00\ta@example.com\tPat Payer\tS2\t"Best" lid\tStandard\tOrla Penwick\t14 Quill Lane\tApt 3\t\tAmherst\tMA\t01002\tUS\t555\t\t\t\tSide door',
    ],
    [
      {
        address: `${US}, US`,
        label: 'Orla Penwick',
        externalId: '111-22',
        note: 'Side door',
      },
    ],
  ],
  eBay: [
    [
      ',,,',
      'Sales Record Number,Order Number,Buyer Username,Buyer Name,Buyer Email,Buyer Note,Buyer Address 1,Buyer City,Buyer State,Buyer Zip,Ship To Name,Ship To Phone,Ship To Address 1,Ship To Address 2,Ship To City,Ship To State,Ship To Zip,Ship To Country,Item Number,Item Title,Custom Label,Item Location,Item Zip Code,Item Country,Ship By Date,Shipping Service',
      '"","","",""',
      '101,12-345,pat9,Pat Payer,a@example.com,Ring twice,9 Salt Court,Boise,ID,83702,Orla Penwick,555,14 Quill Lane,Apt 3,Amherst,MA,01002,United States,,,,,,,Mar-03-27,USPS',
      '101,12-345,pat9,,,,,,,,,,,,,,,,77,Pan,A1,Reno,89502,US,,',
      '',
      '1,record(s) downloaded,',
      'Seller ID : shop9',
    ],
    [
      {
        address: `${US}, United States`,
        label: 'Orla Penwick',
        externalId: '12-345',
        note: 'Ring twice',
      },
    ],
  ],
  Etsy: [
    [
      'Sale Date,Order ID,Buyer User ID,Full Name,First Name,Last Name,Number of Items,Date Shipped,Street 1,Street 2,Ship City,Ship State,Ship Zipcode,Ship Country,Shipping,Status,Buyer,Order Type',
      '03/01/27,3001,pat9,Orla Penwick,Orla,Penwick,1,,14 Quill Lane,Apt 3,Amherst,MA,1002,United States,5,,Pat Payer,online',
    ],
    [
      {
        address: `${US}, United States`,
        label: 'Orla Penwick',
        externalId: '3001',
      },
    ],
  ],
  Squarespace: [
    [
      'Order ID,Email,Fulfillment Status,Lineitem name,Billing Name,Billing Address1,Billing City,Billing Zip,Shipping Name,Shipping Address1,Shipping Address2,Shipping City,Shipping Zip,Shipping Province,Shipping Country,Cancelled at,Private Notes',
      '00012,a@example.com,pending,Pan,Pat Payer,9 Salt Court,Boise,83702,Orla Penwick,14 Quill Lane,Apt 3,Amherst,01002,MA,US,,',
      '00012,,,Lid,,,,,,,,,,,,,',
    ],
    [{ address: `${US}, US`, label: 'Orla Penwick', externalId: '00012' }],
  ],
  Wix: [
    [
      'Order number,Date created,Time,Contact email,Note from customer,Item,Delivery method,Delivery time,Recipient name,Recipient company name,Delivery country,Delivery state,Delivery city,Delivery address,Delivery zip/postal code,Billing name,Billing country,Billing city,Billing address',
      '10021,"Mar 1, 2027",9:14:02 AM,a@example.com,Top bell,Pan,Local,9:00 AM - 1:00 PM,Orla Penwick,,USA,MA,Amherst,"14 Quill Lane, Apt 3","""01002""",Pat Payer,USA,Boise,9 Salt Court',
    ],
    [
      {
        address: `${US}, USA`,
        label: 'Orla Penwick',
        externalId: '10021',
        note: 'Top bell',
        windowStart: '09:00',
        windowEnd: '13:00',
      },
    ],
  ],
  Magento: [
    [
      'ID,Purchase Point,Purchase Date,Bill-to Name,Ship-to Name,Grand Total (Base),Status,Billing Address,Shipping Address,Shipping Information,Customer Email,Customer Name',
      '000000031,Main,"Mar 1, 2027 9:14:02 AM",Pat Payer,Orla Penwick,12,Processing,"9 Salt Court,Boise,Idaho,83702","14 Quill Lane,Amherst,Massachusetts,01002",Flat,a@example.com,Pat Payer',
    ],
    [
      {
        address: '14 Quill Lane,Amherst,Massachusetts,01002',
        label: 'Orla Penwick',
        externalId: '000000031',
      },
    ],
  ],
  ShipStation: [
    [
      'Order - Number,Bill To - Name,Ship To - Name,Ship To - Company,Ship To - Address 1,Ship To - Address 2,Ship To - City,Ship To - State,Ship To - Postal Code,Ship To - Country,Notes - From Buyer,Carrier - Service Selected,Tags',
      'S-7,Pat Payer,Orla Penwick,,14 Quill Lane,Apt 3,Amherst,MA,01002,US,Top bell,Ground,cold',
    ],
    [
      {
        address: `${US}, US`,
        label: 'Orla Penwick',
        externalId: 'S-7',
        note: 'Top bell',
        tags: ['cold'],
      },
    ],
  ],
  BigCommerce: [
    [
      'Order ID,Customer ID,Customer Name,Order Time,Billing Street 1,Billing Suburb,Shipping First Name,Shipping Last Name,Shipping Street 1,Shipping Street 2,Shipping Suburb,Shipping State Abbreviation,Shipping Zip,Customer Message',
      '140,9,Pat Payer,09:14:02,9 Salt Court,Boise,Orla,Penwick,14 Quill Lane,Apt 3,Amherst,MA,01002,Top bell',
    ],
    [
      {
        address: US,
        label: 'Orla Penwick',
        externalId: '140',
        note: 'Top bell',
        windowStart: null,
      },
    ],
  ],
  Onfleet: [
    [
      'Recipient_Name,Recipient_Phone,Recipient_Notes,Address_Line1,Address_Line2,City/Town,State/Province,Postal_Code,Country,Task_Details,completeAfter,completeBefore,Pickup,ServiceTime',
      'Orla Penwick,555,,14 Quill Lane,Apt 3,Amherst,MA,01002,US,Two boxes,03/25/2027 9:00 AM,03/25/2027 1:30 PM,FALSE,6',
    ],
    [
      {
        address: `${US}, US`,
        label: 'Orla Penwick',
        note: 'Two boxes',
        windowStart: '09:00',
        windowEnd: '13:30',
        windowDate: '2027-03-25',
        serviceMin: 6,
      },
    ],
  ],
  Routific: [
    [
      'Name,Address,Start,End,Duration,Load,Types,Phone,Notes',
      `Orla Penwick,"${US}",9:00,17:00,10,2,cold,555,Top bell`,
    ],
    [
      {
        address: US,
        label: 'Orla Penwick',
        windowStart: '09:00',
        windowEnd: '17:00',
        serviceMin: 10,
        tags: ['cold'],
      },
    ],
  ],
  Route4Me: [
    [
      'Alias,Address,Lat,Lng,Service Time (seconds),Time Window Start,Time Window End,Order No',
      `Orla,"${US}",42.37,-72.51,300,09:00,10:00,A1`,
    ],
    [
      {
        address: US,
        label: 'Orla',
        externalId: 'A1',
        serviceMin: 5,
        lat: 42.37,
        lon: -72.51,
      },
    ],
  ],
  RouteXL: [
    [
      'Name;Street;Number;Zip;City;Country;Service time;Ready;Due',
      'Mürbel;Drosselweg;12a;01067;Dresden;DE;5;08:00;12:00',
    ],
    [
      {
        address: `${DE}, DE`,
        label: 'Mürbel',
        serviceMin: 5,
        windowStart: '08:00',
        windowEnd: '12:00',
      },
    ],
  ],
  'Google Contacts': [
    [
      'First Name,Middle Name,Last Name,Organization Name,Organization Title,Notes,Labels,E-mail 1 - Label,E-mail 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - PO Box,Address 1 - Region,Address 1 - Postal Code,Address 1 - Country,Address 1 - Extended Address',
      'Orla,,Penwick,,Cook,,Clients ::: * myContacts,Home,a@example.com,Home,"14 Quill Lane\nApt 3\nAmherst, MA 01002",14 Quill Lane,Amherst,,MA,01002,,Apt 3',
    ],
    [{ address: US, label: 'Orla Penwick', tags: ['Clients'] }],
  ],
  'Outlook contacts': [
    [
      'Title,First Name,Last Name,Company,Job Title,Business Street,Business Street 2,Business City,Business State,Business Postal Code,Business Country/Region,Home Street,Home Street 2,Home City,Home State,Home Postal Code,Home Country/Region,E-mail Address,Location,Priority,Categories',
      'Ms.,Orla,Penwick,,,,,,,,,14 Quill Lane,Apt 3,Amherst,MA,01002,,a@example.com,,Normal,',
      ',,,Corvid Foods,,9 Salt Court,,Boise,ID,83702,,,,,,,,b@example.com,,High,',
    ],
    [
      { address: US, label: 'Orla Penwick' },
      {
        address: '9 Salt Court, Boise, ID 83702',
        label: 'Corvid Foods',
        priority: 'high',
      },
    ],
  ],
  'a German shop': [
    [
      'Bestellnummer;Rechnungsadresse Vorname;Rechnungsadresse Straße;Rechnungsadresse PLZ;Rechnungsadresse Ort;Lieferadresse Vorname;Lieferadresse Nachname;Lieferadresse Straße;Lieferadresse Hausnummer;Lieferadresse PLZ;Lieferadresse Ort;Lieferadresse Land;Lieferzeit;Kundenkommentar',
      'B-1;Paul;Markt 1;10115;Berlin;Jörg;Mürbel;Drosselweg;12a;1067;Dresden;Deutschland;8-12 Uhr;Hinterhof',
    ],
    [
      {
        address: `${DE}, Deutschland`,
        label: 'Jörg Mürbel',
        externalId: 'B-1',
        windowStart: '08:00',
        windowEnd: '12:00',
        note: 'Hinterhof',
      },
    ],
  ],
  'a German list': [
    [
      'Nr.;Vorname;Name;Straße;Nr.;PLZ;Ort;E-Mail-Adresse;von;bis',
      '1;Jörg;Mürbel;Drosselweg;12a;01067;Dresden;a@example.com;8;12.30',
    ],
    [
      {
        address: DE,
        label: 'Jörg Mürbel',
        externalId: '1',
        windowStart: '08:00',
        windowEnd: '12:30',
      },
    ],
  ],
  'a freight list': [
    [
      'Ref,Pickup Address,Pickup City,Drop-off Address,Drop-off City,Pickup Time From,Delivery Time From',
      'F1,1 Yard Road,Reno,14 Quill Lane,Amherst,06:00,09:00',
    ],
    [
      {
        address: '1 Yard Road, Reno',
        task: 'collection',
        windowStart: '06:00',
      },
      {
        address: '14 Quill Lane, Amherst',
        externalId: 'F1',
        windowStart: '09:00',
      },
    ],
  ],
  'mistyped headers': [
    [
      'Custommer,Adress,Priorty,Post code,Town',
      'Orla,12 York Road,high,YO1 9ZZ,York',
    ],
    [
      {
        address: '12 York Road, York, YO1 9ZZ',
        label: 'Orla',
        priority: 'high',
      },
    ],
  ],
  'an address that repeats its town': [
    ['Address,City,State,Zip', `"${US}",Amherst,MA,01002`],
    [{ address: US }],
  ],
  'a row of group titles': [
    [
      ',Billing,,Shipping,',
      'Order,Street,City,Street,City',
      '7,9 Salt Court,Boise,14 Quill Lane,Amherst',
    ],
    [{ address: '14 Quill Lane, Amherst', externalId: '7' }],
  ],
  'headers in unknown words': [
    ['Mteja,Anwani', `Orla,"${US}"`],
    [{ address: US, label: 'Orla', row: 2 }],
  ],
  'no header': [
    ['A1,Orla Penwick,14 Quill Lane,Apt 3,Amherst,MA,01002,09:00,11:00'],
    [
      {
        address: '14 Quill Lane, Apt 3, Amherst, MA 01002',
        externalId: 'A1',
        label: 'Orla Penwick',
        windowEnd: '11:00',
      },
    ],
  ],
  'no header, in German': [
    [
      'Mürbel;Drosselweg 12a;01067;Dresden;8-12 Uhr',
      'Öhrlein;Am Anger 3;01445;Radebeul;',
    ],
    [
      {
        address: 'Drosselweg 12a, 01067 Dresden',
        label: 'Mürbel',
        windowEnd: '12:00',
      },
      { address: 'Am Anger 3, 01445 Radebeul' },
    ],
  ],
  'a street under an unknown header': [
    ['Kunde;Wohin;PLZ;Ort', 'Mürbel;Drosselweg 12a;01067;Dresden'],
    [{ address: DE }],
  ],
  'five address lines': [
    [
      'Address 1,Address 2,Address 3,Address 4,Address 5,Postcode',
      'Flat 2,5 Oak Street,Clifton,Bristol,Avon,BS3 4QX',
    ],
    [{ address: 'Flat 2, 5 Oak Street, Clifton, Bristol, Avon, BS3 4QX' }],
  ],
  'bare coordinates': [
    ['42.37,-72.51', '42.3812,-72.5233'],
    [{ lat: 42.37, lon: -72.51 }, { lat: 42.3812 }],
  ],
  'unquoted commas in an address': [
    ['Name,Address,Duration', `Orla,${US},5`],
    [{ address: US, serviceMin: 5 }],
  ],
  'a footer in the address column': [
    [
      'Address,Name,Duration',
      'Total Wine 4 Oak Street,Total Wine,5',
      'Total,,5',
      '',
      'Thank you for driving safely',
    ],
    [{ address: 'Total Wine 4 Oak Street' }],
  ],
};

test.each(Object.entries(EXPORTS))(
  'reads %s',
  async (_name, [lines, stops]) => {
    expect(await readLines(...lines)).toMatchObject({
      stops,
      skippedRows: [],
      warnings: [],
    });
  }
);

test('takes neither an email nor a country for an address', async () => {
  await expect(
    readLines('Name,Email Address,Country', 'Orla,a@example.com,US')
  ).rejects.toThrow('No column holds an address');
  expect(
    await readLines(
      'Name,Street,Country',
      'Orla,,US',
      'Tom,TBD,US',
      'Ines,0,US'
    )
  ).toMatchObject({ stops: [], skippedRows: [2, 3, 4] });
});

test('says so when there is only a billing address', async () => {
  const { stops, warnings } = await readLines(
    'Billing Address,Billing City',
    '9 Salt Court,Boise'
  );
  expect(stops).toMatchObject([{ address: '9 Salt Court, Boise' }]);
  expect(warnings).toMatchObject([{ code: 'billing_address' }]);
});

test('merges item rows, but not another address or another window of the same ID', async () => {
  const { stops, skippedRows } = await readLines(
    'Order,Address,Window,Tags,Notes',
    '1,,,cold,',
    '1,5 Oak Street,8-10,fragile,Ring',
    '1,5 Oak Street,14-16,,',
    '1,9 Elm Road,,,',
    '2,,,,',
    '2,,,,'
  );
  expect(stops).toMatchObject([
    {
      row: 2,
      address: '5 Oak Street',
      windowStart: '08:00',
      tags: ['cold', 'fragile'],
      note: 'Ring',
    },
    { row: 4, windowStart: '14:00' },
    { row: 5, address: '9 Elm Road' },
  ]);
  expect(skippedRows).toEqual([6]);
});
