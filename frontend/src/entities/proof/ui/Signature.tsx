import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Fills its parent. */
export function Signature({ svg }: { svg: string }): ReactElement {
  return (
    <View
      role="img"
      aria-label="Signature"
      testID="proof-signature"
      className="flex-1 rounded-tile bg-paper"
    >
      <SvgXml xml={svg} width="100%" height="100%" />
    </View>
  );
}
