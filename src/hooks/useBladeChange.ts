import type { Outcome } from '../db/core';
import type { ItemSummary } from '../db/summaries';
import { formatItemName } from '../domain/items';
import { bladeEndpoints } from '../store/blades';
import { showUndoToast } from '../store/undo';
import { useAction } from './useAction';
import { useAppDispatch } from './useAppStore';
import { useUndoableAction } from './useUndoableAction';

/** The actions that can displace a blade, each confirmed by a toast that can reverse it. */
export const useBladeChange = () => {
  const dispatch = useAppDispatch();
  const runLoadBlade = useAction(bladeEndpoints.loadBlade);
  const runMoveBlade = useAction(bladeEndpoints.moveBlade);
  const runRemoveBlade = useUndoableAction(bladeEndpoints.removeBlade);

  const removeBlade = (pieceId: string, endReason: 'setAside' | 'discarded') =>
    runRemoveBlade(
      { pieceId, endReason },
      endReason === 'setAside' ? 'Blade set aside' : 'Blade discarded',
    );

  const confirmChange = (message: string, outcome?: Outcome<{ discardedPieceId?: string }>) => {
    if (!outcome) return false;
    const pieceId = outcome.result.discardedPieceId;
    if (pieceId) {
      const setAside = { label: 'Set aside', onPress: () => removeBlade(pieceId, 'setAside') };
      dispatch(showUndoToast(`${message}. Old blade discarded.`, outcome.revisions, [setAside]));
    } else {
      dispatch(showUndoToast(message, outcome.revisions));
    }
    return true;
  };

  return {
    confirmChange,
    removeBlade,
    loadBlade: async (razor: ItemSummary, item: ItemSummary, startUses = 0) =>
      confirmChange(
        `${formatItemName(item)} loaded`,
        await runLoadBlade({ razorId: razor.id, bladeId: item.id, startUses }),
      ),
    moveBlade: async (pieceId: string, razor: ItemSummary) =>
      confirmChange(
        `Blade moved to ${formatItemName(razor)}`,
        await runMoveBlade({ pieceId, razorId: razor.id }),
      ),
  };
};
