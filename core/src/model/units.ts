export type Units = 'km' | 'mi';
export type Quantity =
  'distance' | 'speed' | 'height' | 'weight' | 'load' | 'volume';

interface Scale {
  metric: string;
  imperial: string;
  /** The size of the imperial unit in metric ones. */
  size: number;
}

const SCALES: Record<Quantity, Scale> = {
  distance: { metric: 'km', imperial: 'mi', size: 1.609344 },
  speed: { metric: 'km/h', imperial: 'mph', size: 1.609344 },
  height: { metric: 'm', imperial: 'ft', size: 0.3048 },
  weight: { metric: 't', imperial: 'lb', size: 0.00045359237 },
  load: { metric: 'kg', imperial: 'lb', size: 0.45359237 },
  volume: { metric: 'm³', imperial: 'ft³', size: 0.3048 ** 3 },
};

export function unitLabel(quantity: Quantity, units: Units): string {
  return SCALES[quantity][units === 'km' ? 'metric' : 'imperial'];
}

/** From the stored metric value to the user's units, unrounded. */
export function toUserUnits(
  value: number,
  quantity: Quantity,
  units: Units
): number {
  return units === 'km' ? value : value / SCALES[quantity].size;
}

export function fromUserUnits(
  value: number,
  quantity: Quantity,
  units: Units
): number {
  return units === 'km' ? value : value * SCALES[quantity].size;
}

/** To the nearest inch. */
export function toFeetAndInches(metres: number): [number, number] {
  const inches = Math.round(toUserUnits(metres, 'height', 'mi') * 12);
  return [Math.floor(inches / 12), inches % 12];
}

export function formatNumber(value: number, decimals = 0): string {
  const [whole, fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** `1 stop`, `1,200 rows` */
export function formatCount(
  count: number,
  noun: string,
  plural = `${noun}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? noun : plural}`;
}
