import type { Category } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemPicker, Screen, Text } from '../../components';
import type { Roll } from '../../db/shaves/roll-shave';
import type { ItemSummary } from '../../db/summaries';
import { getCategoryNoun, SLOT_ORDER } from '../../domain/categories';
import { useAction, useAppNavigation } from '../../hooks';
import { toDraftWithItems } from '../../navigation/shave-drafts';
import { shaveEndpoints } from '../../store/shaves';
import { PROPOSED_BLADE } from '../../validation/shave-form';
import { RollSlot } from './RollSlot';
import { useLocks } from './useLocks';

type Props = { slots: Category[] };

const describeRoll = (roll: Roll | null) => {
  if (!roll) return 'Lock what you have settled on, then roll for the rest.';
  return roll.isRepeat
    ? 'Nothing untried turned up. You have had this one before.'
    : 'You have never logged this combination.';
};

export const RollForm = ({ slots }: Props) => {
  const navigation = useAppNavigation();
  const rollShave = useAction(shaveEndpoints.rollShave);
  const { locks, setLock } = useLocks();
  const [roll, setRoll] = useState<Roll | null>(null);
  const [pickerSlot, setPickerSlot] = useState<Category | null>(null);

  const getRolledItem = (slot: Category) =>
    roll?.items.find(({ category }) => category === slot) ?? null;
  const toggleLock = (slot: Category) =>
    setLock(slot, locks[slot] === undefined ? getRolledItem(slot) : undefined);

  const lockSlot = (slot: Category, item: ItemSummary | null) => {
    setLock(slot, item);
    // The roll on screen no longer honours the locks.
    setRoll(null);
    setPickerSlot(null);
  };

  const rollAgain = async () => setRoll((await rollShave(locks)) ?? roll);

  const acceptRoll = ({ items, needsFreshBlade }: Roll) => {
    const hasBlade = items.some(({ category }) => category === 'blade');
    const blade =
      needsFreshBlade && hasBlade
        ? { ...PROPOSED_BLADE, optionId: 'fresh' }
        : { ...PROPOSED_BLADE, isUnconfirmed: true };
    navigation.replace('LogShave', toDraftWithItems(items, blade));
  };

  return (
    <Screen
      title="Randomize"
      actions={[
        {
          label: roll ? 'Roll again' : 'Roll',
          variant: roll ? 'outline' : 'primary',
          onPress: rollAgain,
        },
        roll && { label: 'Accept', variant: 'primary', onPress: () => acceptRoll(roll) },
      ]}
    >
      <View aria-live="polite">
        <Text tone={roll && !roll.isRepeat ? 'mint' : 'sage'} className="py-3">
          {describeRoll(roll)}
        </Text>
      </View>
      <View className="gap-1">
        {SLOT_ORDER.filter(
          (slot) => slots.includes(slot) || getRolledItem(slot) || locks[slot],
        ).map((slot) => (
          <RollSlot
            key={slot}
            slot={slot}
            item={locks[slot] ?? getRolledItem(slot)}
            isLocked={locks[slot] !== undefined}
            isRolled={roll !== null}
            onPick={() => setPickerSlot(slot)}
            onToggleLock={() => toggleLock(slot)}
          />
        ))}
      </View>
      {pickerSlot && (
        <ItemPicker
          title={`Lock ${getCategoryNoun(pickerSlot)}`}
          category={pickerSlot}
          otherAction={{ label: 'Leave out', onPress: () => lockSlot(pickerSlot, null) }}
          onPick={(item) => lockSlot(pickerSlot, item)}
          onClose={() => setPickerSlot(null)}
        />
      )}
    </Screen>
  );
};
