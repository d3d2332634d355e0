import type { Category, ItemRecord } from '@third-pass/protocol';
import { MATCHABLE } from './categories';

export type ItemFields = Omit<ItemRecord, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

export const formatItemName = ({ brand, name }: { brand: string; name: string }) =>
  brand ? `${brand} ${name}` : name;

export const createBlankItem = (category: Category): ItemFields => ({
  category,
  brand: '',
  name: '',
  material: null,
  aggression: null,
  rating: null,
  scentCategory: null,
  tagIds: [],
  notes: null,
  status: 'active',
  archiveReason: null,
  imageKey: null,
  format: category === 'razor' || category === 'blade' ? 'doubleEdge' : null,
  bladeThreshold: null,
  stockCount: null,
  stockCountedAt: null,
});

/** Shavers call software by its scent ("Seville") and hardware by maker and model ("Merkur 34C"). */
export const formatShortName = (item: { category: Category; brand: string; name: string }) =>
  MATCHABLE.includes(item.category) ? item.name : formatItemName(item);

/** The short name, told apart from a soap of the same scent: "Seville splash". */
export const formatListedName = (item: Parameters<typeof formatShortName>[0]) => {
  const { category, name } = item;
  const needsNoun =
    (category === 'splash' || category === 'balm') && !name.toLowerCase().includes(category);
  return needsNoun ? `${name} ${category}` : formatShortName(item);
};
