import { Dialog, Sheet, Text } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import { formatItemName } from '../../domain/items';
import { useAction, useAppDispatch, useAppNavigation } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { showToast } from '../../store/toasts';
import { formatCount } from '../../utils/format';

type Props = { detail: ItemDetailData; onArchive(): void; onClose(): void };

const describeDeletion = ({ item, loadedBlade, bladeUsage }: ItemDetailData) => {
  const holders =
    bladeUsage?.inUse
      .filter(({ state }) => state === 'loaded')
      .map(({ razor }) => formatItemName(razor)) ?? [];
  return [
    `${formatItemName(item)} is removed from your den for good.`,
    loadedBlade && 'Its blade is set aside.',
    holders.length > 0 && `${holders.join(', ')} will be empty.`,
  ]
    .filter(Boolean)
    .join(' ');
};

export const DeleteDialog = ({ detail, onArchive, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const deleteItem = useAction(denEndpoints.deleteItem);
  const { item } = detail;

  if (item.useCount > 0) {
    const isActive = item.status === 'active';
    return (
      <Sheet
        title="It cannot be deleted"
        actions={[
          { label: isActive ? 'Cancel' : 'OK', onPress: onClose },
          isActive && { label: 'Archive instead', variant: 'primary', onPress: onArchive },
        ]}
        onClose={onClose}
      >
        <Text>{`${formatItemName(item)} is part of ${formatCount(item.useCount, 'logged shave')}. Archived, it is out of the way and your log stays whole.`}</Text>
      </Sheet>
    );
  }

  const confirmDeletion = async () => {
    if (!(await deleteItem(item.id))) return;
    navigation.goBack();
    dispatch(showToast(`${formatItemName(item)} deleted`));
  };

  return (
    <Dialog
      title="Delete this item?"
      message={describeDeletion(detail)}
      confirmLabel="Delete"
      destructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
};
