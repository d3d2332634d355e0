import {
  confirmSheet,
  createEmail,
  expectUpToDate,
  getSyncRow,
  loseToken,
  openSignedIn,
  signIn,
  signOut,
  switchAccount,
} from './support/account';
import {
  chooseFromLibrary,
  getBladeCard,
  getShaveCards,
  openShave,
  saveShave,
  startShave,
} from './support/den';
import { expect, test } from './support/fixtures';

const getMerkurCard = (phone, uses) => getBladeCard(phone, 'Merkur 34C', 'Astra', uses);

const syncNow = async (phone) => {
  await getSyncRow(phone).click();
  const reply = phone.page.waitForResponse(/\/sync$/);
  await phone.tapButton('Sync now');
  await reply;
  await phone.tapButton('Close');
  await expectUpToDate(phone);
};

test('a shave with a photo, logged offline on one phone, appears on another with the right blade count', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  const email = createEmail();
  await openSignedIn(phone, email);
  await openSignedIn(secondPhone, email, {});

  await phone.setDeviceState({ isOffline: true });
  await phone.tapButton('Back');
  await startShave(phone, 'Merkur 34C');
  await phone.tapButton('Photo');
  await chooseFromLibrary(phone);
  await saveShave(phone);
  await phone.page.reload();
  await phone.tapButton('Settings');
  await expect(getSyncRow(phone, 'Waiting (2)')).toBeVisible();
  await phone.setDeviceState({ isOffline: false });
  await expectUpToDate(phone);

  await syncNow(secondPhone);
  await secondPhone.setDeviceState({ isOffline: true });
  await secondPhone.page.reload();
  await expect(getMerkurCard(secondPhone, 3)).toBeVisible();
  await openShave(secondPhone);
  await secondPhone.tapButton('View photo');
  await expect(secondPhone.getByRole('img', 'Your photo')).toHaveJSProperty('naturalWidth', 1200);
});

test('Settings says "Syncing" while the server is slow', async ({ phone }) => {
  await openSignedIn(phone);
  const heldRoute = new Promise((resolve) => phone.page.route(/\/sync$/, resolve, { times: 1 }));
  await getSyncRow(phone).click();
  await phone.tapButton('Sync now');
  await phone.tapButton('Close');
  await expect(getSyncRow(phone, 'Syncing')).toBeVisible();

  await (await heldRoute).continue();
  await expectUpToDate(phone);
});

test('a lost session says "Sign in again", and signing in resumes the sync', async ({ phone }) => {
  const email = createEmail();
  await openSignedIn(phone, email);
  await loseToken(phone);
  await getSyncRow(phone, 'Sign in again').click();
  await signIn(phone, email, 'Sign in again');
  await phone.tapButton('Close');
  await expectUpToDate(phone);
});

test('signing in on the first screen brings the den to a new phone', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await openSignedIn(phone, email);
  await secondPhone.openApp({ settings: { hasOnboarded: false } });
  await signIn(secondPhone, email, 'Sign in to sync');
  await expect(getMerkurCard(secondPhone, 2)).toBeVisible();
});

test('signing out keeps the den', async ({ phone }) => {
  await openSignedIn(phone);
  await signOut(phone);
  await expect(phone.getByRole('group', 'Sync: Off')).toBeVisible();
  await phone.tapButton('Back');
  await expect(getMerkurCard(phone, 2)).toBeVisible();
});

test('someone else who signs in can add the den to their account', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail('other');
  await openSignedIn(phone);
  await switchAccount(phone, email);
  await phone.tapButton(/^Add it to my account/);
  await expectUpToDate(phone);

  await openSignedIn(secondPhone, email, {});
  await secondPhone.tapButton('Back');
  await expect(getMerkurCard(secondPhone, 2)).toBeVisible();
});

test('someone else who signs in can remove the den from the phone', async ({ phone }) => {
  await openSignedIn(phone);
  await switchAccount(phone);
  await phone.tapButton(/^Remove it from this phone/);
  await confirmSheet(phone, 'Remove');
  await expectUpToDate(phone);
  await phone.tapButton('Back');
  await phone.tapTab('Den');
  await expect(phone.getByRole('radio', 'Razors 0/5')).toBeVisible();
});

test('deleting the account in the app empties the server and not the phone', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  await openSignedIn(phone, email);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
  await phone.tapButton('Back');
  await phone.tapTab('History');
  await expect(getShaveCards(phone)).toHaveCount(2);

  await openSignedIn(secondPhone, email, {});
  await secondPhone.tapButton('Back');
  await secondPhone.tapTab('Den');
  await expect(secondPhone.getByRole('radio', 'Razors 0/5')).toBeVisible();
});
