export { syncAccount, type SyncResult } from './sync-account';
export type { SyncContext } from './sync-context';
export { createSyncScheduler, type SyncScheduler } from './sync-scheduler';
