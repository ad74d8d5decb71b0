import type { ReactElement } from 'react';
import type { ScreenParams } from '@/shared/navigation';
import { Screen } from '@/shared/ui/Screen';

export function VehicleEditorPage(
  _props: ScreenParams['VehicleEditor']
): ReactElement {
  return <Screen title="VehicleEditor">{null}</Screen>;
}
