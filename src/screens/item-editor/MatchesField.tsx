import type { Category } from '@third-pass/protocol';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ButtonRow, Field, ItemPicker, PickedRow } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { CATEGORY_LABELS, getCategoryNoun, MATCHABLE } from '../../domain/categories';
import { assignSlots } from '../../domain/shaves';
import type { ItemControl } from './form-values';

type Props = { control: ItemControl; category: Category };

export const MatchesField = ({ control, category }: Props) => {
  const {
    field: { value: matches, onChange },
    fieldState,
  } = useController({ control, name: 'matches' });
  const [pickerCategory, setPickerCategory] = useState<Category | null>(null);
  const omitMatch = (itemId: string) => matches.filter(({ id }) => id !== itemId);

  const addMatch = (item: ItemSummary) => {
    onChange([...omitMatch(item.id), ...assignSlots([item])]);
    setPickerCategory(null);
  };

  const linkButtons = MATCHABLE.filter((other) => other !== category).map((other) => ({
    label: getCategoryNoun(other),
    accessibilityLabel: `Link a matching ${getCategoryNoun(other)}`,
    icon: 'plus' as const,
    onPress: () => setPickerCategory(other),
  }));

  return (
    <Field
      label="Matching pairs"
      hint="Picking a soap for a shave fills in its matches."
      error={fieldState.error?.message}
    >
      <View className="gap-2">
        {matches.map((match) => (
          <PickedRow
            key={match.id}
            item={match}
            tag={CATEGORY_LABELS[match.category].singular}
            onRemove={() => onChange(omitMatch(match.id))}
          />
        ))}
        <ButtonRow buttons={linkButtons} />
      </View>
      {pickerCategory && (
        <ItemPicker
          category={pickerCategory}
          onPick={addMatch}
          onClose={() => setPickerCategory(null)}
        />
      )}
    </Field>
  );
};
