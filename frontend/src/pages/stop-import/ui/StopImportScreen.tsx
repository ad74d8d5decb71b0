import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { Screen } from '@/shared/ui/Screen';
import { toggled, type PreviewStep, type Step } from '../model/steps';
import type { ImportFlow } from '../model/useImportFlow';
import { ActivityView } from './ActivityView';
import { ChecklistStep } from './ChecklistStep';
import { ContactsStep } from './ContactsStep';
import { MappingStep } from './MappingStep';
import { SourceList } from './SourceList';
import { TextStep } from './TextStep';

const TITLES = {
  sources: 'Import stops',
  paste: 'Paste text',
  voice: 'Dictate addresses',
  checklist: 'Text in the photo',
  contacts: 'Contacts',
  mapping: 'Match columns',
  preview: 'Preview',
};

interface StopImportScreenProps {
  flow: ImportFlow;
  renderPreview: (step: PreviewStep) => ReactElement;
  onPressBack: () => void;
  /** A browser has no settings page to open. */
  onPressSettings?: () => void;
}

export function StopImportScreen({
  flow,
  renderPreview,
  onPressBack,
  onPressSettings,
}: StopImportScreenProps): ReactElement {
  const { steps, activity, failure, change, advance } = flow;
  const step: Step | undefined = steps[steps.length - 1];

  function content(): ReactElement {
    if (activity)
      return <ActivityView {...activity} onPressCancel={flow.cancel} />;
    switch (step?.kind) {
      case undefined:
        return (
          <SourceList
            cameraRefused={flow.cameraRefused}
            contactsProblem={flow.contactsProblem}
            onPressSource={flow.open}
            onPressSettings={onPressSettings}
          />
        );
      case 'text':
        return (
          <TextStep
            source={step.source}
            text={step.text}
            onChangeText={(text) => change({ ...step, text })}
            onPressPaste={flow.pasteClipboard}
            onPressContinue={advance}
          />
        );
      case 'checklist':
        return (
          <ChecklistStep
            entries={step.entries}
            onChange={(entries) => change({ ...step, entries })}
            onPressContinue={advance}
          />
        );
      case 'contacts':
        return (
          <ContactsStep
            addresses={step.addresses}
            chosen={step.chosen}
            onToggle={(id) =>
              change({ ...step, chosen: toggled(step.chosen, id) })
            }
            onPressContinue={advance}
          />
        );
      case 'mapping':
        return (
          <MappingStep
            step={step}
            onChange={change}
            onChooseCodePage={flow.chooseCodePage}
            onPressContinue={advance}
          />
        );
      case 'preview':
        return renderPreview(step);
    }
  }

  return (
    <Screen
      title={
        TITLES[step?.kind === 'text' ? step.source : (step?.kind ?? 'sources')]
      }
      onPressBack={onPressBack}
      testID="stop-import"
    >
      {failure && (
        <View className="px-4 py-2">
          <Banner
            title={failure.title}
            message={failure.message}
            action={
              failure.retry && {
                label: 'Retry',
                onPress: failure.retry,
                testID: 'stop-import-retry',
              }
            }
            testID="stop-import-failure"
          />
        </View>
      )}
      {content()}
    </Screen>
  );
}
