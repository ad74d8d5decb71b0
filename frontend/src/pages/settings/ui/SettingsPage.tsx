import type { ReactElement } from 'react';
import { saveSettings, useSettings } from '@/entities/settings';
import { useVehicles } from '@/entities/vehicle';
import { ExportHistoryButton } from '@/features/export-history';
import { BackupRows } from '@/features/transfer-routes';
import { useAppNavigation } from '@/shared/navigation';
import { attempt } from '@/shared/ui/prompts';
import { useServerForm } from '../model/useServerForm';
import { CorrectionList } from './CorrectionList';
import { SettingsScreen } from './SettingsScreen';

export function SettingsPage(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SettingsScreen
      settings={useSettings()}
      vehicles={useVehicles()}
      server={useServerForm()}
      onChange={(changes) => void attempt(() => saveSettings(changes))}
      onPressVehicle={(vehicleId) =>
        navigation.navigate('VehicleEditor', { vehicleId })
      }
    >
      <BackupRows />
      <ExportHistoryButton />
      <CorrectionList />
    </SettingsScreen>
  );
}
