import type { PhotoLibrary } from '../../src/services/photo-library/photo-library';
import type { Device } from './device';

export const createPhotoLibraryStandIn = (device: Device): PhotoLibrary => ({
  saveImage: async ({ name }) => {
    const { isPhotoSavingDenied, savedImageNames } = device.getState();
    if (isPhotoSavingDenied) return 'denied';
    device.setState({ savedImageNames: [...savedImageNames, name] });
    return 'saved';
  },
});
