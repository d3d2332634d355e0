import { rewriteReplies } from '../support/account';
import { expect } from '../support/fixtures';

const LONG_TITLE =
  'Seventeen adjustable razors compared over a whole winter, with every plate, blade and soap that we could get hold of';

const openFeed = async (phone, transformCards = (cards) => cards) => {
  await rewriteReplies(phone, /\/feed\?/, transformCards);
  await phone.openApp();
  await phone.getText(/^Last updated/).scrollIntoViewIfNeeded();
};

export const SCENES = {
  feed: async (phone) => {
    await openFeed(phone);
    await expect(phone.getText('Slant review')).toBeVisible();
  },
  'feed-long-titles': async (phone) => {
    await openFeed(phone, ([first, ...rest]) => [
      { ...first, title: LONG_TITLE },
      ...rest.slice(1),
    ]);
    await expect(phone.getText(LONG_TITLE)).toBeVisible();
  },
  'feed-empty': async (phone) => {
    await openFeed(phone, () => []);
    await expect(phone.getText('Nothing new yet')).toBeVisible();
  },
  'feed-offline': async (phone) => {
    await phone.openApp({ device: { isOffline: true } });
    await phone.getText(/once you are online/).scrollIntoViewIfNeeded();
    await expect(phone.getText('Feed unavailable offline')).toBeVisible();
  },
  browser: async (phone) => {
    await openFeed(phone);
    await phone.tapButton('Video: Slant review');
    await expect(phone.page.frameLocator('iframe').locator('h1')).toBeVisible();
  },
  'browser-failed': async (phone) => {
    await openFeed(phone);
    await phone.setDeviceState({ isOffline: true });
    await phone.tapButton('Video: Slant review');
    await expect(phone.getText('This page did not load')).toBeVisible();
  },
  'browser-insecure': async (phone) => {
    await openFeed(phone, ([card]) => [{ ...card, targetUrl: phone.page.url() }]);
    await phone.tapButton('Video: Slant review');
    await expect(phone.getText('This link is not secure')).toBeVisible();
  },
};
