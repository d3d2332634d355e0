import { buildItem } from '../../test/support/builders';
import { buildBladeRun, buildLog } from '../../test/support/stats-log';
import { DAY } from '../../test/support/test-clock';

export const getInstantDaysAgo = (dayCount) => Date.now() - dayCount * DAY;

export const openStats = async (phone, installation = {}) => {
  await phone.openApp({ device: { tier: 'premium' }, ...installation });
  await phone.tapTab('Stats');
};

/**
 * Eleven shaves. In the last 30 days, three Astras in the Slant gave face shaves rated 5, 4.5 and 2.5
 * each, with Cade. 100 days ago, a Feather in the Tech gave two head shaves rated 5, with Tabac.
 */
export const buildStatsLog = (itemFields = {}) => {
  const [slant, tech, astra, feather, boar, cade, tabac] = [
    ['razor', 'Slant'],
    ['razor', 'Tech'],
    ['blade', 'Astra'],
    ['blade', 'Feather'],
    ['brush', 'Boar'],
    ['soap', 'Cade'],
    ['soap', 'Tabac'],
  ].map(([category, name]) => buildItem(category, name, itemFields));
  return buildLog(
    [slant, tech, astra, feather, boar, cade, tabac],
    [
      buildBladeRun([tech, feather, tabac], getInstantDaysAgo(100), [5, 5], {
        shave: { area: 'head' },
      }),
      ...[15, 10, 5].map((dayCount) =>
        buildBladeRun([slant, astra, cade], getInstantDaysAgo(dayCount), [5, 4.5, 2.5]),
      ),
    ],
  );
};

/** One blade, used once a day with each of `ratings`, until `lastDaysAgo`. */
export const buildOneBladeLog = (ratings, lastDaysAgo = 1) => {
  const items = [buildItem('razor', 'Slim'), buildItem('blade', 'Personna 74')];
  return buildLog(items, [
    buildBladeRun(items, getInstantDaysAgo(ratings.length + lastDaysAgo - 1), ratings),
  ]);
};
