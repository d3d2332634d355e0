import { getCategoryNoun } from '../../domain/categories';
import type { FileKind } from '../../domain/csv/fields';
import { needsInput, type ImportPreview } from '../../domain/csv/import-plan';
import { FREE_ITEMS_PER_CATEGORY, FREE_SHAVES, type Capability } from '../../domain/tier';
import { formatCount, formatNumber } from '../../utils/format';

export const KIND_LABELS: Record<FileKind, string> = { log: 'Shaves', den: 'Den' };

const ROW_NOUNS: Record<FileKind, string> = { log: 'shave', den: 'item' };

export const formatImportedCount = (kind: FileKind, { newRows, updatedItemCount }: ImportPreview) =>
  formatCount(newRows.length + updatedItemCount, ROW_NOUNS[kind]);

export const hasChanges = ({ newRows, updatedItemCount }: ImportPreview) =>
  newRows.length + updatedItemCount > 0;

export const getImportLabel = (kind: FileKind, preview: ImportPreview) => {
  if (needsInput(preview)) return 'Import';
  return hasChanges(preview) ? `Import ${formatImportedCount(kind, preview)}` : 'Nothing to import';
};

const formatTotal = (capability: Capability) => {
  if (capability.name === 'addShaves') return [formatCount(capability.total, 'shave')];
  if (capability.name !== 'addItems') return [];
  return [`${formatNumber(capability.total)} ${getCategoryNoun(capability.category, 'plural')}`];
};

export const describeExceededLimits = (capabilities: Capability[]) =>
  `This file would bring you to ${capabilities.flatMap(formatTotal).join(', ')}. The free tier holds ${FREE_SHAVES} shaves and ${FREE_ITEMS_PER_CATEGORY} items per category. Premium takes the whole file.`;
