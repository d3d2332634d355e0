import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { readMailedCode } from '../../dev/stand-ins/mailer';

/** An address of its own for each test, since all tests share one server. */
export const createEmail = (name = 'shaver') =>
  `${name}.${randomBytes(3).toString('hex')}@example.com`;

/** The API's origin, as the app in `page` uses it. */
export const getServerUrl = (page) => page.evaluate(() => globalThis.serverUrl);

export const submitEmail = async (page, email) => {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
};

/** Asks for a code on the server's `page`, and types the one that is mailed. */
export const enterMailedCode = async (page, email) => {
  await submitEmail(page, email);
  const codeField = page.getByLabel('8-digit code');
  await codeField.waitFor();
  const mails = await (await page.request.get(new URL('/dev/mail', page.url()).href)).json();
  await codeField.fill(readMailedCode(mails.find(({ to }) => to === email).text));
};

export const openSignInPage = async (phone, buttonName = 'Sign in to back up and sync') => {
  const popup = phone.page.waitForEvent('popup');
  await phone.tapButton(buttonName);
  return popup;
};

/** Signs in from the current screen, by default Settings. */
export const signIn = async (phone, email, buttonName?) => {
  const popup = await openSignInPage(phone, buttonName);
  await enterMailedCode(popup, email);
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await expect(phone.getText(`Signed in as ${email}`)).toBeVisible();
};

export const getSyncRow = (phone, status = '') =>
  phone.page.getByRole('button', { name: `Sync: ${status}` });
