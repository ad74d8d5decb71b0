import type { ReactElement } from 'react';

import { Screen } from '@/shared/ui/Screen';

export function SettingsPage(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
