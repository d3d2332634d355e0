export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

export const IMAGE_SIZE: Size = { width: 1080, height: 1350 };
export const MARGIN = 56;

const HEADER_HEIGHT = 132;
const FOOTER_HEIGHT = 120;

const createBand = (y: number, height: number): Rect => ({
  x: 0,
  y,
  width: IMAGE_SIZE.width,
  height,
});

export const HEADER = createBand(0, HEADER_HEIGHT);
export const BODY = createBand(HEADER_HEIGHT, IMAGE_SIZE.height - HEADER_HEIGHT - FOOTER_HEIGHT);
export const FOOTER = createBand(IMAGE_SIZE.height - FOOTER_HEIGHT, FOOTER_HEIGHT);

export const getCenter = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});
