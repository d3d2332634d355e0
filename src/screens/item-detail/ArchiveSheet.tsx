import { ARCHIVE_REASONS, type ArchiveReason } from '@third-pass/protocol';
import { Sheet, Text } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import { formatItemName } from '../../domain/items';
import { ARCHIVE_REASON_LABELS, describeArchived } from '../../domain/labels';
import { useUndoableAction } from '../../hooks';
import { denEndpoints } from '../../store/den';

type Props = { detail: ItemDetailData; onClose(): void };

export const ArchiveSheet = ({ detail: { item, loadedBlade }, onClose }: Props) => {
  const archiveItem = useUndoableAction(denEndpoints.archiveItem);

  const archiveWithReason = async (reason: ArchiveReason) => {
    if (await archiveItem({ itemId: item.id, reason }, describeArchived(reason))) onClose();
  };

  return (
    <Sheet
      title="Why archive it?"
      actions={ARCHIVE_REASONS.map((reason) => ({
        label: ARCHIVE_REASON_LABELS[reason],
        onPress: () => archiveWithReason(reason),
      }))}
      onClose={onClose}
    >
      <Text>
        {formatItemName(item)} leaves your active den and stays in your past shaves.
        {loadedBlade && ' Its blade is set aside with its count.'}
      </Text>
    </Sheet>
  );
};
