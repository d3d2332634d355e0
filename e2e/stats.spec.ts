import { expect, test } from './support/fixtures';
import { buildOneBladeLog, buildStatsLog, openStats } from './support/stats';

const expectTile = (phone, label) => expect(phone.getByRole('group', label)).toBeVisible();
const expectRow = (phone, label) => expect(phone.getByRole('button', label)).toBeVisible();

test.describe('a free user', () => {
  test.beforeEach(({ phone }) =>
    openStats(phone, { records: buildStatsLog(), device: { tier: 'free' } }),
  );

  test('sees what Stats offers and no figures', async ({ phone }) => {
    await expect(phone.getText('When to change a blade')).toBeVisible();
    await expect(phone.getText(/\d/)).toHaveCount(0);
  });

  test('gets the upgrade sheet from a locked view', async ({ phone }) => {
    await phone.tapButton(/^Shaves per month/);
    await expect(phone.getByRole('dialog', 'Third Pass Premium')).toBeVisible();
  });

  test('gets Stats right after a purchase', async ({ phone }) => {
    await phone.tapButton('Unlock Stats');
    await phone.tapButton('Subscribe');
    await expectTile(phone, 'Shaves: 11');
  });
});

test.describe('a subscriber', () => {
  test.beforeEach(({ phone }) => openStats(phone, { records: buildStatsLog() }));

  test('sees the totals of the last 12 months', async ({ phone }) => {
    await expectTile(phone, 'Shaves: 11');
    // (3 * (5 + 4.5 + 2.5) + 2 * 5) / 11 = 4.18
    await expectTile(phone, 'Average rating: 4.2');
    await expectTile(phone, 'Blades used: 4');
  });

  test('filters by period', async ({ phone }) => {
    await phone.tapRadio('30 days');
    await expectTile(phone, 'Shaves: 9');
    await expect(phone.getByRole('img', /^Shaves per week/)).toBeVisible();
  });

  test('filters by area, in every view', async ({ phone }) => {
    await phone.tapButton('Area: All areas');
    await phone.tapCheckbox('Head');
    await expectTile(phone, 'Shaves: 2');
    await phone.tapTab('Gear');
    await expectRow(phone, /^Slant, 0 uses, Razor • Last used /);
  });

  test('clears a filter that matches nothing', async ({ phone }) => {
    await phone.tapButton('Area: All areas');
    await phone.tapCheckbox('Body');
    await phone.tapButton('Show all shaves');
    await expectTile(phone, 'Shaves: 11');
  });

  test('switches most used from hardware to software', async ({ phone }) => {
    await expectRow(phone, 'Slant, 9 uses, Razor');
    await phone.tapButton('Most used: Hardware');
    await phone.tapCheckbox('Software');
    await expect(phone.getByRole('button', /\d uses/)).toHaveText([
      /^Cade.*9 uses/,
      /^Tabac.*2 uses/,
    ]);
  });

  test('sees an average only for items with three rated shaves', async ({ phone }) => {
    await phone.tapTab('Gear');
    await expectRow(phone, 'Slant, average rating 4.0, Razor • 9 rated shaves');
    await expectRow(phone, 'Tech, Not enough data, Razor • 2 rated shaves');
  });

  test('opens all of the least used, with the never-used item first', async ({ phone }) => {
    await phone.tapTab('Gear');
    await phone.tapButton('Least used: all 5');
    await expect(phone.getByRole('button', /\d uses/)).toHaveText([
      /^Boar.*Never used/,
      /^Feather.*Last used/,
      /^Tech/,
      /^Astra/,
      /^Slant/,
    ]);
  });

  test('opens an item from its row', async ({ phone }) => {
    await phone.tapButton('Slant, 9 uses, Razor');
    await expect(phone.getByRole('heading', 'Razor')).toBeVisible();
    await expect(phone.getText('Slant')).toBeVisible();
  });

  test('sees the average life of a blade', async ({ phone }) => {
    await phone.tapTab('Blades');
    await expectRow(phone, 'Astra, 3 uses, 3 blades • longest 3');
  });

  test('sees the pairings with enough rated shaves', async ({ phone }) => {
    await phone.tapTab('Pairings');
    await expectRow(phone, 'Slant, with Astra, average rating 4.0, 9 rated shaves');
  });

  test('gets every figure of a chart in its text alternative', async ({ phone }) => {
    await expect(phone.getByRole('img', /^Rating by blade use/)).toHaveAccessibleName(
      'Rating by blade use, Astra. Use 1: 5.0 from 3 shaves. Use 2: 4.5 from 3 shaves. Use 3: 2.5 from 3 shaves',
    );
  });

  test('is offered no threshold for a blade without a clear drop', async ({ phone }) => {
    await phone.tapButton('Other blades');
    await phone.tapCheckbox('Feather, 2 rated shaves');
    await expect(phone.getByRole('img', /^Rating by blade use, Feather/)).toBeVisible();
    await expect(phone.getByRole('button', /^Change at/)).toBeHidden();
  });

  test('sets the suggested threshold in one tap', async ({ phone }) => {
    await phone.tapButton('Change at 2');
    await expect(phone.getText('Astra is now due after 2 uses')).toBeVisible();
    await expect(phone.getText('You change at 2')).toBeVisible();
  });

  test('undoes the suggested threshold', async ({ phone }) => {
    await phone.tapButton('Change at 2');
    await expect(phone.getText('You change at 2')).toBeVisible();
    await phone.tapButton('Undo');
    await expect(phone.getByRole('button', 'Change at 2')).toBeVisible();
  });

  test('retries after a failed read', async ({ phone }) => {
    await expectTile(phone, 'Shaves: 11');
    await phone.setDeviceState({ databaseFault: 'read' });
    await phone.tapRadio('30 days');
    await expect(phone.getText('That could not be read')).toBeVisible();
    await phone.setDeviceState({ databaseFault: 'none' });
    await phone.tapButton('Retry');
    await expectTile(phone, 'Shaves: 9');
  });
});

test('an empty log leads to Log shave', async ({ phone }) => {
  await openStats(phone);
  await expect(phone.getText('No shaves to count yet')).toBeVisible();
  await phone.tapButton('Log a shave');
  await expect(phone.getByRole('button', 'Save shave')).toBeVisible();
});

test('a log older than 12 months opens on all time', async ({ phone }) => {
  await openStats(phone, { records: buildOneBladeLog([4, 4], 800) });
  await expectTile(phone, 'Shaves: 2');
});

test('all time shows the months of a chosen year', async ({ phone }) => {
  const records = buildOneBladeLog([4, 4]);
  records.shave[0].performedAt = Date.parse('2001-02-10T08:00Z');
  records.shave[1].performedAt = Date.parse('2015-06-10T08:00Z');
  await openStats(phone, { records });
  await phone.tapRadio('All time');
  await phone.tapButton('Shaves per month: 2015');
  await phone.tapCheckbox('2001');
  await expect(phone.getByRole('img', /February 2001: 1 shave\./)).toBeVisible();
});
