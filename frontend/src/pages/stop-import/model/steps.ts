import {
  likeliestSheet,
  suggestLayout,
  type ChecklistEntry,
  type Field,
  type Layout,
  type Reading,
  type Sheet,
} from '@route-optimizer/core/importing';
import type { ImportSource } from '@route-optimizer/core/planning';
import type { ContactAddress } from './contacts';

export type TextSource = Extract<ImportSource, 'paste' | 'voice'>;

export interface MappingStep {
  kind: 'mapping';
  source: ImportSource;
  sheets: Sheet[];
  sheetIndex: number;
  layout: Layout;
  /** The field whose columns are being chosen. */
  pickingFor: Field | null;
}

export interface PreviewStep {
  kind: 'preview';
  source: ImportSource;
  reading: Reading;
}

/** What follows the list of sources. Each step holds the user's work in it, so that coming back to it loses nothing. */
export type Step =
  | { kind: 'text'; source: TextSource; text: string }
  | { kind: 'checklist'; entries: ChecklistEntry[] }
  | {
      kind: 'contacts';
      addresses: ContactAddress[];
      chosen: ReadonlySet<string>;
    }
  | MappingStep
  | PreviewStep;

export function mappingStep(
  source: ImportSource,
  sheets: Sheet[],
  sheetIndex: number = likeliestSheet(sheets)
): MappingStep {
  return {
    kind: 'mapping',
    source,
    sheets,
    sheetIndex,
    layout: suggestLayout(sheets[sheetIndex]),
    pickingFor: null,
  };
}

export function toggled<Item>(set: ReadonlySet<Item>, item: Item): Set<Item> {
  const next = new Set(set);
  if (!next.delete(item)) next.add(item);
  return next;
}
