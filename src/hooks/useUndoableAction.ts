import type { Outcome } from '../db/core';
import { showUndoToast } from '../store/undo';
import { useAction, type ActionEndpoint } from './useAction';
import { useAppDispatch } from './useAppStore';

/** Like `useAction`, but confirms with a toast that offers Undo, and resolves to whether it succeeded. */
export const useUndoableAction = <Input>(endpoint: ActionEndpoint<Input, Outcome<unknown>>) => {
  const dispatch = useAppDispatch();
  const runAction = useAction(endpoint);
  return async (input: Input, confirmation: string) => {
    const outcome = await runAction(input);
    if (outcome) dispatch(showUndoToast(confirmation, outcome.revisions));
    return outcome !== undefined;
  };
};
