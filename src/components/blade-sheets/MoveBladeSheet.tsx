import type { BladeSummary } from '../../db/blades/blade-summary';
import type { ItemSummary } from '../../db/summaries';
import { isDue } from '../../domain/blades/wear';
import { formatItemName } from '../../domain/items';
import { useBladeChange, useQuery } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { ItemPicker } from '../item-picker/ItemPicker';

type Props = { blade: BladeSummary; onClose(): void };

export const MoveBladeSheet = ({ blade, onClose }: Props) => {
  const { moveBlade } = useBladeChange();
  const { data } = useQuery(bladeEndpoints.getAllRazors);

  const describeRazor = ({ id, format }: ItemSummary) => {
    if (format === 'straight') return 'Takes no blade';
    const held = data?.blades.find(({ state, razor }) => state === 'loaded' && razor.id === id);
    if (!held) return data ? 'Empty' : '';
    if (held.pieceId === blade.pieceId) return 'Holds this blade now';
    return `${formatItemName(held.item)} will be ${isDue(held) ? 'discarded' : 'set aside'}`;
  };

  const moveToRazor = async (razor: ItemSummary) => {
    if (await moveBlade(blade.pieceId, razor)) onClose();
  };

  return (
    <ItemPicker
      title="Move to which razor?"
      category="razor"
      describeItem={describeRazor}
      onPick={moveToRazor}
      onClose={onClose}
    />
  );
};
