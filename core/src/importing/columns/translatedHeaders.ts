import type { Meaning } from './knownHeaders';

/**
 * As `KNOWN_HEADERS`, without words such as "de". The lines of an entry are French, Spanish,
 * Portuguese and Italian; Dutch, Swedish, Danish, Norwegian and Finnish; Polish, Czech, Slovak,
 * Hungarian and Romanian; Russian, Ukrainian, Greek and Turkish.
 */
export const TRANSLATED_HEADERS: Partial<Record<Meaning, string>> = {
  line1: `rue voie nomrue nomvoie numéroetrue calle calleynúmero dirección1 rua logradouro endereço1 morada1 via indirizzo1
    straat straatnaam straatenhuisnummer adres1 gata gatuadress gatunamn vej vejnavn gade gateadresse gatenavn katu katuosoite lähiosoite
    ulica ulicainumer ulice utca közterület strada
    улица вулиця οδός sokak cadde`,
  fullAddress: `adressecomplète dirección direccióncompleta domicilio endereço endereçocompleto morada indirizzo
    adres osoite
    adresa cím
    адрес адреса διεύθυνση adresi`,
  houseNumber: `numérorue numérovoie nrue nvoie númeroexterior numext noext altura númeroporta porta civico numerocivico ncivico
    huisnummer huisnr husnummer husnr gatunummer gatunr talonnumero
    nrdomu numerdomu nrbudynku numerbudynku číslopopisné číslodomu házszám
    дом номердома будинок kapıno binano`,
  houseSuffix: `toevoeging huisnummertoevoeging huisletter`,
  flat: `appartement appt piso depto apto apartamento númerointerior numint noint interno
    lägenhet lgh lejlighed leilighet asunto
    nrlokalu numerlokalu nrmieszkania mieszkanie lokal byt apartament
    квартира кв daire`,
  line2: `complément complémentadresse bâtiment dirección2 complemento endereço2 morada2 indirizzo2 adres2`,
  district: `quartier barrio colonia bairro freguesia frazione wijk dzielnica район mahalle ilçe`,
  city: `ville commune localité ciudad localidad población municipio comuna cidade localidade concelho città comune località
    plaats woonplaats gemeente stad postort poststed sted bynavn kaupunki postitoimipaikka paikkakunta
    miejscowość miasto město obec város település oraș localitate
    город населённыйпункт місто πόλη şehir`,
  state: `provincia estado uf provincie województwo megye județ область регион il`,
  postcode: `codepostal cp npa códigopostal codpostal cep cap
    postnummer postnr postinumero
    kodpocztowy psč irányítószám irsz
    индекс почтовыйиндекс індекс τκ ταχυδρομικόςκώδικας postakodu`,
  country: `pays país paese nazione maa kraj země ország страна країна χώρα ülke`,
  name: `nom nomcomplet nomclient nomprénom nometprénom nombre nombrecompleto nombrecliente nombreyapellidos cliente nome nomecompleto nomecliente nominativo nomeecognome
    naam klant klantnaam namn kund kundnamn navn kundenavn nimi asiakas
    imięinazwisko nazwa klient jméno název zákazník meno név nume
    фио имя клиент название піб клієнт όνομα ονοματεπώνυμο πελάτης adsoyad adısoyadı isim müşteri`,
  firstName: `prénom voornaam förnamn fornavn etunimi imię keresztnév prenume`,
  lastName: `nomfamille apellido apellidos sobrenome apelido cognome
    achternaam efternamn efternavn etternavn sukunimi
    nazwisko příjmení priezvisko vezetéknév
    фамилия прізвище επώνυμο soyad soyadı`,
  company: `société entreprise raisonsociale empresa razónsocial razãosocial azienda ragionesociale
    bedrijf bedrijfsnaam företag virksomhed yritys nazwafirmy společnost cégnév компания организация`,
  externalId: `numérocommande ncommande nocommande commande réfcommande pedido númeropedido npedido nopedido idpedido referencia folio encomenda númeroencomenda ordine numeroordine nordine riferimento
    ordernummer referentie referens ordrenummer ordrenr tilausnumero
    nrzamówienia numerzamówienia zamówienie čísloobjednávky objednávka rendelésszám comandă nrcomandă numărcomandă
    номерзаказа заказ номерзамовлення замовлення αριθμόςπαραγγελίας siparişno
    número nro numer číslo număr номер αριθμός`,
  phone: `numérotéléphone portable teléfono móvil celular telefone telemóvel cellulare
    telefoon telefoonnummer mobiel tlf puhelin puhelinnumero
    nrtelefonu numertelefonu telefonszám
    телефон тел номертелефона τηλέφωνο`,
  windowStart: `heuredébut début débutcréneau ouverture desde horadesde horainicio inicio apertura horáriodesde horárioinicial janelainício abertura dalle orainizio inizio
    van vanaf tijdvan begintijd starttijd från tidigast fra tidligst alkaen
    od godzinaod časod
    с от времяс`,
  windowEnd: `heurefin fin fincréneau fermeture hasta horahasta horafin cierre até horafim fim horáriofinal janelafim alle orafine chiusura
    tot tijdtot eindtijd till senast til senest mennessä
    do godzinado časdo
    до по времядо`,
  window: `créneau créneauhoraire plagehoraire horaire horaires heure heures horairesouverture horario horarios franja franjahoraria ventanahoraria hora janela janelahorária orario orari fasciaoraria
    tijdvak tijdvenster tijd openingstijden tid tidsfönster öppettider tidsrum tidsvindue tidsvindu åbningstider åpningstider aika aikaikkuna
    godziny godzina godzinyotwarcia oknoczasowe čas časovéokno időablak intervalorar interval
    интервал время часыработы інтервал час ώρα ωράριο saat saataralığı`,
  deliveryDate: `datelivraison fechaentrega dataentrega dataconsegna
    leverdatum bezorgdatum afleverdatum leveransdatum leveringsdato toimituspäivä
    datadostawy datumdoručení datalivrare датадоставки teslimattarihi`,
  vagueDate: `fecha data dato päivämäärä дата ημερομηνία tarih`,
  service: `durée tempsservice tempsarrêt duración tiemposervicio duração temposerviço tempoatendimento durata sosta
    duur stoptijd servicetijd stopptid servicetid varighed kesto
    czasobsługi czaspostoju длительность времяобслуживания süre`,
  priority: `priorité prioridad prioridade priorità prioriteit prioritet priorytet prioritás prioritate приоритет öncelik`,
  tags: `étiquettes etiquetas etichette taggar tagi štítky теги метки`,
  note: `remarque remarques commentaire commentaires consignes nota notas observaciones comentario comentarios instrucciones observação observações obs instruções istruzioni
    opmerking opmerkingen notitie anteckning anteckningar bemærkning merknad lisätiedot
    uwagi komentarz notatka poznámka megjegyzés observații
    комментарий примечание коментар σχόλια παρατηρήσεις notlar açıklama`,
  weight: `poids peso vikt vægt vekt paino waga hmotnost váha súly tömeg greutate вес масса вага βάρος ağırlık`,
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
