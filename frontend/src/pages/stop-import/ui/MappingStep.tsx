import {
  suggestLayout,
  summarizeColumns,
  unreadColumns,
  type CodePage,
  type ColumnSummary,
  type Field,
  type Layout,
} from '@route-optimizer/core/importing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Touchable } from '@/shared/ui/Touchable';
import { FIELDS } from '../config/fields';
import { mappingStep, type MappingStep as Mapping } from '../model/steps';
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
  const { sheets, encoding, sheetIndex, layout, pickingFor } = step;
  const { columns, headerRow } = layout;
  const sheet = sheets[sheetIndex];
  const summaries = useMemo(
    () => summarizeColumns(sheet, headerRow),
    [sheet, headerRow]
  );
  const unread = useMemo(() => unreadColumns(sheet, layout), [sheet, layout]);
  const [choosesHeader, setChoosesHeader] = useState(false);
  function changeLayout(next: Layout): void {
    onChange({ ...step, layout: next });
  }

  if (pickingFor) {
    return (
      <ColumnPicker
        field={FIELDS[pickingFor]}
        columns={summaries}
        chosen={columns[pickingFor]}
        onChange={(chosen) =>
          onChange({
            ...step,
            layout: {
              ...layout,
              columns: { ...columns, [pickingFor]: chosen },
            },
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
            onChange={(index) => onChange(mappingStep(step, index))}
            testID="stop-import-sheet"
          />
        )}
        <MappingQuestions
          sheet={sheet}
          layout={layout}
          columns={summaries}
          onChange={changeLayout}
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
          {(Object.keys(FIELDS) as Field[]).map((field) => (
            <FieldRow
              key={field}
              field={field}
              columns={columns[field].map((column) => summaries[column])}
              onPress={() => onChange({ ...step, pickingFor: field })}
            />
          ))}
        </View>
        {unread.length > 0 && (
          <Text variant="label" testID="stop-import-unread">
            Columns not read: {unread.map(({ title }) => title).join(', ')}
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
            if (row !== headerRow) changeLayout(suggestLayout(sheet, row));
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
