import {
  DEN,
  buildLoadedDen,
  getBladeCard,
  getShaveCards,
  listNotifications,
  openItem,
  openShave,
  startShave,
  saveShave,
  backdateShave,
} from './support/den';
import { expect, test } from './support/fixtures';

const chooseFromBladeMenu = async (phone, label) => {
  await phone.tapButton(/^Merkur 34C, /);
  await phone.tapButton(label);
};

test('"Fresh blade" in the form starts a new count', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
  await startShave(phone, 'Merkur 34C');
  await expect(phone.getText('Use 4 of 5')).toBeVisible();
  await phone.tapRadio('Fresh blade');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 1)).toBeVisible();
});

test('the form says that another blade replaces the loaded one, and the toast can set that aside', async ({
  phone,
}) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
  await startShave(phone, 'Merkur 34C');
  await phone.tapButton('Other blade');
  await phone.tapButton(/^Feather/);
  await expect(phone.getText('Feather replaces Astra.')).toBeVisible();
  await saveShave(phone);
  await phone.tapButton('Set aside');
  await phone.tapButton('All razors');
  await expect(phone.getByRole('button', /^Astra, Was in Merkur 34C, 3 of 5/)).toBeVisible();
});

test("yesterday's shave counts on the blade that the razor held then", async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 4 }) });
  await chooseFromBladeMenu(phone, 'Load another blade');
  await phone.tapButton(/^Feather/);
  await phone.tapButton('Fresh blade');
  await startShave(phone, 'Merkur 34C');
  await backdateShave(phone, 1);
  await expect(phone.getText('Astra')).toBeVisible();
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Feather', 0)).toBeVisible();
  expect(await listNotifications(phone)).toEqual([]);
});

test('a moved blade keeps its count in the other razor', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
  await chooseFromBladeMenu(phone, 'Move to another razor');
  await phone.tapButton('Rockwell 6S, Empty');
  await startShave(phone, 'Rockwell 6S');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Rockwell 6S', 'Astra', 4)).toBeVisible();
  await expect(phone.getByRole('button', /^Merkur 34C, /)).toBeHidden();
});

test('a blade can be moved without leaving the form', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
  await startShave(phone, 'Rockwell 6S', 'Astra');
  await phone.tapRadio('From Merkur 34C (use 4)');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Rockwell 6S', 'Astra', 4)).toBeVisible();
});

test('the next shave counts on from a corrected count', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3, threshold: 9 }) });
  await chooseFromBladeMenu(phone, 'Correct the count');
  await phone.fillField('Uses so far', '5');
  await phone.tapButton('Save');
  await chooseFromBladeMenu(phone, 'Shave with it');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 6, 9)).toBeVisible();
});

test('a blade can be loaded as already used', async ({ phone }) => {
  await phone.openApp({ records: DEN });
  await openItem(phone, 'Razors', 'Merkur');
  await phone.tapButton('Load a blade');
  await phone.tapButton(/^Astra/);
  await phone.tapButton('Already used');
  await phone.fillField('Uses so far', '64');
  await phone.tapButton('Load blade');
  await expect(phone.getByRole('img', '64 of 5 uses')).toBeVisible();
});

test('"Keep going" adds uses to the count now', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 6 }) });
  await phone.tapButton('Keep going');
  await phone.tapButton('3 more');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 6, 9)).toBeVisible();
});

test('one tap on Home loads a fresh blade, and Undo restores the old one', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 5 }) });
  await phone.tapButton('Fresh Astra');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 0)).toBeVisible();
  await phone.tapButton('Undo');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 5)).toBeVisible();
});

test('editing a past shave to "Fresh blade" takes the later shaves along', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
  await openShave(phone, 1);
  await phone.tapButton('Edit');
  await phone.tapRadio('Fresh blade');
  await expect(phone.getByRole('checkbox', 'The later shave used this blade too')).toBeChecked();
  await saveShave(phone);
  await phone.tapButton('Back');
  await expect(getShaveCards(phone)).toContainText(['Astra (2)', 'Astra (1)', 'Astra (1)']);
});

test("a mistaken change is put right from the blade's history", async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2 }) });
  await startShave(phone, 'Merkur 34C');
  await phone.tapRadio('Fresh blade');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 1)).toBeVisible();
  await chooseFromBladeMenu(phone, 'Blade history');
  await phone.tapButton('Fix a mistake');
  await phone.tapButton(/^I never changed the blade/);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 3)).toBeVisible();
});

test('a new default threshold can be applied to the loaded blades', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2 }) });
  await phone.tapButton('Settings');
  await phone.tapButton('Change after: 5 shaves');
  await phone.tapButton('Increase Change after');
  await phone.tapButton('Save');
  await phone.tapButton('Apply');
  await phone.tapButton('Back');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 2, 6)).toBeVisible();
});

test("a blade item's new threshold can be applied to its loaded blades", async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2 }) });
  await openItem(phone, 'Blades', 'Astra');
  await phone.tapButton('Edit');
  await phone.fillField('Change after', '8');
  await phone.tapButton('Save');
  await phone.tapButton('Apply');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 2, 8)).toBeVisible();
});
