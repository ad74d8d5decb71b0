import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Contact from 'lucide-react-native/icons/contact';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import type { Glyph } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenScroll } from '@/shared/ui/Screen';
import type { ImportFlow, Source } from '../model/useImportFlow';

const SOURCES: {
  source: Source;
  icon: Glyph;
  title: string;
  detail: string;
}[] = [
  {
    source: 'file',
    icon: FileSpreadsheet,
    title: 'File',
    detail: 'Orders in a .csv or .xlsx file, up to 5 MB',
  },
  {
    source: 'paste',
    icon: ClipboardPaste,
    title: 'Paste text',
    detail: 'A list of addresses, or cells from a spreadsheet',
  },
  {
    source: 'camera',
    icon: Camera,
    title: 'Camera',
    detail: 'Photograph a printed list or parcel labels',
  },
  {
    source: 'library',
    icon: Image,
    title: 'Photo',
    detail: 'Read a photo or a screenshot that you have',
  },
  {
    source: 'voice',
    icon: Mic,
    title: 'Voice',
    detail: 'Dictate one address after another',
  },
  {
    source: 'contacts',
    icon: Contact,
    title: 'Contacts',
    detail: 'People and businesses with a postal address',
  },
];

interface SourceListProps extends Pick<
  ImportFlow,
  'cameraRefused' | 'contactsProblem'
> {
  onPressSource: (source: Source) => void;
  onPressSettings?: () => void;
}

export function SourceList({
  cameraRefused,
  contactsProblem,
  onPressSource,
  onPressSettings,
}: SourceListProps): ReactElement {
  const offered = SOURCES.filter(
    ({ source }) => !cameraRefused || source !== 'camera'
  );
  const settings = onPressSettings && {
    label: 'Open settings',
    onPress: onPressSettings,
  };
  return (
    <ScreenScroll>
      {contactsProblem === 'refused' && (
        <Banner
          tone="late"
          title="No access to contacts"
          message="Allow it in settings, or use another source."
          action={settings}
          testID="stop-import-contacts-refused"
        />
      )}
      {contactsProblem === 'unavailable' && (
        <Banner
          tone="info"
          title="Contacts need the phone app"
          message="Here, export your contacts as a CSV file and import that."
          testID="stop-import-contacts-unavailable"
        />
      )}
      <View className="gap-1">
        {offered.map(({ source, ...row }) => (
          <ListRow
            key={source}
            {...row}
            onPress={() => onPressSource(source)}
            testID={`stop-import-source-${source}`}
          />
        ))}
      </View>
      {cameraRefused && (
        <Banner
          tone="neutral"
          title="No access to the camera"
          message="Allow it in settings to photograph a list, or choose a photo that you have."
          action={settings}
          testID="stop-import-camera-refused"
        />
      )}
    </ScreenScroll>
  );
}
