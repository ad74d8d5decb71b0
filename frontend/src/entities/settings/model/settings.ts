import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SERVICE_MIN } from '@route-optimizer/core/model';
import { z } from 'zod/mini';
import { create } from 'zustand';
import { connectTo, type ServerAccess } from '@/shared/api';
import { queryClient } from '@/shared/lib/queryClient';
import { deviceFormats } from './deviceFormats';

const STORAGE_KEY = 'settings';

// A value that cannot be read falls back alone, and the others are kept.
const settingsSchema = z.object({
  units: z.catch(z.enum(['km', 'mi']), () => deviceFormats().units),
  clock: z.catch(z.enum(['24h', '12h']), () => deviceFormats().clock),
  defaultVehicleId: z.catch(z.string(), 'car'),
  defaultServiceMin: z.catch(z.int(), DEFAULT_SERVICE_MIN),
  navApp: z.catch(
    z.enum(['system', 'google', 'waze', 'sygic', 'osmand', 'other']),
    'other'
  ),
  /** Empty means the server that the app was built for, or that served it. */
  serverUrl: z.catch(z.string(), ''),
  serverToken: z.catch(z.string(), ''),
});

export type Settings = z.infer<typeof settingsSchema>;

const useStore = create<Settings>(() => settingsSchema.parse({}));

export function useSettings(): Settings {
  return useStore();
}

export function getSettings(): Settings {
  return useStore.getState();
}

/** The built-in token goes only to the built-in server. */
export function serverAccessOf({
  serverUrl,
  serverToken,
}: Pick<Settings, 'serverUrl' | 'serverToken'>): ServerAccess {
  return serverUrl
    ? { url: serverUrl, token: serverToken }
    : {
        url: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
        token: serverToken || (process.env.EXPO_PUBLIC_SERVER_TOKEN ?? ''),
      };
}

function apply(settings: Settings): void {
  const before = getSettings();
  useStore.setState(settings);
  connectTo(serverAccessOf(settings));
  if (
    settings.serverUrl !== before.serverUrl ||
    settings.serverToken !== before.serverToken
  ) {
    void queryClient.resetQueries({ queryKey: ['server'] });
  }
}

export async function loadSettings(): Promise<void> {
  apply(
    settingsSchema.parse(
      JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}')
    )
  );
}

export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  await AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify(changes));
  apply({ ...getSettings(), ...changes });
}

async function chosenSettings(): Promise<Partial<Settings>> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
}

/** What the user has chosen. The token stays on the device, since a backup may be kept anywhere. */
export async function settingsToBackUp(): Promise<Partial<Settings>> {
  return { ...(await chosenSettings()), serverToken: undefined };
}

/** Takes what has not been chosen on this device, and never points its token at another server. */
export async function restoreSettings(backedUp: object): Promise<void> {
  const chosen = await chosenSettings();
  const kept = [...Object.keys(chosen), 'serverToken'];
  if (chosen.serverToken) kept.push('serverUrl');
  await saveSettings(
    Object.fromEntries(
      Object.entries(settingsSchema.parse(backedUp)).filter(
        ([name]) => name in backedUp && !kept.includes(name)
      )
    )
  );
}
