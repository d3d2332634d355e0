import type { Category } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldError, Notice, PickedRow, TextButton } from '../../components';
import type { ShaveDefaults } from '../../db/shaves/shave-defaults';
import { CATEGORY_LABELS, SLOT_ORDER, sortBySlot } from '../../domain/categories';
import { formatItemName, formatListedName } from '../../domain/items';
import { findSlotItem } from '../../domain/shaves';
import { BladeField } from './BladeField';
import type { ShaveFormApi } from './form-values';
import { SettingField } from './SettingField';
import { SlotField } from './SlotField';
import { usePicks } from './usePicks';

const MAIN_SLOTS: Category[] = ['razor', 'blade', 'brush', 'soap'];
const EXTRA_SLOTS = SLOT_ORDER.filter((slot) => !MAIN_SLOTS.includes(slot));

type Props = { form: ShaveFormApi; defaults: ShaveDefaults };

export const EquipmentFields = ({ form, defaults: { recentItems, soapMatches } }: Props) => {
  const picker = usePicks(form, soapMatches);
  const [showsExtras, setShowsExtras] = useState(false);
  const { picks, toggleItem } = picker;
  const razor = findSlotItem(picks, 'razor');
  const archivedNames = picks.filter(({ status }) => status === 'archived').map(formatItemName);
  const slotProps = { picks, recentItems, onToggle: toggleItem };

  return (
    <>
      <View className={archivedNames.length > 0 || picker.error ? 'gap-2 pt-2' : ''}>
        <FieldError message={picker.error} />
        {archivedNames.length > 0 && <Notice message={`Archived: ${archivedNames.join(', ')}`} />}
      </View>
      <SlotField slot="razor" {...slotProps} />
      <BladeField
        control={form.control}
        picker={picker}
        recentItems={recentItems}
        showsWithoutRazor={showsExtras}
      />
      {razor && (
        <SettingField
          key={razor.id}
          control={form.control}
          razorId={razor.id}
          showsWhenEmpty={showsExtras}
        />
      )}
      <SlotField slot="brush" {...slotProps} />
      <SlotField slot="soap" {...slotProps} />
      {showsExtras ? (
        EXTRA_SLOTS.map((slot) => <SlotField key={slot} slot={slot} {...slotProps} />)
      ) : (
        <View className="-mb-2 gap-2 pt-2">
          {sortBySlot(picks.filter(({ slot }) => EXTRA_SLOTS.includes(slot))).map((item) => (
            <PickedRow
              key={item.id}
              item={item}
              name={formatListedName(item)}
              tag={item.isMatched ? 'Matched' : CATEGORY_LABELS[item.slot].singular}
              onRemove={() => toggleItem(item)}
            />
          ))}
          <View className="-mt-1 flex-row">
            <TextButton
              label="+ Splash, balm, plate and more"
              accessibilityLabel="Splash, balm, plate and more"
              onPress={() => setShowsExtras(true)}
            />
          </View>
        </View>
      )}
    </>
  );
};
