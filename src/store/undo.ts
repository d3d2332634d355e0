import type { Revision } from '../db/context';
import { undoRevisions } from '../db/records';
import { api, defineAction } from './api';
import { attemptTask } from './attempt-task';
import { showToast, type ToastAction } from './toasts';
import type { AppThunk } from './types';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ undoRevisions: build.mutation(defineAction(undoRevisions)) }),
});

/** Confirms an action with a toast whose Undo reverses the action's `revisions`. */
export const showUndoToast =
  (message: string, revisions: Revision[], otherActions: ToastAction[] = []): AppThunk =>
  (dispatch) => {
    const undoAction = async () => {
      await dispatch(endpoints.undoRevisions.initiate(revisions, { track: false })).unwrap();
      dispatch(showToast('Undone'));
    };
    const actions = [
      ...otherActions,
      { label: 'Undo', onPress: () => dispatch(attemptTask(undoAction)) },
    ];
    dispatch(showToast(message, { actions }));
  };
