import { scanExtract, type OsmTags } from '../../../common';
import { CAR, MEASURE, TOLL_CHARGED, TRUCK, VAN } from '../format';
import { readHours } from './readHours';

// Valhalla reads no limit or toll that names a kind of vehicle, a rated weight or hours, and only some bans.
// It also takes 2,000 lb for a tonne. So these tags are read from the extract.

/** Keeps vehicles above a size off a way. */
export interface Sign {
  modes: number;
  measure: number;
  hundredths: number;
  exemptsDeliveries: boolean;
  /** Absent when it always holds. */
  hours?: number[];
  /** Absent when it holds both ways. */
  followsWay?: boolean;
}

type Size = Pick<Sign, 'measure' | 'hundredths'>;
type Rule = Omit<Sign, 'modes' | 'followsWay'>;

const KEY =
  /^(?:max(height|width|length|weight)(?:rating)?(?::(hgv|goods))?|(access|vehicle|motor_vehicle|motorcar|hgv)(?=.*:conditional))(?::(forward|backward))?(:conditional)?$/;
const CLAUSE = /([^;@()]+)@([^@]*?)(?=;[^;@()]*@|$)/g;
const COMPARISON =
  /^(?:max)?(height|width|length|weight)(?:rating)? ?>=? ?(.+)/;
const AMOUNT = /^(\d+(?:[.,]\d+)?) ?(m|ft|t|kg|st|lbs?)?$/;
const POUND = 0.000_453_592_37;
const IN_METRES_OR_TONNES: Partial<Record<string, number>> = {
  ft: 0.3048,
  kg: 0.001,
  st: 2000 * POUND,
  lb: POUND,
  lbs: POUND,
};
const DELIVERIES = /destination|delivery/;
const ANY_SIZE: Size = { measure: MEASURE.weight, hundredths: 0 };
const TRUCK_TOLL: Sign = {
  modes: TRUCK,
  measure: TOLL_CHARGED,
  hundredths: 0,
  exemptsDeliveries: false,
};

function sizeFrom(measure: string, amount: string): Size | null {
  const [, number = '0', unit] = AMOUNT.exec(amount) ?? [];
  const value =
    Number(number.replace(',', '.')) * (IN_METRES_OR_TONNES[unit] ?? 1);
  if (value === 0) return null;
  return {
    measure: MEASURE[measure as keyof typeof MEASURE],
    hundredths: Math.round(100 * value),
  };
}

/** `no @ (22:00-06:00 AND weight>7.5); …` as values with their conditions. */
function clausesOf(text = ''): { value: string; conditions: string[] }[] {
  return [...text.toLowerCase().matchAll(CLAUSE)].map(([, value, all]) => ({
    value: value.trim(),
    conditions: all
      .replace(/[()]/g, '')
      .split(' and ')
      .map((condition) => condition.trim()),
  }));
}

/** None when a condition is neither a size nor a time. */
function underConditions(rule: Rule, conditions: string[]): Rule[] {
  return conditions.reduce(
    (rules, condition) => {
      const [, measure, amount] = COMPARISON.exec(condition) ?? [];
      const size = measure && sizeFrom(measure, amount);
      const terms = size
        ? [size]
        : readHours(condition).map((hours) => ({ hours }));
      return rules.flatMap((one) => terms.map((term) => ({ ...one, ...term })));
    },
    [rule]
  );
}

function bansOf(text: string): Rule[] {
  return clausesOf(text).flatMap(({ value, conditions }) => {
    const exemptsDeliveries = value !== 'no';
    const rules = underConditions(
      { ...ANY_SIZE, exemptsDeliveries },
      conditions
    );
    if (/^(no|destination)$/.test(value)) return rules;
    // A road that only opens at certain hours is closed for some of nearly every shift.
    return /^(yes|delivery|private|designated)$/.test(value)
      ? rules.map((rule) => ({ ...rule, hours: undefined }))
      : [];
  });
}

function timedLimitsOf(measure: string, text: string): Rule[] {
  return clausesOf(text).flatMap(({ value, conditions }) => {
    const size = sizeFrom(measure, value);
    return size
      ? underConditions({ ...size, exemptsDeliveries: false }, conditions)
      : [];
  });
}

function limitsOf(measure: string, text: string, exceptions?: string): Rule[] {
  const size = sizeFrom(measure, text.toLowerCase());
  const exemptsDeliveries = clausesOf(exceptions).some(
    ({ value, conditions }) =>
      /^no(ne)?$/.test(value) &&
      conditions.every((condition) => DELIVERIES.test(condition))
  );
  return size ? [{ ...size, exemptsDeliveries }] : [];
}

function modesOf(vehicles: string | undefined, { hundredths }: Rule): number {
  // A van counts as a goods vehicle where the sign says from what size.
  if (vehicles === 'hgv' || vehicles === 'goods')
    return hundredths > 0 ? TRUCK | VAN : TRUCK;
  return CAR | TRUCK;
}

export function signsOf(tags: OsmTags): Sign[] {
  return Object.entries(tags).flatMap(([key, text = '']): Sign[] => {
    if (key === 'toll:hgv' && text === 'yes') return [TRUCK_TOLL];
    const [match, measure, limited, banned, direction, isConditional] =
      KEY.exec(key) ?? [];
    if (!match) return [];
    const exceptions =
      tags[`${key}:conditional`] ?? tags[`max${measure}:conditional`];
    const rules = banned
      ? bansOf(text)
      : isConditional
        ? timedLimitsOf(measure, text)
        : limitsOf(measure, text, exceptions);
    return rules.map((rule) => ({
      ...rule,
      modes: modesOf(limited ?? banned, rule),
      followsWay: direction ? direction === 'forward' : undefined,
    }));
  });
}

/** By way id. */
export async function readSigns(
  extractPath: string
): Promise<Map<number, Sign[]>> {
  const signs = new Map<number, Sign[]>();
  await scanExtract(
    { extractPath },
    {
      way({ id, tags }) {
        const found = (tags.highway ?? tags.route) ? signsOf(tags) : [];
        if (found.length > 0) signs.set(id, found);
      },
    }
  );
  return signs;
}
