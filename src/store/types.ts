import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Dependencies } from './dependencies';
import type { rootReducer } from './root-reducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;

/** Starts work that lasts as long as the app, and returns a function that stops it. */
export type BackgroundTask = AppThunk<() => void>;
