import { addListener, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';
import type { AppThunk } from './types';

type Matcher<Matched> = (action: unknown) => action is Matched;

/** Calls `listener` after each matching action. Returns a function that unsubscribes. */
export const addActionListener =
  <Matched extends UnknownAction>(
    matcher: Matcher<Matched>,
    listener: (action: Matched) => void,
  ): AppThunk<() => void> =>
  (dispatch) =>
    // The listener middleware replaces this action's return value, which a thunk's `dispatch` type omits.
    dispatch(
      addListener({ predicate: matcher, effect: (action) => listener(action as Matched) }),
    ) as unknown as UnsubscribeListener;

export const waitForAction =
  <Matched extends UnknownAction>(matcher: Matcher<Matched>): AppThunk<Promise<Matched>> =>
  (dispatch) =>
    new Promise((resolve) => {
      const unsubscribe = dispatch(
        addActionListener(matcher, (action) => {
          unsubscribe();
          resolve(action);
        }),
      );
    });
