export { readRecord, readRecords } from './read-records';
export { undoRevisions } from './undo-revisions';
export {
  createRecord,
  createRecords,
  deleteRecord,
  storeRecords,
  updateRecord,
  type RecordFields,
} from './write-records';
