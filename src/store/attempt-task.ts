import { getFailureMessage, toFailure } from './failure';
import { requestUpgrade } from './premium/request-upgrade';
import { showToast } from './toasts';
import type { AppThunk } from './types';

export type AttemptOptions = {
  /** Shown for an unexpected error. */
  errorMessage?: string;
  /** Shows a refusal beside its field. Returns false when the form has no such field. */
  onFieldError?(field: string, message: string): boolean;
};

const DEFAULT_ERROR_MESSAGE = 'That did not work, and nothing was changed. Try again.';

/**
 * The one way to report an error. Resolves to `task`'s result, or to undefined once its failure has
 * been shown. A task that needs premium opens the upgrade sheet and runs again after a purchase.
 */
export const attemptTask =
  <Result>(
    task: () => Promise<Result> | Result,
    options: AttemptOptions = {},
  ): AppThunk<Promise<Result | undefined>> =>
  async (dispatch, _getState, { services }) => {
    try {
      return await task();
    } catch (thrown) {
      const error = toFailure(thrown, services.system);
      if (error.failure === 'premiumRequired') {
        const hasUpgraded = await dispatch(requestUpgrade(error.capability));
        return hasUpgraded ? dispatch(attemptTask(task, options)) : undefined;
      }
      const isShownAtField =
        error.failure === 'refused' &&
        error.field &&
        options.onFieldError?.(error.field, error.message);
      if (!isShownAtField) {
        const message = getFailureMessage(error, options.errorMessage ?? DEFAULT_ERROR_MESSAGE);
        dispatch(showToast(message, { tone: 'coral' }));
      }
      return undefined;
    }
  };
