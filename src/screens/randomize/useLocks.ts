import { CATEGORIES, type Category } from '@third-pass/protocol';
import { useState } from 'react';
import type { ItemSummary } from '../../db/summaries';
import type { Locks } from '../../domain/randomize';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { attemptTask } from '../../store/attempt-task';
import { selectSettings, updateSettings } from '../../store/settings';

/** A locked item lasts for one visit. A slot that is left out stays so until the user unlocks it. */
export const useLocks = () => {
  const dispatch = useAppDispatch();
  const { skippedSlots } = useAppSelector(selectSettings);
  const [locks, setLocks] = useState<Locks<ItemSummary>>(
    Object.fromEntries(skippedSlots.map((slot) => [slot, null])),
  );

  /** `undefined` unlocks the slot. */
  const setLock = (slot: Category, item: ItemSummary | null | undefined) => {
    const next = { ...locks, [slot]: item };
    setLocks(next);
    const changes = { skippedSlots: CATEGORIES.filter((category) => next[category] === null) };
    dispatch(attemptTask(() => dispatch(updateSettings(changes))));
  };

  return { locks, setLock };
};
