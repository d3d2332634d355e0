import { RefusalError } from '../../domain/errors';
import { attemptTask } from '../attempt-task';
import { showToast } from '../toasts';
import type { AppThunk } from '../types';
import { applyBillingResult } from './subscription-cache';

const PURCHASE_ERROR_MESSAGE = 'The purchase did not go through. If you were charged, tap Restore.';
const RESTORE_ERROR_MESSAGE =
  'The store could not be reached. Check your connection and try again.';

/** Shows the store's payment sheet, and reports a failure in a toast. */
export const purchasePremium =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    const runPurchase = async () => {
      const result = await services.billing.purchase();
      dispatch(applyBillingResult(result));
      if (result.status !== 'completed') return;
      if (!result.isPremium) throw new RefusalError(PURCHASE_ERROR_MESSAGE);
      dispatch(showToast('Premium is on. Thank you!'));
    };
    return dispatch(attemptTask(runPurchase, { errorMessage: PURCHASE_ERROR_MESSAGE }));
  };

/** For the Restore button only, because the store may prompt for a password. */
export const restorePremium =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    const runRestore = async () => {
      const result = await services.billing.restore({ isSilent: false });
      dispatch(applyBillingResult(result));
      if (result.status === 'cancelled') return;
      dispatch(
        showToast(
          result.isPremium ? 'Premium restored' : 'This store account has no active subscription.',
        ),
      );
    };
    return dispatch(attemptTask(runRestore, { errorMessage: RESTORE_ERROR_MESSAGE }));
  };
