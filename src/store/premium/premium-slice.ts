import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Capability, Tier } from '../../domain/tier';

export type PremiumState = {
  tier: Tier;
  /** Set while the upgrade sheet is open. `capability` is the limit that was met, if any. */
  upgradeRequest: { capability: Capability | null } | null;
};

const initialState: PremiumState = { tier: 'free', upgradeRequest: null };

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    tierChanged: (state, { payload }: PayloadAction<Tier>) => {
      state.tier = payload;
    },
    upgradeRequested: (state, { payload }: PayloadAction<Capability | null>) => {
      state.upgradeRequest = { capability: payload };
    },
    upgradeClosed: (state) => {
      state.upgradeRequest = null;
    },
  },
  selectors: {
    selectTier: (state) => state.tier,
    selectUpgradeRequest: (state) => state.upgradeRequest,
  },
});

export const { tierChanged, upgradeRequested, upgradeClosed } = premiumSlice.actions;
export const { selectTier, selectUpgradeRequest } = premiumSlice.selectors;
