import type { Services } from '../../services/services';

export type PhotoProblem = 'missing' | 'unreadable';

type PhotoFile = { bytes: Uint8Array | null; problem: PhotoProblem | null };

/** Never throws, because the image can be drawn without its photo. */
export const readPhotoFile = async (services: Services, key: string | null): Promise<PhotoFile> => {
  if (key === null) return { bytes: null, problem: null };
  try {
    const bytes = await services.photoFiles.readPhoto(key);
    return { bytes, problem: bytes ? null : 'missing' };
  } catch (error) {
    services.system.logError(error);
    return { bytes: null, problem: 'unreadable' };
  }
};
