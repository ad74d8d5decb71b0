import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLargeText } from './textSize';

interface FieldRowProps {
  children: [ReactElement, ReactElement];
  wideFirst?: boolean;
}

export function FieldRow({
  children: [first, second],
  wideFirst = false,
}: FieldRowProps): ReactElement {
  if (useLargeText())
    return (
      <View className="gap-3">
        {first}
        {second}
      </View>
    );
  return (
    <View className="flex-row gap-3">
      <View className={wideFirst ? 'flex-[3]' : 'flex-[2]'}>{first}</View>
      <View className="flex-[2]">{second}</View>
    </View>
  );
}
