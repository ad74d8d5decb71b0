import { useRef, useState } from 'react';
import { keepPhoto, saveDraft, type ProofDraft } from '@/entities/proof';
import { routeFiles } from '@/shared/storage';

interface DraftEditor {
  draft: ProofDraft;
  /** Why the last change could not be stored, or null. */
  failure: unknown;
  change: (changes: Partial<ProofDraft>) => void;
  /** Resolves once every `change` so far has been stored or refused. */
  settled: () => Promise<unknown>;
  addPhoto: (picture: { uri: string; width: number }) => Promise<void>;
  removePhoto: (name: string) => Promise<void>;
}

/** Every change is stored as it is made. One that cannot be stored stays on screen for the next try. */
export function useProofDraft(
  routeId: string,
  stopId: string,
  stored: ProofDraft
): DraftEditor {
  const [draft, setDraft] = useState(stored);
  const [failure, setFailure] = useState<unknown>(null);
  // The pad reports twice for each stroke, with no render in between.
  const latest = useRef(stored);
  const lastChange = useRef<Promise<unknown>>(Promise.resolve());

  async function store(changes: Partial<ProofDraft>): Promise<boolean> {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
    try {
      await saveDraft(routeId, stopId, latest.current);
      setFailure(null);
      return true;
    } catch (error) {
      setFailure(error);
      return false;
    }
  }

  return {
    draft,
    failure,
    change(changes) {
      lastChange.current = store(changes);
    },
    settled: () => lastChange.current,
    // A file is there before the draft names it and after the draft drops it, so a kill breaks no photo.
    async addPhoto(picture) {
      const name = await keepPhoto(routeId, picture);
      await store({ photoUris: [...latest.current.photoUris, name] });
    },
    async removePhoto(name) {
      const isStored = await store({
        photoUris: latest.current.photoUris.filter((kept) => kept !== name),
      });
      if (isStored) await routeFiles.remove(routeId, name);
    },
  };
}
