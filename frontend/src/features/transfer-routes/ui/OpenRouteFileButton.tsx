import type { TalliedRoute } from '@route-optimizer/core/history';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { routesQuery } from '@/entities/route';
import { withPickedFile } from '@/shared/lib/pickedFile';
import { queryClient } from '@/shared/lib/queryClient';
import { IconButton } from '@/shared/ui/IconButton';
import { inform } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { receive } from '../model/receive';
import { useTransfer } from './useTransfer';

const ANNOUNCEMENTS = {
  added: () => toast('Route added'),
  updated: () => toast('Route updated'),
  kept: () =>
    inform(
      'You already have this route',
      'Your copy is the same as the file’s or newer, so nothing was changed.'
    ),
  forked: () =>
    inform(
      'Both copies are kept',
      'This route was changed both here and on the other device. This is the file’s copy, with a number after its name. Yours is unchanged.'
    ),
};

export function OpenRouteFileButton({
  onOpened,
}: {
  onOpened: (route: TalliedRoute) => void;
}): ReactElement {
  const { start, dialog } = useTransfer(
    { title: 'Opening the route', failureTitle: 'Could not open the file' },
    async (report) => {
      const [receipt] =
        (await withPickedFile((file) => receive(file, 'route', report))) ?? [];
      const routes = await queryClient.fetchQuery(routesQuery);
      const opened = routes.find(({ route }) => route.id === receipt?.routeId);
      if (!opened) return;
      onOpened(opened);
      ANNOUNCEMENTS[receipt.outcome]();
    }
  );
  return (
    <>
      <IconButton
        icon={FolderOpen}
        label="Open a route file"
        onPress={start}
        testID="open-route-file"
      />
      {dialog}
    </>
  );
}
