import { getCenter, type Rect, type Size } from './geometry';

/** A photo is shown whole where filling its frame would keep less of it than this. */
const MIN_VISIBLE_FRACTION = 0.5;

/** The largest rectangle with the aspect ratio of `shape`, centred in `bounds`. */
const inscribeRect = (shape: Size, bounds: Rect): Rect => {
  const scale = Math.min(bounds.width / shape.width, bounds.height / shape.height);
  const width = shape.width * scale;
  const height = shape.height * scale;
  const center = getCenter(bounds);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
};

/** The fraction of `photo` that remains when it is cropped to fill `frame`. */
export const getVisibleFraction = (photo: Size, frame: Size) => {
  const ratio = (photo.width * frame.height) / (photo.height * frame.width);
  return Math.min(ratio, 1 / ratio);
};

/** Which pixels of `photo` to draw, and where in `frame`. */
export const fitPhoto = (photo: Size, frame: Rect, allowsCrop: boolean) => {
  const wholePhoto = { x: 0, y: 0, ...photo };
  return allowsCrop && getVisibleFraction(photo, frame) >= MIN_VISIBLE_FRACTION
    ? { source: inscribeRect(frame, wholePhoto), destination: frame }
    : { source: wholePhoto, destination: inscribeRect(photo, frame) };
};
