import type { Category, Format } from '@third-pass/protocol';
import { CATEGORY_LABELS } from '../../domain/categories';
import { collapseWhitespace, formatNameWithSetting, type SharedShave } from '../../domain/post';
import { formatNumber } from '../../utils/format';

export type ItemRow = {
  /** Null for the row that counts the omitted items. */
  slot: Category | null;
  format: Format | null;
  label: string;
  name: string;
  badge: string | null;
};

/** "Additional care" alone would widen the label column by two thirds. */
const getLabel = (slot: Category) =>
  slot === 'additionalCare' ? 'Care' : CATEGORY_LABELS[slot].singular;

export const listItemRows = ({ items, setting, bladeUseNumber }: SharedShave): ItemRow[] =>
  items.map((item) => ({
    slot: item.slot,
    format: item.format,
    label: getLabel(item.slot).toUpperCase(),
    name: collapseWhitespace(formatNameWithSetting(item, setting)),
    badge:
      item.slot === 'blade' && bladeUseNumber !== null
        ? `USE ${formatNumber(bladeUseNumber)}`
        : null,
  }));

/** Cuts `rows` to `maxCount`, the last of which counts the rest. Each slot keeps its first item. */
export const limitRows = (rows: ItemRow[], maxCount: number): ItemRow[] => {
  if (rows.length <= maxCount) return rows;
  const repeatedRows = rows.filter(({ slot }, index) => rows[index - 1]?.slot === slot);
  const omittedRows = repeatedRows.slice(-(rows.length - maxCount + 1));
  return [
    ...rows.filter((row) => !omittedRows.includes(row)),
    { slot: null, format: null, label: '', name: `+ ${omittedRows.length} more`, badge: null },
  ];
};
