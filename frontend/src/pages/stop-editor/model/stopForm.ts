import type { Point } from '@route-optimizer/core/geo';
import {
  between,
  detailsOf,
  repeatedDaily,
  type StopDetails,
} from '@route-optimizer/core/model';
import type { IsoDate } from '@route-optimizer/core/time';
import { typedNumber } from '@/shared/lib/typedNumber';

type TypedField = 'windowStart' | 'windowEnd' | 'serviceMin';

/** A stop as it is being typed. */
export interface StopForm
  extends Omit<StopDetails, TypedField>, Record<TypedField, string> {
  windowDate: IsoDate | null;
  windowDaily: boolean;
  windowEndsNextDay: boolean;
  /** Typed but not yet a chip. Saving keeps it. */
  newTag: string;
  /** The suggestion picked for the address as it now reads. */
  picked: Point | null;
}

export function formOfStop(stop: StopDetails): StopForm {
  const { hours } = stop;
  const window = hours.kind === 'any' ? null : hours.windows[0];
  return {
    ...detailsOf(stop),
    windowStart: window?.start ?? '',
    windowEnd: window?.end ?? '',
    windowDate: hours.kind === 'once' ? hours.date : null,
    windowDaily: hours.kind === 'weekly',
    windowEndsNextDay: window?.endsAfterDays === 1,
    serviceMin: String(stop.serviceMin),
    newTag: '',
    picked: null,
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
  const hours = between(
    form.windowStart || null,
    form.windowEnd || null,
    form.windowEnd && form.windowEndsNextDay ? 1 : 0
  );
  return detailsOf({
    ...form,
    address: form.address.trim(),
    label: form.label.trim(),
    externalId: form.externalId.trim(),
    note: form.note.trim(),
    hours:
      form.windowDaily || hours.kind !== 'once'
        ? repeatedDaily(hours)
        : { ...hours, date: form.windowDate },
    serviceMin: typedNumber(form.serviceMin),
    tags: withTags(form.tags, form.newTag),
  });
}

export function hasChanges(form: StopForm, saved: StopDetails): boolean {
  return (
    form.picked !== null ||
    JSON.stringify(stopOfForm(form)) !==
      JSON.stringify(stopOfForm(formOfStop(saved)))
  );
}
