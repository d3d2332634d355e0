import {
  DEN,
  buildLoadedDen,
  getBladeCard,
  getShaveCards,
  getUpgradeSheet,
  openShave,
  startShave,
  saveShave,
} from './support/den';
import { expect, test } from './support/fixtures';

const saveNinthShave = async (phone) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 8, threshold: 9 }) });
  await startShave(phone, 'Merkur 34C');
  await phone.tapRadio('Fresh blade');
  await phone.tapButton('Save shave');
  await expect(getUpgradeSheet(phone)).toBeVisible();
};

test('acceptance 3: saving a ninth shave opens the upgrade sheet and the history keeps 8', async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 390, height: 1400 });
  await saveNinthShave(phone);
  await phone.tapButton('Close');
  await expect(phone.getByRole('radio', 'Fresh blade')).toBeChecked();
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 8, 9)).toBeVisible();
  await phone.tapTab('History');
  await expect(getShaveCards(phone)).toHaveCount(8);
});

test('a ninth shave is saved once the user subscribes', async ({ phone }) => {
  await saveNinthShave(phone);
  await phone.tapButton('Subscribe');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 1)).toBeVisible();
});

test('a rated shave with razor, blade, brush, soap and matching splash takes six taps', async ({
  phone,
}) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 1 }) });
  await phone.tapButton('Log a shave');
  await phone.tapCheckbox('Merkur 34C');
  await phone.tapCheckbox('Omega');
  await phone.tapCheckbox('Seville');
  await phone.tapRadio('4 stars');
  await phone.tapButton('Save shave');

  await phone.tapTab('History');
  await expect(
    phone.getByRole(
      'button',
      'Shave, Today, Seville, Merkur 34C, Astra (2), Omega, Seville splash, rated 4',
    ),
  ).toBeVisible();
});

test('tapping the chosen star again makes it a half', async ({ phone }) => {
  await phone.openApp();
  await startShave(phone);
  await phone.tapRadio('4 stars');
  await phone.tapRadio('4 stars');
  await expect(phone.getText('3.5 of 5')).toBeVisible();
});

test('a double tap on Save logs one shave', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 1 }) });
  await startShave(phone, 'Merkur 34C');
  await phone
    .getByRole('button', 'Save shave')
    .evaluate((button) => [button.click(), button.click()]);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 2)).toBeVisible();
});

test('a shave without items says what is missing', async ({ phone }) => {
  await phone.openApp();
  await startShave(phone);
  await phone.tapButton('Save shave');
  await expect(phone.getText('Pick at least one item')).toBeVisible();
});

test('a time in the future is refused at its field', async ({ phone }) => {
  await phone.page.clock.setFixedTime('2027-01-08T07:00Z');
  await phone.openApp({ records: DEN });
  await startShave(phone, 'Tabac');
  await phone.tapButton(/^Date and time/);
  await phone.fillField('Time', '09:30');
  await phone.tapButton('Done');
  await phone.tapButton('Save shave');
  await expect(phone.getText(/That time is in the future/)).toBeVisible();
});

test('leaving a changed form asks first', async ({ phone }) => {
  await phone.openApp();
  await startShave(phone);
  await phone.fillField('Notes', 'Smooth');
  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await expect(phone.getByRole('textbox', 'Notes')).toHaveValue('Smooth');
});

test('a failed save keeps every value', async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await startShave(phone, 'Tabac');
  await phone.fillField('Notes', 'Smooth');
  await phone.setDeviceState({ databaseFault: 'write' });
  await phone.tapButton('Save shave');
  await expect(phone.getText(/could not be saved/)).toBeVisible();

  await phone.setDeviceState({ databaseFault: 'none' });
  await saveShave(phone);
  await openShave(phone);
  await expect(phone.getText('Smooth')).toBeVisible();
});

test("a razor's plate is remembered for its next shave", async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await startShave(phone, 'Rockwell 6S');
  await phone.tapButton('Splash, balm, plate and more');
  await phone.tapButton('Plate or setting: None');
  await phone.fillField('Plate or setting', 'Plate 4');
  await saveShave(phone);
  await startShave(phone, 'Rockwell 6S');
  await saveShave(phone);
  await openShave(phone);
  await expect(phone.getByRole('button', 'Razor: Rockwell 6S • Plate 4')).toBeVisible();
});

test('the second tap of a double tap does not reach the screen that the first one opened', async ({
  phone,
}) => {
  await phone.page.clock.install();
  await phone.openApp({ records: buildLoadedDen({ uses: 1 }) });
  await startShave(phone);
  const { x, y } = await phone.getByRole('button', 'Save shave').boundingBox();
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await phone.getByRole('button', 'Back').dispatchEvent('click');
  await expect(phone.getByRole('button', 'Log a shave')).toBeVisible();

  await phone.page.mouse.click(x + 100, y + 20);
  await phone.page.clock.resume();
  await phone.tapButton('All razors');
  await expect(phone.getByRole('heading', 'Razors')).toBeVisible();
});

test('Home tells a free user when the shave limit is near', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 7 }) });
  await expect(phone.getText('1 free shave left')).toBeVisible();
});
