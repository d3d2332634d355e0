export { startSync } from './start-sync';
