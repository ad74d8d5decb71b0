import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

const US = '14 Quill Lane, Apt 3, Amherst, MA 01002';
const DE = 'Drosselweg 12a, 01067 Dresden';
const ORLA = { address: US, label: 'Orla Penwick' };
const JORG = { address: DE, label: 'Jörg Mürbel' };
const MORNING = { windowStart: '09:00', windowEnd: '12:00' };
const NO_WINDOW = { windowStart: null, windowEnd: null, windowDate: null };

// One order as `header=value|…`, in each product's column names, with invented people.
const ORDERS: Record<string, [string, object]> = {
  'Shopify, with local delivery': [
    `Name=#1042|Email=a@example.com|Financial Status=paid|Fulfillment Status=unfulfilled|Shipping=4.00|Shipping Method=Local Delivery|Created at=2027-03-01 09:14:02 -0500|Lineitem name=Pan|Billing Name=Pat Payer|Billing Street=9 Salt Court|Billing City=Boise|Shipping Name=Orla Penwick|Shipping Street=14 Quill Lane, Apt 3|Shipping Address1=14 Quill Lane|Shipping Address2=Apt 3|Shipping Company=|Shipping City=Amherst|Shipping Zip='01002|Shipping Province=MA|Notes=Top bell|Note Attributes=x: y|Cancelled at=|Vendor=Corvid|Id=5512300000001|Tags=cold|Location=Main shop|Shipping Province Name=Massachusetts`,
    { ...ORLA, ...NO_WINDOW, externalId: '#1042', note: 'Top bell' },
  ],
  'Shopify customers': [
    `Customer ID='7001|First Name=Orla|Last Name=Penwick|Email=a@example.com|Default Address Company=|Default Address Address1=14 Quill Lane|Default Address Address2=Apt 3|Default Address City=Amherst|Default Address Province Code=MA|Default Address Zip='01002|Default Address Phone=555|Note=Top bell|Tags=cold`,
    { ...ORLA, externalId: '7001' },
  ],
  'WooCommerce order export': [
    `Order Number=881|Order Status=Processing|Order Date=2027-03-01 09:14|Customer Note=Top bell|First Name (Billing)=Pat|Last Name (Billing)=Payer|Address 1&2 (Billing)=9 Salt Court|City (Billing)=Boise|First Name (Shipping)=Orla|Last Name (Shipping)=Penwick|Address 1&2 (Shipping)=14 Quill Lane, Apt 3|City (Shipping)=Amherst|State Code (Shipping)=MA|Postcode (Shipping)=01002|Shipping Method Title=Flat|SKU=P1|Item #=1|Item Name=Pan`,
    { ...ORLA, ...NO_WINDOW, externalId: '881', note: 'Top bell' },
  ],
  'WooCommerce with delivery slots': [
    `order_id=881|order_number=W-881|order_date=2027-03-01 09:14:02|status=processing|shipping_total=4|billing_first_name=Pat|billing_address_1=9 Salt Court|shipping_first_name=Orla|shipping_last_name=Penwick|shipping_address_1=14 Quill Lane|shipping_address_2=Apt 3|shipping_postcode=01002|shipping_city=Amherst|shipping_state=MA|customer_note=Top bell|Delivery Date=25 March, 2027|Time Slot=09:00 - 12:00`,
    { ...ORLA, ...MORNING, externalId: 'W-881', windowDate: '2027-03-25' },
  ],
  'Etsy order items': [
    `Sale Date=03/01/27|Item Name=Pan|Buyer=Pat Payer (pat9)|Quantity=1|Transaction ID=41|Listing ID=9|Date Paid=03/01/2027|Date Shipped=|Ship Name=Orla Penwick|Ship Address1=14 Quill Lane|Ship Address2=Apt 3|Ship City=Amherst|Ship State=MA|Ship Zipcode=01002|Order ID=3001|Order Type=online`,
    { ...ORLA, ...NO_WINDOW, externalId: '3001' },
  ],
  'eBay UK': [
    `Sales record number=101|Order number=12-345|Buyer name=Pat Payer|Buyer note=Top bell|Buyer address 1=9 Salt Court|Buyer city=Leeds|Post to name=Orla Penwick|Post to address 1=5 Oak Street|Post to address 2=ebayx7k2m9q|Post to city=Bristol|Post to county=Avon|Post to postcode=BS3 4QX|Post to country=United Kingdom|Item title=Pan|Sale date=01-Mar-27|Post by date=03-Mar-27|Minimum estimated delivery date=04-Mar-27|Delivery service=Royal Mail 48|My item note=Shelf 4`,
    {
      address: '5 Oak Street, Bristol, Avon BS3 4QX, United Kingdom',
      label: 'Orla Penwick',
      externalId: '12-345',
      note: 'Top bell',
      ...NO_WINDOW,
    },
  ],
  'eBay Germany': [
    `Verkaufsprotokollnummer=101|Bestellnummer=12-345|Name des Käufers=Paul Zahler|Hinweis des Käufers=Hinterhof|Adresse 1 des Käufers=Markt 1|Wohnort des Käufers=Berlin|PLZ des Käufers=10115|Name des Empfängers=Jörg Mürbel|Adresse 1 des Empfängers=Drosselweg 12a|Adresse 2 des Empfängers=|Versand nach - Ort=Dresden|Versand nach - PLZ=01067|Angebotstitel=Pfanne|Versandservice=DHL Paket`,
    { ...JORG, externalId: '12-345', note: 'Hinterhof' },
  ],
  'Amazon scheduled delivery': [
    `order-id=111-22|order-item-id=901|purchase-date=2027-03-01T10:00:00+00:00|promise-date=2027-03-04T07:59:59+00:00|buyer-name=Pat Payer|recipient-name=Orla Penwick|ship-address-1=14 Quill Lane|ship-address-2=Apt 3|ship-city=Amherst|ship-state=MA|ship-postal-code=01002|delivery-start-date=2027-03-25T09:00:00|delivery-end-date=2027-03-25T12:00:00|delivery-time-zone=EST`,
    { ...ORLA, ...MORNING, windowDate: '2027-03-25' },
  ],
  'Wix, older': [
    `Order #=10021|Date=Mar 1, 2027|Time=9:14:02 AM|Billing Customer=Pat Payer|Billing City=Boise|Billing Street Name&Number=9 Salt Court|Delivery Customer=Orla Penwick|Delivery Company Name=|Delivery State=MA|Delivery City=Amherst|Delivery Street Name&Number=14 Quill Lane, Apt 3|Delivery Zip Code=01002|Buyer's Phone #=555|Shipping Label=Orla Penwick / 14 Quill Lane / Amherst|Item's Name=Pan|Notes to Seller=Top bell`,
    { ...ORLA, ...NO_WINDOW, externalId: '10021', note: 'Top bell' },
  ],
  Square: [
    `Order=Square Online 77|Order Name=Orla Penwick|Order Date=2027/03/01|Fulfillment Date=03/25/2027|Fulfillment Type=Delivery|Fulfillment Status=New|Fulfillment Location=Main shop|Fulfillment Notes=Top bell|Recipient Name=Orla Penwick|Recipient Address=14 Quill Lane|Recipient Address 2=Apt 3|Recipient Postal Code=01002|Recipient City=Amherst|Recipient Region=MA|Item Name=Pan`,
    {
      ...ORLA,
      externalId: 'Square Online 77',
      note: 'Top bell',
      windowDate: '2027-03-25',
    },
  ],
  'Square customers': [
    `Reference ID=C-9|First Name=Orla|Last Name=Penwick|Email Address=a@example.com|Nickname=|Company Name=|Street Address 1=14 Quill Lane|Street Address 2=Apt 3|City=Amherst|State=MA|Postal Code=01002|Memo=Top bell|Square Customer ID=XK2`,
    { ...ORLA, externalId: 'C-9', note: 'Top bell' },
  ],
  'Local Line': [
    `Order=5512|Date=01 Mar 2027|Customer=Orla Penwick|Product=Eggs|Fulfillment Date=25 Mar 2027|Fulfillment Type=delivery|Fulfillment Name=Thursday north|Fulfillment Address=${US}|Order Placed Time=09:14|Order Note=Top bell|Fulfillment Street Address=14 Quill Lane, Apt 3|Fulfillment City=Amherst|Fulfillment State=MA|Fulfillment ZIP Code=01002`,
    { ...ORLA, externalId: '5512', windowDate: '2027-03-25' },
  ],
  'PrestaShop addresses': [
    `ID=12|First name=Jörg|Last name=Mürbel|Address=Drosselweg 12a|Zip/Postal code=01067|City=Dresden`,
    { ...JORG, externalId: '12' },
  ],
  Shopware: [
    `id=9f1c|order_number=10007|order_date_time=2027-03-01T09:14:02|customer_firstname=Paul|customer_lastname=Zahler|billing_address_street=Markt 1|billing_address_zipcode=10115|billing_address_city=Berlin|shipping_address_firstname=Jörg|shipping_address_lastname=Mürbel|shipping_address_street=Drosselweg 12a|shipping_address_zipcode=01067|shipping_address_city=Dresden|shipping_address_country_id=018f2b6c7d8e7f9a8b7c6d5e4f3a2b1c`,
    { ...JORG, externalId: '10007' },
  ],
  'JTL-Wawi': [
    `Auftragsnummer=AU-7|RA Vorname=Paul|RA Nachname=Zahler|RA Straße=Markt 1|RA PLZ=10115|RA Ort=Berlin|LA Vorname=Jörg|LA Nachname=Mürbel|LA Straße=Drosselweg 12a|LA PLZ=01067|LA Ort=Dresden|Artikelnummer=P1`,
    { ...JORG, externalId: 'AU-7' },
  ],
  'DHL online franking': [
    `SEND_NAME1=Corvid|SEND_STREET=Markt|SEND_HOUSENUMBER=1|SEND_PLZ=10115|SEND_CITY=Berlin|RECV_NAME1=Jörg Mürbel|RECV_NAME2=|RECV_STREET=Drosselweg|RECV_HOUSENUMBER=12a|RECV_PLZ=1067|RECV_CITY=Dresden|RECV_COUNTRY=DEU|PRODUCT=PAK02.DEU`,
    { ...JORG, address: `${DE}, DEU` },
  ],
  'DHL business portal': [
    `Sendungsreferenz=B-1|Sendungsdatum=01.03.2027|Absender Name 1=Corvid|Absender Straße=Markt|Absender Hausnummer=1|Absender PLZ=10115|Absender Ort=Berlin|Empfänger Name 1=Jörg Mürbel|Empfänger Name 2 / Postnummer=|Empfänger Straße=Drosselweg|Empfänger Hausnummer=12a|Empfänger PLZ=01067|Empfänger Ort=Dresden|Empfänger Provinz=|Empfänger E-Mail-Adresse=a@example.com`,
    { ...JORG, ...NO_WINDOW, externalId: 'B-1' },
  ],
  'DHL Easylog': [
    `POOL_REFNR=B-1|POOL_EMPF_NAME1=Jörg Mürbel|POOL_EMPF_PLZ=01067|POOL_EMPF_ORT=Dresden|POOL_EMPF_STRASSE=Drosselweg|POOL_EMPF_HAUSNR=12a|POOL_GEWICHT=2`,
    { ...JORG, externalId: 'B-1' },
  ],
  'a carrier with From and To columns': [
    `Reference=F1|From Name=Corvid|From Street1=1 Yard Road|From City=Reno|From State=NV|From Zip=89502|To Name=Orla Penwick|To Street1=14 Quill Lane|To Street2=Apt 3|To City=Amherst|To State=MA|To Zip=01002`,
    { ...ORLA, externalId: 'F1' },
  ],
  'ShipStation import': [
    `Order #=S-7|Order Date=3/1/2027|Shipping Service=Ground|Notes from the Buyer=Top bell|Notes to the Buyer=Thank you|Internal Notes=Late payer|Buyer Full Name=Pat Payer|Recipient Full Name=Orla Penwick|Recipient Company=|Address Line 1=14 Quill Lane|Address Line 2=Apt 3|City=Amherst|State=MA|Postal Code=01002|Item SKU=P1`,
    { ...ORLA, ...NO_WINDOW, externalId: 'S-7', note: 'Top bell' },
  ],
  UPS: [
    `Contact Name=Orla Penwick|Company or Name=Corvid|Address 1=14 Quill Lane|Address 2=Apt 3|City=Amherst|State/Prov/Other=MA|Postal Code=01002|Reference 1=77|Service=Ground`,
    { ...ORLA, externalId: '77', serviceMin: null },
  ],
  Stripe: [
    `id=ch_1|Card Name=Pat Payer|Card Address Line1=9 Salt Court|Card Address City=Boise|Shipping Name=Orla Penwick|Shipping Address Line1=14 Quill Lane|Shipping Address Line2=Apt 3|Shipping Address City=Amherst|Shipping Address State=MA|Shipping Address Postal Code=01002`,
    ORLA,
  ],
  PayPal: [
    `Date=03/01/2027|Time=09:14:02|TimeZone=PST|Name=Orla Penwick|Type=Website Payment|Status=Completed|From Email Address=a@example.com|Transaction ID=8XK2|Shipping Address=Orla Penwick, ${US}|Address Status=Confirmed|Item Title=Pan|Address Line 1=14 Quill Lane|Address Line 2/District/Neighborhood=Apt 3|Town/City=Amherst|State/Province/Region/County/Territory/Prefecture/Republic=MA|Zip/Postal Code=01002|Note=Top bell`,
    {
      ...ORLA,
      ...NO_WINDOW,
      address: expect.stringMatching(
        /^(Orla Penwick, )?14 Quill Lane, Apt 3, Amherst, MA 01002$/
      ),
    },
  ],
  'TikTok Shop': [
    `Order ID=5761|Order Status=To ship|Product Name=Pan|Created Time=03/01/2027 9:14:02 AM|Delivery Option=Standard|Buyer Message=Top bell|Buyer Username=pat9|Recipient=Orla Penwick|Phone #=555|State=MA|City=Amherst|Zipcode=01002|Address Line 1=14 Quill Lane|Address Line 2=Apt 3`,
    { ...ORLA, ...NO_WINDOW, externalId: '5761', note: 'Top bell' },
  ],
  Ecwid: [
    `order_number=31|email=a@example.com|sku=P1|name=Frying pan|shipto_person_name=Orla Penwick|shipto_person_street_1=14 Quill Lane|shipto_person_street_2=Apt 3|shipto_person_city=Amherst|shipto_person_state_code=MA|shipto_person_postal_code=01002|bill_person_name=Pat Payer|bill_person_street_1=9 Salt Court|bill_person_city=Boise|order_comments=Top bell`,
    { ...ORLA, externalId: '31', note: 'Top bell' },
  ],
  Xero: [
    `ContactName=Orla Penwick|POAddressLine1=PO Box 9|POCity=Boise|POPostalCode=83702|SAAddressLine1=14 Quill Lane|SAAddressLine2=Apt 3|SACity=Amherst|SARegion=MA|SAPostalCode=01002|InvoiceNumber=INV-7|InvoiceDate=01/03/2027|DueDate=15/03/2027`,
    { ...ORLA, ...NO_WINDOW, externalId: 'INV-7' },
  ],
  Circuit: [
    `Address Line 1=14 Quill Lane|Address Line 2=Apt 3|City=Amherst|State=MA|Zip/Postal Code=01002|Earliest Time=09:00|Latest Time=12:00|Time at Stop (minutes)=7|Notes=Top bell|Recipient Name=Orla Penwick|Type of stop=delivery|Order (first, last, auto)=auto|Id=A1|Package Count=2|Driver=a@example.com|Seller Order ID=`,
    { ...ORLA, ...MORNING, serviceMin: 7, externalId: 'A1' },
  ],
  OptimoRoute: [
    `Order ID=A1|Date=2027-03-25|Location ID=L4|Location Name=Orla Penwick|Address=${US}|Duration=7|TW from=09:00|TW to=12:00|Priority=H|Notes=Top bell|Order Type=D`,
    {
      ...ORLA,
      ...MORNING,
      serviceMin: 7,
      priority: 'high',
      windowDate: null,
    },
  ],
  'Routific, newer': [
    `Order number=A1|Customer name=Orla Penwick|Address=${US}|Delivery date=2027-03-25|Time window start=9:00 am|Time window end=12:00 pm|Stop duration (minutes)=7|Load=2|Instructions=Top bell|Tags=cold`,
    { ...ORLA, ...MORNING, serviceMin: 7, windowDate: '2027-03-25' },
  ],
  RoadWarrior: [
    `Name=Orla Penwick|Building/House Number=14|Street Name=Quill Lane|City=Amherst|State/Region=MA|Postal=01002|Priority=|Phone=555|Note=Top bell|Latitude=|Longitude=|Service Time=7`,
    { address: '14 Quill Lane, Amherst, MA 01002', serviceMin: 7 },
  ],
  Upper: [
    `Address Line 1=14 Quill Lane|Address Line 2=Apt 3|City=Amherst|State=MA|Zip=01002|Stop Nickname=|Full Name=Orla Penwick|Earliest Time=09:00 AM|Latest Time=12:00 PM|Service Time (in Minutes)=7|Stop Type=Delivery|Note=Top bell`,
    { ...ORLA, ...MORNING, serviceMin: 7 },
  ],
  Detrack: [
    `D.O. No.=D-7|Date=25/03/2027|Address=${US}|Deliver to=Orla Penwick|Phone No.=555|Time Slot=9am - 12pm|Instructions=Top bell|Assign to=Van 2`,
    { ...ORLA, ...MORNING, externalId: 'D-7' },
  ],
  'Outlook contacts, German': [
    `Anrede=Herr|Vorname=Jörg|Nachname=Mürbel|Firma=|Straße geschäftlich=|Ort geschäftlich=|Postleitzahl geschäftlich=|Land/Region geschäftlich=|Straße privat=Drosselweg 12a|Ort privat=Dresden|Bundesland/Kanton privat=|Postleitzahl privat=01067|Weitere Straße=|Ort=Raum 4|Priorität=Normal|Geburtstag=0.0.00`,
    JORG,
  ],
  'a Google form': [
    `Timestamp=3/1/2027 9:14:02|Email Address=a@example.com|What is your full name?=Orla Penwick|What address should we deliver to? (include apartment number)=14 Quill Lane, Apt 3|Which town do you live in?=Amherst|Your ZIP code=01002|Preferred delivery time=9am - 12pm|How many boxes?=2|Any special instructions for our driver?=Top bell`,
    {
      address: '14 Quill Lane, Apt 3, Amherst, 01002',
      label: 'Orla Penwick',
      ...MORNING,
      note: 'Top bell',
    },
  ],
  'a German form': [
    `Zeitstempel=01.03.2027 09:14:02|Vor- und Nachname=Jörg Mürbel|Straße & Hausnummer=Drosselweg 12a|PLZ / Ort=01067 Dresden|Gewünschtes Lieferdatum=25.03.2027|Gewünschte Lieferzeit=9-12 Uhr|Hinweise für den Fahrer=Hinterhof`,
    { ...JORG, ...MORNING, windowDate: '2027-03-25', note: 'Hinterhof' },
  ],
  Jotform: [
    `Submission Date=Mar 1, 2027|First Name=Orla|Last Name=Penwick|Street Address=14 Quill Lane|Street Address Line 2=Apt 3|City=Amherst|State / Province=MA|Postal / Zip Code=01002|Submission ID=58`,
    { ...ORLA, ...NO_WINDOW },
  ],
  'Gravity Forms': [
    `Name (First)=Orla|Name (Last)=Penwick|Address (Street Address)=14 Quill Lane|Address (Address Line 2)=Apt 3|Address (City)=Amherst|Address (State / Province)=MA|Address (ZIP / Postal Code)=01002|Entry Id=58|Entry Date=2027-03-01 09:14:02`,
    { ...ORLA, ...NO_WINDOW },
  ],
  Salesforce: [
    `Account Name=Orla Penwick|Account Owner=Pat Payer|Billing Street=9 Salt Court|Billing City=Boise|Shipping Street=14 Quill Lane\nApt 3|Shipping City=Amherst|Shipping State/Province=MA|Shipping Zip/Postal Code=01002`,
    ORLA,
  ],
  'a field-service schedule': [
    `Job #=77|Client name=Orla Penwick|Service street=14 Quill Lane, Apt 3|Service city=Amherst|Service state=MA|Service ZIP=01002|Scheduled date=Mar 25, 2027|Arrival window=9:00AM - 12:00PM|Est. duration (hrs)=0.5|Gate code=4711`,
    {
      ...ORLA,
      ...MORNING,
      externalId: '77',
      serviceMin: 30,
      windowDate: '2027-03-25',
    },
  ],
  'a French list': [
    `Commande=C7|Client=Hélène Roux|Adresse=3 rue des Ormes|Complément=Bât. B|CP=01000|Ville=Bourg`,
    {
      address: expect.stringMatching(
        /^3 rue des Ormes, Bât. B, (01000 Bourg|Bourg, 01000)$/
      ),
    },
  ],
};

test.each(Object.entries(ORDERS))('reads %s', async (_name, [order, stop]) => {
  const cells = order.split('|').map((pair) => pair.split('='));
  const csv = Papa.unparse([0, 1].map((row) => cells.map((pair) => pair[row])));
  expect(await readLines(csv)).toMatchObject({ stops: [stop], warnings: [] });
});
