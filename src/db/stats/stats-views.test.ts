import { createTestCore } from '../../../test/support/test-core';
import { getBladeStats, getGearStats, getOverviewStats, getPairingStats } from './stats-views';

const filter = { period: 'allTime', area: null, today: '2027-01-08' };

test.each([
  ['getOverviewStats', getOverviewStats, { filter, scope: 'hardware' }],
  ['getGearStats', getGearStats, { filter, scope: 'hardware' }],
  ['getBladeStats', getBladeStats, filter],
  ['getPairingStats', getPairingStats, filter],
])('%s refuses the free tier', async (_name, query, input) => {
  const core = await createTestCore({ tier: 'free' });
  await expect(core.runQuery(query, input)).rejects.toMatchObject({
    name: 'PremiumRequiredError',
    capability: { name: 'stats' },
  });
});
