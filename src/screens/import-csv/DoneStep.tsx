import { EmptyState, Screen } from '../../components';
import type { FileKind } from '../../domain/csv/fields';
import type { ImportPreview } from '../../domain/csv/import-plan';
import { useAppNavigation } from '../../hooks';
import { formatCount } from '../../utils/format';
import { formatImportedCount } from './import-labels';
import { RowCounts } from './RowCounts';

const DESTINATIONS = {
  log: { art: 'razor', label: 'Open History', route: 'HistoryTab' },
  den: { art: 'brush', label: 'Open Den', route: 'DenTab' },
} as const;

type Props = { kind: FileKind; result: ImportPreview; onChooseFile(): void };

export const DoneStep = ({ kind, result, onChooseFile }: Props) => {
  const navigation = useAppNavigation();
  const { art, label, route } = DESTINATIONS[kind];
  const hasCreatedItems = kind === 'log' && result.newItemCount > 0;

  const openDestination = () => {
    navigation.popToTop();
    navigation.navigate(route);
  };

  return (
    <Screen
      title="Import"
      actions={[
        { label: 'Next file', onPress: onChooseFile },
        { label, variant: 'primary', onPress: openDestination },
      ]}
    >
      <EmptyState
        art={art}
        title={`Imported ${formatImportedCount(kind, result)}`}
        message={
          hasCreatedItems
            ? `Your den gained ${formatCount(result.newItemCount, 'item')}.`
            : undefined
        }
      />
      <RowCounts preview={result} />
    </Screen>
  );
};
