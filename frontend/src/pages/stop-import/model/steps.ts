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

interface Table {
  source: ImportSource;
  sheets: Sheet[];
  encoding: Encoding | null;
}

export interface MappingStep extends Table {
  kind: 'mapping';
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
  { source, sheets, encoding }: Table,
  sheetIndex: number = likeliestSheet(sheets)
): MappingStep {
  return {
    kind: 'mapping',
    source,
    sheets,
    encoding,
    sheetIndex,
    layout: suggestLayout(sheets[sheetIndex]),
    pickingFor: null,
  };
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
