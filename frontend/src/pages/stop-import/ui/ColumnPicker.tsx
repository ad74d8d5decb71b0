import type { ColumnSummary } from '@route-optimizer/core/importing';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Text } from '@/shared/ui/Text';
import type { FieldText } from '../config/fields';

const SAMPLE_CHARS = 90;

interface ColumnPickerProps {
  field: FieldText;
  columns: ColumnSummary[];
  chosen: number[];
  onChange: (chosen: number[]) => void;
  onDone: () => void;
}

/** A list of its own and not a sheet, since a shop's export has some 80 columns. */
export function ColumnPicker({
  field,
  columns,
  chosen,
  onChange,
  onDone,
}: ColumnPickerProps): ReactElement {
  function tick(column: number, isTicked: boolean): void {
    if (!isTicked) onChange(chosen.filter((other) => other !== column));
    else onChange(field.severalHint ? [...chosen, column] : [column]);
  }
  return (
    <>
      <FlatList
        data={columns}
        extraData={chosen}
        initialNumToRender={20}
        contentContainerStyle={{ gap: 8, padding: 16, paddingTop: 8 }}
        ListHeaderComponent={
          <>
            <Text variant="hero" role="heading">
              {field.label}
            </Text>
            <Text variant="label">
              {field.severalHint ?? 'Tick one column, or none.'}
            </Text>
          </>
        }
        renderItem={({ item: { title, samples }, index }) => (
          <CheckRow
            label={title}
            hint={samples.join(' · ').slice(0, SAMPLE_CHARS) || 'Empty'}
            checked={chosen.includes(index)}
            onChange={(isTicked) => tick(index, isTicked)}
            testID={`stop-import-column-${index}`}
          />
        )}
      />
      <ActionBar>
        <Button
          variant="dark"
          label="Done"
          onPress={onDone}
          testID="stop-import-columns-done"
        />
      </ActionBar>
    </>
  );
}
