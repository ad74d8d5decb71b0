import type { Stop } from '@route-optimizer/core/model';
import { describeExtra } from '@route-optimizer/core/wording';
import type { ReactElement } from 'react';
import { Text } from '@/shared/ui/Text';

/** The notes and the imported file's other columns, each once. */
export function StopNotes({ stops }: { stops: Stop[] }): ReactElement | null {
  const lines = stops
    .flatMap(({ note, extras }) => [note, ...extras.map(describeExtra)])
    .filter(Boolean);
  return lines.length === 0 ? null : (
    <Text className="rounded-tile bg-panel px-3 py-2">
      {[...new Set(lines)].join('\n')}
    </Text>
  );
}
