import type { QueryContext } from '../context';
import { listRecentItems } from '../items/item-lists';
import { listSoapMatches } from '../items/matches';
import { findLatestShave, getShave, listShavesWith } from './shave-queries';

const RECENT_ITEMS_PER_SLOT = 6;
const FIRST_SHAVE_DEFAULTS = { area: 'face', passes: 3 } as const;

/** What the Log shave form starts with, and the items that it offers as chips. */
export const getShaveDefaults = async (
  context: QueryContext,
  { shaveId }: { shaveId?: string },
) => {
  const stored = shaveId ? await getShave(context, shaveId) : null;
  const { area, passes } = stored ?? (await findLatestShave(context)) ?? FIRST_SHAVE_DEFAULTS;
  const recentItems = await listRecentItems(context, RECENT_ITEMS_PER_SLOT);
  return { stored, area, passes, recentItems, soapMatches: await listSoapMatches(context) };
};

export type ShaveDefaults = Awaited<ReturnType<typeof getShaveDefaults>>;

/** The plate or setting of the razor's latest shave. */
export const getLastSetting = async (context: QueryContext, razorId: string) => {
  const [shave] = await listShavesWith(context, razorId, 1);
  return shave?.setting ?? null;
};
