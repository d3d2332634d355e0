import Papa from 'papaparse';
import { exportCsv, importCsv, previewImport } from '../../src/db/csv';
import { suggestOptions } from '../../src/domain/csv/import-options';
import { ignoreProgress } from '../../src/domain/csv/progress';
import { readTable } from '../../src/domain/csv/read-table';
import { createTestCore } from './test-core';

/** `content` is a text or a list of lines. */
export const buildDocument = (content, name = 'shaves.csv') => {
  const bytes = new TextEncoder().encode([content].flat().join('\n'));
  return { name, size: bytes.length, readBytes: async () => bytes };
};

export const readTestTable = (content) => readTable(buildDocument(content), ignoreProgress);

const buildRequest = async (content, options) => {
  const table = await readTestTable(content);
  return { table, options: { ...suggestOptions(table), ...options }, onProgress: ignoreProgress };
};

/** A test core that can preview, import and export CSV. */
export const createCsvCore = async (overrides?) => {
  const core = await createTestCore(overrides);
  const exportText = async (kind) => (await core.runQuery(exportCsv, kind)).text;
  const exportRows = async (kind) =>
    Papa.parse(await exportText(kind), { delimiter: ',', header: true, skipEmptyLines: true }).data;
  return {
    ...core,
    exportText,
    exportRows,
    exportColumn: async (kind, column) => (await exportRows(kind)).map((row) => row[column]),
    previewFile: async (content, options?) =>
      core.runQuery(previewImport, await buildRequest(content, options)),
    importFile: async (content, options?) =>
      core.getResult(importCsv, await buildRequest(content, options)),
  };
};
