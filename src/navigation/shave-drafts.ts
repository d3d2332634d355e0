import type { ItemSummary, ShaveSummary } from '../db/summaries';
import { assignSlots } from '../domain/shaves';
import { PROPOSED_BLADE } from '../validation/shave-form';
import type { StackRoutes } from './routes';

type Params = StackRoutes['LogShave'];

export const toDraftWithItems = (items: ItemSummary[], blade = PROPOSED_BLADE): Params => ({
  draft: { items: assignSlots(items), blade },
});

export const toRepeatDraft = ({ items, area, passes, setting }: ShaveSummary): Params => ({
  draft: {
    items: assignSlots(items),
    area,
    passes,
    setting: setting ?? '',
    blade: { ...PROPOSED_BLADE, isUnconfirmed: true },
  },
});
