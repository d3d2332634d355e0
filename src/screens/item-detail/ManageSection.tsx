import { useState } from 'react';
import { Button, Dialog, Section } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import { formatItemName } from '../../domain/items';
import { useAction, useAppDispatch } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { showToast } from '../../store/toasts';
import { DeleteDialog } from './DeleteDialog';

type Props = { detail: ItemDetailData; onArchive(): void };

const describeMove = ({ item, matches }: ItemDetailData) => {
  const move = `${formatItemName(item)} moves to Additional Cares. Its past shaves still list it.`;
  if (matches.length === 0) return move;
  return `${move} Its matching pairs are removed: ${matches.map(formatItemName).join(', ')}.`;
};

export const ManageSection = ({ detail, onArchive }: Props) => {
  const dispatch = useAppDispatch();
  const moveToAdditionalCare = useAction(denEndpoints.moveToAdditionalCare);
  const [dialog, setDialog] = useState<'move' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  const moveItem = async () => {
    if (!(await moveToAdditionalCare(detail.item.id))) return;
    closeDialog();
    dispatch(showToast('Moved to Additional Cares'));
  };

  const archiveInstead = () => {
    closeDialog();
    onArchive();
  };

  return (
    <Section title="Manage">
      {detail.item.category === 'fragrance' && (
        <Button label="Move to additional care" onPress={() => setDialog('move')} />
      )}
      <Button label="Delete" variant="danger" onPress={() => setDialog('delete')} />
      {dialog === 'move' && (
        <Dialog
          title="Move to additional care?"
          message={describeMove(detail)}
          confirmLabel="Move"
          onConfirm={moveItem}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteDialog detail={detail} onArchive={archiveInstead} onClose={closeDialog} />
      )}
    </Section>
  );
};
