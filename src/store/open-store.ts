import { openConnection } from '../db/connection';
import type { Services } from '../services/services';
import { api } from './api';
import { createAppStore } from './create-store';
import { deleteUnreferencedPhotos } from './photos';
import { startPremium } from './premium';
import { startReminders } from './reminders';
import { startSync } from './sync';
import type { BackgroundTask } from './types';

const BACKGROUND_TASKS: BackgroundTask[] = [startPremium(), startReminders(), startSync()];

/** Opens the database, builds the store over it and starts the background tasks. */
export const openStore = async (services: Services) => {
  const connection = await openConnection(await services.openDatabase());
  const store = createAppStore(services, connection);
  store.dispatch(deleteUnreferencedPhotos()).catch(services.system.logError);
  const stopFunctions = BACKGROUND_TASKS.map((task) => store.dispatch(task));
  return {
    store,
    close: () => {
      for (const stopTask of stopFunctions) stopTask();
      store.dispatch(api.util.resetApiState());
      return connection.close();
    },
  };
};
