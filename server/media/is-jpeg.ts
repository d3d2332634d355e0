import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Bounds the memory of a decode. The app's own photos have about 4 million pixels at most. */
const MAX_PIXEL_COUNT = 25_000_000;

/** Whether `bytes` decode, from start to end, as a JPEG image. */
export const isJpeg = async (bytes: Buffer) => {
  // The signature keeps uploads away from sharp's other decoders.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  try {
    await sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
      .resize(8, 8, { fit: 'fill' })
      .raw()
      .toBuffer();
    return true;
  } catch {
    return false;
  }
};
