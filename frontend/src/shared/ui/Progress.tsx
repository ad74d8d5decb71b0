import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressProps {
  /** 0 to 1 */
  share: number;
  label: string;
  testID?: string;
}

export function Progress({
  share,
  label,
  testID,
}: ProgressProps): ReactElement {
  const percent = Math.round(100 * share);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
