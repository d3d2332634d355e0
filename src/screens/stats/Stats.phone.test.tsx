import { screen } from '@testing-library/react-native';
import { seedRecords } from '../../../dev/sample-data/seed-records';
import { buildItem } from '../../../test/support/builders';
import { renderApp, tapButton, tapControl } from '../../../test/support/render-app';
import { buildBladeRun, buildLog } from '../../../test/support/stats-log';
import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { bladePieces } from '../../db/schema';

test('"Change at 2" sets the threshold of the loaded blade', async () => {
  const items = [buildItem('razor', 'Slant'), buildItem('blade', 'Astra')];
  const records = buildLog(items, [
    ...[15, 10, 5].map((daysAgo) => buildBladeRun(items, START_INSTANT - daysAgo * DAY, [5, 5, 3])),
    buildBladeRun(items, START_INSTANT, [], { load: { removedAt: null, endReason: null } }),
  ]);
  const { driver } = await renderApp({ tier: 'premium' });
  const core = await createTestCore({ driver });
  await core.runAction(seedRecords, records);

  await tapControl('tab', 'Stats');
  await tapButton('Change at 2');

  await screen.findByText('You change at 2');
  expect(await core.readTable(bladePieces)).toContainEqual(
    expect.objectContaining({ state: 'loaded', threshold: 2 }),
  );
});
