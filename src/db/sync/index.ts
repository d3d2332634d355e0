export { applyExchange } from './apply-exchange';
export { readOutgoingChanges, requeueAllRecords, retryRefusals } from './outbox';
export { adoptDen, claimDen, eraseDen, readSyncState } from './ownership';
export {
  forgetUnreferencedPhotos,
  listQueuedPhotoKeys,
  requeuePhotos,
  setPhotoState,
} from './photo-queue';
export { getSyncSummary, type Refusal, type SyncSummary } from './sync-summary';
