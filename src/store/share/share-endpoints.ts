import type { ShaveSummary } from '../../db/summaries';
import { api, toQueryFn } from '../api';
import type { Dependencies } from '../dependencies';
import { readPhotoFile, type PhotoProblem } from './read-photo-file';

export type ShareImage = {
  fileName: string;
  jpegBase64: string;
  /** Why the image shows the gradient although the shave has a photo. */
  photoProblem: PhotoProblem | null;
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
