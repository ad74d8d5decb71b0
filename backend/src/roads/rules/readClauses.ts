import type { OsmTags } from '../../common';
import type { Clause, COMPARE, Condition } from './clauses';
import { isHours } from './hours';
import { readSize } from './units';
import { MAX_RIGID_M, type Measure, type VehicleClass } from './vehicle';

export type Direction = 'forward' | 'backward';

/**
 * OpenStreetMap's transport modes, the most specific first, with whom each lets in and keeps out.
 * What keeps a smaller vehicle out keeps a larger one out too, but not the other way round.
 */
export const MODES: [
  mode: string,
  letsIn?: VehicleClass,
  keepsOut?: VehicleClass,
][] = [
  ['hgv_articulated', 'articulated', 'articulated'],
  ['N3', 'heavyHgv', 'heavyHgv'],
  ['N2', 'mediumHgv', 'hgv'],
  ['hgv', 'hgv', 'hgv'],
  ['N1', 'lightGoods', 'goods'],
  ['goods', 'lightGoods', 'goods'],
  ['motorcar', 'light'],
  ['motor_vehicle'],
  ['vehicle'],
  [''],
];

/** A semicolon begins a new clause only when a value and its `@` follow. */
const CLAUSE = /([^;@()]+)@([^@]*?)(?=;[^;@()]*@|$)/g;
const COMPARISON =
  /^(?:max)?(height|width|length|weight|axleload|axles)(?:rating)?\s*([<>]=?|=)\s*(.+)/;
const PURPOSE = /\b(destination|delivery|deliveries|loading|customers?)\b/;
/** Weather, events, other kinds of user and equipment that a profile does not have. */
const NEVER_PLANNED_FOR =
  /^(wet|dry|rain|snow|ice|fog|flood\w*|high_\w+|flashing\w*|disabled|emergency|doctor|permit\w*|private|residents?|agricultural|forestry|psv|bus|taxi|caravan|(fuel|occupants|stay|wheels)\s*[<>=].*)$/;

/** Null for a condition that never holds for us. */
function readCondition(text: string): Condition | null {
  const condition: Condition = {};
  for (const part of unbracketed(text)
    .split(/\s+and\s+/i)
    .map(unbracketed)) {
    const term = part.toLowerCase().replace('≥', '>=').replace('≤', '<=');
    if (NEVER_PLANNED_FOR.test(term)) return null;
    const [, name, sign, amount] = COMPARISON.exec(term) ?? [];
    const measure = (name === 'axleload' ? 'axleLoad' : name) as Measure;
    const bound = name && readSize(amount, measure);
    if (bound)
      (condition.sizes ??= []).push([
        measure,
        sign as keyof typeof COMPARE,
        bound,
      ]);
    else if (term === 'trailer')
      (condition.sizes ??= []).push(['length', '>', MAX_RIGID_M]);
    else if (PURPOSE.test(term)) condition.forStops = true;
    else if (term.startsWith('hazmat')) condition.withHazmat = true;
    else if (isHours(part)) (condition.hours ??= []).push(part);
    else condition.isUnclear = true;
  }
  return condition;
}

/** Keeps the brackets of a time such as `(sunset+01:00)`. */
function unbracketed(text: string): string {
  return text.replace(/(\([a-z]+[+-][\d:]+\))|[()]/g, '$1').trim();
}

/** `no @ (22:00-06:00 AND weight>7.5); …`, the last clause first since it overrides the others. */
function readConditional(text: string): Clause<string>[] {
  const separated = text.replace(/\)\s*,(?=[^;@()]*@)/g, ');');
  return [...separated.matchAll(CLAUSE)]
    .reverse()
    .flatMap(([, value, terms]) => {
      const condition = readCondition(terms);
      return condition ? [{ ...condition, value }] : [];
    });
}

export interface Reading<Value> {
  /** Undefined for a value that says nothing. */
  valueOf: (text: string) => Value | undefined;
  /** Whether a value lets vehicles in. */
  frees: (value: Value) => boolean;
}

/** Every tag of the form `key[:mode][:direction][:conditional]`, in order of precedence. */
export function readClauses<Value>(
  tags: OsmTags,
  key: string,
  direction: Direction,
  { valueOf, frees }: Reading<Value>
): Clause<Value>[] {
  if (!Object.keys(tags).some((name) => name.startsWith(key))) return [];
  return MODES.flatMap(([mode, letsIn, keepsOut]) => {
    const stem = mode ? `${key}:${mode}` : key;
    // Mappers also put the direction before the mode.
    return [`${stem}:${direction}`, `${key}:${direction}:${mode}`, stem]
      .flatMap((name) => [
        ...readConditional(tags[`${name}:conditional`] ?? ''),
        { value: tags[name] ?? '' },
      ])
      .flatMap(({ value: text, ...condition }: Clause<string>) => {
        const value = text ? valueOf(text.trim().toLowerCase()) : undefined;
        if (value === undefined) return [];
        // A sign for lorries that says from what size holds for a van of that size.
        const namesSize =
          condition.sizes || (key !== 'maxspeed' && typeof value === 'number');
        const restricted = mode === 'hgv' && namesSize ? 'goods' : keepsOut;
        const vehicles = frees(value) ? letsIn : restricted;
        return [{ ...condition, ...(vehicles && { vehicles }), value }];
      });
  });
}
