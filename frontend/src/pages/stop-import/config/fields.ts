import type { Field } from '@route-optimizer/core/importing';

export interface FieldText {
  label: string;
  /** Given for a field that takes several columns. */
  severalHint?: string;
}

const FIRST_FILLED = 'The first ticked column that is filled is used.';
const EACH_WINDOW = 'Tick one column for each window or weekday.';

export const FIELDS: Record<Field, FieldText> = {
  address: {
    label: 'Address',
    severalHint: 'Tick every column that holds a part of it.',
  },
  label: { label: 'Label', severalHint: FIRST_FILLED },
  externalId: { label: 'ID' },
  phone: { label: 'Phone', severalHint: FIRST_FILLED },
  windowStart: { label: 'Window start', severalHint: EACH_WINDOW },
  windowEnd: { label: 'Window end', severalHint: EACH_WINDOW },
  window: { label: 'Window or hours', severalHint: EACH_WINDOW },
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
  weightKg: { label: 'Weight' },
  volumeM3: { label: 'Volume' },
  parcels: { label: 'Parcels' },
  task: { label: 'Delivery or collection' },
  shipment: { label: 'Shipment key' },
  collectFrom: {
    label: 'Collect from',
    severalHint:
      'Tick the address where the goods are collected. Each row becomes two stops.',
  },
  lat: { label: 'Latitude, or both coordinates' },
  lon: { label: 'Longitude' },
};

/** Shown even when no column feeds them. */
export const COMMON_FIELDS: Field[] = [
  'address',
  'label',
  'externalId',
  'windowStart',
  'windowEnd',
  'serviceMin',
  'priority',
  'tags',
  'note',
];
