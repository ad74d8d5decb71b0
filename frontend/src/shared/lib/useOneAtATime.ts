import { useCallback, useRef, useState } from 'react';

type Exclusively = (task: () => Promise<unknown>) => Promise<void>;

/** Drops a task that comes while another runs, even before a busy button has been drawn. */
export function useOneAtATime(): [busy: boolean, exclusively: Exclusively] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const exclusively = useCallback<Exclusively>(async (task) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return [busy, exclusively];
}
