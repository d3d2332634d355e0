import type { OutgoingFile } from '../sharing/sharing';

export type PhotoLibrary = {
  saveImage(file: OutgoingFile): Promise<'saved' | 'denied'>;
};
