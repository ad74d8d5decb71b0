import type { Field } from '@route-optimizer/core/importing';

export interface FieldText {
  label: string;
  /** Given for a field that takes several columns. */
  severalHint?: string;
}

export const FIELDS: Record<Field, FieldText> = {
  address: {
    label: 'Address',
    severalHint: 'Tick every column that holds a part of it.',
  },
  label: {
    label: 'Label',
    severalHint: 'The first ticked column that is filled is used.',
  },
  externalId: { label: 'ID' },
  windowStart: { label: 'Window start' },
  windowEnd: { label: 'Window end' },
  window: { label: 'Window in one cell' },
  date: { label: 'Window date' },
  serviceMin: { label: 'Service minutes' },
  priority: { label: 'Priority' },
  tags: {
    label: 'Tags',
    severalHint: 'Tags from all ticked columns are kept.',
  },
  note: {
    label: 'Note',
    severalHint: 'Each ticked column becomes a line of the note.',
  },
  lat: { label: 'Latitude, or both coordinates' },
  lon: { label: 'Longitude' },
};
