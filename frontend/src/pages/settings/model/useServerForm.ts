import { useState } from 'react';
import { z } from 'zod/mini';
import {
  getSettings,
  saveSettings,
  serverAccessOf,
  type Settings,
} from '@/entities/settings';
import { accessOptions, getStatus } from '@/shared/api';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { attempt, describeFailure } from '@/shared/ui/prompts';

type Server = Pick<Settings, 'serverUrl' | 'serverToken'>;

export type Connection =
  | { kind: 'untested' | 'bad-address' }
  | { kind: 'connected'; region: string }
  | { kind: 'failed'; reason: string };

export interface ServerForm extends Server {
  connection: Connection;
  busy: boolean;
  onChange: (changes: Partial<Server>) => void;
  onPressTest: () => void;
}

const webAddress = z.url({ protocol: /^https?$/ });
const statusReply = z.object({ region: z.object({ name: z.string() }) });

async function connectionTo(server: Server): Promise<Connection> {
  try {
    const { data } = statusReply.safeParse(
      await getStatus(accessOptions(serverAccessOf(server)))
    );
    return data
      ? { kind: 'connected', region: data.region.name }
      : { kind: 'failed', reason: 'Another kind of server answered.' };
  } catch (error) {
    return { kind: 'failed', reason: describeFailure(error) };
  }
}

/** The address and the token are saved together, and kept even when the server cannot be reached now. */
export function useServerForm(): ServerForm {
  const [{ serverUrl, serverToken }, setTyped] = useState<Server>(getSettings);
  const [connection, setConnection] = useState<Connection>({
    kind: 'untested',
  });
  const [busy, exclusively] = useOneAtATime();

  async function saveAndTest(): Promise<void> {
    const server = {
      serverUrl: serverUrl.trim(),
      serverToken: serverToken.trim(),
    };
    if (server.serverUrl && !webAddress.safeParse(server.serverUrl).success)
      return setConnection({ kind: 'bad-address' });
    setConnection({ kind: 'untested' });
    if (await attempt(() => saveSettings(server)))
      setConnection(await connectionTo(server));
  }

  return {
    serverUrl,
    serverToken,
    connection,
    busy,
    onChange: (changes) => {
      setTyped((current) => ({ ...current, ...changes }));
      setConnection({ kind: 'untested' });
    },
    onPressTest: () => void exclusively(saveAndTest),
  };
}
