import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { createSignInRequest } from '../../dev/server/sign-in-client';
import { readMailedCode } from '../../dev/stand-ins/mailer';
import { buildLoadedDen } from './den';

/** An address of its own for each test, since all tests share one server. */
export const createEmail = (name = 'shaver') =>
  `${name}.${randomBytes(3).toString('hex')}@example.com`;

/** The API's origin, as the app in `page` uses it. */
const getServerUrl = (page) => page.evaluate(() => globalThis.serverUrl);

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
  // With another account's den on the phone, a question opens in place of the toast.
  await expect(
    phone
      .getText(`Signed in as ${email}`)
      .or(phone.getByRole('dialog').filter({ hasText: email }))
      .first(),
  ).toBeVisible();
};

export const getSyncRow = (phone, status = '') =>
  phone.page.getByRole('button', { name: `Sync: ${status}` });

export const expectUpToDate = (phone) => expect(getSyncRow(phone, 'Up to date')).toBeVisible();

/** Ends in Settings, synced. By default the Merkur holds an Astra with 2 uses. */
export const openSignedIn = async (
  phone,
  email = createEmail(),
  records = buildLoadedDen({ uses: 2 }),
) => {
  await phone.openApp({ records });
  await phone.tapButton('Settings');
  await signIn(phone, email);
  await expectUpToDate(phone);
};

export const confirmSheet = (phone, name) =>
  phone.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const signOut = async (phone) => {
  await phone.tapButton('Sign out');
  await confirmSheet(phone, 'Sign out');
};

/** Ends at the question that follows a sign-in as someone else. */
export const switchAccount = async (phone, email = createEmail('other')) => {
  await signOut(phone);
  await signIn(phone, email);
  await expect(phone.getByRole('dialog', 'Whose den is this?')).toBeVisible();
};

/** Shows one of the server's pages in place of the app, by default the sign-in page. */
export const openServerPage = async (phone, path?) => {
  await phone.openApp();
  const serverUrl = await getServerUrl(phone.page);
  await phone.page.goto(path ? `${serverUrl}${path}` : createSignInRequest(serverUrl).url);
};

/** Passes the JSON replies to URLs that match `pattern` through `transformReply`. */
export const rewriteReplies = (phone, pattern, transformReply) =>
  phone.page.route(pattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformReply(await response.json()) });
  });

/** Restarts the app without its token, as on a phone restored from a backup, and opens Settings. */
export const loseToken = async (phone) => {
  await phone.page.evaluate(() => localStorage.removeItem('dev.secure.session'));
  await phone.page.reload();
  await phone.tapButton('Settings');
};
