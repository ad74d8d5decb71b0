import {
  checklistOf,
  DEFAULT_CODE_PAGE,
  ImportError,
  readDictation,
  readEntries,
  readPastedText,
  readSheet,
  type CodePage,
  type ListEntry,
} from '@route-optimizer/core/importing';
import type { ImportSource } from '@route-optimizer/core/model';
import { getStringAsync } from 'expo-clipboard';
import {
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Platform } from 'react-native';
import { recognizeText } from '@/shared/api';
import { discardTemporary } from '@/shared/lib/temporaryFile';
import { useCameraAccess } from '@/shared/lib/useCameraAccess';
import { confirm } from '@/shared/ui/prompts';
import { openAddressBook } from '../lib/addressBook';
import { uploadOf } from '../lib/pickedContent';
import { pickFile } from '../lib/pickFile';
import { pickPhoto, type PhotoOrigin } from '../lib/pickPhoto';
import {
  fileStep,
  holdsWork,
  layoutOf,
  mappingStep,
  type Step,
  type TextSource,
} from './steps';
import { useTask, type Activity, type Failure } from './useTask';

export type Source = TextSource | PhotoOrigin | 'file' | 'contacts';

export interface ImportFlow {
  /** Empty at the list of sources. The last is on screen. */
  steps: Step[];
  activity: Activity | null;
  failure: Failure | null;
  cameraRefused: boolean;
  contactsProblem: 'refused' | 'unavailable' | null;
  /** The stops left out in the preview, kept over a step back. */
  unticked: ReadonlySet<string>;
  setUnticked: Dispatch<SetStateAction<ReadonlySet<string>>>;
  open: (source: Source) => void;
  change: (step: Step) => void;
  pasteClipboard: () => void;
  chooseCodePage: (codePage: CodePage) => void;
  advance: () => void;
  /** Undoes the last thing: a running read, the column picker or the step. */
  back: () => Promise<void>;
  cancel: () => void;
}

/** A photo of some megabytes goes up a mobile link, and may wait its turn at the server. */
const PHOTO_TIMEOUT_MS = 60_000;
const DISCARD = {
  title: 'Discard these addresses?',
  message: 'They have not been added to the route.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
};

function previewOf(source: ImportSource, entries: ListEntry[]): Step {
  return { kind: 'preview', source, reading: readEntries(entries) };
}

/** Leads from any source to the one preview. */
export function useImportFlow(): ImportFlow {
  const [steps, setSteps] = useState<Step[]>([]);
  const [contactsProblem, setContactsProblem] =
    useState<ImportFlow['contactsProblem']>(null);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const [photo, setPhoto] = useState<string | null>(null);
  const { activity, failure, run, cancel } = useTask();
  const camera = useCameraAccess();
  const isPicking = useRef(false);
  const step: Step | undefined = steps[steps.length - 1];
  // The copy is kept for Retry, until there is another or the page closes.
  useEffect(() => (photo ? () => discardTemporary(photo) : undefined), [photo]);

  function push(next: Step | null): void {
    if (next) setSteps([...steps, next]);
  }

  function recognize(uri: string | null): void {
    if (!uri) return;
    setPhoto(uri);
    run<Step>(async ({ report, signal }) => {
      report('Reading the photo');
      const entries = checklistOf(
        await recognizeText(
          { image: await uploadOf(uri) },
          { signal, timeout: PHOTO_TIMEOUT_MS }
        )
      );
      if (entries.length === 0)
        throw new ImportError(
          'No text was found in the photo. Take it upright, closer and in more light.'
        );
      return { kind: 'checklist', entries };
    }, push);
  }

  /** A second tap before a phone's picker is up would fail, and lose what the first one picks. */
  async function pick<Picked>(picker: () => Promise<Picked>): Promise<Picked> {
    isPicking.current = Platform.OS !== 'web';
    try {
      return await picker();
    } finally {
      isPicking.current = false;
    }
  }

  function open(source: Source): void {
    if (isPicking.current) return;
    cancel();
    setContactsProblem(null);
    setUnticked(new Set());
    if (source === 'paste' || source === 'voice')
      push({ kind: 'text', source, text: '' });
    else if (source === 'file') {
      run(async ({ report }) => {
        const bytes = await pick(pickFile);
        return (
          bytes &&
          fileStep(bytes, DEFAULT_CODE_PAGE, report('Reading the file'))
        );
      }, push);
    } else if (source === 'contacts') {
      run(
        ({ report }) => {
          report('Reading your contacts');
          return openAddressBook();
        },
        (book) =>
          book.kind === 'open'
            ? push({
                kind: 'contacts',
                addresses: book.addresses,
                chosen: new Set(),
              })
            : setContactsProblem(book.kind)
      );
    } else
      run(
        () =>
          pick(async () =>
            source === 'library' || (await camera.request())
              ? pickPhoto(source)
              : null
          ),
        recognize
      );
  }

  function advance(): void {
    if (!step) return;
    if (step.kind === 'checklist') push(previewOf('image', step.entries));
    else if (step.kind === 'contacts')
      push(
        previewOf(
          'contacts',
          step.addresses.filter(({ id }) => step.chosen.has(id))
        )
      );
    else if (step.kind === 'mapping') {
      const { source, sheets, sheetIndex, edits } = step;
      run<Step>(
        async ({ report }) => ({
          kind: 'preview',
          source,
          reading: await readSheet(
            sheets[sheetIndex],
            layoutOf(sheets[sheetIndex], edits[sheetIndex]),
            report('Reading the rows')
          ),
        }),
        push
      );
    } else if (step.kind === 'text' && step.source === 'voice')
      run<Step>(
        async () => ({
          kind: 'preview',
          source: 'voice',
          reading: await readDictation(step.text),
        }),
        push
      );
    else if (step.kind === 'text') {
      run<Step>(async ({ report }) => {
        const pasted = await readPastedText(
          step.text,
          report('Reading the text')
        );
        return pasted.kind === 'table'
          ? mappingStep({
              source: 'paste',
              sheets: [pasted.sheet],
              encoding: null,
            })
          : { kind: 'preview', source: 'paste', reading: pasted.reading };
      }, push);
    }
  }

  function change(next: Step): void {
    setSteps((current) =>
      current[current.length - 1]?.kind === next.kind
        ? [...current.slice(0, -1), next]
        : current
    );
  }

  function pasteClipboard(): void {
    if (step?.kind !== 'text') return;
    run(
      () => getStringAsync(),
      (copied) =>
        change({
          ...step,
          text: [step.text.trimEnd(), copied].filter(Boolean).join('\n'),
        })
    );
  }

  function chooseCodePage(codePage: CodePage): void {
    if (step?.kind !== 'mapping' || !step.encoding) return;
    const { bytes } = step.encoding;
    run(
      ({ report }) => fileStep(bytes, codePage, report('Reading the file')),
      (reread) => change({ ...reread, edits: step.edits })
    );
  }

  async function back(): Promise<void> {
    cancel();
    if (activity || !step) return;
    if (step.kind === 'mapping' && step.pickingFor)
      change({ ...step, pickingFor: null });
    else if (!holdsWork(step) || (await confirm(DISCARD)))
      setSteps(steps.slice(0, -1));
  }

  return {
    steps,
    activity,
    failure,
    cameraRefused: camera.refused,
    contactsProblem,
    unticked,
    setUnticked,
    open,
    change,
    pasteClipboard,
    chooseCodePage,
    advance,
    back,
    cancel,
  };
}
