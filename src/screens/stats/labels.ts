import type { Area } from '@third-pass/protocol';
import { CATEGORY_LABELS } from '../../domain/categories';
import { AREA_LABELS } from '../../domain/labels';
import type { ItemScope, Period } from '../../domain/stats/filter';

export const PERIOD_LABELS: Record<Period, string> = {
  last30Days: '30 days',
  last12Months: '12 months',
  allTime: 'All time',
};

export const getAreaLabel = (area: Area | null) => (area ? AREA_LABELS[area] : 'All areas');

export const getScopeLabel = (scope: ItemScope) => {
  if (scope === 'hardware') return 'Hardware';
  return scope === 'software' ? 'Software' : CATEGORY_LABELS[scope].plural;
};
