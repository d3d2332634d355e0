export { exportCsv } from './export-csv';
export { importCsv, previewImport } from './import-csv';
