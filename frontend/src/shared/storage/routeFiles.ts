import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_FOLDER, type FileStore } from './fileStore';

function folderOf(routeId: string): Directory {
  return new Directory(Paths.document, PHOTO_FOLDER, routeId);
}

function fileOf(routeId: string, name: string): File {
  return new File(folderOf(routeId), name);
}

async function removeIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const routeFiles: FileStore = {
  async keep(routeId, name, sourceUri) {
    folderOf(routeId).create({ intermediates: true, idempotent: true });
    // Moved, so that no copy outlives the route in the cache.
    await new File(sourceUri).move(fileOf(routeId, name));
  },
  uriOf: async (routeId, name) => fileOf(routeId, name).uri,
  remove: (routeId, name) => removeIfPresent(fileOf(routeId, name)),
  removeFolder: (routeId) => removeIfPresent(folderOf(routeId)),
};
