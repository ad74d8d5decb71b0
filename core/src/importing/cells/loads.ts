import { LOAD_STEPS, MAX_LOAD, type Load, type StopTask } from '../../model';
import type { Warn } from '../candidate';
import { folded, wordsIn } from '../sheet';
import { isNo, isYes } from './values';

export type DecimalMark = '.' | ',';

/** How a column writes its amounts. */
export interface AmountStyle {
  /** For cells that name none. */
  unit: string;
  /** Null where nothing settles `1,200`. */
  decimalMark: DecimalMark | null;
}

function sizes(table: Record<string, number>): Map<string, number> {
  return new Map(
    Object.entries(table).flatMap(([names, size]) =>
      wordsIn(names).map((name) => [name, size])
    )
  );
}

export const LOAD_UNITS: Record<keyof Load, Map<string, number>> = {
  weightKg: sizes({
    'kg kgs kilo kilos kilogram kilograms kilogramm кг': 1,
    'g gr gram grams gramm г': 0.001,
    'lb lbs pound pounds #': 0.45359237,
    'oz ounce ounces': 0.028349523,
    't ton tons tonne tonnes tonnen toneladas tonnellate т': 1000,
  }),
  volumeM3: sizes({
    'm3 cbm cubicmeters cubicmetres м3': 1,
    'l ltr liter liters litre litres litros litri dm3 л': 0.001,
    'gal gallon gallons': 0.003785412,
    'cm3 ml': 1e-6,
    'ft3 cuft cbf cft cf cubicfeet': 0.028316847,
    'in3 cuin cubicinches': 0.000016387,
    'yd3 cuyd cubicyards': 0.764554858,
  }),
  parcels: sizes({
    'x pc pcs piece pieces parcel parcels package packages box boxes bag bags carton cartons ctn ctns case cases crate crates pallet pallets pkg pkgs stk stück paket pakete karton kartons palette paletten colis colli kolli bultos cajas caixas st stuks szt шт': 1,
  }),
};
const NAMES: Record<keyof Load, string> = {
  weightKg: 'weight',
  volumeM3: 'volume',
  parcels: 'number of parcels',
};
/** With the count of `2 x 15 kg`. */
const AMOUNT = /^(?:(\d+) ?[x×*] ?)?(\d[\d.,' ]*(?:e[+-]?\d+)?|[.,]\d+)(.*)$/;
const ROUGHLY = /^(?:~|ca\.?|approx\.?|about) ?/;
/** One point two, or twelve hundred. */
const UNCLEAR = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The decimal mark that a number proves: `1.5`, `1,200.50` and `1,200,000` prove the point. */
export function decimalMarkOf(text: string): DecimalMark | null {
  const digits = /^[\d.,]*/.exec(text.replace(/[' ]/g, ''))?.[0] ?? '';
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  if (marks.length === 0 || UNCLEAR.test(digits)) return null;
  const last = marks[marks.length - 1];
  if (marks.length === 1 || marks[0] !== last) return last;
  return last === '.' ? ',' : '.';
}

/** `2 lb 4 oz` is `36 oz`, and `120x80x100 cm` is `960000 cm3`. */
function inOneUnit(text: string): string {
  return text
    .replace(
      /^(\d+) ?lbs?\.?,? (\d+(?:\.\d+)?) ?oz\.?$/,
      (_, pounds, ounces) => `${pounds * 16 + Number(ounces)} oz`
    )
    .replace(
      /^(\d+) ?[x×*] ?(\d+) ?[x×*] ?(\d+) ?(cm|m|in|ft)$/,
      (_, length, width, height, unit) => `${length * width * height} ${unit}3`
    );
}

export function readAmount(
  measure: keyof Load,
  text: string,
  style: AmountStyle,
  warn: Warn
): number {
  if (!text) return 0;
  const [, count = '1', number = '', suffix = ''] =
    AMOUNT.exec(inOneUnit(folded(text).replace(ROUGHLY, ''))) ?? [];
  const digits = number.replace(/[' ]/g, '');
  const unit = suffix.replace(/[ .^]/g, '');
  const size = unit
    ? LOAD_UNITS[measure].get(unit)
    : (LOAD_UNITS[measure].get(style.unit) ?? 1);
  const known = decimalMarkOf(digits) ?? style.decimalMark;
  // Taking it for the larger amount cannot overload a vehicle.
  const plain = digits.replace(/[.,]/g, (mark) => (mark === known ? '.' : ''));
  const amount =
    Math.round(
      Number(count) * Number(plain || NaN) * (size ?? NaN) * LOAD_STEPS
    ) / LOAD_STEPS;

  if (!(amount <= MAX_LOAD) || (measure === 'parcels' && amount % 1 !== 0)) {
    warn(
      'bad_load',
      `"${text}" is not a usable ${NAMES[measure]}, so it was left out.`
    );
    return 0;
  }
  if (!known && UNCLEAR.test(digits))
    warn(
      'bad_load',
      `The ${NAMES[measure]} "${text}" is read as ${plain}. If it has decimals, write it with one or two.`
    );
  return amount;
}

const TASK_WORDS: Record<StopTask | 'depot', string[]> = {
  collection:
    wordsIn(`p pu c pickup pickups pick collection collections collect col coll loading beladung chargement carga carico laden return abholung abholen retoure collecte enlèvement ramassage
    retour recogida recolección retiro coleta recolha ritiro ophalen ophaling afhalen odbiór vyzvednutí svoz hämtning
    upphämtning afhentning henting nouto забор возврат`),
  delivery:
    wordsIn(`d del delivery deliveries deliver dropoff drop unloading entladung déchargement descarga scarico lossen service visit task stop lieferung zustellung anlieferung livraison
    entrega consegna levering bezorging bezorgen dostawa doręczenie doručení rozvoz leverans toimitus доставка`),
  depot: wordsIn(
    `depot start origin lager depósito almacén magazzino magazyn склад`
  ),
};

export function parseTask(text: string): StopTask | 'depot' | null {
  const word = folded(text).replace(/[ _.-]/g, '');
  return (
    (['collection', 'delivery', 'depot'] as const).find((task) =>
      TASK_WORDS[task].includes(word)
    ) ?? null
  );
}

/** A column headed `Pickup` holds yes or no. */
export function readTask(
  text: string,
  isFlagColumn: boolean,
  warn: Warn
): StopTask {
  if (!text || (isFlagColumn && isNo(text))) return 'delivery';
  const task = isFlagColumn && isYes(text) ? 'collection' : parseTask(text);
  if (!task)
    warn(
      'bad_task',
      `"${text}" is not a delivery or a collection, so the stop is a delivery.`
    );
  return task === 'collection' ? task : 'delivery';
}
