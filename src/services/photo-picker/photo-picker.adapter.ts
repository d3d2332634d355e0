import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE, type PhotoPicker, type PickResult } from './photo-picker';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

// The pickers return HEIC on iOS and keep GPS tags on Android. Re-encoding removes both.
const encodeAsJpeg = async (sourceUri: string) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
    const size =
      image.width > image.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE };
    image = await context.resize(size).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
};

const toPickResult = async ({ assets }: ImagePicker.ImagePickerResult): Promise<PickResult> =>
  assets?.[0]
    ? { status: 'picked', uri: await encodeAsJpeg(assets[0].uri) }
    : { status: 'cancelled' };

export const expoPhotoPicker: PhotoPicker = {
  pickPhoto: async (source) => {
    if (source === 'library')
      return toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  getInterruptedPick: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickResult(result) : { status: 'cancelled' };
  },
};
