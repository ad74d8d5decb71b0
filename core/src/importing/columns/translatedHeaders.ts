import type { Meaning } from './knownHeaders';

/**
 * As `KNOWN_HEADERS`, without words such as "de". The lines of an entry are French, Spanish,
 * Portuguese and Italian; Dutch, Swedish, Danish, Norwegian and Finnish; Polish, Czech, Slovak,
 * Hungarian and Romanian; Russian, Ukrainian, Greek and Turkish; Catalan, Croatian, Serbian, Slovene,
 * Bulgarian, Lithuanian, Latvian and Estonian.
 */
export const TRANSLATED_HEADERS: Partial<Record<Meaning, string>> = {
  line1: `rue voie nomrue nomvoie libellévoie numéroetrue calle nombrevía nombrecalle nomerua nomevia calleynúmero dirección1 rua logradouro endereço1 morada1 via indirizzo1
    straat straatnaam straatenhuisnummer adres1 gata gatuadress gatunamn vej vejnavn gade gateadresse gatenavn katu katuosoite lähiosoite
    ulica ulicainumer ulice utca közterület strada
    улица вулиця οδός sokak cadde
    carrer gatvė iela tänav`,
  streetAffix: `typevoie tipovía tipologradouro toponimo dug közterületjellege`,
  fullAddress: `adressecomplète dirección direccióncompleta domicilio endereço endereçocompleto morada indirizzo
    adres osoite
    adresa cím
    адрес адреса διεύθυνση adresi
    adreça naslov adresas adrese aadress`,
  houseNumber: `numérorue numérocivique nocivique numérovoie nrue nvoie númeroexterior numext noext altura númeroporta porta civico numerocivico ncivico
    huisnummer huisnr husnummer husnr gatunummer gatunr talonnumero
    nrdomu numerdomu nrbudynku numerbudynku číslopopisné číslodomu házszám
    дом номердома будинок kapıno binano
    kućnibroj kbr hišnaštevilka namonr namas mājasnr maja majanumber`,
  houseSuffix: `toevoeging toev huisnummertoevoeging huisletter bokstav bokst bogstav indicerépétition indice`,
  block: `корпус корп`,
  flat: `appartement appt app piso pisodepto depto apto apartamento númerointerior numint noint interno
    bus lägenhet lgh lejlighed leilighet asunto
    nrlokalu numerlokalu nrmieszkania mieszkanie lokal byt apartament
    квартира кв daire
    stan апартамент butonr butas dzīvoklis korter`,
  line2: `complément complémentadresse bâtiment dirección2 complemento compl endereço2 morada2 indirizzo2 adres2`,
  line3: `escalier escalera scala`,
  line4: `étage planta andar piano våning etasje`,
  line5: `puerta dør`,
  district: `quartier barrio colonia bairro freguesia frazione wijk dzielnica wieś район mahalle`,
  city: `ville commune localité ciudad localidad población municipio alcaldía delegación comuna cidade localidade concelho città comune località
    plaats woonplaats gemeente stad postort poststed sted bynavn kaupunki postitoimipaikka paikkakunta
    miejscowość miasto poczta město obec város település oraș localitate
    город населённыйпункт місто πόλη şehir ilçe
    població ciutat municipi grad mjesto naselje град населеномясто miestas pilsēta linn`,
  state: `provincia estado uf provincie województwo megye județ область регион il`,
  postcode: `codepostal cp npa códigopostal codpostal cep cap
    postnummer postnr postinumero
    kodpocztowy psč irányítószám irsz
    индекс почтовыйиндекс індекс τκ ταχυδρομικόςκώδικας postakodu
    codipostal poštanskibroj poštnaštevilka пощенскикод paštokodas pastaindekss sihtnumber postiindeks`,
  country: `pays país paese nazione maa kraj země ország страна країна χώρα ülke
    država държава šalis valsts riik`,
  name: `nom nomcomplet nomclient nomprénom nometprénom nombre nombrecompleto nombrecliente nombreyapellidos cliente nome nomecompleto nomecliente nominativo nomeecognome
    naam klant klantnaam namn kund kundnamn navn kundenavn nimi asiakas
    imięinazwisko nazwa klient jméno název zákazník meno név nume
    фио имя клиент название піб клієнт όνομα ονοματεπώνυμο πελάτης adsoyad adısoyadı isim müşteri
    imeiprezime imeinpriimek ime kupac име vardaspavardė vardas klientas vārds klients`,
  firstName: `prénom voornaam förnamn fornavn etunimi imię keresztnév prenume`,
  lastName: `nomfamille apellido apellidos sobrenome apelido cognome
    achternaam efternamn efternavn etternavn sukunimi
    nazwisko příjmení priezvisko vezetéknév
    фамилия прізвище επώνυμο soyad soyadı
    cognoms prezime priimek pavardė uzvārds perekonnanimi`,
  company: `société entreprise raisonsociale empresa razónsocial razãosocial nomefantasia azienda ragionesociale
    bedrijf bedrijfsnaam företag virksomhed yritys nazwafirmy společnost cégnév компания организация`,
  externalId: `numérocommande ncommande nocommande commande réfcommande réfclient codeclient commandenuméro códcliente códigocliente codicecliente pedido númeropedido npedido nopedido idpedido referencia folio guía númeroguía albarán númeroalbarán encomenda númeroencomenda ordine numeroordine nordine riferimento
    ordernummer kundnr klantnummer referentie referens ordrenummer ordrenr ordre tilausnumero
    nrzamówienia numerzamówienia zamówienie čísloobjednávky objednávka rendelésszám comandă nrcomandă numărcomandă
    номерзаказа заказ номерзамовлення замовлення αριθμόςπαραγγελίας siparişno
    número nro numer číslo număr номер αριθμός
    brojnarudžbe narudžba naročilo поръчка užsakymonr pasūtījumanr tellimus`,
  phone: `numérotéléphone portable teléfono teléf telf tfno móvil celular telefone telemóvel cellulare
    telefoon telefoonnummer telnummer mobiel tlf puhelin puhelinnumero
    nrtelefonu numertelefonu telefonszám
    телефон тел номертелефона τηλέφωνο
    mobitel telefonas tālrunis`,
  windowStart: `heuredébut début débutcréneau ouverture desde horadesde horainicio horamínima inicio apertura horáriodesde horárioinicial janelainício abertura dalle dalleore orainizio inizio
    van vanaf tijdvan begintijd starttijd från tidigast fra tidligst alkaen
    od godzinaod časod
    с от времяс`,
  windowEnd: `heurefin fin fincréneau fermeture hasta horahasta horafin horamáxima cierre até horafim fim horáriofinal janelafim alle alleore orafine chiusura
    tot tijdtot eindtijd till senast til senest mennessä
    do godzinado časdo
    до по времядо`,
  window: `créneau créneauhoraire plagehoraire horaire horaires heure heures horairesouverture horario horarios franja franjahoraria ventanahoraria hora janela janelahorária orario orari fasciaoraria
    tijdvak tijdvenster tijd openingstijden openingsuren tid tidsfönster öppettider tidsrum tidsvindue tidsvindu åbningstider åpningstider aika aikaikkuna
    godziny godzina godzinyotwarcia oknoczasowe čas časovéokno időablak intervalorar interval
    интервал время часыработы інтервал час ώρα ωράριο saat saataralığı
    horari vrijeme vreme време laikas laiks kellaaeg`,
  deliveryDate: `datelivraison fechaentrega dataentrega dataconsegna
    leverdatum bezorgdatum afleverdatum leveransdatum leveringsdato toimituspäivä
    datadostawy datumdoručení datalivrare датадоставки teslimattarihi`,
  weekdays: `jours joursouverture días giorni dagen dagar dni дни`,
  closed: `fermé jourfermeture joursfermeture pausedéjeuner cerrado díacierre fechado giornochiusura pausapranzo gesloten przerwa stängt lukket stengt`,
  vagueDate: `fecha data dato päivämäärä дата ημερομηνία tarih`,
  service: `durée tempsservice tempsarrêt duración tiemposervicio duração temposerviço tempoatendimento durata sosta
    duur lostijd stoptijd servicetijd stopptid servicetid varighed kesto
    czasobsługi czaspostoju длительность времяобслуживания süre`,
  priority: `priorité prioridad prioridade priorità prioriteit prioritet priorytet prioritás prioritate приоритет öncelik`,
  tags: `étiquettes etiquetas etichette taggar tagi štítky теги метки`,
  note: `remarque remarques commentaire commentaires consignes nota notas observaciones comentario comentarios instrucciones referencias observação observações obs instruções istruzioni
    opmerking opmerkingen notitie anteckning anteckningar meddelande besked melding bemærkning merknad lisätiedot
    uwagi komentarz notatka poznámka megjegyzés observații
    комментарий примечание коментар σχόλια παρατηρήσεις notlar açıklama
    observacions napomena opombe бележка pastabos piezīmes märkused`,
  weight: `poids peso laadgewicht vikt vægt vekt paino waga masa hmotnost váha súly tömeg greutate вес масса вага βάρος ağırlık
    pes težina teža тегло svoris svars kaal`,
  volume: `cubagem inhoud volym volum rumfang tilavuus objętość objem térfogat объём обєм όγκος hacim`,
  parcels: `colis nombrecolis nbcolis bultos paquetes númerobultos volumes pacotes colli numerocolli ncolli
    aantalcolli pakketten kolli antalkolli pakker
    paczki liczbapaczek ilośćpaczek početbalíků csomagszám colete nrcolete
    мест количествомест δέματα koli quantité cantidad quantidade qtd quantità aantal antal antall ilość количество`,
  task: `tipo opération soort tyyppi rodzaj típus тип`,
  lat: `latitud latitudine breedtegraad szerokośćgeograficzna широта enlem`,
  lon: `longitud longitudine lengtegraad długośćgeograficzna долгота boylam`,
  item: `article produit producto artículo produto prodotto articolo produkt товар`,
};
