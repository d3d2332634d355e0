import { useState } from 'react';
import type { FileKind } from '../../domain/csv/fields';
import { suggestOptions, type ImportOptions } from '../../domain/csv/import-options';
import type { ImportPreview } from '../../domain/csv/import-plan';
import type { Table } from '../../domain/csv/read-table';
import { useAppDispatch, useServices, useTask } from '../../hooks';
import type { PickedDocument } from '../../services/documents/documents';
import { applyImport, loadPreview, readDocument } from '../../store/csv';
import { getFailureMessage, toFailure } from '../../store/failure';
import { useProgressTask } from './useProgressTask';

/** `preview` always belongs to `options`, so what the user sees is what is imported. */
export type Draft = {
  fileName: string;
  table: Table;
  options: ImportOptions;
  preview: ImportPreview;
};

type Step =
  | { name: 'choose'; failure?: { fileName: string; message: string } }
  | { name: 'preview'; draft: Draft }
  | { name: 'done'; kind: FileKind; result: ImportPreview };

export const useImportFlow = () => {
  const dispatch = useAppDispatch();
  const { documents, system } = useServices();
  const { runTask } = useTask();
  const { progress, startTask, cancelTask } = useProgressTask();
  const [step, setStep] = useState<Step>({ name: 'choose' });

  const showPreview = async (fileName: string, table: Table, options: ImportOptions) => {
    const preview = await startTask('Checking rows', (observer) =>
      dispatch(loadPreview(table, options, observer)),
    );
    setStep({ name: 'preview', draft: { fileName, table, options, preview } });
  };

  const openDocument = async (document: PickedDocument) => {
    try {
      const table = await startTask('Reading the file', (observer) =>
        readDocument(document, observer),
      );
      await showPreview(document.name, table, suggestOptions(table));
    } catch (error) {
      // Not a toast: the message says how to repair the file, so it must stay on screen.
      const message = getFailureMessage(
        toFailure(error, system),
        'This file could not be read. Try again.',
      );
      setStep({ name: 'choose', failure: { fileName: document.name, message } });
    }
  };

  const chooseFile = () =>
    runTask(async () => {
      const document = await documents.pickDocument();
      if (document) await openDocument(document);
    });

  const changeOptions = ({ fileName, table }: Draft, options: ImportOptions) =>
    runTask(() => showPreview(fileName, table, options));

  const importDraft = ({ table, options }: Draft) =>
    runTask(async () => {
      const result = await startTask('Importing', (observer) =>
        dispatch(applyImport(table, options, observer)),
      );
      setStep({ name: 'done', kind: options.kind, result });
    });

  return { step, progress, chooseFile, changeOptions, importDraft, cancelTask };
};
