import type { BackgroundTask } from '../types';

export const startSync = (): BackgroundTask => () => () => {};
