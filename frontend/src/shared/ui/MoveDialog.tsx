import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface MoveDialogProps {
  /** Its position counts from 1. */
  row: { name: string; position: number };
  stopCount: number;
  onMove: (toIndex: number) => void;
  onDismiss: () => void;
}

/** Moves a row of a `DragList` without a drag. */
export function MoveDialog({
  row,
  stopCount,
  onMove,
  onDismiss,
}: MoveDialogProps): ReactElement {
  const [text, setText] = useState(String(row.position));
  const [error, setError] = useState<string>();

  function submit(): void {
    const position = Number(text);
    if (Number.isInteger(position) && position >= 1 && position <= stopCount)
      onMove(position - 1);
    else setError(`Enter a whole number from 1 to ${stopCount}`);
  }

  return (
    <Dialog
      title="Move to position"
      message={row.name}
      onDismiss={onDismiss}
      testID="move-dialog"
    >
      <TextField
        label={`Position, 1 to ${stopCount}`}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        testID="move-position"
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label="Cancel"
          className="grow"
          onPress={onDismiss}
        />
        <Button
          label="Move"
          className="grow"
          onPress={submit}
          testID="move-confirm"
        />
      </View>
    </Dialog>
  );
}
