import { test as base, expect } from '@playwright/test';
import { createPhone, type Phone } from './phone';

/** Chromium logs the status of a page that the server sends with a 4xx, such as a form with its error. */
const isStatusOfOwnPage = (message) =>
  /^Failed to load resource: .* status of 4\d\d/.test(message.text()) &&
  /\/(auth\/authorize|account\/delete)/.test(message.location().url);

const providePhone = async (page, provideFixture) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isStatusOfOwnPage(message))
      errors.push(`${message.text()} (${message.location().url})`);
  });
  await provideFixture(createPhone(page));
  expect(errors, 'console errors').toEqual([]);
};

/** Each phone is a browser profile of its own. Any console error on it fails the test. */
export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, provideFixture) => providePhone(page, provideFixture),
  secondPhone: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provideFixture);
    await context.close();
  },
});

export { expect };
