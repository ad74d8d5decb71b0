import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withPickedFile } from '@/shared/lib/pickedFile';
import { ListRow } from '@/shared/ui/ListRow';
import { inform } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { describeReceipts } from '../model/describeReceipts';
import { receive } from '../model/receive';
import { backUp } from '../model/send';
import { useTransfer } from './useTransfer';

export function BackupRows(): ReactElement {
  const backup = useTransfer(
    { title: 'Backing up', failureTitle: 'Could not back up' },
    async (report) => {
      if (await backUp(report)) toast('Backup saved');
    }
  );
  const restore = useTransfer(
    { title: 'Restoring', failureTitle: 'Could not restore' },
    async (report) => {
      const receipts = await withPickedFile((file) =>
        receive(file, 'backup', report)
      );
      if (receipts) inform('Restored', describeReceipts(receipts));
    }
  );
  return (
    <View className="gap-1">
      <ListRow
        icon={Archive}
        title="Back up"
        detail="Routes, proofs, photos, vehicles and settings in one file"
        onPress={backup.start}
        testID="back-up"
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore"
        detail="Adds a backup to this device, and keeps newer work"
        onPress={restore.start}
        testID="restore"
      />
      {backup.dialog}
      {restore.dialog}
    </View>
  );
}
