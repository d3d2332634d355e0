import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Documents } from './documents';

export const expoDocuments: Documents = {
  pickDocument: async () => {
    // No type filter: Android's providers label CSV files with many different MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
