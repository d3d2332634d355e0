import type { SkImage } from '@shopify/react-native-skia';
import type { SharedItem } from '../../domain/post';
import { COLORS } from '../../theme/tokens';
import { fitPhoto } from '../layout/fit-photo';
import type { Rect, Size } from '../layout/geometry';
import { layOutShelf } from '../layout/lay-out-shelf';
import { drawLineArt } from './draw-line-art';
import { createFill, drawAt, parsePath, type Graphics } from './graphics';

const SHELF_ART_WEIGHT = 0.7;

export const getImageSize = (image: SkImage): Size => ({
  width: image.width(),
  height: image.height(),
});

/** Fills `frame` with `colors`, from top to bottom. */
const drawGradient = (graphics: Graphics, frame: Rect, colors: string[]) => {
  const { Skia, TileMode, canvas, trackResource } = graphics;
  const shader = Skia.Shader.MakeLinearGradient(
    { x: frame.x, y: frame.y },
    { x: frame.x, y: frame.y + frame.height },
    colors.map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  const paint = trackResource(Skia.Paint());
  paint.setShader(trackResource(shader));
  canvas.drawRect(frame, paint);
};

export const drawPhoto = (graphics: Graphics, photo: SkImage, frame: Rect, allowsCrop: boolean) => {
  const { FilterMode, MipmapMode, canvas } = graphics;
  const { source, destination } = fitPhoto(getImageSize(photo), frame, allowsCrop);
  canvas.drawRect(frame, createFill(graphics, COLORS.panel));
  canvas.drawImageRectOptions(photo, source, destination, FilterMode.Linear, MipmapMode.Nearest);
};

/** The picture of a shave without a photo: a gradient, and line art of its items. */
export const drawShelf = (graphics: Graphics, items: SharedItem[], frame: Rect) => {
  const { drawings, shelfY, unit } = layOutShelf(items, frame, ({ outline }) =>
    parsePath(graphics, outline).computeTightBounds(),
  );
  const above = { ...frame, height: shelfY - frame.y };
  const below = { ...frame, y: shelfY, height: frame.height - above.height };
  drawGradient(graphics, above, [COLORS.panel, COLORS.rule, COLORS.edge]);
  drawGradient(graphics, below, [COLORS.rule, COLORS.panel]);
  for (const { drawing, origin, scale } of drawings) {
    // Dividing by `scale` gives large and small drawings the same stroke.
    const weight = (SHELF_ART_WEIGHT * unit) / scale;
    drawAt(graphics, origin, scale, () => drawLineArt(graphics, drawing, COLORS.mint, weight));
  }
};
