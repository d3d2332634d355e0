import type { Billing, BillingResult } from '../../src/services/billing/billing';
import type { Device } from './device';
import { SimulatedFault } from './faulty-database';

export const createBillingStandIn = (device: Device): Billing => {
  let hasDeferredPurchase = false;

  const assertReachable = ({ needsNetwork }: { needsNetwork: boolean }) => {
    const { isStoreUnavailable, isOffline } = device.getState();
    if (isStoreUnavailable || (needsNetwork && isOffline))
      throw new SimulatedFault('Simulated store connection failure');
  };

  const getResult = (): BillingResult => {
    const { tier, premiumExpiresAt, purchaseOutcome } = device.getState();
    const isPremium = tier === 'premium';
    // Setting `tier` approves a deferred purchase, and changing `purchaseOutcome` declines it.
    hasDeferredPurchase &&= !isPremium && purchaseOutcome === 'pending';
    const status = hasDeferredPurchase ? 'pending' : 'completed';
    return { status, isPremium, expiresAt: isPremium ? premiumExpiresAt : null };
  };

  return {
    getOffer: async () => {
      assertReachable({ needsNetwork: true });
      return { price: '$14.99', period: { count: 1, unit: 'year' } };
    },
    purchase: async () => {
      assertReachable({ needsNetwork: true });
      const { purchaseOutcome } = device.getState();
      if (purchaseOutcome === 'error') throw new SimulatedFault('Simulated purchase failure');
      if (purchaseOutcome === 'cancelled') return { status: 'cancelled' };
      if (purchaseOutcome === 'pending') hasDeferredPurchase = true;
      else device.setState({ tier: 'premium' });
      return getResult();
    },
    restore: async ({ isSilent }) => {
      // Both stores answer a silent query from their cache on the phone.
      assertReachable({ needsNetwork: !isSilent });
      if (!isSilent && device.getState().hasRestorablePurchase)
        device.setState({ tier: 'premium', hasRestorablePurchase: false });
      return getResult();
    },
  };
};
