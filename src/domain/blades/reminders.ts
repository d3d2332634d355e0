import { formatItemName } from '../items';

type Named = { brand: string; name: string };

export const formatReminderTitle = (razor: Named) =>
  `Time to change the blade in ${formatItemName(razor)}`;
