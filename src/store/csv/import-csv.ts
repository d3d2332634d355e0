import { importCsv, previewImport } from '../../db/csv';
import type { ImportOptions } from '../../domain/csv/import-options';
import type { ImportPreview } from '../../domain/csv/import-plan';
import type { ProgressListener } from '../../domain/csv/progress';
import { readTable, type Table } from '../../domain/csv/read-table';
import { RefusalError } from '../../domain/errors';
import type { PickedDocument } from '../../services/documents/documents';
import { announceRecordsChanged } from '../api';
import type { AppThunk } from '../types';

// These are thunks, because RTK Query would serialize a table of 100,000 rows as its cache key.

/** Aborting `signal` stops the work at its next report of progress, and rolls it back. */
export type ProgressObserver = { signal: AbortSignal; onProgress(fraction: number): void };

const createProgressListener =
  ({ signal, onProgress }: ProgressObserver): ProgressListener =>
  async (fraction) => {
    if (!signal.aborted) onProgress(fraction);
    // Only a timer lets the JavaScript thread render and handle taps; a resolved promise does not.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new RefusalError('Import cancelled. Nothing was changed.');
  };

export const readDocument = (document: PickedDocument, observer: ProgressObserver) =>
  readTable(document, createProgressListener(observer));

export const loadPreview =
  (
    table: Table,
    options: ImportOptions,
    observer: ProgressObserver,
  ): AppThunk<Promise<ImportPreview>> =>
  (_dispatch, _getState, { core }) =>
    core.runQuery(previewImport, { table, options, onProgress: createProgressListener(observer) });

export const applyImport =
  (
    table: Table,
    options: ImportOptions,
    observer: ProgressObserver,
  ): AppThunk<Promise<ImportPreview>> =>
  async (dispatch, _getState, { core }) => {
    const onProgress = createProgressListener(observer);
    const { result } = await core.runAction(importCsv, { table, options, onProgress });
    announceRecordsChanged(dispatch, 'local');
    return result;
  };
