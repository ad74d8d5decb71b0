import type { ReactElement } from 'react';
import type { ScreenParams } from '@/shared/navigation';
import { Screen } from '@/shared/ui/Screen';

export function RouteEditorPage(
  _props: ScreenParams['RouteEditor']
): ReactElement {
  return <Screen title="RouteEditor">{null}</Screen>;
}
