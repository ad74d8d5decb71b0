import type { Point } from '@route-optimizer/core/geo';
import type { VehicleType } from '@route-optimizer/core/model';
import {
  browserLink,
  type NavigationLink,
} from '@route-optimizer/core/running';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { saveSettings, useSettings } from '@/entities/settings';
import { assertUnlocked } from '@/shared/entitlements';
import { CheckRow } from '@/shared/ui/CheckRow';
import { ListRow } from '@/shared/ui/ListRow';
import { attempt } from '@/shared/ui/prompts';
import { Sheet } from '@/shared/ui/Sheet';
import { openLink } from '../lib/openLink';
import { installedApps } from '../model/installedApps';
import { acceptTruckNotice } from '../model/truckNotice';

interface NavigationHandOff {
  /** Opens the preferred app, or the chooser when there is none or `choose` is set. */
  navigateTo: (point: Point, options?: { choose: boolean }) => void;
  chooser: ReactElement | null;
}

const FAILURE_TITLE = 'Could not open the navigation app';

export function useNavigationHandOff(
  vehicleType: VehicleType
): NavigationHandOff {
  const { navApp } = useSettings();
  const [choices, setChoices] = useState<NavigationLink[] | null>(null);
  const [remembers, setRemembers] = useState(false);

  async function handOff(point: Point, choose: boolean): Promise<void> {
    await assertUnlocked('navigation');
    if (vehicleType === 'truck' && !(await acceptTruckNotice())) return;
    const installed = await installedApps(point);
    const apps = installed.some(({ app }) => app === 'google')
      ? installed
      : [...installed, browserLink(point)];
    const preferred = apps.find(({ app }) => app === navApp);
    if (preferred && !choose) return openLink(preferred.url);
    setRemembers(false);
    setChoices(apps);
  }

  function open({ app, url }: NavigationLink): void {
    setChoices(null);
    if (remembers) void attempt(() => saveSettings({ navApp: app }));
    void attempt(() => openLink(url), FAILURE_TITLE);
  }

  return {
    navigateTo: (point, options) =>
      void attempt(
        () => handOff(point, options?.choose ?? false),
        FAILURE_TITLE
      ),
    chooser: choices && (
      <Sheet
        title="Navigate with"
        onClose={() => setChoices(null)}
        testID="navigation-chooser"
      >
        <CheckRow
          label="Always use the app I choose"
          checked={remembers}
          onChange={setRemembers}
          testID="navigation-remember"
        />
        {choices.map((link) => (
          <ListRow
            key={link.app}
            icon={Navigation}
            title={link.name}
            onPress={() => open(link)}
            testID={`navigation-app-${link.app}`}
          />
        ))}
      </Sheet>
    ),
  };
}
