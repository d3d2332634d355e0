import type { Billing } from '../../src/services/billing/billing';
import type { Device } from './device';

export const createBillingStandIn = (device: Device): Billing => {
  const getEntitlement = () => ({
    isPremium: device.getState().tier === 'premium',
    expiresAt: null,
  });
  return {
    getOffer: async () => ({ price: '$14.99', period: 'P1Y' }),
    purchase: async () => {
      if (device.getState().purchaseOutcome === 'success') device.setState({ tier: 'premium' });
      return getEntitlement();
    },
    restore: async () => getEntitlement(),
  };
};
