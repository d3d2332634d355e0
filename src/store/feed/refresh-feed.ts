import { hasReason } from '../../services/backend/backend';
import { getLocalDay } from '../../services/clock/clock';
import { defineStoredValue, type KeyValueStore } from '../../services/key-value/key-value';
import { feedCacheSchema } from '../../validation/feed-cache';
import type { AppThunk } from '../types';
import { feedFailed, feedFetched, feedRequested, selectFeed, type FeedState } from './feed-slice';

const storedFeed = defineStoredValue('feed', feedCacheSchema);

export const readFeedState = (keyValue: KeyValueStore): FeedState => ({
  cache: storedFeed.read(keyValue),
  status: 'idle',
});

/** Fetches the feed, unless a fetch is under way or has already succeeded on the phone's current day. */
export const refreshFeed =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { backend, clock, keyValue, system } }) => {
    const { cache, status } = selectFeed(getState());
    const today = getLocalDay(clock);
    const isFresh = cache !== null && getLocalDay(clock, cache.fetchedAt) === today;
    if (isFresh || status === 'fetching') return;

    dispatch(feedRequested());
    try {
      const fetched = { fetchedAt: clock.now(), cards: await backend.getFeed(today) };
      storedFeed.write(keyValue, fetched);
      dispatch(feedFetched(fetched));
    } catch (error) {
      if (!hasReason(error, 'unavailable')) system.logError(error);
      dispatch(feedFailed());
    }
  };
