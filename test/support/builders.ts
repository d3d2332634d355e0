import { randomUUID } from 'node:crypto';
import { DEFAULT_BLADE_THRESHOLD } from '../../src/domain/blades/wear';
import { createBlankItem } from '../../src/domain/items';

// Record fields with defaults, so that a test states only what it is about.

export const buildItem = (category, name, fields = {}, instant = Date.now()) => ({
  ...createBlankItem(category),
  id: randomUUID(),
  name,
  createdAt: instant,
  ...fields,
});

export const buildLoad = (razor, blade, fields = {}, instant = Date.now()) => ({
  id: randomUUID(),
  pieceId: randomUUID(),
  razorId: razor.id,
  bladeId: blade.id,
  loadedAt: instant,
  removedAt: null,
  endReason: null,
  startUses: null,
  threshold: DEFAULT_BLADE_THRESHOLD,
  remindersOff: false,
  openedByShaveId: null,
  replacedLoadId: null,
  ...fields,
});

export const buildShave = (usedItems, fields = {}, instant = Date.now()) => ({
  id: randomUUID(),
  performedAt: instant,
  utcOffsetMinutes: 0,
  area: 'face',
  items: usedItems.map(({ id, category }) => ({ itemId: id, slot: category })),
  bladeLoadId: null,
  setting: null,
  passes: 3,
  rating: null,
  notes: null,
  photoKey: null,
  createdAt: instant,
  ...fields,
});
