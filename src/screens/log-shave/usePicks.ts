import { useController } from 'react-hook-form';
import { takesBlade } from '../../domain/blades/formats';
import { addMatches, findSlotItem, togglePick } from '../../domain/shaves';
import { useAppDispatch } from '../../hooks';
import { attemptTask } from '../../store/attempt-task';
import { denEndpoints } from '../../store/den';
import { readQuery } from '../../store/read-query';
import type { PickedItem } from '../../validation/picked-item';
import { PROPOSED_BLADE } from '../../validation/shave-form';
import type { ShaveFormApi } from './form-values';

/** The form's items, and what follows from picking one. */
export const usePicks = ({ control, getValues, setValue }: ShaveFormApi) => {
  const dispatch = useAppDispatch();
  const {
    field: { value: picks, onChange: setPicks },
    fieldState,
  } = useController({ control, name: 'items' });

  const fillMatches = async (soapId: string) => {
    const matches = await dispatch(
      attemptTask(() => dispatch(readQuery(denEndpoints.listMatches, soapId))),
    );
    const latestPicks = getValues('items');
    if (matches && latestPicks.some(({ id }) => id === soapId))
      setPicks(addMatches(latestPicks, matches));
  };

  const toggleItem = (item: PickedItem) => {
    let next = togglePick(picks, item);
    // A blade that was picked for one razor says nothing about the next.
    if (item.slot === 'razor' && (findSlotItem(picks, 'razor') || !takesBlade(item.format)))
      next = next.filter(({ slot }) => slot !== 'blade');
    if (item.slot === 'razor' || item.slot === 'blade') setValue('blade', PROPOSED_BLADE);
    if (item.slot === 'razor') setValue('setting', null);
    if (item.slot === 'soap') next = next.filter(({ isMatched }) => !isMatched);
    setPicks(next);
    if (item.slot === 'soap') fillMatches(item.id);
  };

  return { picks, setPicks, toggleItem, error: fieldState.error?.message };
};

export type Picks = ReturnType<typeof usePicks>;
