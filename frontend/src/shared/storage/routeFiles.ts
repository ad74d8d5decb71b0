import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_FOLDER, plainName, type FileStore } from './fileStore';

function folderOf(routeId: string): Directory {
  return new Directory(Paths.document, PHOTO_FOLDER, plainName(routeId));
}

function fileOf(routeId: string, name: string): File {
  return new File(folderOf(routeId), plainName(name));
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
  async list(routeId) {
    const folder = folderOf(routeId);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  read: (routeId, name) => fileOf(routeId, name).bytes(),
  async write(routeId, name, bytes) {
    // By way of the cache, so that a photo is either whole or absent.
    const partial = new File(Paths.cache, 'partial-photo');
    partial.create({ overwrite: true });
    partial.write(bytes);
    await routeFiles.keep(routeId, name, partial.uri);
  },
  remove: (routeId, name) => removeIfPresent(fileOf(routeId, name)),
  removeFolder: (routeId) => removeIfPresent(folderOf(routeId)),
};
