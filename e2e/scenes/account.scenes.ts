import {
  createEmail,
  getSyncRow,
  loseToken,
  openSignedIn,
  rewriteReplies,
  signIn,
  switchAccount,
} from '../support/account';
import { buildLoadedDen, saveShave, startShave } from '../support/den';
import { expect } from '../support/fixtures';

const createLongEmail = () => createEmail('a.very.long.address.for.shaving.correspondence.only');

export const SCENES = {
  'settings-signed-in': async (phone) => {
    await openSignedIn(phone);
    await getSyncRow(phone).scrollIntoViewIfNeeded();
    await expect(getSyncRow(phone, 'Up to date')).toBeVisible();
  },
  sync: async (phone) => {
    await openSignedIn(phone);
    await getSyncRow(phone).click();
    await expect(phone.getText('0 of 2,000 MB')).toBeVisible();
  },
  'sync-waiting': async (phone) => {
    await openSignedIn(phone, createLongEmail());
    await phone.setDeviceState({ isOffline: true });
    await phone.tapButton('Back');
    await startShave(phone, 'Merkur 34C');
    await saveShave(phone);
    await phone.tapButton('Settings');
    await getSyncRow(phone, 'Waiting (1)').click();
    await expect(phone.getText(/^The server cannot be reached/)).toBeVisible();
  },
  'sync-refused': async (phone) => {
    const refusals = [
      { index: 0, reason: 'name: Use at most 120 characters' },
      { index: 11, reason: 'passes: Enter a whole number from 1 to 6' },
    ];
    await rewriteReplies(phone, /\/sync$/, (reply) => ({ ...reply, refusals }));
    await phone.openApp({ records: buildLoadedDen({ uses: 2 }) });
    await phone.tapButton('Settings');
    await signIn(phone, createEmail());
    await getSyncRow(phone, 'Refused (2)').click();
    await expect(phone.getText(/^The server refused 2 entries/)).toBeVisible();
  },
  'sync-sign-in-again': async (phone) => {
    await openSignedIn(phone);
    await loseToken(phone);
    await getSyncRow(phone, 'Sign in again').click();
    await expect(phone.getByRole('button', 'Sign in again')).toBeVisible();
  },
  'sign-out': async (phone) => {
    await openSignedIn(phone);
    await phone.tapButton('Sign out');
    await expect(phone.getByRole('dialog', 'Sign out?')).toBeVisible();
  },
  'delete-account': async (phone) => {
    await openSignedIn(phone);
    await phone.tapButton('Delete account');
    await expect(phone.getText(/keeps billing/)).toBeVisible();
  },
  'other-account': async (phone) => {
    await openSignedIn(phone, createLongEmail());
    await switchAccount(phone);
  },
  'other-account-remove': async (phone) => {
    await openSignedIn(phone);
    await switchAccount(phone);
    await phone.tapButton(/^Remove it from this phone/);
    await expect(phone.getByRole('dialog', 'Remove this den?')).toBeVisible();
  },
};
