import { DENIED, nativeModules } from '../../../test/support/native-modules';
import { RefusalError } from '../../domain/errors';
import { expoPhotoPicker } from './photo-picker.adapter';

const { ExponentImagePicker: picker, ExpoImageManipulator: manipulator } = nativeModules;

const SELECTION = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const PICKED = { status: 'picked', uri: 'file:///cache/encoded.jpg' };

const mockImage = (width = 800, height = 600) => {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: PICKED.uri })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  manipulator.manipulate.mockReturnValueOnce(context);
  return { context, image };
};

const pickFromLibrary = () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(SELECTION);
  return expoPhotoPicker.pickPhoto('library');
};

beforeEach(() => jest.clearAllMocks());

test('even a small photo is re-encoded as a JPEG', async () => {
  const { image } = mockImage();
  expect(await pickFromLibrary()).toEqual(PICKED);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  [4032, 3024, 2048, 1536],
  [2000, 3000, 1365, 2048],
  [800, 600, 800, 600],
  [10_000, 1, 2048, 1],
])('a photo of %dx%d becomes %dx%d', async (sourceWidth, sourceHeight, width, height) => {
  const { context } = mockImage(sourceWidth, sourceHeight);
  await pickFromLibrary();
  expect(context.resize).toHaveBeenCalledWith({ width, height });
});

test('a picture that cannot be decoded is refused', async () => {
  const { context } = mockImage();
  context.renderAsync = () => Promise.reject(new Error('Could not load the image'));
  await expect(pickFromLibrary()).rejects.toThrow(RefusalError);
});

test.each(['camera', 'library'])('leaving the %s is a cancellation', async (source) => {
  expect(await expoPhotoPicker.pickPhoto(source)).toEqual({ status: 'cancelled' });
});

test('a denied camera is not launched', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a refusal of the camera's own storage prompt is a denial", async () => {
  picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('any other camera failure is an error', async () => {
  picker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
  await expect(expoPhotoPicker.pickPhoto('camera')).rejects.toThrow('No camera');
});

test('a photo taken while Android destroyed the app is re-encoded too', async () => {
  mockImage();
  picker.getPendingResultAsync.mockResolvedValueOnce(SELECTION);
  expect(await expoPhotoPicker.getInterruptedPick()).toEqual(PICKED);
});

test.each([null, { code: 'ERR', message: 'Failed' }])(
  'the pending result %j is no photo',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValueOnce(result);
    expect(await expoPhotoPicker.getInterruptedPick()).toEqual({ status: 'cancelled' });
  },
);
