import { MAX_TAG_LENGTH, SCENT_CATEGORIES, tagLabelSchema } from '@third-pass/protocol';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Chip, ChoiceGroup, Field, Suggestions, TextField } from '../../components';
import { foldText } from '../../domain/fold-text';
import { SCENT_CATEGORY_LABELS } from '../../domain/labels';
import { useQuery } from '../../hooks';
import { denEndpoints } from '../../store/den';
import type { ItemControl } from './form-values';

type Props = { control: ItemControl };

export const ScentFields = ({ control }: Props) => {
  const { field: scent } = useController({ control, name: 'scentCategory' });
  const { field: tags, fieldState: tagsState } = useController({ control, name: 'tags' });
  const { field: newTag } = useController({ control, name: 'newTag' });
  const knownLabels = useQuery(denEndpoints.listTags).data?.map(({ label }) => label) ?? [];

  const typed = newTag.value.trim();
  const typedError = typed ? tagLabelSchema.safeParse(typed).error?.issues[0]?.message : undefined;
  const canAddTyped = typed !== '' && !typedError;
  const isChosen = (label: string) => tags.value.some((tag) => foldText(tag) === foldText(label));

  const addTag = (label: string) => {
    if (!isChosen(label)) tags.onChange([...tags.value, label]);
    newTag.onChange('');
  };

  return (
    <>
      <Field label="Scent category">
        <ChoiceGroup
          label="Scent category"
          options={SCENT_CATEGORIES}
          value={scent.value}
          getLabel={(option) => SCENT_CATEGORY_LABELS[option]}
          onChange={(option) => scent.onChange(option === scent.value ? null : option)}
        />
      </Field>
      <View className="gap-2">
        <TextField
          label="Scent tags"
          placeholder="Pick or create a tag"
          autoCapitalize="none"
          submitBehavior="submit"
          characterLimit={MAX_TAG_LENGTH}
          value={newTag.value}
          error={typedError ?? tagsState.error?.message}
          onChangeText={newTag.onChange}
          onSubmitEditing={() => canAddTyped && addTag(typed)}
        />
        {canAddTyped && <Button label="Add tag" icon="plus" onPress={() => addTag(typed)} />}
        {tags.value.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {tags.value.map((label) => (
              <Chip
                key={label}
                role="checkbox"
                label={label}
                selected
                onPress={() => tags.onChange(tags.value.filter((tag) => tag !== label))}
              />
            ))}
          </View>
        )}
        <Suggestions
          candidates={knownLabels.filter((label) => !isChosen(label))}
          typed={typed}
          onPick={addTag}
        />
      </View>
    </>
  );
};
