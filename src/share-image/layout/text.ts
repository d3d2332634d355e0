import type { Point, Size } from './geometry';

/** Text that wraps at `maxWidth`, and ends in an ellipsis after `maxLines` (by default 1). */
export type TextBlock = { text: string; fontSize: number; maxWidth?: number; maxLines?: number };

/** A block and its top left corner. */
export type PlacedText = TextBlock & Point;

export type MeasureText = (block: TextBlock) => Size;
