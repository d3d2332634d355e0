import { buildItem } from '../test/support/builders';
import {
  PREMIUM,
  merkur,
  tabac,
  vetiver,
  DEN,
  formatDaysAgo,
  buildPastShave,
  buildLoadedDen,
  getUpgradeSheet,
  openCategory,
  openItem,
  openShave,
  startShave,
  saveShave,
  backdateShave,
} from './support/den';
import { expect, test } from './support/fixtures';

test('acceptance 1: an added razor is counted and shows its aggression', async ({ phone }) => {
  await phone.openApp();
  await phone.tapTab('Den');
  await expect(phone.getText('No razors yet — add your first')).toBeVisible();
  await phone.tapButton('Add razor');
  await phone.fillField('Name', 'Test Slant');
  await phone.tapRadio('7');
  await phone.tapButton('Save');
  await expect(phone.getByRole('group', 'Aggression: 7 / 10')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getByRole('radio', 'Razors 1/5')).toBeVisible();
});

test('acceptance 2: adding a sixth soap opens the upgrade sheet', async ({ phone }) => {
  await phone.openApp({
    records: { item: ['A', 'B', 'C', 'D', 'E'].map((name) => buildItem('soap', name)) },
  });
  await openCategory(phone, 'Soaps');
  await phone.tapButton('Add soap');
  await expect(getUpgradeSheet(phone)).toBeVisible();
  await phone.tapButton('Close');
  await expect(phone.getByRole('radio', 'Soaps 5/5')).toBeVisible();
});

test("acceptance 5: a shave dated yesterday sets the item's last used date", async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await startShave(phone, 'Omega', 'Tabac');
  await backdateShave(phone, 1);
  await saveShave(phone);
  await openItem(phone, 'Brushes', 'Omega');
  await expect(
    phone.getByRole('button', `Last used: ${formatDaysAgo(1)}, with Tabac`),
  ).toBeVisible();
  await expect(phone.getByRole('group', 'Use count: 1')).toBeVisible();
});

test('acceptance 7: an archived brush leaves the active list and Randomize', async ({ phone }) => {
  await phone.openApp({ records: DEN, device: PREMIUM });
  await openItem(phone, 'Brushes', 'Omega');
  await phone.tapButton('Archive');
  await phone.tapButton('On loan');
  await phone.tapButton('Back');
  await expect(phone.getText('All your brushes are archived')).toBeVisible();
  await phone.tapRadio('Archived');
  await expect(phone.getByRole('button', /^Omega.*on loan$/)).toBeVisible();

  await phone.tapTab('Home');
  await phone.tapButton('Randomize');
  await phone.tapButton('Roll');
  await expect(phone.getByRole('button', /^Soap: (Tabac|Seville)$/)).toBeVisible();
  await expect(phone.getText('Omega')).toBeHidden();
});

test('acceptance 8: a moved fragrance is an additional care and stays in its shaves', async ({
  phone,
}) => {
  await phone.openApp({
    records: {
      ...DEN,
      matchPair: [{ itemAId: tabac.id, itemBId: vetiver.id }],
      shave: [buildPastShave(1, [tabac, vetiver])],
    },
  });
  await openItem(phone, 'Fragrances', 'Vetiver');
  await phone.tapButton('Move to additional care');
  await expect(phone.getText(/Its matching pairs are removed: Tabac/)).toBeVisible();
  await phone.tapButton('Move');
  await phone.tapButton('Back');
  await phone.tapRadio('Additional Cares 1/5');
  await expect(phone.getByRole('button', /^Vetiver/)).toBeVisible();
  await openShave(phone);
  await expect(phone.getByRole('button', 'Fragrance: Vetiver')).toBeVisible();
});

test('a duplicate of an archived item offers to unarchive it', async ({ phone }) => {
  await phone.openApp({
    records: { item: [{ ...merkur, status: 'archived', archiveReason: 'onLoan' }] },
  });
  await phone.tapTab('Den');
  await phone.tapButton('Add razor');
  await phone.fillField('Name', 'merkur 34c');
  await phone.tapButton('Save');
  await expect(phone.getText('Merkur 34C is already among your archived razors.')).toBeVisible();
  await phone.tapButton('Unarchive it');
  await expect(phone.getByRole('button', 'Shave with it')).toBeVisible();
});

test('deleting a used item is blocked and offers archiving', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 1 }) });
  await openItem(phone, 'Soaps', 'Tabac');
  await phone.tapButton('Delete');
  await phone.tapButton('Archive instead');
  await phone.tapButton('No longer owned');
  await expect(phone.getByRole('button', 'Unarchive')).toBeVisible();
});

test('deleting a loaded, unused blade item says which razor will be empty', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 0 }) });
  await openItem(phone, 'Blades', 'Astra');
  await phone.tapButton('Delete');
  await expect(phone.getText(/Merkur 34C will be empty/)).toBeVisible();
  await phone.tapButton('Delete');
  await expect(phone.getByRole('radio', 'Blades 1/5')).toBeVisible();
});

test('a tag that is created and then renamed is found by the search', async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await openItem(phone, 'Soaps', 'Tabac');
  await phone.tapButton('Edit');
  await phone.fillField('Scent tags', 'tobaco');
  await phone.tapButton('Save');
  await expect(phone.getByRole('group', 'Scent tags: tobaco')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapButton('Settings');
  await phone.tapButton('Scent tags');
  await phone.tapButton('tobaco, 1 item');
  await phone.fillField('Tag', 'Tobacco');
  await phone.tapButton('Rename');
  await phone.tapButton('Back');
  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  await phone.tapButton('Back');
  await phone.fillField('Search the den', 'tobacco');
  await expect(phone.getByRole('button', /Never used$/)).toContainText(['Tobacco']);
});

test('a failed save keeps the item form and its values', async ({ phone }) => {
  await phone.openApp();
  await phone.tapButton('Add your razor');
  await phone.fillField('Name', 'Slim');
  await phone.setDeviceState({ databaseFault: 'write' });
  await phone.tapButton('Save');
  await expect(phone.getText(/could not be saved/)).toBeVisible();

  await phone.setDeviceState({ databaseFault: 'none' });
  await phone.tapButton('Save');
  await expect(phone.getByRole('heading', 'Slim')).toBeVisible();
});

test('a read error is shown with Retry, not as an empty den', async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await phone.setDeviceState({ databaseFault: 'read' });
  await phone.tapTab('Den');
  await expect(phone.getText('That could not be read')).toBeVisible();

  await phone.setDeviceState({ databaseFault: 'none' });
  await phone.tapButton('Retry');
  await expect(phone.getByRole('button', /^Merkur 34C/)).toBeVisible();
  await expect(phone.getByRole('radio', 'Razors 2/5')).toBeVisible();
});
