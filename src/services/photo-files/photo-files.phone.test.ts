import { File, Paths } from 'expo-file-system';
import { expoPhotoFiles } from './photo-files.adapter';

const KEY = 'photo.jpg';
const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
});

test('a new install has no photos', async () => {
  expect(await expoPhotoFiles.listPhotoKeys()).toEqual([]);
});

test('an imported photo moves from the cache to the documents directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write(BYTES);
  await expoPhotoFiles.importPhoto(KEY, source.uri);
  expect(source.exists).toBe(false);
  expect(await expoPhotoFiles.getPhotoUri(KEY)).toBe(`${Paths.document.uri}photos/${KEY}`);
});

test('writing a key again replaces its photo', async () => {
  await expoPhotoFiles.writePhoto(KEY, new Uint8Array([9]));
  await expoPhotoFiles.writePhoto(KEY, BYTES);
  expect(await expoPhotoFiles.readPhoto(KEY)).toEqual(BYTES);
  expect(await expoPhotoFiles.listPhotoKeys()).toEqual([KEY]);
});

test('a write that fails midway leaves no truncated photo', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.create();
    throw new Error('No space left on device');
  });
  await expect(expoPhotoFiles.writePhoto(KEY, BYTES)).rejects.toThrow('No space');
  expect(await expoPhotoFiles.getPhotoUri(KEY)).toBeNull();
});

test('a deleted photo reads as null', async () => {
  await expoPhotoFiles.writePhoto(KEY, BYTES);
  await expoPhotoFiles.deletePhoto(KEY);
  expect(await expoPhotoFiles.readPhoto(KEY)).toBeNull();
});

test('deleting a missing photo is not an error', async () => {
  await expect(expoPhotoFiles.deletePhoto(KEY)).resolves.toBeUndefined();
});
