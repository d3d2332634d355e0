import { shareAsync } from 'expo-sharing';
import { writeCacheFile } from './cache-file.adapter';
import type { Sharing } from './sharing';

export const expoSharing: Sharing = {
  shareFile: async (file) => shareAsync(writeCacheFile(file), { mimeType: file.mimeType }),
};
