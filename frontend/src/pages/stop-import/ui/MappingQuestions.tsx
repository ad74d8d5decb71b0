import {
  findAmbiguities,
  type Layout,
  type Sheet,
} from '@route-optimizer/core/importing';
import { useMemo, type ReactElement } from 'react';
import { ChoiceField } from '@/shared/ui/ChoiceField';

interface MappingQuestionsProps {
  sheet: Sheet;
  layout: Layout;
  onChange: (layout: Layout) => void;
}

/** Asks about values that can be read two ways. Nothing is chosen for the user. */
export function MappingQuestions({
  sheet,
  layout,
  onChange,
}: MappingQuestionsProps): ReactElement {
  const { unclearDate, priorityNumbers } = useMemo(
    () => findAmbiguities(sheet, layout),
    [sheet, layout]
  );
  return (
    <>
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
          onChange={(order) =>
            onChange({ ...layout, dateOrder: order || null })
          }
          testID="stop-import-date-order"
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
          onChange={(order) =>
            onChange({ ...layout, priorityOrder: order || null })
          }
          testID="stop-import-priority-order"
        />
      )}
    </>
  );
}
