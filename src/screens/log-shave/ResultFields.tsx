import { MAX_NOTES_LENGTH, MAX_PASSES } from '@third-pass/protocol';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceGroup, FormTextField, Label, RatingInput, Section } from '../../components';
import { createRange } from '../../utils/collections';
import type { ShaveControl } from './form-values';

type Props = { control: ShaveControl };

export const ResultFields = ({ control }: Props) => {
  const { field: passes } = useController({ control, name: 'passes' });
  const { field: rating } = useController({ control, name: 'rating' });
  return (
    <Section title="How was it">
      <View className="flex-row flex-wrap items-center gap-x-gutter gap-y-1">
        <Label>Passes</Label>
        <View className="min-w-72 flex-1">
          <ChoiceGroup
            label="Passes"
            fill
            options={createRange(1, MAX_PASSES)}
            value={passes.value}
            onChange={passes.onChange}
          />
        </View>
      </View>
      <RatingInput value={rating.value} onChange={rating.onChange} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        characterLimit={MAX_NOTES_LENGTH}
      />
    </Section>
  );
};
