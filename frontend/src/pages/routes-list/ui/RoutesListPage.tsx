import type { ReactElement } from 'react';

import { Screen } from '@/shared/ui/Screen';

export function RoutesListPage(): ReactElement {
  return <Screen title="RoutesList">{null}</Screen>;
}
