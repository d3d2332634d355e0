import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Subscription } from '../../domain/subscription';
import type { Capability, Tier } from '../../domain/tier';

export type PremiumState = {
  /** Null for a free user. */
  subscription: Subscription | null;
  /** A purchase awaits approval or payment. */
  isPurchasePending: boolean;
  /** Set while the upgrade sheet is open. `capability` is the limit that was met, if any. */
  upgradeRequest: { capability: Capability | null } | null;
};

const initialState: PremiumState = {
  subscription: null,
  isPurchasePending: false,
  upgradeRequest: null,
};

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    subscriptionChanged: (state, { payload }: PayloadAction<Subscription | null>) => {
      state.subscription = payload;
    },
    pendingStatusReported: (state, { payload }: PayloadAction<boolean>) => {
      state.isPurchasePending = payload;
    },
    upgradeRequested: (state, { payload }: PayloadAction<Capability | null>) => {
      state.upgradeRequest = { capability: payload };
    },
    upgradeClosed: (state) => {
      state.upgradeRequest = null;
    },
  },
  selectors: {
    selectTier: (state): Tier => (state.subscription ? 'premium' : 'free'),
    selectSubscription: (state) => state.subscription,
    selectIsPurchasePending: (state) => state.isPurchasePending,
    selectUpgradeRequest: (state) => state.upgradeRequest,
  },
});

export const { subscriptionChanged, pendingStatusReported, upgradeRequested, upgradeClosed } =
  premiumSlice.actions;
export const { selectTier, selectSubscription, selectIsPurchasePending, selectUpgradeRequest } =
  premiumSlice.selectors;
