import type { PriorityOrder } from '../cells/values';
import type { DateOrder } from '../hours/moments';

export type Field =
  | 'address'
  | 'label'
  | 'externalId'
  | 'phone'
  | 'windowStart'
  | 'windowEnd'
  | 'window'
  | 'date'
  | 'serviceMin'
  | 'priority'
  | 'tags'
  | 'note'
  | 'task'
  | 'shipment'
  | 'collectFrom'
  | 'weightKg'
  | 'volumeM3'
  | 'parcels'
  | 'lat'
  | 'lon';

/** The columns that feed each field, counted from 0. */
export type Columns = Record<Field, number[]>;

/** How a sheet is read: what the mapping step shows and the user can change. */
export interface Layout {
  /** An index into the sheet's rows, or null when it has no header. */
  headerRow: number | null;
  columns: Columns;
  /** The user's answers. Until they are given, the reading says what it assumed. */
  dateOrder: DateOrder | null;
  priorityOrder: PriorityOrder | null;
  weightUnit: 'kg' | 'lb' | 'g' | null;
}
