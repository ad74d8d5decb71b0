import {
  detailsOf,
  type Point,
  type StopDetails,
} from '@route-optimizer/core/planning';
import { typedNumber } from '@/shared/lib/typedNumber';

type TypedField = 'windowStart' | 'windowEnd' | 'serviceMin';

/** A stop as it is being typed. */
export interface StopForm
  extends Omit<StopDetails, TypedField>, Record<TypedField, string> {
  /** Typed but not yet a chip. Saving keeps it. */
  newTag: string;
  /** The suggestion picked for the address as it now reads. */
  picked: Point | null;
}

export function formOfStop(stop: StopDetails): StopForm {
  return {
    ...detailsOf(stop),
    windowStart: stop.windowStart ?? '',
    windowEnd: stop.windowEnd ?? '',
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
  const hasWindow = form.windowStart !== '' || form.windowEnd !== '';
  return detailsOf({
    ...form,
    address: form.address.trim(),
    label: form.label.trim(),
    externalId: form.externalId.trim(),
    note: form.note.trim(),
    windowStart: form.windowStart || null,
    windowEnd: form.windowEnd || null,
    windowDate: hasWindow ? form.windowDate : null,
    windowDaily: hasWindow && form.windowDaily,
    windowEndsNextDay: form.windowEnd !== '' && form.windowEndsNextDay,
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
