import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedCache } from '../../validation/feed-cache';

export type FeedState = { cache: FeedCache | null; status: 'idle' | 'fetching' | 'failed' };

const initialState: FeedState = { cache: null, status: 'idle' };

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedRequested: (state) => {
      state.status = 'fetching';
    },
    feedFetched: (state, { payload }: PayloadAction<FeedCache>) => {
      state.cache = payload;
      state.status = 'idle';
    },
    feedFailed: (state) => {
      state.status = 'failed';
    },
  },
  selectors: { selectFeed: (state) => state },
});

export const { feedRequested, feedFetched, feedFailed } = feedSlice.actions;
export const { selectFeed } = feedSlice.selectors;
