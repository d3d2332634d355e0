import type { ShaveSummary } from '../../db/summaries';
import type { Services } from '../../services/services';
import { api, toQueryFn } from '../api';
import type { Dependencies } from '../dependencies';

export type ShareImage = {
  fileName: string;
  jpegBase64: string;
  /** Why the image shows the gradient although the shave has a photo. */
  photoProblem: 'missing' | 'unreadable' | null;
};

type PhotoFile = { bytes: Uint8Array | null; problem: ShareImage['photoProblem'] };

const readPhotoFile = async (services: Services, key: string | null): Promise<PhotoFile> => {
  if (key === null) return { bytes: null, problem: null };
  try {
    const bytes = await services.photoFiles.readPhoto(key);
    return { bytes, problem: bytes ? null : 'missing' };
  } catch (error) {
    services.system.logError(error);
    return { bytes: null, problem: 'unreadable' };
  }
};

const drawShareImage = async (
  { services }: Dependencies,
  { shave, allowsCrop }: { shave: ShaveSummary; allowsCrop: boolean },
): Promise<ShareImage> => {
  await services.loadSkia();
  const { loadRenderer } = await import('../../share-image/load-renderer');
  const [renderImage, photo] = await Promise.all([
    loadRenderer(),
    readPhotoFile(services, shave.photoKey),
  ]);
  const { jpegBase64, hasPhoto } = renderImage({ shave, photoBytes: photo.bytes, allowsCrop });
  return {
    fileName: `shave-${shave.localDay}.jpg`,
    jpegBase64,
    photoProblem: photo.bytes && !hasPhoto ? 'unreadable' : photo.problem,
  };
};

export const shareEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    // The input holds the whole shave, so the image is drawn again only when the shave has changed.
    getShareImage: build.query({
      queryFn: toQueryFn(drawShareImage),
      providesTags: ['photos'],
      keepUnusedDataFor: 0,
    }),
  }),
}).endpoints;
