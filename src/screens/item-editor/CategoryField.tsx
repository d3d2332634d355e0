import type { Category } from '@third-pass/protocol';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, ChoiceSheet, FieldError, Label, LineArt, Text } from '../../components';
import { listFormats } from '../../domain/blades/formats';
import { CATEGORIES_BY_USE, CATEGORY_LABELS } from '../../domain/categories';
import { itemFormSchema } from '../../validation/item-form';
import type { ItemFormApi } from './form-values';

const CATEGORY_SPECIFIC_TEXT_FIELDS = [
  'material',
  'bladeThreshold',
  'stockCount',
  'newTag',
] as const;

type Props = { form: ItemFormApi; isFixed: boolean };

const getLabel = (category: Category) => CATEGORY_LABELS[category].singular;

export const CategoryField = ({ form: { control, getValues, setValue }, isFixed }: Props) => {
  const { field, fieldState } = useController({ control, name: 'category' });
  const format = useWatch({ control, name: 'format' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const changeCategory = (category: Category) => {
    field.onChange(category);
    if (!listFormats(category).includes(format)) setValue('format', 'doubleEdge');
    // A field that is now hidden could not show why it blocks Save.
    for (const name of CATEGORY_SPECIFIC_TEXT_FIELDS) {
      if (!itemFormSchema.shape[name].safeParse(getValues(name)).success) setValue(name, '');
    }
  };

  return (
    <View className="gap-1">
      <Card
        accessibilityLabel={`Category: ${getLabel(field.value)}`}
        className="flex-row items-center gap-3"
        onPress={isFixed ? undefined : () => setIsSheetOpen(true)}
      >
        <LineArt category={field.value} format={format} size={44} />
        <View className="flex-1">
          <Label>Category</Label>
          <Text size="name">{getLabel(field.value)}</Text>
        </View>
        {isFixed ? (
          <Label>In use</Label>
        ) : (
          <Label tone="mint" size="body">
            [Change]
          </Label>
        )}
      </Card>
      <FieldError message={fieldState.error?.message} />
      {isSheetOpen && (
        <ChoiceSheet
          title="Category"
          options={CATEGORIES_BY_USE}
          value={field.value}
          getLabel={getLabel}
          onChange={changeCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
