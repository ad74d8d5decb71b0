import {
  likeliestSheet,
  openFile,
  suggestLayout,
  type ChecklistEntry,
  type CodePage,
  type Field,
  type Layout,
  type Progress,
  type Reading,
  type Sheet,
  type Spellings,
} from '@route-optimizer/core/importing';
import type { ImportSource } from '@route-optimizer/core/model';
import type { ContactAddress } from './contacts';

export type TextSource = Extract<ImportSource, 'paste' | 'voice'>;

/** A file that is not Unicode. Its bytes are kept, to be read again in another code page. */
export interface Encoding {
  bytes: Uint8Array;
  codePage: CodePage;
  spellings: Spellings;
}

/** What the user changed in a sheet's suggested layout. */
export interface LayoutEdits extends Partial<Omit<Layout, 'columns'>> {
  columns?: Partial<Layout['columns']>;
}

interface Table {
  source: ImportSource;
  sheets: Sheet[];
  encoding: Encoding | null;
}

export interface MappingStep extends Table {
  kind: 'mapping';
  sheetIndex: number;
  /** By sheet. They outlast a change of sheet, header row or code page. */
  edits: Record<number, LayoutEdits | undefined>;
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

export function mappingStep(table: Table): MappingStep {
  return {
    kind: 'mapping',
    ...table,
    sheetIndex: likeliestSheet(table.sheets),
    edits: {},
    pickingFor: null,
  };
}

export function layoutOf(sheet: Sheet, edits: LayoutEdits = {}): Layout {
  const suggested = suggestLayout(sheet, edits.headerRow);
  const columns = { ...suggested.columns, ...edits.columns };
  return { ...suggested, ...edits, columns };
}

export function withEdits(step: MappingStep, more: LayoutEdits): MappingStep {
  const earlier = step.edits[step.sheetIndex];
  const columns = { ...earlier?.columns, ...more.columns };
  const edits = { ...earlier, ...more, columns };
  return { ...step, edits: { ...step.edits, [step.sheetIndex]: edits } };
}

/** Whether leaving the step would lose something that the user did. */
export function holdsWork(step: Step): boolean {
  switch (step.kind) {
    case 'text':
      return step.text.trim() !== '';
    case 'checklist':
      return true;
    case 'contacts':
      return step.chosen.size > 0;
    case 'mapping':
      return Object.keys(step.edits).length > 0;
    case 'preview':
      return false;
  }
}

export async function fileStep(
  bytes: Uint8Array,
  codePage: CodePage,
  progress: Progress
): Promise<MappingStep> {
  const { source, sheets, spellings } = await openFile(
    bytes,
    progress,
    codePage
  );
  return mappingStep({
    source,
    sheets,
    encoding: spellings && { bytes, codePage, spellings },
  });
}

export function toggled<Item>(set: ReadonlySet<Item>, item: Item): Set<Item> {
  const next = new Set(set);
  if (!next.delete(item)) next.add(item);
  return next;
}
