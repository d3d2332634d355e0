import type { Category } from '@third-pass/protocol';
import type { UseFormReturn } from 'react-hook-form';
import type { ItemDetailData } from '../../db/items/item-detail';
import type { ItemInput } from '../../db/items/save-item';
import { hasField } from '../../domain/item-fields';
import { createBlankItem } from '../../domain/items';
import { assignSlots } from '../../domain/shaves';
import type { ItemFormValues, ParsedItemForm } from '../../validation/item-form';

export type ItemFormApi = UseFormReturn<ItemFormValues, unknown, ParsedItemForm>;
export type ItemControl = ItemFormApi['control'];

export const toFormValues = (
  id: string,
  category: Category,
  stored: ItemDetailData | null,
): ItemFormValues => {
  const item = stored?.item ?? createBlankItem(category);
  return {
    id,
    category: item.category,
    brand: item.brand,
    name: item.name,
    format: item.format ?? 'doubleEdge',
    material: item.material ?? '',
    aggression: item.aggression,
    bladeThreshold: String(item.bladeThreshold ?? ''),
    stockCount: String(stored?.bladeUsage?.stockLeft ?? ''),
    rating: item.rating,
    scentCategory: item.scentCategory,
    tags: stored?.tags ?? [],
    newTag: '',
    matches: assignSlots(stored?.matches ?? []),
    notes: item.notes ?? '',
    photoKey: item.imageKey,
  };
};

export const toItemInput = (
  { photoKey, matches, newTag, tags, stockCount, ...fields }: ParsedItemForm,
  stored: ItemDetailData | null,
): ItemInput => {
  const { category } = fields;
  // Values entered under another category are hidden by now, so they are dropped.
  const shouldClear = (field: Parameters<typeof hasField>[1]) =>
    category !== stored?.item.category && !hasField(category, field);
  return {
    ...fields,
    imageKey: photoKey,
    format: hasField(category, 'format') ? fields.format : null,
    tags: newTag ? [...tags, newTag] : tags,
    matchIds: matches.map(({ id }) => id),
    ...(stockCount !== (stored?.bladeUsage?.stockLeft ?? null) && { stockCount }),
    ...(shouldClear('material') && { material: null }),
    ...(shouldClear('aggression') && { aggression: null }),
    ...(shouldClear('bladeLife') && { bladeThreshold: null, stockCount: null }),
    ...(shouldClear('scent') && { scentCategory: null, tags: [] }),
  };
};
