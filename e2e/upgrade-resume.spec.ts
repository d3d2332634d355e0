import { createRange } from '../src/utils/collections';
import { buildItem, buildShave } from '../test/support/builders';
import { expect, test } from './support/fixtures';
import { getUpgradeSheet } from './support/premium';

const soaps = createRange(1, 5).map((number) => buildItem('soap', `Soap ${number}`));
const shaves = createRange(1, 8).map(() => buildShave([soaps[0]]));

const openShaveFormAtLimits = async (phone, device = {}) => {
  await phone.openApp({ records: { item: soaps, shave: shaves }, device });
  await phone.tapButton('Log a shave');
};

const saveNinthShave = async (phone, device = {}) => {
  await openShaveFormAtLimits(phone, device);
  await phone.tapCheckbox('Soap 2');
  await phone.tapButton('Save shave');
  await expect(getUpgradeSheet(phone)).toContainText('The free plan holds 8 shaves.');
};

const expectNinthShaveSavedOnce = async (phone) => {
  await phone.tapTab('History');
  await expect(phone.getByRole('button', /^Shave, .*Soap 2/)).toHaveCount(1);
};

for (const pageName of ['Terms', 'Privacy']) {
  test(`reading ${pageName} before buying does not cancel the save`, async ({ phone }) => {
    await saveNinthShave(phone);
    await phone.tapButton(pageName);
    await expect(phone.getByRole('heading', pageName)).toBeVisible();
    await expect(getUpgradeSheet(phone)).toBeHidden();

    await phone.tapButton('Back');
    await phone.tapButton('Subscribe');
    await expectNinthShaveSavedOnce(phone);
  });
}

test('an approval that arrives while Terms is open saves on return', async ({ phone }) => {
  await saveNinthShave(phone, { purchaseOutcome: 'pending' });
  await phone.tapButton('Subscribe');
  await phone.tapButton('Terms');
  await phone.setDeviceState({ tier: 'premium' });
  await phone.tapButton('Back');
  await expectNinthShaveSavedOnce(phone);
});

test('the upgrade sheet returns from Terms above the sheet that it interrupted', async ({
  phone,
}) => {
  await openShaveFormAtLimits(phone);
  await phone.tapButton('All soaps');
  await phone.tapButton('Add soap');
  await phone.fillField('Name', 'Tabac');
  await phone.tapButton('Add to den');
  await expect(getUpgradeSheet(phone)).toContainText('The free plan holds 5 soaps');

  await phone.tapButton('Terms');
  await phone.tapButton('Back');
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('checkbox', 'Tabac')).toBeChecked();
});
