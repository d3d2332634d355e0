import { getHomeBlades, listEmptyRazors } from './blades/blade-queries';
import type { QueryContext } from './context';
import { countItemsByCategory } from './items/item-lists';
import { getTopShave } from './shaves/repeat-shave';
import { countShavesUpToLimit } from './shaves/shave-checks';

/** What a user who has not logged a shave yet has already set up. */
const getFirstSteps = async (context: QueryContext) => ({
  hasRazor: (await countItemsByCategory(context)).razor !== undefined,
  emptyRazor: (await listEmptyRazors(context)).at(0),
});

export const getHome = async (context: QueryContext) => {
  const shaveCount = await countShavesUpToLimit(context);
  return {
    shaveCount,
    blades: await getHomeBlades(context),
    topShave: await getTopShave(context),
    firstSteps: shaveCount > 0 ? null : await getFirstSteps(context),
  };
};

export type HomeData = Awaited<ReturnType<typeof getHome>>;
