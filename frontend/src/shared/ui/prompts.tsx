import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
}

const useOpenQuestion = create<{
  open: (Question & { answer: (yes: boolean) => void }) | null;
}>(() => ({ open: null }));

export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useOpenQuestion.setState({ open: null });
      resolve(yes);
    }
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function inform(title: string, message: string): void {
  void confirm({ title, message, confirmLabel: 'OK', cancelLabel: null });
}

export function isOutOfSpace(error: unknown): boolean {
  return /disk is full|no space|ENOSPC|quota|out of space|enough space/i.test(
    String(error)
  );
}

export function describeFailure(error: unknown): string {
  if (isOutOfSpace(error))
    return 'The device has no space left. Free some, then try again.';
  return error instanceof Error ? error.message : String(error);
}

/** Runs a save or another device action, and tells the user when it fails. True when it worked. */
export async function attempt(
  action: () => Promise<unknown>,
  failureTitle = 'Could not save'
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    inform(failureTitle, describeFailure(error));
    return false;
  }
}

export function PromptHost(): ReactElement | null {
  const open = useOpenQuestion((state) => state.open);
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', answer } = open;
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => answer(false)}
      testID="prompt"
    >
      <View className="mt-2 flex-row flex-wrap gap-2">
        {cancelLabel && (
          <Button
            variant="outline"
            label={cancelLabel}
            onPress={() => answer(false)}
            className="grow"
            testID="prompt-cancel"
          />
        )}
        <Button
          label={confirmLabel}
          onPress={() => answer(true)}
          className="grow"
          testID="prompt-confirm"
        />
      </View>
    </Dialog>
  );
}
