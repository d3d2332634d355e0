import { buildLoad, buildShave } from './builders';
import { DAY } from './test-clock';

/** One physical blade, used once a day from `start` with each of `ratings`, then discarded. */
export const buildBladeRun = (
  usedItems,
  start,
  ratings,
  { load: loadFields = {}, shave: shaveFields = {} } = {},
) => {
  const [razor, blade] = usedItems;
  const load = buildLoad(
    razor,
    blade,
    { removedAt: start + ratings.length * DAY, endReason: 'discarded', ...loadFields },
    start,
  );
  return {
    bladeLoad: [load],
    shave: ratings.map((rating, index) =>
      buildShave(usedItems, { rating, bladeLoadId: load.id, ...shaveFields }, start + index * DAY),
    ),
  };
};

/** The records of `items` and of `runs` from `buildBladeRun`, as `seedRecords` takes them. */
export const buildLog = (items, runs) => ({
  item: items,
  bladeLoad: runs.flatMap((run) => run.bladeLoad),
  shave: runs.flatMap((run) => run.shave),
});
