import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import {
  FILE_KINDS,
  fileNameOf,
  OUTBOX_FOLDER,
  OUTBOX_HOLDS_MS,
  type OutgoingFile,
} from './outgoingFile';

function outbox(): Directory {
  const folder = new Directory(Paths.cache, OUTBOX_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

/** So that no copy of a route outlives it in the cache. */
export async function tidyOutbox(): Promise<void> {
  for (const file of outbox().list())
    if ((file.info().modificationTime ?? 0) < Date.now() - OUTBOX_HOLDS_MS)
      file.delete();
}

async function written(outgoing: OutgoingFile): Promise<File> {
  await tidyOutbox();
  const file = new File(outbox(), fileNameOf(outgoing));
  file.create({ overwrite: true });
  // On iOS, `File.write` appends by a call that cannot report a full disk.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await outgoing
      .write(async (bytes) => {
        if (bytes.length > 0) handle.writeBytes(bytes);
      })
      .finally(() => handle.close());
    return file;
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Hands a file to the share sheet. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  await shareAsync((await written(outgoing)).uri, {
    ...FILE_KINDS[outgoing.kind],
    dialogTitle: outgoing.title,
  });
}

/** Lets the user choose where a file is kept. True only when it is known to be there, which a share sheet never tells. */
export async function saveFile(outgoing: OutgoingFile): Promise<boolean> {
  // Android's share sheet has no "Save to Files".
  if (Platform.OS !== 'android') {
    await shareFile(outgoing);
    return false;
  }
  const folder = await Directory.pickDirectoryAsync().catch(
    (error: { code?: string }) => {
      if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
    }
  );
  if (!folder) return false;
  const file = await written(outgoing);
  await file.copy(folder).finally(() => file.delete());
  return true;
}
