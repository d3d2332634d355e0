import { useState } from 'react';
import { TreeRow } from '../../components';
import type { FileKind } from '../../domain/csv/fields';
import { useAppDispatch, useAppNavigation, useTask } from '../../hooks';
import { shareCsv } from '../../store/csv';

const EXPORTS = [
  { kind: 'den', label: 'Export den to CSV' },
  { kind: 'log', label: 'Export shaves to CSV' },
] as const;

export const DataRows = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // Both rows share one task, because Android rejects a second share sheet while one is open.
  const { runTask } = useTask();
  const [exportingKind, setExportingKind] = useState<FileKind | null>(null);

  const exportFile = (kind: FileKind) =>
    runTask(
      () => {
        setExportingKind(kind);
        return dispatch(shareCsv(kind)).finally(() => setExportingKind(null));
      },
      { errorMessage: 'The file could not be exported. Try again.' },
    );

  return (
    <>
      {EXPORTS.map(({ kind, label }) => (
        <TreeRow
          key={kind}
          label={label}
          value={kind === exportingKind ? 'Working' : undefined}
          onPress={() => exportFile(kind)}
        />
      ))}
      <TreeRow label="Import from CSV" isLast onPress={() => navigation.navigate('ImportCsv')} />
    </>
  );
};
