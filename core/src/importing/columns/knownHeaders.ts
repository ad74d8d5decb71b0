import type { AddressPart } from '../cells/address';
import { wordsIn } from '../sheet';

export type Meaning =
  | AddressPart
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'company'
  | 'externalId'
  | 'windowStart'
  | 'windowEnd'
  | 'window'
  | 'deliveryDate'
  | 'weekdays'
  | 'closed'
  | 'vagueDate'
  | 'service'
  | 'priority'
  | 'tags'
  | 'note'
  | 'lat'
  | 'lon'
  | 'coordinates'
  | 'phone'
  | 'weight'
  | 'weightUnit'
  | 'volume'
  | 'parcels'
  | 'task'
  | 'collectionFlag'
  | 'shipment'
  | 'depot'
  | 'orderStatus'
  | 'cancelled'
  | 'deliveryMethod'
  | 'item'
  | 'irrelevant';

/**
 * English and German headers without case, accents, spaces or the words for whose address it is.
 * Within a meaning, the earlier header wins.
 */
export const KNOWN_HEADERS: Record<Meaning, string> = {
  line1: `address1 addressline1 street1 streetaddress1 streetline1 addr1 line1 address12 address1and2
    streetaddress street streetname stname addrstreet streetandnumber addressstreet addressstreet1 addressline road streetnamenumber streetnameandnumber
    strasse str strassehausnummer strasseundhausnummer strassehausnr strassenr strnr strhausnr strasseundnr strasse1
    adresse1 adresszeile1 anschrift1 shipto1 billto1`,
  streetAffix: `streettype sttype roadtype streetsuffix stsuffix streetprefix stprefix stpostyp stpretyp streetdirection streetdir stdir
    predir predirection predirectional stpredir streetpredirection postdir postdirection postdirectional stposdir streetpostdirection`,
  fullAddress: `fulladdress completeaddress formattedaddress formatted address addresses adress addr stopaddress
    postaladdress mailingaddress siteaddress jobaddress serviceaddress locationaddress propertyaddress
    adresse adressen anschrift`,
  houseNumber: `housenumber housenum house addressnumber addressnum addressno addrnum addnumber stnum stnumber addrhousenumber civicnumber streetnum streetnr houseno housenr streetnumber streetno buildingnumber buildinghousenumber housenamenumber hausnummer hausnr hnr haus`,
  houseSuffix: `housenumbersuffix housenumberaddition housenumberextension hausnummernzusatz hausnummerzusatz hausnrzusatz`,
  block: `korpus`,
  flat: `apartment apt aptsuite aptunit aptnumber aptno apartmentnumber apartmentsuite suite flat flatnumber unitnumber unit wohnung`,
  line2: `address2 addressline2 street2 streetaddress2 streetline2 addr2 line2 addressstreet2 extendedaddress
    adresszusatz zusatz addressline2districtneighborhood
    adresse2 adresszeile2 strasse2 anschrift2 shipto2 billto2`,
  line3: `address3 addressline3 street3 addr3 line3 adresse3 adresszeile3 shipto3 billto3`,
  line4: `address4 addressline4 addr4 shipto4 billto4`,
  line5: `address5 addressline5 addr5 shipto5 billto5`,
  district: `district neighborhood neighbourhood ortsteil stadtteil`,
  city: `city town cityname townname addrcity towncity citytown posttown suburb citysuburb locality municipality muni borough boro village citystatezip citystate
    ort stadt wohnort plzort postleitzahlort`,
  state: `state province stateprovince provincestate stateorprovince statecode stateabbreviation provincecode stateregion statecounty
    stateprovinceregion stateprovother st stcode administrativearea prov provincename statename region county bundesland kanton bundeslandkanton provinz
    stateprovinceregioncountyterritoryprefecturerepublic`,
  postcode: `zip zipcode zip5 addrpostcode postcode postalcode postal zippostalcode zippostcode postalzipcode postcodezip
    zippostal pincode zipcodepincode plz postleitzahl eircode`,
  country: `country countrycode countryregion countryname land landregion landcode landercode laendercode landiso`,
  name: `label name fullname stopname locationname placename sitename customername customer clientname client
    contactname accountname contactperson contact displayname alias addressalias site agency passenger patient title kunde kundenname bezeichnung
    name1 vorundnachname ansprechpartner`,
  firstName: `firstname givenname namefirst forename customerfirstname vorname`,
  lastName: `lastname surname namelast familyname customerlastname nachname familienname`,
  company: `company companyname businessname business organization organisation organizationname
    organization1name firma firmenname unternehmen`,
  externalId: `externalid ordernumber orderno ordernr ordernum order ordername incrementid orderincrementid orderreference
    orderref orderid amazonorderid bestellnummer bestellnr bestellung auftragsnummer auftragsnr auftrag
    auftragsid stopid jobid jobnumber jobno job taskid visitid appointmentid id ref reference referencenumber referenceno
    referenceid reference1 channelreference idorder refno refnum refnumber refnr poolrefnr dono referenz referenznummer sendungsreferenz salesrecordnumber invoicenumber invoiceno trackingnumber trackingid
    consignmentnumber sendungsnummer lieferschein lieferscheinnummer belegnummer customerid customernumber
    kundennummer kundennr barcode parcelid packageid stopnumber stopno number num no nr nummer`,
  windowStart: `windowstart timewindowstart timewindowfrom windowfrom twfrom twstart twearly twopen windowopen windowopens earlytime
    earliesttime earliest earliestarrival earliestarrivaltime completeafter notbefore
    deliverystartdate readytime readyfrom ready arriveafter starttime timestart timefrom fromtime opens open opentime openingtime
    after from start slotstart zeitfenstervon zeitfensterstart zeitfensterbeginn zeitvon uhrzeitvon
    fruhestens fruehestens von ab beginn opening openfrom opensat offnet`,
  windowEnd: `windowend timewindowend timewindowto windowto twto twend twlate twclose windowclose windowcloses latetime finish finishtime latesttime
    latest latestarrival latestarrivaltime deliveryenddate completebefore notafter duetime dueby due arriveby arrivebefore
    deadline endtime timeend timeto totime closes close closetime closingtime before until by to end slotend
    zeitfensterbis zeitfensterende zeitbis uhrzeitbis spatestens spaetestens bis ende closing openuntil opento closesat schliesst`,
  window: `timewindow timewindows window arrivalwindow appointmentwindow timeslot slot timeframe timerange openinghours openingtimes openhours
    businesshours storehours operatinghours hoursofoperation hoursopen receivinghours dayshours daysandhours tw hours time times zeitfenster
    fenster zeitraum offnungszeiten oeffnungszeiten uhrzeit zeit`,
  deliveryDate: `deliverydate deliverydatetime deliveryday dateofdelivery dropoffdate scheduleddate scheduledate servicedate visitdate
    appointmentdate fulfillmentdate fulfilmentdate routedate windowdate lieferdatum liefertermin liefertag termin tourdatum`,
  weekdays: `daysopen opendays openingdays daysofoperation days weekdays weekday dayofweek day wochentag wochentage`,
  closed: `closed closedon closedday closeddays daysclosed dayclosed dayoff closedfrom closeduntil closedto closedbetween closedforlunch
    lunch lunchbreak lunchtime lunchstart lunchend lunchfrom lunchto
    geschlossen ruhetag ruhetage mittagspause mittagspausevon mittagspausebis`,
  // As often the day of ordering as the day of delivery.
  vagueDate: `date datum`,
  service: `servicetime serviceduration timeatstop stopduration stoptime duration visitduration jobduration estduration
    estimatedduration estimatedtimeatstop
    atstop stay dwelltime unloadtime unloadingtime timeonsite onsitetime service dauer servicezeit standzeit
    aufenthalt aufenthaltsdauer entladezeit`,
  priority: `priority prio prioritylevel urgency importance urgent prioritat prioritaet dringlichkeit`,
  tags: `tags tag ordertags labels types categories category skills groupmembership schlagworte schlagworter
    stichworte kategorie kategorien`,
  note: `instructions instruction specialinstructions specialrequests drivernotes driverinstructions notesfordriver customernote
    customernotes notefromcustomer notesfromcustomer notefrom notesfrom messagefrom checkoutnote notes note
    ordernotes ordernote taskdetails tasknotes comments comment customercomment remarks remark message memo notestoseller
    notetoseller messagetoseller
    hinweis hinweise bemerkung bemerkungen anmerkung anmerkungen notiz notizen kommentar kundenkommentar`,
  lat: `latitude lat gpslat gpslatitude breitengrad breite y`,
  lon: `longitude lon lng long gpslon gpslng gpslongitude langengrad laengengrad x`,
  coordinates: `coordinates coords latlon latlng latlong latitudelongitude gps geolocation koordinaten`,
  phone: `phone phonenumber phoneno phonenum telephone telephonenumber tel telno mobile mobilephone mobilenumber cell cellphone
    contactnumber phonevalue telefon telefonnummer telefonnr telnr mobil handy mobiltelefon rufnummer`,
  weight: `totalweight orderweight grossweight weight wt loadweight packageweight parcelweight mass
    gesamtgewicht bruttogewicht ladegewicht gewicht gew kg kgs kilos lb lbs pounds grams`,
  weightUnit: `weightunit weightunits weightuom gewichtseinheit`,
  volume: `totalvolume ordervolume volume vol cube gesamtvolumen ladevolumen volumen m3 cbm cuft ft3 cubicfeet cubicmeters cubicmetres litres liters`,
  parcels: `totalparcels totalpackages parcels parcelcount numberparcels noparcels packages packagecount numberpackages nopackages
    numpackages noitems numberitems pkgs pieces numberpieces pcs boxes numberboxes cartons cases totes bags crates pallets pakete anzahlpakete paketanzahl
    packstucke lademenge paletten quantity qty load demand anzahl menge`,
  task: `stoptype tasktype jobtype ordertype visittype servicetype pickupordelivery pickupdelivery deliverypickup deliveryorpickup
    pickupdropoff deliverycollection collectiondelivery deliveryorcollection collectionordelivery type task action activity kind pd coldel delcol
    auftragsart typ art`,
  collectionFlag: `ispickup pickup iscollection collection collect abholung`,
  shipment: `shipmentkey pair pairid pairkey pairnumber pairing paar relatedorder relatedorderid relatedorderno linkedorder linkedjob shipment shipmentid shipmentnumber shipmentno shipmentref
    shipmentreference sendung`,
  depot: `isdepot depot`,
  orderStatus: `orderstatus status fulfillmentstatus fulfilmentstatus financialstatus paymentstatus bestellstatus auftragsstatus`,
  cancelled: `cancelledat canceledat cancelled canceled iscancelled storniert storniertam`,
  deliveryMethod: `shippingmethod shippingmethodtitle shippingmethodname deliverymethod deliveryoption fulfillmenttype fulfillmentmethod versandart`,
  item: `lineitemname lineitemsku sku item itemname itemtitle itemnumber product productname artikel
    artikelnummer artikelname`,
  // Near enough to a known header to mislead the fuzzy match.
  irrelevant: `email emailaddress mailaddress emailadresse ipaddress macaddress webaddress addresstype addressid
    orderdate shippinglabel startdate enddate duedate stats count counter amount total notice
    orderitemid height orderitem ordertotal contract discount`,
};

/** Words that say whose address or name a column holds. */
export const PARTY_WORDS = {
  recipient: `shipping ship shipto shipment delivery deliver deliverto recipient destination dest dst dropoff
    consignee receiver post postto liefer lieferung anlieferung lieferadresse lieferanschrift versand versandadresse
    empfanger empfaenger empfangers empf recv drop livraison destinataire envio entrega destinatario
    destino consegna spedizione bezorg bezorging verzending verz aflever los entlade ontvanger leverans leverings mottagare modtager mottaker toimitus vastaanottaja
    dostawy odbiorca odbiorcy dodaci doruceni prijemce szallitasi cimzett livrare destinatar доставки получатель получателя
    отримувач παραδοσης teslimat alici`,
  payer: `billing bill billto buyer payment payer invoice sold rechnung rechnungs rechnungsadresse
    rechnungsanschrift kaufer kaeufer kaufers facturation facturacion fatturazione
    cobranca comprador faturacao factuur facturatie fact faktura betaling laskutus fakturacni szamlazasi facturare плательщика fatura`,
  sender: `sender shipper shipfrom seller origin return warehouse store vendor absender expediteur remitente remetente
    mittente afzender nadawcy отправителя`,
  pickup: `pickup collection collect abholung abhol enlevement collecte recogida coleta recolha ritiro ophaal afhaal laad lade belade hamt hente afhentning nouto odbioru забора`,
  home: `home privat`,
  work: `business work geschaftlich`,
  other: `other weitere weiteres`,
};

/** Words that name a party only before an address part or a name: `To City`, but not `To Time`. */
export const PARTY_PREFIXES = {
  recipient: 'to la lf sa kl',
  payer: 'r ra re rg po',
  sender: 'from send',
};

/** A party's word that alone heads a column of names. */
export const RECIPIENT_WORDS = `recipient consignee receiver buyer empfanger empfaenger destinataire destinatario destinatar
  ontvanger mottagare modtager mottaker vastaanottaja odbiorca prijemce cimzett получатель отримувач alici primatelj primalac prejemnik gavejas sanemejs saaja`;

/** A house number in an address, and otherwise an ID. */
export const BARE_NUMBERS = wordsIn(
  `number num no nr nummer numero nro numer cislo numar номер αριθμος broj`
);
