import type { ItemIdentity } from '../../db/items/item-checks';
import type { ItemSummary } from '../../db/summaries';
import { useAction, useQuery } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { Button } from '../button/Button';

type Props = { item: ItemIdentity; onUnarchived(item: ItemSummary): void };

/** Shown under a refused name, when the item that has that name is archived. */
export const UnarchiveOffer = ({ item: { id, category, brand, name }, onUnarchived }: Props) => {
  const { currentData: duplicate } = useQuery(denEndpoints.findDuplicate, {
    id,
    category,
    brand,
    name,
  });
  const unarchiveItem = useAction(denEndpoints.unarchiveItem);
  if (duplicate?.status !== 'archived') return null;

  const unarchiveDuplicate = async () => {
    if (await unarchiveItem(duplicate.id)) onUnarchived({ ...duplicate, status: 'active' });
  };
  return <Button label="Unarchive it" onPress={unarchiveDuplicate} />;
};
