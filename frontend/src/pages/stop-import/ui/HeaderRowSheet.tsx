import {
  filledCells,
  HEADER_SEARCH_ROWS,
} from '@route-optimizer/core/importing';
import type { ReactElement } from 'react';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

const SHOWN_CHARS = 80;

interface HeaderRowSheetProps {
  rows: string[][];
  onChoose: (headerRow: number | null) => void;
  onClose: () => void;
}

export function HeaderRowSheet({
  rows,
  onChoose,
  onClose,
}: HeaderRowSheetProps): ReactElement {
  const top = rows.findIndex((row) => filledCells(row).length > 0);
  const choices = rows
    .slice(top, top + HEADER_SEARCH_ROWS)
    .map((row, offset) => ({
      index: top + offset,
      text: filledCells(row).join(' · ').slice(0, SHOWN_CHARS),
    }))
    .filter(({ text }) => text);
  return (
    <Sheet
      title="Header row"
      subtitle="The stops are the rows below it."
      onClose={onClose}
    >
      <ListRow
        title="No header"
        detail="Every row is a stop"
        onPress={() => onChoose(null)}
        testID="stop-import-header-none"
      />
      {choices.map(({ index, text }) => (
        <ListRow
          key={index}
          title={`Row ${index + 1}`}
          detail={text}
          onPress={() => onChoose(index)}
          testID={`stop-import-header-${index + 1}`}
        />
      ))}
    </Sheet>
  );
}
