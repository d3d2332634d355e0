import type { Area, Category, Format } from '@third-pass/protocol';
import { formatItemName } from '../items';
import type { LocalDay } from '../local-time';

export type SharedItem = { slot: Category; brand: string; name: string; format: Format | null };

/** The part of a shave that its image and its post text are made from. */
export type SharedShave = {
  localDay: LocalDay;
  area: Area;
  /** In slot order. */
  items: SharedItem[];
  bladeUseNumber: number | null;
  setting: string | null;
  passes: number;
  rating: number | null;
  notes: string | null;
};

/** An imported name may hold line breaks, which would start a new line of the post. */
export const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

/** "Karve CB (Plate C)" for a razor with a `setting`; the plain name for any other item. */
export const formatNameWithSetting = (item: SharedItem, setting: string | null) =>
  item.slot === 'razor' && setting ? `${formatItemName(item)} (${setting})` : formatItemName(item);
