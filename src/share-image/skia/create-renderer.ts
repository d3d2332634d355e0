import type { SharedShave } from '../../domain/post';
import { COLORS } from '../../theme/tokens';
import { IMAGE_SIZE } from '../layout/geometry';
import { listItemRows } from '../layout/item-rows';
import { layOutBody } from '../layout/lay-out-body';
import { drawFooter, drawHeader } from './draw-bands';
import { drawList } from './draw-list';
import { drawPhoto, drawShelf, getImageSize } from './draw-picture';
import type { Graphics, Resource, SkiaModule } from './graphics';
import { createTypesetter, type Typefaces } from './typesetter';

export type RenderInput = {
  shave: SharedShave;
  photoBytes: Uint8Array | null;
  allowsCrop: boolean;
};

const JPEG_QUALITY = 94;

const hasJpegEndMarker = (bytes: Uint8Array) =>
  bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;

/** Null when `bytes` are not a whole JPEG. */
const decodePhoto = ({ Skia, trackResource }: Graphics, bytes: Uint8Array) => {
  // Skia reports no error for a truncated file, and draws the missing rows black.
  if (!hasJpegEndMarker(bytes)) return null;
  const photo = Skia.Image.MakeImageFromEncoded(trackResource(Skia.Data.fromBytes(bytes)));
  return photo && trackResource(photo);
};

const drawImage = (graphics: Graphics, { shave, photoBytes, allowsCrop }: RenderInput) => {
  const { Skia, canvas, typesetter } = graphics;
  const photo = photoBytes && decodePhoto(graphics, photoBytes);
  const photoSize = photo && getImageSize(photo);
  const body = layOutBody(listItemRows(shave), photoSize, typesetter.measureText);

  canvas.clear(Skia.Color(COLORS.ground));
  drawHeader(graphics, shave);
  if (photo) drawPhoto(graphics, photo, body.pictureFrame, allowsCrop);
  else drawShelf(graphics, shave.items, body.pictureFrame);
  drawList(graphics, body.columns);
  drawFooter(graphics, shave);
  return { hasPhoto: photo !== null };
};

/** Returns the function that draws the shave-of-the-day image. */
export const createRenderer = (skiaModule: SkiaModule, typefaces: Typefaces) => {
  const { Skia, ImageFormat } = skiaModule;
  const typesetter = createTypesetter(Skia, typefaces);

  return (input: RenderInput) => {
    // A raster surface needs no GPU context, so it works on the JavaScript thread.
    const surface = Skia.Surface.Make(IMAGE_SIZE.width, IMAGE_SIZE.height);
    if (!surface) throw new Error('Skia.Surface.Make returned null');

    const resources: Resource[] = [surface];
    const trackResource: Graphics['trackResource'] = (resource) => {
      resources.push(resource);
      return resource;
    };

    try {
      const graphics = { ...skiaModule, canvas: surface.getCanvas(), typesetter, trackResource };
      const { hasPhoto } = drawImage(graphics, input);
      const snapshot = trackResource(surface.makeImageSnapshot());
      const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
      // The native encoder reports failure as null, although its type says string.
      if (!jpegBase64) throw new Error('SkImage.encodeToBase64 returned null');
      return { jpegBase64, hasPhoto };
    } finally {
      for (const resource of resources.reverse()) resource.dispose();
    }
  };
};
