import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { InitialState } from '@react-navigation/native';
import { loadAsync } from 'expo-font';
import { finishDeletions } from '@/entities/route';
import { loadSettings, saveSettings } from '@/entities/settings';
import { loadVehicles } from '@/entities/vehicle';
import { tidyOutbox } from '@/shared/outbox';
import { NewerDatabaseError } from '@/shared/storage';
import { attempt, describeFailure } from '@/shared/ui/prompts';
import { driveToResume } from '../navigation/resume';
import { readLaunch } from './launch';

export type Startup =
  | { kind: 'ready'; firstScreens?: InitialState }
  | { kind: 'blocked'; message: string };

async function openStoredData(): Promise<Startup> {
  try {
    const { deepLinked, token, obstacle } = await readLaunch();
    if (obstacle) return { kind: 'blocked', message: obstacle };
    const [drive] = await Promise.all([
      driveToResume(),
      loadSettings(),
      loadVehicles(),
    ]);
    // The token belongs to the server that served this page, never to one named in Settings.
    if (token) await saveSettings({ serverUrl: '', serverToken: token });
    void attempt(
      finishDeletions,
      'Could not remove the photos of a deleted route'
    );
    // What cannot be removed now is tried again with the next file that is sent.
    void tidyOutbox().catch(() => undefined);
    return { kind: 'ready', firstScreens: deepLinked ? undefined : drive };
  } catch (error) {
    const cause =
      error instanceof NewerDatabaseError
        ? 'Your routes were saved by a newer release. Update the app to open them.'
        : `The stored data could not be read (${describeFailure(error)}).`;
    return {
      kind: 'blocked',
      message: `${cause} Nothing was changed or deleted.`,
    };
  }
}

export async function startUp(): Promise<Startup> {
  const [startup] = await Promise.all([
    openStoredData(),
    // The system's typeface will do if these fail.
    loadAsync({ Inter_400Regular, Inter_700Bold }).catch(() => undefined),
  ]);
  return startup;
}
