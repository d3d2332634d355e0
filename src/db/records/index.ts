export { readRecord, readRecords } from './read-records';
export { undoRevisions } from './undo-revisions';
export {
  createRecord,
  createRecords,
  deleteRecord,
  storeRecords,
  updateRecord,
  type RecordFields,
  type RecordWrite,
} from './write-records';
