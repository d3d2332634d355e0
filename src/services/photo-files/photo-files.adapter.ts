import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photo-files';

const DIRECTORY_NAME = 'photos';

const getFile = (key: string) => new File(Paths.document, DIRECTORY_NAME, key);

const findFile = (key: string) => {
  const file = getFile(key);
  return file.exists ? file : null;
};

const ensureDirectory = () => {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
};

const importPhoto = async (key: string, sourceUri: string) => {
  ensureDirectory();
  await new File(sourceUri).move(getFile(key), { overwrite: true });
};

export const expoPhotoFiles: PhotoFiles = {
  importPhoto,
  writePhoto: async (key, bytes) => {
    // `write` is not atomic, and a truncated file under `key` would pass for the photo.
    const temporaryFile = new File(Paths.cache, `${key}.partial`);
    temporaryFile.write(bytes);
    await importPhoto(key, temporaryFile.uri);
  },
  readPhoto: async (key) => findFile(key)?.bytes() ?? null,
  getPhotoUri: async (key) => findFile(key)?.uri ?? null,
  listPhotoKeys: async () =>
    ensureDirectory()
      .list()
      .map(({ name }) => name),
  deletePhoto: async (key) => findFile(key)?.delete(),
};
