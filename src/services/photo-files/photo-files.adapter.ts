import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photo-files';

const openDirectory = () => {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
};

const getFile = (key: string) => new File(openDirectory(), key);

export const expoPhotoFiles: PhotoFiles = {
  importPhoto: async (key, sourceUri) => new File(sourceUri).move(getFile(key)),
  writePhoto: async (key, bytes) => getFile(key).write(bytes),
  readPhoto: async (key) => {
    const file = getFile(key);
    return file.exists ? file.bytes() : null;
  },
  getPhotoUri: async (key) => {
    const file = getFile(key);
    return file.exists ? file.uri : null;
  },
  listPhotoKeys: async () =>
    openDirectory()
      .list()
      .map(({ name }) => name),
  deletePhoto: async (key) => getFile(key).delete(),
};
