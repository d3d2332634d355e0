import type { PhotoFiles } from '../../src/services/photo-files/photo-files';

const CACHE_NAME = 'photos';

const objectUrls = new Map<string, string>();

const putPhoto = async (key: string, body: BodyInit) => {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${key}`, new Response(body, { headers: { 'content-type': 'image/jpeg' } }));
};

const matchPhoto = (key: string) => caches.match(`/${key}`, { cacheName: CACHE_NAME });

export const deleteAllPhotos = () => caches.delete(CACHE_NAME);

/** Photo files in the browser's Cache Storage. */
export const browserPhotoFiles: PhotoFiles = {
  importPhoto: async (key, sourceUri) => putPhoto(key, await (await fetch(sourceUri)).blob()),
  writePhoto: putPhoto,
  readPhoto: async (key) => (await matchPhoto(key))?.bytes() ?? null,
  getPhotoUri: async (key) => {
    const response = await matchPhoto(key);
    if (!response) return null;
    const url = objectUrls.get(key) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(key, url);
    return url;
  },
  listPhotoKeys: async () => {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  deletePhoto: async (key) => {
    await (await caches.open(CACHE_NAME)).delete(`/${key}`);
  },
};
