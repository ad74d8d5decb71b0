import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Layout only. */
  className?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
