import {
  callLink,
  type DeviceKind,
  dialledNumber,
  textLink,
} from '@route-optimizer/core/running';
import { arrivalMessage, type StopRow } from '@route-optimizer/core/wording';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { getSettings } from '@/entities/settings';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { openLink } from '../lib/openLink';

/** Call and Text, for a row of buttons. The system's apps do the rest. */
export function ContactButtons({ row }: { row: StopRow }): ReactElement | null {
  const number = dialledNumber(row.stop.phone);
  if (!number) return null;

  const open = (url: string, failure: string): void =>
    void attempt(
      () =>
        openLink(url).catch(() => {
          throw new Error(
            `No app took it up. The number is ${row.stop.phone}.`
          );
        }),
      failure
    );

  const text = (): void => {
    const message = arrivalMessage(
      row,
      new Date().toISOString(),
      getSettings()
    );
    open(
      textLink(number, message, Platform.OS as DeviceKind),
      'No text was begun'
    );
  };

  return (
    <>
      <Button
        compact
        variant="outline"
        icon={Phone}
        label="Call"
        onPress={() => open(callLink(number), 'No call was made')}
        className="grow"
        testID="route-run-call"
      />
      <Button
        compact
        variant="outline"
        icon={MessageSquare}
        label="Text"
        onPress={text}
        className="grow"
        testID="route-run-text"
      />
    </>
  );
}
