import type { ReactElement } from 'react';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import type { ServerForm } from '../model/useServerForm';

export function ServerFields({
  serverUrl,
  serverToken,
  connection,
  busy,
  onChange,
  onPressTest,
}: ServerForm): ReactElement {
  const input = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    readOnly: busy,
    onSubmitEditing: onPressTest,
  } as const;
  return (
    <>
      <Text variant="label" testID="settings-privacy">
        The server gets addresses, coordinates, departure times, the vehicle’s
        limits and photos you import from. Labels, notes, proofs and history
        stay on this device.
      </Text>
      <TextField
        {...input}
        label="Server address"
        hint="Leave it empty for the server that came with the app."
        placeholder="https://routes.example.com"
        inputMode="url"
        value={serverUrl}
        error={
          connection.kind === 'bad-address'
            ? 'Enter a web address that begins with https:// or http://.'
            : undefined
        }
        onChangeText={(text) => onChange({ serverUrl: text })}
        testID="settings-server-url"
      />
      <TextField
        {...input}
        label="Token"
        hint="Only if the server asks for one."
        secureTextEntry
        value={serverToken}
        onChangeText={(text) => onChange({ serverToken: text })}
        testID="settings-server-token"
      />
      {connection.kind === 'connected' && (
        <Banner
          tone="done"
          title="Connected"
          message={`This server covers ${connection.region}.`}
          testID="settings-connection"
        />
      )}
      {connection.kind === 'failed' && (
        <Banner
          title="Saved, but not connected"
          message={`${connection.reason} Check the address and the token.`}
          testID="settings-connection"
        />
      )}
      <Button
        variant="outline"
        label="Save and test connection"
        busy={busy}
        onPress={onPressTest}
        testID="settings-server-test"
      />
    </>
  );
}
