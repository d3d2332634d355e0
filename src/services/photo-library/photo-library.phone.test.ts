import { File } from 'expo-file-system';
import { DENIED, nativeModules } from '../../../test/support/native-modules';
import { expoPhotoLibrary } from './photo-library.adapter';

const { Asset, requestPermissionsAsync } = nativeModules.ExpoMediaLibraryNext;

const IMAGE = { name: 'shave.jpg', mimeType: 'image/jpeg', bytes: new Uint8Array([1, 2, 3]) };

beforeEach(() => jest.clearAllMocks());

test('an image is saved from a local file that keeps its extension', async () => {
  expect(await expoPhotoLibrary.saveImage(IMAGE)).toBe('saved');
  const [uri] = Asset.create.mock.lastCall;
  expect(uri).toMatch(/^file:.*\.jpg$/);
  expect(await new File(uri).bytes()).toEqual(IMAGE.bytes);
});

test('only write access is requested', async () => {
  await expoPhotoLibrary.saveImage(IMAGE);
  const [isWriteOnly] = requestPermissionsAsync.mock.lastCall;
  expect(isWriteOnly).toBe(true);
});

test('nothing is saved without the permission', async () => {
  requestPermissionsAsync.mockResolvedValueOnce(DENIED);
  expect(await expoPhotoLibrary.saveImage(IMAGE)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
