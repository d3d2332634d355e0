import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { RefusalError } from '../../domain/errors';
import { MAX_PHOTO_EDGE, type PhotoPicker, type PickResult } from './photo-picker';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

// Both sides are whole pixels, because iOS would draw a fractional edge partly transparent.
const fitToMaxEdge = ({ width, height }: ImageRef) => {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
};

// The pickers return HEIC on iOS and keep GPS tags on Android. Re-encoding removes both.
const encodeAsJpeg = async (sourceUri: string) => {
  const context = ImageManipulator.manipulate(sourceUri);
  // Loading applies the EXIF orientation, so this image has the upright size.
  const original = await context.renderAsync().catch(() => {
    throw new RefusalError('That picture could not be read. Try another one.');
  });
  const resized = await context.resize(fitToMaxEdge(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds 50 MB or more, too much to leave to the garbage collector.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return uri;
};

const toPickResult = async ({ assets }: ImagePicker.ImagePickerResult): Promise<PickResult> =>
  assets?.[0]
    ? { status: 'picked', uri: await encodeAsJpeg(assets[0].uri) }
    : { status: 'cancelled' };

const takePhoto = async (): Promise<PickResult> => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 9 and earlier the camera also asks for storage access.
    if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    return { status: 'denied' };
  }
};

export const expoPhotoPicker: PhotoPicker = {
  pickPhoto: async (source) =>
    source === 'camera'
      ? takePhoto()
      : toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),

  getInterruptedPick: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickResult(result) : { status: 'cancelled' };
  },
};
