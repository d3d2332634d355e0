import { createEmail, enterMailedCode, openServerPage, openSignInPage } from './support/account';
import { expect, test } from './support/fixtures';

test('the privacy page leads to deleting the account with a mailed code', async ({ phone }) => {
  await openServerPage(phone, '/privacy');
  await phone.getByRole('link', 'Delete your account').click();
  await enterMailedCode(phone.page, createEmail());
  await phone.tapButton('Delete my account');
  await expect(phone.getByRole('heading', 'Account deleted')).toBeVisible();
});

test("the page's security policy lets the form redirect to the app's own scheme", async ({
  phone,
}) => {
  await openServerPage(phone);
  await enterMailedCode(phone.page, createEmail());
  const redirect = phone.page.waitForRequest(/^app\.thirdpass:/);
  await phone.getByRole('button', 'Sign in').click({ noWaitAfter: true });
  expect((await redirect).url()).toMatch(/^app\.thirdpass:\/sign-in\?code=/);
});

test('a double tap submits a code once', async ({ phone }) => {
  await openServerPage(phone, '/account/delete');
  await enterMailedCode(phone.page, createEmail());
  await phone.page.waitForLoadState();
  const submitCount = await phone.getByRole('button', 'Delete my account').evaluate((button) => {
    let count = 0;
    button.form.addEventListener('submit', () => (count += 1));
    button.click();
    button.click();
    return count;
  });
  expect(submitCount).toBe(1);
});

test('closing the sign-in page leaves the app signed out and ready to try again', async ({
  phone,
}) => {
  await phone.openApp();
  await phone.tapButton('Settings');
  await (await openSignInPage(phone)).close();
  await expect((await openSignInPage(phone)).getByLabel('Email address')).toBeVisible();
});
