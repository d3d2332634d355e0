import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '../../src/services/documents/documents';
import type { Sharing } from '../../src/services/sharing/sharing';

export const browserDocuments: Documents = {
  pickDocument: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** Downloads the file in place of opening a share sheet. */
export const browserSharing: Sharing = {
  shareFile: async ({ name, mimeType, bytes }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
