import { useController } from 'react-hook-form';
import type { ShaveDefaults } from '../../db/shaves/shave-defaults';
import { takesBlade } from '../../domain/blades/formats';
import { addMatches, findSlotItem, togglePick } from '../../domain/shaves';
import type { PickedItem } from '../../validation/picked-item';
import { PROPOSED_BLADE } from '../../validation/shave-form';
import type { ShaveFormApi } from './form-values';

/** The form's items, and what follows from picking one. */
export const usePicks = (
  { control, setValue }: ShaveFormApi,
  soapMatches: ShaveDefaults['soapMatches'],
) => {
  const {
    field: { value: picks, onChange: setPicks },
    fieldState,
  } = useController({ control, name: 'items' });

  const toggleRazor = (razor: PickedItem) => {
    // A blade that was picked for one razor says nothing about the next.
    const keepsBlade = !findSlotItem(picks, 'razor') && takesBlade(razor.format);
    setPicks(togglePick(picks, razor).filter(({ slot }) => keepsBlade || slot !== 'blade'));
    setValue('blade', PROPOSED_BLADE);
    setValue('setting', null);
  };

  const toggleSoap = (soap: PickedItem) => {
    const ownPicks = togglePick(picks, soap).filter(({ isMatched }) => !isMatched);
    const soapId = findSlotItem(ownPicks, 'soap')?.id;
    setPicks(
      addMatches(
        ownPicks,
        soapMatches.filter(({ ownerId }) => ownerId === soapId),
      ),
    );
  };

  const toggleItem = (item: PickedItem) => {
    if (item.slot === 'razor') toggleRazor(item);
    else if (item.slot === 'soap') toggleSoap(item);
    else setPicks(togglePick(picks, item));
  };

  return { picks, setPicks, toggleItem, error: fieldState.error?.message };
};

export type Picks = ReturnType<typeof usePicks>;
