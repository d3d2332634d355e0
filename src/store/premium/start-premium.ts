import { isSubscriptionValid } from '../../domain/subscription';
import { addActionListener } from '../listeners';
import type { AppThunk, BackgroundTask } from '../types';
import { pendingStatusReported, selectSubscription, subscriptionChanged } from './premium-slice';
import { applyBillingResult } from './subscription-cache';

export const PENDING_POLL_INTERVAL_MS = 15_000;

const refreshSubscription =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    try {
      dispatch(applyBillingResult(await services.billing.restore({ isSilent: true })));
    } catch (error) {
      services.system.logError(error);
      const subscription = selectSubscription(getState());
      if (subscription && !isSubscriptionValid(subscription, services.clock.now()))
        dispatch(subscriptionChanged(null));
    }
  };

/** Follows renewals, expiries and approvals, all of which happen outside the app. */
export const startPremium =
  (): BackgroundTask =>
  (dispatch, _getState, { services }) => {
    let pollTimer: ReturnType<typeof setInterval> | undefined;
    const queryStore = () => dispatch(refreshSubscription());

    const removeActionListener = dispatch(
      addActionListener(pendingStatusReported.match, ({ payload: isPending }) => {
        clearInterval(pollTimer);
        if (isPending) pollTimer = setInterval(queryStore, PENDING_POLL_INTERVAL_MS);
      }),
    );
    const removeForegroundListener = services.system.addForegroundListener(queryStore);
    queryStore();

    return () => {
      clearInterval(pollTimer);
      removeActionListener();
      removeForegroundListener();
    };
  };
