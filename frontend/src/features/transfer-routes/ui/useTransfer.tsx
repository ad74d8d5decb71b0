import { useRef, useState, type ReactNode } from 'react';
import { nextTurn } from '@/shared/lib/turns';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { Progress } from '@/shared/ui/Progress';
import { attempt } from '@/shared/ui/prompts';
import type { Report } from '../model/progress';

/** Runs `task` behind a dialog, which keeps the user from changing routes meanwhile. It opens at the first report. */
export function useTransfer(
  { title, failureTitle }: { title: string; failureTitle: string },
  task: (report: Report) => Promise<void>
): { start: () => void; dialog: ReactNode } {
  const [, exclusively] = useOneAtATime();
  const [percent, setPercent] = useState<number | null>(null);
  const isCancelled = useRef(false);

  async function report(share: number): Promise<void> {
    setPercent(Math.floor(100 * share));
    await nextTurn();
    if (isCancelled.current) throw new Error('Cancelled.');
  }

  async function run(): Promise<void> {
    isCancelled.current = false;
    try {
      await task(report);
    } catch (error) {
      if (!isCancelled.current) throw error;
    } finally {
      setPercent(null);
    }
  }

  function cancel(): void {
    isCancelled.current = true;
  }

  return {
    start: () => void exclusively(() => attempt(run, failureTitle)),
    dialog: percent !== null && (
      <Dialog
        title={title}
        message="Keep the app open."
        testID="transfer-progress"
      >
        <Progress share={percent / 100} label={title} />
        <Button variant="outline" label="Cancel" onPress={cancel} />
      </Dialog>
    ),
  };
}
