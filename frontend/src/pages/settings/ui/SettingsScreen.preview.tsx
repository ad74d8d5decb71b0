import { BUILT_IN_VEHICLES } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import type { PreviewStates } from '@/shared/lib/previewState';
import type { Connection } from '../model/useServerForm';
import { SettingsScreen } from './SettingsScreen';

const SERVER = { serverUrl: 'https://routes.example.com', serverToken: '' };

function ignore(): void {}

function screen(connection: Connection): ReactElement {
  return (
    <SettingsScreen
      settings={{
        ...SERVER,
        units: 'mi',
        clock: '12h',
        defaultVehicleId: 'van',
        defaultServiceMin: 5,
        navApp: 'other',
      }}
      vehicles={[
        ...Object.values(BUILT_IN_VEHICLES),
        {
          ...BUILT_IN_VEHICLES.truck,
          id: 'long',
          name: 'Refrigerated box truck with tail lift, north depot',
          avoidTolls: true,
          hours: { kind: 'us' },
        },
      ]}
      server={{
        ...SERVER,
        connection,
        busy: false,
        onChange: ignore,
        onPressTest: ignore,
      }}
      onChange={ignore}
      onPressVehicle={ignore}
    />
  );
}

export const states: PreviewStates = {
  connected: () => screen({ kind: 'connected', region: 'Baltimore' }),
  unreachable: () =>
    screen({ kind: 'failed', reason: 'The server did not answer.' }),
};
