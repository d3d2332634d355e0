import { expect } from '../support/fixtures';
import { openSubscription, openUpgradeSheet } from '../support/premium';

const YEAR_MS = 365 * 86_400_000;

export const SCENES = {
  upgrade: async (phone) => {
    await openUpgradeSheet(phone);
    await expect(phone.getText('$14.99 / year')).toBeVisible();
  },
  'upgrade-stats': async (phone) => {
    await phone.openApp();
    await phone.tapTab('Stats');
    await phone.tapButton('Unlock Stats');
    await expect(phone.getText('$14.99 / year')).toBeVisible();
  },
  'upgrade-pending': async (phone) => {
    await openUpgradeSheet(phone, { purchaseOutcome: 'pending' });
    await phone.tapButton('Subscribe');
    await expect(phone.getByRole('alert')).toBeVisible();
  },
  'upgrade-failed': async (phone) => {
    await openUpgradeSheet(phone, { isOffline: true });
    await expect(phone.getByRole('button', 'Try again')).toBeVisible();
  },
  'subscription-free': async (phone) => {
    await openSubscription(phone);
    await expect(phone.getText('Free plan')).toBeVisible();
  },
  'subscription-premium': async (phone) => {
    await openSubscription(phone, { tier: 'premium', premiumExpiresAt: Date.now() + YEAR_MS });
    await expect(phone.getText(/^Paid through/)).toBeVisible();
  },
};
