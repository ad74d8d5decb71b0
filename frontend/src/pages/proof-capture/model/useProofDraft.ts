import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { keepPhoto, saveDraft, type ProofDraft } from '@/entities/proof';
import { routeFiles } from '@/shared/storage';

interface DraftEditor {
  draft: ProofDraft;
  /** Why the last change could not be stored, or null. */
  failure: unknown;
  change: (changes: Partial<ProofDraft>) => void;
  /** Stores what is not stored yet, and rejects if it cannot. */
  flush: () => Promise<void>;
  addPhoto: (picture: { uri: string; width: number }) => Promise<void>;
  removePhoto: (name: string) => Promise<void>;
}

/** A run of letters or strokes is stored in one write, at most this long after its first. */
const STORE_AFTER_MS = 1000;

/** A change that cannot be stored stays on screen for the next try. */
export function useProofDraft(
  routeId: string,
  stopId: string,
  stored: ProofDraft
): DraftEditor {
  const [draft, setDraft] = useState(stored);
  const [failure, setFailure] = useState<unknown>(null);
  // The pad reports twice for each stroke, with no render in between.
  const latest = useRef(stored);
  const written = useRef<ProofDraft | null>(stored);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flush = useCallback(async () => {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (written.current === latest.current) return;
    written.current = latest.current;
    await saveDraft(routeId, stopId, latest.current).then(
      () => setFailure(null),
      (error: unknown) => {
        written.current = null;
        throw error;
      }
    );
  }, [routeId, stopId]);

  useEffect(() => {
    const store = (): void => void flush().catch(setFailure);
    const listener = AppState.addEventListener('change', store);
    return () => {
      listener.remove();
      store();
    };
  }, [flush]);

  function change(changes: Partial<ProofDraft>): void {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
    if (timer.current === undefined)
      timer.current = setTimeout(
        () => flush().catch(setFailure),
        STORE_AFTER_MS
      );
  }

  return {
    draft,
    failure,
    change,
    flush,
    // A file is there before the draft names it and after the draft drops it, so a kill breaks no photo.
    async addPhoto(picture) {
      const name = await keepPhoto(routeId, picture);
      change({ photoUris: [...latest.current.photoUris, name] });
      await flush().catch(setFailure);
    },
    async removePhoto(name) {
      change({
        photoUris: latest.current.photoUris.filter((kept) => kept !== name),
      });
      await flush().then(() => routeFiles.remove(routeId, name), setFailure);
    },
  };
}
