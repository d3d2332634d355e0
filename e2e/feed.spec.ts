import { formatDaysAgo, getInstantDaysAgo } from './support/den';
import { rewriteReplies } from './support/account';
import { expect, test } from './support/fixtures';

const getPageHeading = (phone) => phone.page.frameLocator('iframe').locator('h1');

test('acceptance 11: offline, Home shows the cached cards with their "last updated" date', async ({
  phone,
}) => {
  await phone.page.clock.setFixedTime(getInstantDaysAgo(1));
  await phone.openApp();
  await phone.getText(/^Last updated/).waitFor();

  await phone.setDeviceState({ isOffline: true });
  await phone.page.clock.setFixedTime(Date.now());
  await phone.page.reload();
  await expect(phone.getByRole('button', 'Product: A 26 mm boar brush')).toBeVisible();
  await expect(phone.getText(new RegExp(`^Last updated ${formatDaysAgo(1)}(,|$)`))).toBeVisible();
});

test('offline with nothing cached, Home says so, and the feed arrives once online', async ({
  phone,
}) => {
  await phone.openApp({ device: { isOffline: true } });
  await expect(phone.getText('Feed unavailable offline')).toBeVisible();
  await phone.setDeviceState({ isOffline: false });
  await expect(phone.getByRole('button', 'Video: Slant review')).toBeVisible();
});

test('a card opens its link in the in-app browser', async ({ phone }) => {
  await phone.openApp();
  await phone.tapButton('Video: Slant review');
  await expect(getPageHeading(phone)).toHaveText('Slant review');
});

test('a page that fails to load can be retried', async ({ phone }) => {
  await phone.openApp();
  await phone.getText(/^Last updated/).waitFor();
  await phone.setDeviceState({ isOffline: true });
  await phone.tapButton('Video: Slant review');
  await expect(phone.getText('This page did not load')).toBeVisible();

  await phone.setDeviceState({ isOffline: false });
  await phone.tapButton('Retry');
  await expect(getPageHeading(phone)).toHaveText('Slant review');
});

test('a card with an http link is not opened', async ({ phone, baseURL }) => {
  await rewriteReplies(phone, /\/feed\?/, ([card]) => [{ ...card, targetUrl: baseURL }]);
  await phone.openApp();
  await phone.tapButton('Video: Slant review');
  await expect(phone.getText('This link is not secure')).toBeVisible();
  await expect(phone.page.locator('iframe')).toHaveCount(0);
});

test('Settings opens the privacy page that the server serves', async ({ phone }) => {
  await phone.openApp();
  await phone.tapButton('Settings');
  await phone.tapButton('Privacy');
  await expect(getPageHeading(phone)).toHaveText('Privacy policy');
});
