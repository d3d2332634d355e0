export { startSync } from './start-sync';
export { mergeDenIntoAccount, replaceDenWithAccount, syncNow } from './sync-actions';
export { syncEndpoints } from './sync-endpoints';
export { selectSync } from './sync-slice';
