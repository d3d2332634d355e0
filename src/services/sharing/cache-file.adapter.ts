import { File, Paths } from 'expo-file-system';
import type { OutgoingFile } from './sharing';

/** Returns the file:// URI that system sheets and the photo library need. */
export const writeCacheFile = ({ name, bytes }: OutgoingFile) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
};
