import type { ReactElement } from 'react';
import type { ScreenParams } from '@/shared/navigation';
import { Screen } from '@/shared/ui/Screen';

export function StopEditorPage(
  _props: ScreenParams['StopEditor']
): ReactElement {
  return <Screen title="StopEditor">{null}</Screen>;
}
