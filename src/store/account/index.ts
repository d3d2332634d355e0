import type { AppThunk, RootState } from '../types';

export const selectIsSignedIn = (_state: RootState) => false;
export const signIn = (): AppThunk<Promise<boolean>> => async () => false;
