import { wordsIn } from '../sheet';

function oneOf(words: string): string {
  return `(?:${wordsIn(words).join('|').replace(/_/g, ' ')})`;
}

export const ONLY_BEFORE =
  oneOf(`before closes by until till up_to no_later_than not_later_than not_after
  nicht_nach bis vor spätestens avant jusqu'à antes hasta até prima entro fino voor tot przed do före før innan inden до`);
export const ONLY_AFTER =
  oneOf(`after opens from not_before no_earlier_than nicht_vor ab nach frühestens
  après dès à_partir después desde depois após dopo dalle na vanaf po od efter etter после с от`);
export const RANGE_OPENING =
  oneOf(`between from von zwischen de du entre desde das dal dalle tra van tussen
  od między fra från mellan mellem mellom с от`);
export const RANGE_JOINT = oneOf(
  `to until till through thru bis à au às até hasta al alle tot t/m do til до по`
);
export const AND = oneOf(
  `and or but aber mais pero maar und oder et ou y e o en i och og и`
);
/** Articles and the words for "o'clock" that stand before a time. */
export const BEFORE_CLOCK = oneOf(
  `at um às as de las les le das delle alle ore kl klo godz`
);
export const AFTER_CLOCK = oneOf(`uhr h hs hr hrs horas heures u uur ч`);
export const CLOSED =
  oneOf(`closed except geschlossen außer ruhetag fermé sauf cerrado fechado chiuso gesloten
  zamknięte nieczynne stängt lukket stengt выходной закрыто`);
export const ABSENT =
  oneOf(`not_at_home not_home not_in not_available nobody_home no_one_home no_deliveries no_delivery unavailable away avoid never not
  nicht_zu_hause nicht_da keine_anlieferung nicht absente absent pas ausente excepto exceto assente tranne niet_thuis niet behalve oprócz inte ikke suljettu`);
export const LUNCH =
  oneOf(`for_lunch lunch_break lunch break mittagspause pause_déjeuner pause pausa_pranzo pausa almuerzo almoço
  lunchpauze pauze przerwa lunchstängt frokost lunsj`);
export const ANY_TIME =
  oneOf(`any anytime any_time all_day none flexible 24/7 24_hours open_24_hours ganztags ganztägig
  egal jederzeit toute_la_journée todo_el_día dia_todo tutto_il_giorno hele_dag cały_dzień весь_день круглосуточно`);

export const EVERY_DAY_WORDS =
  oneOf(`daily every_day everyday täglich tous_les_jours todos_los_días todos_os_dias
  tutti_i_giorni dagelijks codziennie ежедневно`);
export const WORKDAY_WORDS = oneOf(
  `weekdays m-f wochentags en_semaine l-v dias_úteis werkdagen vardagar hverdage будни`
);
export const WEEKEND_WORDS = oneOf(`weekends weekend wochenende week-end`);

/** From Monday on. The start of a name stands for it too, and other short forms follow a bar. */
export const WEEKDAY_NAMES = [
  'mondays tuesdays wednesdays|weds thursdays fridays saturdays sundays',
  'montags dienstags mittwochs donnerstags freitags samstags sonntags',
  'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'lunes martes miércoles jueves viernes sábados domingos',
  'segunda terça quarta quinta sexta sábado domingo',
  'lunedì martedì mercoledì giovedì venerdì sabato domenica',
  'poniedziałek|pn wtorek środa czwartek piątek|pt sobota|sb niedziela|nd|ndz',
  'pondělí úterý středa čtvrtek pátek sobota neděle',
  'måndag tisdag|tirsdag onsdag torsdag fredag lördag söndag',
  'понедельник|пн вторник среда четверг|чт пятница|пт суббота|сб воскресенье|вс',
].map((week) => wordsIn(week).map((day) => day.split('|')));
