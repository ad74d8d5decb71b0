import { isClockTime, isIsoDate, MINUTE, sinceMidnight } from '../time';
import type { Hours, TimeWindow } from './hours';
import {
  MAX_LENGTH,
  MAX_LOAD,
  MAX_SERVICE_MIN,
  MAX_TAGS,
  MAX_WINDOW_DAYS,
  MAX_WINDOWS,
  VEHICLE_RANGES,
} from './limits';
import type { Capacity, Load } from './load';
import type { Route } from './route';
import type { StopDetails } from './stops';
import {
  formatNumber,
  type Quantity,
  toUserUnits,
  unitLabel,
  type Units,
} from './units';
import {
  type DriverHours,
  type Pace,
  resolveLimits,
  SIZE_QUANTITIES,
  type VehicleProfile,
  type VehicleSize,
} from './vehicle';

/** A message for each field at fault. Empty when all is well. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

type Fault = string | undefined;
type WorkdayField = 'dayStart' | 'dayEnd' | 'lunchAt' | 'lunchMin';
export type VehicleField =
  'name' | 'pace' | 'reloadMin' | VehicleSize | keyof Load | WorkdayField;

const MAX_LUNCH_MIN = 180;
const MIN_WORKING_MIN = 60;
const PACE_RANGE = { min: 0.5, max: 3 };

function faults<Field extends string>(
  all: Partial<Record<Field, Fault>>
): FieldErrors<Field> {
  const found = Object.entries(all).filter(([, fault]) => fault !== undefined);
  return Object.fromEntries(found) as FieldErrors<Field>;
}

function lengthFault(text: string, max: number): Fault {
  return text.length > max
    ? `Use at most ${formatNumber(max)} characters.`
    : undefined;
}

function requiredFault(text: string, what: string, max: number): Fault {
  return text.trim() === '' ? `Enter ${what}.` : lengthFault(text, max);
}

function clockFault(time: string | null): Fault {
  return time === null || isClockTime(time)
    ? undefined
    : 'Enter a time from 00:00 to 23:59.';
}

function dateFault(date: string | null): Fault {
  return date === null || isIsoDate(date)
    ? undefined
    : 'Enter a real date, as year-month-day.';
}

function countFault(count: number, unit: string, max: number): Fault {
  return Number.isInteger(count) && count >= 0 && count <= max
    ? undefined
    : `Enter whole ${unit} from 0 to ${max}.`;
}

export function validateWindow({
  start,
  end,
  endsAfterDays,
}: TimeWindow): FieldErrors<keyof TimeWindow> {
  const isBackwards =
    start !== null &&
    end !== null &&
    endsAfterDays === 0 &&
    isClockTime(start) &&
    end <= start;
  return faults({
    start: clockFault(start),
    end:
      clockFault(end) ??
      (isBackwards
        ? 'The end must be after the start, unless the window ends next day.'
        : undefined),
    endsAfterDays: countFault(endsAfterDays, 'days', MAX_WINDOW_DAYS),
  });
}

function hoursFault(hours: Hours): Fault {
  if (hours.kind === 'any') return undefined;
  if (hours.windows.length === 0 || hours.windows.length > MAX_WINDOWS)
    return `Give 1 to ${MAX_WINDOWS} windows.`;
  const [fault] = hours.windows.flatMap((window) =>
    Object.values(validateWindow(window))
  );
  if (fault) return fault;
  if (hours.kind === 'once') return dateFault(hours.date);
  return hours.windows.some(({ weekdays }) => weekdays.length === 0)
    ? 'Choose at least one day for each window.'
    : undefined;
}

/** Null is a limit that is not set. */
function loadFaults(amounts: Capacity): FieldErrors<keyof Load> {
  function amountFault(amount: number | null): Fault {
    if (amount === null) return undefined;
    if (!(amount >= 0)) return 'Enter a number, 0 or more.';
    return amount > MAX_LOAD
      ? 'That is more than any vehicle carries.'
      : undefined;
  }
  return faults({
    weightKg: amountFault(amounts.weightKg),
    volumeM3: amountFault(amounts.volumeM3),
    parcels: amountFault(amounts.parcels) ?? wholeFault(amounts.parcels),
  });
}

function wholeFault(value: number | null): Fault {
  return Number.isInteger(value ?? 0) ? undefined : 'Enter a whole number.';
}

function tagsFault(tags: string[]): Fault {
  if (tags.length > MAX_TAGS) return `Use at most ${MAX_TAGS} tags.`;
  return tags.some((tag) => tag.length > MAX_LENGTH.tag)
    ? `A tag can have at most ${MAX_LENGTH.tag} characters.`
    : undefined;
}

export function validateStop(
  stop: StopDetails
): FieldErrors<keyof StopDetails | keyof Load> {
  return faults({
    ...loadFaults(stop.load),
    address: requiredFault(stop.address, 'an address', MAX_LENGTH.address),
    label: lengthFault(stop.label, MAX_LENGTH.label),
    externalId: lengthFault(stop.externalId, MAX_LENGTH.externalId),
    note: lengthFault(stop.note, MAX_LENGTH.note),
    tags: tagsFault(stop.tags),
    serviceMin: countFault(stop.serviceMin, 'minutes', MAX_SERVICE_MIN),
    phone: lengthFault(stop.phone, MAX_LENGTH.phone),
    shipment: lengthFault(stop.shipment, MAX_LENGTH.shipment),
    hours: hoursFault(stop.hours),
  });
}

export function validateRoute(
  route: Pick<Route, 'name' | 'date' | 'departTime'>
): FieldErrors<'name' | 'date' | 'departTime'> {
  return faults({
    name: requiredFault(route.name, 'a name', MAX_LENGTH.name),
    date: dateFault(route.date),
    departTime: clockFault(route.departTime),
  });
}

function rangeFault(
  value: number | null,
  { min, max }: { min: number; max: number },
  quantity: Quantity,
  units: Units
): Fault {
  if (value === null || (value >= min && value <= max)) return undefined;
  // Rounded inwards, so that both numbers in the message are accepted.
  const decimals = toUserUnits(min, quantity, units) < 5 ? 1 : 0;
  const scale = 10 ** decimals;
  const low = Math.ceil(toUserUnits(min, quantity, units) * scale) / scale;
  const high = Math.floor(toUserUnits(max, quantity, units));
  return `Enter ${formatNumber(low, decimals)} to ${formatNumber(high)} ${unitLabel(quantity, units)}, or leave it empty.`;
}

function workdayFaults(hours: DriverHours): FieldErrors<WorkdayField> {
  if (hours.kind !== 'workday') return {};
  const malformed = faults({
    dayStart: clockFault(hours.dayStart),
    dayEnd: clockFault(hours.dayEnd),
    lunchAt: clockFault(hours.lunchAt),
    lunchMin: countFault(hours.lunchMin, 'minutes', MAX_LUNCH_MIN),
  });
  if (Object.keys(malformed).length > 0) return malformed;
  const [start, end, lunch] = [hours.dayStart, hours.dayEnd, hours.lunchAt].map(
    (clock) => sinceMidnight(clock) / MINUTE
  );
  if (end - start - hours.lunchMin < MIN_WORKING_MIN)
    return { dayEnd: 'The day must end after at least an hour of work.' };
  if (hours.lunchMin > 0 && (lunch <= start || lunch + hours.lunchMin >= end))
    return { lunchAt: 'Lunch must fall inside the working day.' };
  return {};
}

function nameFault(
  { id, name }: VehicleProfile,
  fleet: readonly VehicleProfile[]
): Fault {
  const plain = (text: string): string =>
    text.trim().replace(/\s+/g, ' ').toLowerCase();
  return fleet.some(
    (other) => other.id !== id && plain(other.name) === plain(name)
  )
    ? 'Another vehicle has this name.'
    : requiredFault(name, 'a name', MAX_LENGTH.name);
}

function axlesFault(vehicle: VehicleProfile): Fault {
  if (vehicle.axles === null) return undefined;
  const { axles, weightT } = resolveLimits(vehicle);
  const { min, max } = VEHICLE_RANGES.axles;
  if (!(axles >= min && axles <= max))
    return `Enter ${min} to ${max}, or leave it empty.`;
  return axles * VEHICLE_RANGES.axleLoadT.max < weightT
    ? 'So few axles cannot carry this weight.'
    : wholeFault(axles);
}

function axleLoadFault(vehicle: VehicleProfile): Fault {
  if (vehicle.axleLoadT === null) return undefined;
  const { axles, axleLoadT, weightT } = resolveLimits(vehicle);
  if (axleLoadT > weightT)
    return 'One axle cannot carry more than the whole weight.';
  return Math.min(axles, VEHICLE_RANGES.axles.max) * axleLoadT < weightT - 1e-9
    ? 'The axles together must carry the whole weight.'
    : undefined;
}

function paceFault({ factor, source }: Pace): Fault {
  const { min, max } = PACE_RANGE;
  return source !== 'set' || (factor >= min && factor <= max)
    ? undefined
    : `Enter ${min * 100} to ${max * 100}%.`;
}

/** The profile's values are metric; `units` words the messages. No other of the `fleet` may have its name. */
export function validateVehicle(
  vehicle: VehicleProfile,
  units: Units,
  fleet: readonly VehicleProfile[] = []
): FieldErrors<VehicleField> {
  const sizeFault = (size: Exclude<VehicleSize, 'axles'>): Fault =>
    rangeFault(
      vehicle[size],
      VEHICLE_RANGES[size],
      SIZE_QUANTITIES[size],
      units
    );
  return faults({
    name: nameFault(vehicle, fleet),
    maxSpeedKmh: sizeFault('maxSpeedKmh') ?? wholeFault(vehicle.maxSpeedKmh),
    heightM: sizeFault('heightM'),
    widthM: sizeFault('widthM'),
    lengthM: sizeFault('lengthM'),
    weightT: sizeFault('weightT'),
    axles: axlesFault(vehicle),
    axleLoadT: sizeFault('axleLoadT') ?? axleLoadFault(vehicle),
    pace: paceFault(vehicle.pace),
    reloadMin: countFault(vehicle.reloadMin ?? 0, 'minutes', MAX_SERVICE_MIN),
    ...loadFaults(vehicle.capacity),
    ...workdayFaults(vehicle.hours),
  });
}
