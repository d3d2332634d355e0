import { isSubscriptionValid } from '../../domain/subscription';
import type { BillingResult } from '../../services/billing/billing';
import { defineStoredValue } from '../../services/key-value/key-value';
import type { Services } from '../../services/services';
import { subscriptionSchema } from '../../validation/subscription';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';
import {
  premiumSlice,
  pendingStatusReported,
  selectTier,
  subscriptionChanged,
  type PremiumState,
} from './premium-slice';

const storedSubscription = defineStoredValue('subscription', subscriptionSchema);

/** The state at start-up, so that a subscriber is premium before the store answers. */
export const readPremiumState = ({ keyValue, clock }: Services): PremiumState => {
  const cached = storedSubscription.read(keyValue);
  return {
    ...premiumSlice.getInitialState(),
    subscription: cached && isSubscriptionValid(cached, clock.now()) ? cached : null,
  };
};

/** Makes the store's `result` the current tier, and caches it for the next start. */
export const applyBillingResult =
  (result: BillingResult): AppThunk =>
  (dispatch, getState, { services }) => {
    if (result.status === 'cancelled') return;
    const { isPremium, expiresAt, status } = result;
    const hasLapsed = !isPremium && selectTier(getState()) === 'premium';
    const subscription = isPremium ? { expiresAt, confirmedAt: services.clock.now() } : null;

    dispatch(subscriptionChanged(subscription));
    dispatch(pendingStatusReported(status === 'pending'));
    if (hasLapsed) dispatch(showToast('Premium has ended. Everything you saved is still here.'));
    storedSubscription.write(services.keyValue, subscription);
  };
