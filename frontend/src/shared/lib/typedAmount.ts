import {
  fromUserUnits,
  type Quantity,
  toUserUnits,
  type Units,
} from '@route-optimizer/core/model';
import { getLocales } from 'expo-localization';
import { typedNumber } from './typedNumber';

const THOUSANDS = /^[1-9]\d{0,2}([,.\s'’])\d{3}(?!\d)/;

/** A stored metric value, as a field shows it. Without a quantity it is a count. */
export function amountText(
  value: number | null,
  quantity: Quantity | null,
  units: Units
): string {
  if (value === null || Number.isNaN(value)) return '';
  const shown = quantity ? toUserUnits(value, quantity, units) : value;
  const isWhole = shown >= 1000 || quantity === 'speed';
  return String(isWhole ? Math.round(shown) : Number(shown.toPrecision(4)));
}

/** A vehicle of "26,000" lb is not 26 lb, nor one of "3,500" t 3,500 t. For a load, only the device can tell. */
function groupsThousands(
  mark: string,
  quantity: Quantity | null,
  units: Units
): boolean {
  if (quantity === 'height') return false;
  if (quantity === 'weight') return units === 'mi';
  return mark !== getLocales()[0].decimalSeparator;
}

/** The metric value of a field. Null when it is empty, and NaN when it holds no amount. */
export function typedAmount(
  text: string,
  quantity: Quantity | null,
  units: Units
): number | null {
  if (text.trim() === '') return null;
  const mark = THOUSANDS.exec(text.trim())?.[1];
  const typed = typedNumber(
    mark && groupsThousands(mark, quantity, units)
      ? text.replaceAll(mark, '')
      : text
  );
  if (!quantity) return typed;
  const metric = fromUserUnits(typed, quantity, units);
  return quantity === 'speed' ? Math.round(metric) : metric;
}
