import {
  detailsOf,
  type FieldErrors,
  type Load,
  type Stop,
  type StopDetails,
  type StopLocation,
  type Units,
} from '@route-optimizer/core/model';
import type { IsoDate } from '@route-optimizer/core/time';
import { typedNumber } from '@/shared/lib/typedNumber';
import { type TypedLoad, withTypedLoad } from '@/shared/ui/LoadFields';
import { type HoursForm, hoursOfForm } from './hoursForm';

/** A stop as it is being typed. */
export interface StopForm extends Omit<StopDetails, 'serviceMin'> {
  units: Units;
  serviceMin: string;
  /** Null until the hours are edited. */
  typedHours: HoursForm | null;
  typedLoad: TypedLoad;
  /** Typed but not yet a chip. Saving keeps it. */
  newTag: string;
  /** The suggestion picked for the address as it now reads. */
  picked?: StopLocation;
}

export type StopField = keyof StopDetails | keyof Load;

export interface StopFieldsProps {
  form: StopForm;
  errors: FieldErrors<StopField>;
  routeDate: IsoDate;
  otherVisits: Stop[];
  onChange: (changes: Partial<StopForm>) => void;
}

export function formOfStop(stop: StopDetails, units: Units): StopForm {
  return {
    ...detailsOf(stop),
    units,
    serviceMin: String(stop.serviceMin),
    typedHours: null,
    typedLoad: {},
    newTag: '',
  };
}

/** Commas part the typed tags, and a tag that differs only in case is the same one. */
export function withTags(tags: string[], typed: string): string[] {
  return typed.split(',').reduce((all, part) => {
    const tag = part.trim();
    const isKnown = all.some((old) => old.toLowerCase() === tag.toLowerCase());
    return tag === '' || isKnown ? all : [...all, tag];
  }, tags);
}

export function stopOfForm(form: StopForm): StopDetails {
  return detailsOf({
    ...form,
    address: form.address.trim(),
    label: form.label.trim(),
    externalId: form.externalId.trim(),
    phone: form.phone.trim(),
    shipment: form.shipment.trim(),
    note: form.note.trim(),
    hours: form.typedHours ? hoursOfForm(form.typedHours) : form.hours,
    load: withTypedLoad(form.load, form.typedLoad, form.units, 0),
    serviceMin: typedNumber(form.serviceMin),
    tags: withTags(form.tags, form.newTag),
    extras: form.extras.filter(({ value }) => value.trim() !== ''),
  });
}

export function hasChanges(form: StopForm, saved: StopDetails): boolean {
  return (
    form.picked !== undefined ||
    JSON.stringify(stopOfForm(form)) !==
      JSON.stringify(stopOfForm(formOfStop(saved, form.units)))
  );
}
