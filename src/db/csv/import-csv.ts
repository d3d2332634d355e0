import { needsInput, type ImportPreview, type ImportRequest } from '../../domain/csv/import-plan';
import { planDenImport } from '../../domain/csv/plan-den';
import { planLogImport } from '../../domain/csv/plan-log';
import { scaleProgress } from '../../domain/csv/progress';
import { RefusalError } from '../../domain/errors';
import { assertAllowed } from '../../domain/tier';
import type { QueryContext, Transaction } from '../context';
import { listStoredItems, listStoredShaves } from './stored-records';
import { writeDen } from './write-den';
import { writeLog } from './write-log';

/** The fraction of an import's duration that planning takes. */
const PLANNING_SHARE = 0.2;

const planDen = async ({ db }: QueryContext, request: ImportRequest) =>
  planDenImport(request, await listStoredItems(db));

const planLog = async ({ db, clock, createId }: QueryContext, request: ImportRequest) =>
  planLogImport(request, {
    storedItems: await listStoredItems(db),
    storedShaves: await listStoredShaves(db),
    now: clock.now(),
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    createId,
  });

export const previewImport = async (context: QueryContext, request: ImportRequest) => {
  const planImport = request.options.kind === 'den' ? planDen : planLog;
  return (await planImport(context, request)).preview;
};

const assertImportable = (tx: Transaction, preview: ImportPreview) => {
  if (needsInput(preview)) throw new RefusalError('Answer the questions about this file first.');
  for (const capability of preview.capabilities) assertAllowed(tx.getTier(), capability);
};

/** Imports the new rows and returns what it did. It plans again, since a sync may have followed the preview. */
export const importCsv = async (tx: Transaction, request: ImportRequest) => {
  const planRequest = {
    ...request,
    onProgress: scaleProgress(request.onProgress, 0, PLANNING_SHARE),
  };
  const onWriteProgress = scaleProgress(request.onProgress, PLANNING_SHARE, 1);

  if (request.options.kind === 'den') {
    const plan = await planDen(tx, planRequest);
    assertImportable(tx, plan.preview);
    await writeDen(tx, plan, onWriteProgress);
    return plan.preview;
  }
  const plan = await planLog(tx, planRequest);
  assertImportable(tx, plan.preview);
  await writeLog(tx, plan, request.options, onWriteProgress);
  return plan.preview;
};
