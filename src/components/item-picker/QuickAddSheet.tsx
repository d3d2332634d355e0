import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH, type Category, type Format } from '@third-pass/protocol';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ItemSummary } from '../../db/summaries';
import { listFittingFormats } from '../../domain/blades/formats';
import { getCategoryNoun } from '../../domain/categories';
import { hasField } from '../../domain/item-fields';
import { useAction, useQuery, useServices } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { quickAddFormSchema } from '../../validation/item-form';
import { DiscardDialog } from '../form/DiscardDialog';
import { FormatField } from '../form/FormatField';
import { FormTextField } from '../form/FormTextField';
import { showFieldErrors } from '../form/show-field-errors';
import { UnarchiveOffer } from '../form/UnarchiveOffer';
import { Sheet } from '../sheet/Sheet';

type Props = {
  category: Category;
  initialName: string;
  razorFormat?: Format | null;
  onAdded(item: ItemSummary): void;
  onClose(): void;
};

export const QuickAddSheet = ({
  category,
  initialName,
  razorFormat = null,
  onAdded,
  onClose,
}: Props) => {
  const [id] = useState(useServices().createId);
  const saveItem = useAction(denEndpoints.saveItem);
  const { data: suggestions } = useQuery(denEndpoints.listSuggestions, category);
  const form = useForm({
    resolver: zodResolver(quickAddFormSchema),
    defaultValues: {
      brand: '',
      name: initialName,
      format: listFittingFormats(razorFormat)[0] ?? 'doubleEdge',
    },
  });
  const { field: formatField } = useController({ control: form.control, name: 'format' });
  const { isDirty, errors } = form.formState;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasFormat = hasField(category, 'format');

  const addItem = form.handleSubmit(async ({ brand, name, format }) => {
    const outcome = await saveItem(
      { id, category, brand, name, format: hasFormat ? format : null },
      showFieldErrors(form),
    );
    if (outcome) onAdded({ ...outcome.result, useCount: 0, lastUsedDay: null });
  });

  return (
    <Sheet
      title={`New ${getCategoryNoun(category)}`}
      actions={[{ label: 'Add to den', variant: 'primary', onPress: addItem }]}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormTextField
        control={form.control}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        characterLimit={MAX_NAME_LENGTH}
        suggestions={suggestions?.brand}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        characterLimit={MAX_NAME_LENGTH}
      />
      {errors.name && (
        <UnarchiveOffer item={{ id, category, ...form.getValues() }} onUnarchived={onAdded} />
      )}
      {hasFormat && (
        <FormatField
          category={category}
          value={formatField.value}
          onChange={formatField.onChange}
        />
      )}
      {isConfirmingClose && (
        <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </Sheet>
  );
};
