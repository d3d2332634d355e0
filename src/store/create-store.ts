import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Connection } from '../db/connection';
import { createCore, type Core } from '../db/core';
import type { Services } from '../services/services';
import { storedAccount } from './account';
import { api } from './api';
import { readFeedState } from './feed';
import { readPremiumState, selectTier } from './premium';
import { rootReducer } from './root-reducer';
import { selectDefaultThreshold, storedSettings } from './settings';

export const createAppStore = (services: Services, connection: Connection) => {
  const core: Core = createCore(connection, {
    clock: services.clock,
    createId: services.createId,
    getRandom: services.getRandom,
    getTier: () => selectTier(store.getState()),
    getDefaultThreshold: () => selectDefaultThreshold(store.getState()),
  });

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      account: storedAccount.read(services.keyValue),
      feed: readFeedState(services.keyValue),
      premium: readPremiumState(services),
      settings: storedSettings.read(services.keyValue),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, core } },
        // These development checks walk every action, and an import carries up to 100,000 rows.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
  return store;
};

export type AppStore = ReturnType<typeof createAppStore>;
