import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation';
import { attempt, confirm } from '../ui/prompts';
import { useOneAtATime } from './useOneAtATime';

interface FormExit {
  busy: boolean;
  /** Saves once, however often it is called, then goes back or does `next`. A failed save keeps the form. */
  finish: (save: () => Promise<unknown>, next?: () => void) => void;
}

/** The two ways out of a form: saving it, or a question before its changes are lost. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useAppNavigation();
  const [busy, exclusively] = useOneAtATime();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    busy,
    finish: (save, next = navigation.goBack) =>
      void exclusively(async () => {
        if (isSaved.current) return;
        isSaved.current = await attempt(save);
        if (isSaved.current) next();
      }),
  };
}
