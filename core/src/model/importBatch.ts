import type { IsoInstant } from '../time';

export type ImportSource =
  'image' | 'voice' | 'csv' | 'xlsx' | 'contacts' | 'paste';

export interface ImportBatch {
  id: string;
  routeId: string;
  source: ImportSource;
  rowCount: number;
  acceptedCount: number;
  createdAt: IsoInstant;
}
