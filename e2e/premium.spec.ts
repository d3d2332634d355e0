import { expect, test } from './support/fixtures';
import { getUpgradeSheet, openSubscription, openUpgradeSheet } from './support/premium';

test('buying from Settings turns Premium on and closes the sheet', async ({ phone }) => {
  await openUpgradeSheet(phone);
  await expect(phone.getText('$14.99 / year')).toBeVisible();
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('button', 'Subscription: Premium')).toBeVisible();
  await expect(getUpgradeSheet(phone)).toBeHidden();
});

test('a cancelled purchase leaves the sheet open, without a message', async ({ phone }) => {
  await openUpgradeSheet(phone, { purchaseOutcome: 'cancelled' });
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('button', 'Subscribe')).toBeEnabled();
  await phone.tapButton('Close');
  await expect(phone.getByRole('button', 'Subscription: Free')).toBeVisible();
  expect(await phone.getByRole('status').count()).toBe(0);
});

test('a failed purchase shows a toast and can be tried again', async ({ phone }) => {
  await openUpgradeSheet(phone, { purchaseOutcome: 'error' });
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('status')).toContainText('The purchase did not go through');

  await phone.setDeviceState({ purchaseOutcome: 'success' });
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('button', 'Subscription: Premium')).toBeVisible();
});

test('a pending payment gives Premium only once it is approved', async ({ phone }) => {
  await openUpgradeSheet(phone, { purchaseOutcome: 'pending' });
  await phone.tapButton('Subscribe');
  await expect(phone.getByRole('alert')).toContainText('waiting for approval');
  await phone.tapButton('Close');
  await expect(phone.getByRole('button', 'Subscription: Pending')).toBeVisible();

  await phone.setDeviceState({ tier: 'premium' });
  await expect(phone.getByRole('button', 'Subscription: Premium')).toBeVisible();
});

test('nothing is sold without a price from the store', async ({ phone }) => {
  await openUpgradeSheet(phone, { isOffline: true });
  await expect(phone.getByRole('alert')).toContainText('The store did not send the price');
  await expect(phone.getByRole('button', 'Subscribe')).toBeHidden();

  await phone.setDeviceState({ isOffline: false });
  await phone.tapButton('Try again');
  await expect(phone.getByRole('button', 'Subscribe')).toBeEnabled();
});

test('Restore on the upgrade sheet finds an earlier purchase', async ({ phone }) => {
  await openUpgradeSheet(phone, { hasRestorablePurchase: true });
  await phone.tapButton('Restore');
  await expect(phone.getByRole('button', 'Subscription: Premium')).toBeVisible();
});

test('Restore in Settings shows how long the purchase is paid for', async ({ phone }) => {
  await openSubscription(phone, {
    hasRestorablePurchase: true,
    premiumExpiresAt: Date.UTC(2099, 0, 8),
  });
  await phone.tapButton(/^Restore purchase/);
  await expect(phone.getText('Paid through Jan 8, 2099')).toBeVisible();
});

test('a subscriber is still premium after a start without the store', async ({ phone }) => {
  await openSubscription(phone, { tier: 'premium' });
  await phone.setDeviceState({ isOffline: true, isStoreUnavailable: true });
  await phone.page.reload();
  await phone.tapButton('Settings');
  await expect(phone.getByRole('button', 'Subscription: Premium')).toBeVisible();
});

test('an expired subscription returns to the free plan and says so', async ({ phone }) => {
  await openSubscription(phone, { tier: 'premium' });
  await phone.setDeviceState({ tier: 'free' });
  await expect(phone.getByRole('status')).toContainText('Premium has ended');
  await expect(phone.getText('Free plan')).toBeVisible();
});
