import { createEmail, signIn } from './support/account';
import {
  REMINDER,
  getBladeCard,
  listNotifications,
  openCategory,
  startShave,
  saveShave,
} from './support/den';
import { expect, test } from './support/fixtures';

const addInPlace = async (phone, brand, name) => {
  await phone.fillField('Brand', brand);
  await phone.fillField('Name', name);
  await phone.tapButton('Add to den');
};

test('a new user gets from an empty den to a reminder and a fresh blade, and a reload keeps it all', async ({
  phone,
}) => {
  await phone.openApp({
    settings: { hasOnboarded: false },
    device: { notificationPermission: 'undetermined' },
  });
  await phone.tapButton('Continue without an account');

  await phone.tapButton('Add your razor');
  await phone.fillField('Brand', 'Merkur');
  await phone.fillField('Name', '34C');
  await phone.tapButton('Save');
  await phone.tapButton('Load a blade');
  await addInPlace(phone, '', 'Astra');
  await phone.tapButton('Fresh blade');
  await phone.tapButton('Remind me');
  await phone.tapButton('Back');

  await phone.tapButton('Log your first shave');
  await phone.tapCheckbox('Merkur 34C');
  await phone.tapButton('Add brush');
  await addInPlace(phone, 'Omega', '10049');
  await phone.tapButton('Add soap');
  await addInPlace(phone, '', 'Tabac');
  await saveShave(phone);
  for (let use = 2; use <= 6; use += 1) {
    await startShave(phone, 'Merkur 34C', 'Omega 10049', 'Tabac');
    await saveShave(phone);
  }
  await phone.tapButton('Fresh Astra');
  await expect
    .poll(() => listNotifications(phone))
    .toMatchObject([{ title: REMINDER, isWithdrawn: true }]);

  await phone.page.reload();
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 0)).toBeVisible();
  await openCategory(phone, 'Soaps');
  await expect(phone.getByRole('button', /^Tabac • 6 uses/)).toBeVisible();
});

test('a first shave can be logged from an empty den', async ({ phone }) => {
  await phone.openApp();
  await startShave(phone);
  await phone.tapButton('Add razor');
  await addInPlace(phone, 'Merkur', '34C');
  await phone.tapButton('Pick a blade');
  await addInPlace(phone, '', 'Astra');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 1)).toBeVisible();
});

test('signing in on the first screen leads to Home', async ({ phone }) => {
  await phone.openApp({ settings: { hasOnboarded: false } });
  await signIn(phone, createEmail(), 'Sign in to sync');
  await expect(phone.getByRole('button', 'Log a shave')).toBeVisible();
});
