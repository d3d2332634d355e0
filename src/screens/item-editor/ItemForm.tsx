import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@third-pass/protocol';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  FormTextField,
  PreferenceOffer,
  RatingInput,
  Screen,
  showFieldErrors,
  UnarchiveOffer,
  useDiscardGuard,
} from '../../components';
import type { ThresholdPreference } from '../../db/blades/thresholds';
import type { ItemDetailData } from '../../db/items/item-detail';
import { hasField } from '../../domain/item-fields';
import { useAction, useAppNavigation, useAppSelector, useQuery, useServices } from '../../hooks';
import type { StackRoutes } from '../../navigation/routes';
import { denEndpoints } from '../../store/den';
import { selectDefaultThreshold } from '../../store/settings';
import { itemFormSchema } from '../../validation/item-form';
import { CategoryField } from './CategoryField';
import { toFormValues, toItemInput } from './form-values';
import { HardwareFields } from './HardwareFields';
import { ImageField } from './ImageField';
import { MatchesField } from './MatchesField';
import { ScentFields } from './ScentFields';

type Props = { params: StackRoutes['ItemEditor']; stored: ItemDetailData | null };

export const ItemForm = ({ params, stored }: Props) => {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const defaultThreshold = useAppSelector(selectDefaultThreshold);
  const saveItem = useAction(denEndpoints.saveItem);
  const [changedPreference, setChangedPreference] = useState<ThresholdPreference | null>(null);

  const [defaultValues] = useState(() => ({
    ...toFormValues(params.itemId ?? createId(), params.category, stored),
    ...params.draft,
  }));
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues });
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const category = useWatch({ control, name: 'category' });
  const { data: suggestions } = useQuery(denEndpoints.listSuggestions, category);
  const { discardDialog, markSaved } = useDiscardGuard(isDirty || params.draft !== undefined);

  const submitForm = form.handleSubmit(async (values) => {
    if (!(await saveItem(toItemInput(values, stored), showFieldErrors(form)))) return;
    markSaved();
    if (!stored) navigation.replace('ItemDetail', { itemId: values.id });
    else if (values.bladeThreshold === stored.item.bladeThreshold) navigation.goBack();
    else
      setChangedPreference({
        bladeId: values.id,
        threshold: values.bladeThreshold ?? defaultThreshold,
      });
  });

  const showUnarchived = ({ id }: { id: string }) => {
    markSaved();
    navigation.replace('ItemDetail', { itemId: id });
  };

  return (
    <Screen
      title={params.itemId ? 'Edit item' : 'New item'}
      actions={[{ label: 'Save', variant: 'primary', onPress: submitForm }]}
    >
      <View className="gap-gutter pt-3">
        <CategoryField form={form} isFixed={stored?.isUsed ?? false} />
        <FormTextField
          control={control}
          name="brand"
          label="Brand"
          autoCapitalize="words"
          characterLimit={MAX_NAME_LENGTH}
          suggestions={suggestions?.brand}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          characterLimit={MAX_NAME_LENGTH}
        />
        {errors.name && !stored && (
          <UnarchiveOffer item={form.getValues()} onUnarchived={showUnarchived} />
        )}
        <HardwareFields control={control} category={category} materials={suggestions?.material} />
        {hasField(category, 'scent') && <ScentFields control={control} />}
        {hasField(category, 'matches') && <MatchesField control={control} category={category} />}
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <RatingInput value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          multiline
          characterLimit={MAX_NOTES_LENGTH}
        />
        <ImageField
          control={control}
          getForm={() => ({ name: 'ItemEditor', params: { ...params, draft: form.getValues() } })}
        />
      </View>
      {changedPreference && (
        <PreferenceOffer preference={changedPreference} onClose={navigation.goBack} />
      )}
      {discardDialog}
    </Screen>
  );
};
