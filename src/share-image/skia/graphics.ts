import type * as ReactNativeSkia from '@shopify/react-native-skia';
import type { Point } from '../layout/geometry';
import type { Typesetter } from './typesetter';

/** The part of Skia that the image needs. Tests and the bench hand in Skia's headless build. */
export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  | 'Skia'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TileMode'
>;

export type Resource = { dispose(): void };

export type Graphics = SkiaModule & {
  canvas: ReactNativeSkia.SkCanvas;
  typesetter: Typesetter;
  /** Returns `resource`, and disposes of it when the image is finished. */
  trackResource<Tracked extends Resource>(resource: Tracked): Tracked;
};

export const createFill = ({ Skia, trackResource }: Graphics, color: string) => {
  const paint = trackResource(Skia.Paint());
  paint.setColor(Skia.Color(color));
  return paint;
};

export const createStroke = (graphics: Graphics, color: string, width: number) => {
  const paint = createFill(graphics, color);
  paint.setStyle(graphics.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(graphics.StrokeCap.Round);
  paint.setStrokeJoin(graphics.StrokeJoin.Round);
  return paint;
};

export const parsePath = ({ Skia, trackResource }: Graphics, svgPath: string) => {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
  return trackResource(path);
};

/** Runs `draw` with the canvas moved to `origin` and scaled by `scale`. */
export const drawAt = ({ canvas }: Graphics, origin: Point, scale: number, draw: () => void) => {
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
};
