export type AddressPart =
  | 'line1'
  | 'houseNumber'
  | 'houseSuffix'
  | 'line2'
  | 'line3'
  | 'line4'
  | 'line5'
  | 'district'
  | 'city'
  | 'state'
  | 'postcode'
  | 'country'
  | 'fullAddress';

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
  | 'vagueDate'
  | 'service'
  | 'priority'
  | 'tags'
  | 'note'
  | 'lat'
  | 'lon'
  | 'coordinates'
  | 'depot'
  | 'orderStatus'
  | 'cancelled'
  | 'item'
  | 'irrelevant';

/**
 * Headers without case, accents, spaces or the words for whose address it is.
 * Within a meaning, the earlier header wins.
 */
export const KNOWN_HEADERS: Record<Meaning, string> = {
  line1: `address1 addressline1 street1 streetaddress1 streetline1 addr1 line1 address12 address1and2
    streetaddress street streetname streetandnumber addressstreet addressstreet1 addressline road streetnamenumber streetnameandnumber
    strasse str strassehausnummer strasseundhausnummer strassehausnr strassenr strnr strhausnr strasseundnr strasse1
    adresse1 adresszeile1 anschrift1 rue straat calle via rua shipto1 billto1`,
  fullAddress: `fulladdress completeaddress formattedaddress formatted address addresses addr stopaddress
    postaladdress mailingaddress siteaddress jobaddress serviceaddress locationaddress propertyaddress
    adresse adressen anschrift adres direccion indirizzo endereco morada`,
  houseNumber: `housenumber houseno housenr streetnumber streetno buildingnumber buildinghousenumber housenamenumber hausnummer hausnr hnr huisnummer`,
  houseSuffix: `housenumbersuffix housenumberaddition housenumberextension hausnummernzusatz hausnummerzusatz hausnrzusatz
    toevoeging huisnummertoevoeging`,
  line2: `address2 addressline2 street2 streetaddress2 streetline2 addr2 line2 addressstreet2 apartment apt
    aptsuite aptunit aptnumber apartmentnumber apartmentsuite suite flat unitnumber unit extendedaddress adresszusatz zusatz complement
    complementdadresse complemento addressline2districtneighborhood
    adresse2 adresszeile2 strasse2 anschrift2 shipto2 billto2`,
  line3: `address3 addressline3 street3 addr3 line3 adresse3 adresszeile3 shipto3 billto3`,
  line4: `address4 addressline4 addr4 shipto4 billto4`,
  line5: `address5 addressline5 addr5 shipto5 billto5`,
  district: `district neighborhood neighbourhood ortsteil stadtteil`,
  city: `city town towncity citytown posttown suburb citysuburb locality municipality citystatezip citystate
    ort stadt wohnort plzort postleitzahlort ville plaats woonplaats ciudad citta cidade`,
  state: `state province stateprovince provincestate stateorprovince statecode stateabbreviation provincecode stateregion statecounty
    stateprovinceregion stateprovother provincename statename region county bundesland kanton bundeslandkanton provinz
    stateprovinceregioncountyterritoryprefecturerepublic`,
  postcode: `zip zipcode postcode postalcode postal zippostalcode zippostcode postalzipcode postcodezip
    zippostal pincode zipcodepincode plz postleitzahl codepostal codigopostal cp cap cep eircode`,
  country: `country countrycode countryregion countryname land landregion landcode landercode laendercode landiso pays pais`,
  name: `label name fullname stopname locationname placename sitename customername customer clientname client
    contactname accountname contactperson contact displayname alias addressalias title kunde kundenname bezeichnung
    name1 vorundnachname ansprechpartner nom naam nombre`,
  firstName: `firstname givenname namefirst forename customerfirstname vorname prenom`,
  lastName: `lastname surname namelast familyname customerlastname nachname familienname`,
  company: `company companyname businessname business organization organisation organizationname
    organization1name firma firmenname unternehmen`,
  externalId: `externalid ordernumber orderno ordernr ordernum order ordername incrementid orderincrementid orderreference
    orderref orderid amazonorderid bestellnummer bestellnr bestellung auftragsnummer auftragsnr auftrag
    auftragsid stopid jobid jobnumber jobno taskid visitid appointmentid id ref reference referencenumber referenceno
    referenceid reference1 channelreference idorder refno refnr poolrefnr dono referenz referenznummer sendungsreferenz salesrecordnumber invoicenumber invoiceno trackingnumber trackingid
    consignmentnumber sendungsnummer lieferschein lieferscheinnummer belegnummer customerid customernumber
    kundennummer kundennr stopnumber number no nr nummer`,
  windowStart: `windowstart timewindowstart timewindowfrom windowfrom twfrom twstart timewindow1start
    timewindowstart1 earliesttime earliest earliestarrival earliestarrivaltime completeafter notbefore
    window1start deliverystartdate readytime readyfrom ready arriveafter starttime timestart timefrom fromtime opens open opentime openingtime
    after from start slotstart zeitfenstervon zeitfensterstart zeitfensterbeginn zeitvon uhrzeitvon
    fruhestens fruehestens von ab beginn window2start timewindow2start timewindowstart2 tw2from`,
  windowEnd: `windowend timewindowend timewindowto windowto twto twend timewindow1end timewindowend1 latesttime
    latest latestarrival latestarrivaltime window1end deliveryenddate completebefore notafter duetime dueby due arriveby arrivebefore
    deadline endtime timeend timeto totime closes close closetime closingtime before until by to end slotend
    zeitfensterbis zeitfensterende zeitbis uhrzeitbis spatestens spaetestens bis ende window2end timewindow2end timewindowend2 tw2to`,
  window: `timewindow timewindows window arrivalwindow appointmentwindow timeslot slot timeframe timerange openinghours hours time times zeitfenster
    zeitraum offnungszeiten oeffnungszeiten uhrzeit zeit`,
  deliveryDate: `deliverydate deliverydatetime deliveryday dateofdelivery dropoffdate scheduleddate scheduledate servicedate visitdate
    appointmentdate fulfillmentdate fulfilmentdate routedate windowdate lieferdatum liefertermin liefertag termin tourdatum`,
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
  depot: `isdepot depot stoptype type typ`,
  orderStatus: `orderstatus status fulfillmentstatus fulfilmentstatus financialstatus paymentstatus bestellstatus auftragsstatus`,
  cancelled: `cancelledat canceledat cancelled canceled iscancelled storniert storniertam`,
  item: `lineitemname lineitemsku sku item itemname itemtitle itemnumber product productname artikel
    artikelnummer artikelname`,
  // Near enough to a known header to mislead the fuzzy match.
  irrelevant: `email emailaddress mailaddress emailadresse ipaddress macaddress webaddress addresstype addressid
    orderdate shippinglabel startdate enddate duedate phone stats count counter amount total notice
    orderitemid ordertype orderitem ordertotal contract discount`,
};

/** Words that say whose address or name a column holds. */
export const PARTY_WORDS = {
  recipient: `shipping ship shipto shipment delivery deliver deliverto recipient destination dest dst dropoff
    consignee receiver post postto liefer lieferung anlieferung lieferadresse lieferanschrift versand versandadresse
    empfanger empfaenger empfangers empf recv drop livraison envio entrega consegna spedizione`,
  payer: `billing bill billto buyer payment payer invoice sold rechnung rechnungs rechnungsadresse
    rechnungsanschrift kaufer kaeufer kaufers facturation facturacion fatturazione`,
  sender: `sender shipper shipfrom seller origin pickup return warehouse store vendor collection absender abholung abhol`,
  home: `home privat`,
  work: `business work geschaftlich`,
  other: `other weitere weiteres`,
};

/** Words that name a party only before an address part or a name: `To City`, but not `To Time`. */
export const PARTY_PREFIXES = {
  recipient: 'to la sa kl',
  payer: 'ra po',
  sender: 'from send',
};
