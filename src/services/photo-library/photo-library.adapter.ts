import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { writeCacheFile } from '../sharing/cache-file.adapter';
import type { PhotoLibrary } from './photo-library';

const WRITE_ONLY = true;

export const expoPhotoLibrary: PhotoLibrary = {
  saveImage: async (file) => {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';
    await Asset.create(writeCacheFile(file));
    return 'saved';
  },
};
