import type { BladeSummary } from '../../db/blades/blade-summary';
import { formatReminderTitle } from '../../domain/blades/reminders';
import { formatItemName } from '../../domain/items';
import { formatCount } from '../../utils/format';

// The id names the razor too, so moving a due blade withdraws the notification about its old razor.
export const buildNotification = (
  kind: 'due' | 'repeat',
  { pieceId, razor, item, uses }: BladeSummary,
) => ({
  id: `${kind}_${pieceId}_${razor.id}`,
  title: formatReminderTitle(razor),
  body: `${formatItemName(item)} has done ${formatCount(uses, 'shave')}.`,
  razorId: razor.id,
});
