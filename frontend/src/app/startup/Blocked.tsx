import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';

export function Blocked({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Screen title="Route Optimizer">
      <ScreenScroll>
        <Notice
          kind="error"
          icon={CircleAlert}
          title={title}
          message={message}
          actions={[{ label: 'Reload', onPress: reloadAppAsync }]}
          testID="blocked"
        />
      </ScreenScroll>
    </Screen>
  );
}
