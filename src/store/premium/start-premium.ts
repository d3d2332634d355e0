import type { Services } from '../../services/services';
import type { BackgroundTask } from '../types';
import { premiumSlice, tierChanged, type PremiumState } from './premium-slice';

export const readPremiumState = (_services: Services): PremiumState =>
  premiumSlice.getInitialState();

export const startPremium =
  (): BackgroundTask =>
  (dispatch, _getState, { services }) => {
    const refreshTier = () =>
      services.billing
        .restore()
        .then(
          ({ isPremium }) => dispatch(tierChanged(isPremium ? 'premium' : 'free')),
          services.system.logError,
        );
    refreshTier();
    return services.system.addForegroundListener(refreshTier);
  };
