import {
  findAmbiguities,
  lacksWeightUnit,
  type ColumnSummary,
  type Layout,
  type Sheet,
} from '@route-optimizer/core/importing';
import { useMemo, type ReactElement } from 'react';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import type { LayoutEdits } from '../model/steps';

interface MappingQuestionsProps {
  sheet: Sheet;
  layout: Layout;
  columns: ColumnSummary[];
  onChange: (edits: LayoutEdits) => void;
}

/** Asks about values that can be read two ways. */
export function MappingQuestions({
  sheet,
  layout,
  columns,
  onChange,
}: MappingQuestionsProps): ReactElement {
  const { vagueDateColumn, unclearDate, priorityNumbers } = useMemo(
    () => findAmbiguities(sheet, layout),
    [sheet, layout]
  );
  return (
    <>
      {vagueDateColumn !== null && (
        <ChoiceField
          label="Which day are the time windows on?"
          choices={[
            { value: 'route', label: "The route's date" },
            {
              value: 'column',
              label: `As in "${columns[vagueDateColumn].title}"`,
            },
          ]}
          value={layout.columns.date.length > 0 ? 'column' : 'route'}
          onChange={(day) =>
            onChange({
              columns: { date: day === 'column' ? [vagueDateColumn] : [] },
            })
          }
          testID="stop-import-window-day"
        />
      )}
      {unclearDate && (
        <ChoiceField
          label={`Which comes first in ${unclearDate}?`}
          hint={
            layout.dateOrder
              ? undefined
              : "Until you choose, these windows use the route's date."
          }
          choices={[
            { value: 'day-first', label: 'The day' },
            { value: 'month-first', label: 'The month' },
          ]}
          value={layout.dateOrder ?? ''}
          onChange={(order) => onChange({ dateOrder: order || null })}
          testID="stop-import-date-order"
        />
      )}
      {lacksWeightUnit(sheet, layout) && (
        <ChoiceField
          label="What unit are the weights in?"
          choices={[
            { value: 'kg', label: 'Kilograms' },
            { value: 'lb', label: 'Pounds' },
            { value: 'g', label: 'Grams' },
          ]}
          value={layout.weightUnit ?? 'kg'}
          onChange={(weightUnit) => onChange({ weightUnit })}
          testID="stop-import-weight-unit"
        />
      )}
      {priorityNumbers && (
        <ChoiceField
          label="Priorities are numbers. Which are most urgent?"
          hint={
            layout.priorityOrder
              ? undefined
              : 'Until you choose, these stops have normal priority.'
          }
          choices={[
            {
              value: 'smallest-first',
              label: `Small, like ${Math.min(1, priorityNumbers.smallest)}`,
            },
            {
              value: 'largest-first',
              label: `Large, like ${priorityNumbers.largest}`,
            },
          ]}
          value={layout.priorityOrder ?? ''}
          onChange={(order) => onChange({ priorityOrder: order || null })}
          testID="stop-import-priority-order"
        />
      )}
    </>
  );
}
