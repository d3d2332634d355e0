import { isAllowed, type Capability } from '../../domain/tier';
import { waitForAction } from '../listeners';
import type { AppThunk } from '../types';
import { selectTier, upgradeClosed, upgradeRequested } from './premium-slice';

/** Opens the upgrade sheet. Resolves when it closes, to whether the user is now premium. */
export const requestUpgrade =
  (capability: Capability | null): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    dispatch(upgradeRequested(capability));
    await dispatch(waitForAction(upgradeClosed.match));
    return selectTier(getState()) === 'premium';
  };

/** Resolves to whether the user has `capability`, offering the upgrade first if they do not. */
export const requireCapability =
  (capability: Capability): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) =>
    isAllowed(selectTier(getState()), capability) || dispatch(requestUpgrade(capability));
