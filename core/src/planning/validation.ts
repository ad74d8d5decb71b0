import { formatNumber } from './format';
import {
  MAX_LENGTH,
  MAX_SERVICE_MIN,
  MAX_TAGS,
  VEHICLE_RANGES,
} from './limits';
import type {
  DriverHours,
  Route,
  StopDetails,
  TimeWindow,
  Units,
  VehicleProfile,
} from './model';
import { type Quantity, toUserUnits, unitLabel } from './units';
import { isClockTime, isIsoDate, minutesFromClock } from './zones';

/** A message for each field at fault. Empty when all is well. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

type Fault = string | undefined;
type WorkdayField = 'dayStart' | 'dayEnd' | 'lunchAt' | 'lunchMin';
export type VehicleField = 'name' | keyof typeof VEHICLE_RANGES | WorkdayField;

const MAX_LUNCH_MIN = 180;
const MIN_WORKING_MIN = 60;

function faults<Field extends string>(
  all: Record<Field, Fault>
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

function minutesFault(minutes: number, max: number): Fault {
  return Number.isInteger(minutes) && minutes >= 0 && minutes <= max
    ? undefined
    : `Enter whole minutes from 0 to ${max}.`;
}

function windowOrderFault({
  windowStart,
  windowEnd,
  windowEndsNextDay,
}: TimeWindow): Fault {
  if (windowStart === null || windowEnd === null || windowEndsNextDay)
    return undefined;
  return isClockTime(windowStart) && windowEnd <= windowStart
    ? 'The end must be after the start, unless the window ends next day.'
    : undefined;
}

function tagsFault(tags: string[]): Fault {
  if (tags.length > MAX_TAGS) return `Use at most ${MAX_TAGS} tags.`;
  return tags.some((tag) => tag.length > MAX_LENGTH.tag)
    ? `A tag can have at most ${MAX_LENGTH.tag} characters.`
    : undefined;
}

export function validateStop(
  stop: StopDetails
): FieldErrors<keyof StopDetails> {
  return faults({
    address: requiredFault(stop.address, 'an address', MAX_LENGTH.address),
    label: lengthFault(stop.label, MAX_LENGTH.label),
    externalId: lengthFault(stop.externalId, MAX_LENGTH.externalId),
    note: lengthFault(stop.note, MAX_LENGTH.note),
    tags: tagsFault(stop.tags),
    serviceMin: minutesFault(stop.serviceMin, MAX_SERVICE_MIN),
    windowStart: clockFault(stop.windowStart),
    windowEnd: clockFault(stop.windowEnd) ?? windowOrderFault(stop),
    windowDate:
      stop.windowDaily && stop.windowDate !== null
        ? 'Choose one date or every day, not both.'
        : dateFault(stop.windowDate),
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
    lunchMin: minutesFault(hours.lunchMin, MAX_LUNCH_MIN),
  });
  if (Object.keys(malformed).length > 0) return malformed;
  const [start, end, lunch] = [hours.dayStart, hours.dayEnd, hours.lunchAt].map(
    minutesFromClock
  );
  if (end - start - hours.lunchMin < MIN_WORKING_MIN)
    return { dayEnd: 'The day must end after at least an hour of work.' };
  if (hours.lunchMin > 0 && (lunch <= start || lunch + hours.lunchMin >= end))
    return { lunchAt: 'Lunch must fall inside the working day.' };
  return {};
}

/** The profile's values are metric; `units` words the messages. */
export function validateVehicle(
  vehicle: VehicleProfile,
  units: Units
): FieldErrors<VehicleField> {
  return {
    ...faults({
      name: requiredFault(vehicle.name, 'a name', MAX_LENGTH.name),
      maxSpeedKmh:
        rangeFault(
          vehicle.maxSpeedKmh,
          VEHICLE_RANGES.maxSpeedKmh,
          'speed',
          units
        ) ??
        (Number.isInteger(vehicle.maxSpeedKmh ?? 0)
          ? undefined
          : 'Enter a whole number.'),
      heightM: rangeFault(
        vehicle.heightM,
        VEHICLE_RANGES.heightM,
        'height',
        units
      ),
      weightT: rangeFault(
        vehicle.weightT,
        VEHICLE_RANGES.weightT,
        'weight',
        units
      ),
    }),
    ...workdayFaults(vehicle.hours),
  };
}
