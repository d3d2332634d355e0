export { applyImport, loadPreview, readDocument, type ProgressObserver } from './import-csv';
export { shareCsv } from './share-csv';
