import {
  otherColumns,
  summarizeColumns,
  type CodePage,
  type ColumnSummary,
  type Field,
} from '@route-optimizer/core/importing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Touchable } from '@/shared/ui/Touchable';
import { COMMON_FIELDS, FIELDS } from '../config/fields';
import {
  layoutOf,
  withEdits,
  type MappingStep as Mapping,
} from '../model/steps';
import { CodePageRow } from './CodePageRow';
import { ColumnPicker } from './ColumnPicker';
import { ContinueBar } from './ContinueBar';
import { HeaderRowSheet } from './HeaderRowSheet';
import { MappingQuestions } from './MappingQuestions';

interface MappingStepProps {
  step: Mapping;
  onChange: (step: Mapping) => void;
  onChooseCodePage: (codePage: CodePage) => void;
  onPressContinue: () => void;
}

export function MappingStep({
  step,
  onChange,
  onChooseCodePage,
  onPressContinue,
}: MappingStepProps): ReactElement {
  const { sheets, encoding, sheetIndex, pickingFor } = step;
  const sheet = sheets[sheetIndex];
  const edits = step.edits[sheetIndex];
  const layout = useMemo(() => layoutOf(sheet, edits), [sheet, edits]);
  const { columns, headerRow } = layout;
  const summaries = useMemo(
    () => summarizeColumns(sheet, headerRow),
    [sheet, headerRow]
  );
  const others = useMemo(() => otherColumns(sheet, layout), [sheet, layout]);
  const [choosesHeader, setChoosesHeader] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const allFields = Object.keys(FIELDS) as Field[];
  const fields = allFields.filter(
    (field) =>
      showsAll || columns[field].length > 0 || COMMON_FIELDS.includes(field)
  );

  if (pickingFor) {
    return (
      <ColumnPicker
        field={FIELDS[pickingFor]}
        columns={summaries}
        chosen={columns[pickingFor]}
        onChange={(chosen) =>
          onChange({
            ...withEdits(step, { columns: { [pickingFor]: chosen } }),
            // A field of one column is settled by the tick.
            pickingFor: FIELDS[pickingFor].severalHint ? pickingFor : null,
          })
        }
        onDone={() => onChange({ ...step, pickingFor: null })}
      />
    );
  }
  return (
    <>
      <ScreenScroll>
        {sheets.length > 1 && (
          <ChoiceField
            label="Sheet"
            choices={sheets.map(({ name }, value) => ({ value, label: name }))}
            value={sheetIndex}
            onChange={(index) => onChange({ ...step, sheetIndex: index })}
            testID="stop-import-sheet"
          />
        )}
        <MappingQuestions
          sheet={sheet}
          layout={layout}
          columns={summaries}
          onChange={(answer) => onChange(withEdits(step, answer))}
        />
        {encoding && (
          <CodePageRow encoding={encoding} onChoose={onChooseCodePage} />
        )}
        <ListRow
          title={
            headerRow === null
              ? 'No header row'
              : `Headers in row ${headerRow + 1}`
          }
          detail="Choose another row"
          onPress={() => setChoosesHeader(true)}
          testID="stop-import-header"
        />
        <View className="rounded-card border border-hairline px-4">
          {fields.map((field) => (
            <FieldRow
              key={field}
              field={field}
              columns={columns[field].flatMap(
                (column) => summaries[column] ?? []
              )}
              onPress={() => onChange({ ...step, pickingFor: field })}
            />
          ))}
        </View>
        {fields.length < allFields.length && (
          <Button
            variant="outline"
            label="More fields"
            onPress={() => setShowsAll(true)}
            testID="stop-import-more-fields"
          />
        )}
        {others.length > 0 && (
          <Text variant="label" testID="stop-import-other-columns">
            Kept with each stop as text:{' '}
            {others.map(({ title }) => title).join(', ')}
          </Text>
        )}
      </ScreenScroll>
      <ContinueBar
        missing={
          columns.address.length + columns.lat.length === 0 &&
          'Choose the column that holds the address.'
        }
        onPress={onPressContinue}
      />
      {choosesHeader && (
        <HeaderRowSheet
          rows={sheet.rows}
          onClose={() => setChoosesHeader(false)}
          onChoose={(row) => {
            setChoosesHeader(false);
            if (row !== headerRow)
              onChange(withEdits(step, { headerRow: row }));
          }}
        />
      )}
    </>
  );
}

interface FieldRowProps {
  field: Field;
  columns: ColumnSummary[];
  onPress: () => void;
}

function FieldRow({ field, columns, onPress }: FieldRowProps): ReactElement {
  const samples =
    columns.length === 1
      ? columns[0].samples
      : columns.flatMap((column) => column.samples.slice(0, 1));
  const isStacked = useLargeText();
  const name = (
    <Text variant="strong" className={isStacked ? undefined : 'w-24'}>
      {FIELDS[field].label}
    </Text>
  );
  return (
    <Touchable
      onPress={onPress}
      className={`min-h-touch flex-row items-center gap-3 py-3 ${field === 'address' ? '' : 'border-t border-hairline'}`}
      testID={`stop-import-field-${field}`}
    >
      {!isStacked && name}
      <View className="flex-1">
        {isStacked && name}
        <Text
          color={columns.length > 0 ? 'ink' : 'secondary'}
          numberOfLines={3}
        >
          {columns.map(({ title }) => title).join(' + ') || 'Not used'}
        </Text>
        {samples.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {samples.join(' · ')}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}
