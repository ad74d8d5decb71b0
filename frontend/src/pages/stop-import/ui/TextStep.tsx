import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { Button } from '@/shared/ui/Button';
import { ScreenScroll } from '@/shared/ui/Screen';
import { TextField } from '@/shared/ui/TextField';
import type { TextSource } from '../model/steps';
import { ContinueBar } from './ContinueBar';

const HINTS: Record<TextSource, string> = {
  paste:
    'Numbered and bulleted lists work, and so do cells copied from a spreadsheet.',
  voice:
    'Tap the microphone on your keyboard and speak. Say "next stop" between addresses.',
};
const BOX_HEIGHT = 200;

interface TextStepProps {
  source: TextSource;
  text: string;
  onChangeText: (text: string) => void;
  onPressPaste: () => void;
  onPressContinue: () => void;
}

export function TextStep({
  source,
  text,
  onChangeText,
  onPressPaste,
  onPressContinue,
}: TextStepProps): ReactElement {
  return (
    <>
      <ScreenScroll>
        <TextField
          multiline
          label="Addresses, one a line"
          hint={HINTS[source]}
          value={text}
          onChangeText={onChangeText}
          autoFocus={source === 'voice'}
          autoCorrect={source === 'voice'}
          style={{ height: BOX_HEIGHT }}
          testID="stop-import-text"
        />
        {source === 'paste' && (
          <Button
            variant="outline"
            icon={ClipboardPaste}
            label="Paste from clipboard"
            onPress={onPressPaste}
            testID="stop-import-clipboard"
          />
        )}
      </ScreenScroll>
      <ContinueBar
        missing={text.trim() === '' && 'Enter at least one address.'}
        onPress={onPressContinue}
      />
    </>
  );
}
