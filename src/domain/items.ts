import type { Category, ItemRecord } from '@third-pass/protocol';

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
