import { ImportError, type Progress } from '@route-optimizer/core/importing';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '@/shared/api';
import { describeFailure } from '@/shared/ui/prompts';

/** How long a read may hold the thread before the screen gets a turn. */
const SLICE_MS = 40;

export interface Failure {
  title: string;
  message: string;
  retry?: () => void;
}

export interface Activity {
  label: string;
  /** Null when there is no telling how far it is. */
  share: number | null;
}

interface TaskTools {
  /** Shows progress under a label, and lets the screen draw. */
  report: (label: string) => Progress;
  signal: AbortSignal;
}

interface Tasks {
  activity: Activity | null;
  failure: Failure | null;
  /** Starts a task in place of any other. `done` is not called for one that was cancelled. */
  run: <Result>(
    task: (tools: TaskTools) => Promise<Result>,
    done: (result: Result) => void
  ) => void;
  cancel: () => void;
}

export function useTask(): Tasks {
  const [activity, setActivity] = useState<Activity | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const current = useRef<AbortController | null>(null);
  useEffect(() => () => current.current?.abort(), []);

  function cancel(): void {
    current.current?.abort();
    setActivity(null);
    setFailure(null);
  }

  const run: Tasks['run'] = (task, done) => {
    cancel();
    current.current = new AbortController();
    const { signal } = current.current;

    function report(label: string): Progress {
      let sliceBegan = Date.now();
      if (!signal.aborted) setActivity({ label, share: null });
      return (share) => {
        if (signal.aborted) throw new Error('Cancelled');
        if (Date.now() - sliceBegan < SLICE_MS) return undefined;
        setActivity({ label, share });
        return new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
          sliceBegan = Date.now();
        });
      };
    }

    task({ report, signal })
      .then((result) => {
        if (signal.aborted) return;
        setActivity(null);
        done(result);
      })
      .catch((error: unknown) => {
        if (signal.aborted) return;
        setActivity(null);
        setFailure(failureOf(error, () => run(task, done)));
      });
  };

  return { activity, failure, run, cancel };
}

function failureOf(error: unknown, retry: () => void): Failure {
  if (error instanceof ImportError)
    return { title: 'Cannot import this', message: error.message };
  if (!(error instanceof ApiError))
    return { title: 'Could not import', message: describeFailure(error) };
  const isAboutImage =
    error.code === 'too_large' || error.code === 'unreadable_image';
  return isAboutImage
    ? { title: 'Cannot read this photo', message: error.message }
    : { title: 'Needs connection', message: error.message, retry };
}
