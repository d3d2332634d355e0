import { exportCsv } from '../../db/csv';
import type { FileKind } from '../../domain/csv/fields';
import type { AppThunk } from '../types';

export const shareCsv =
  (kind: FileKind): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { core, services }) => {
    const { fileName, text } = await core.runQuery(exportCsv, kind);
    await services.sharing.shareFile({
      name: fileName,
      mimeType: 'text/csv',
      bytes: new TextEncoder().encode(text),
    });
  };
