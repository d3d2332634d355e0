import { MAX_AGGRESSION } from '@third-pass/protocol';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, Field } from '../../components';
import { createRange } from '../../utils/collections';
import type { ItemControl } from './form-values';

type Props = { control: ItemControl };

export const AggressionField = ({ control }: Props) => {
  const { value, onChange } = useController({ control, name: 'aggression' }).field;
  return (
    <Field
      label="Aggression"
      hint={`1 is mild and ${MAX_AGGRESSION} is fierce. Tap again to clear.`}
    >
      <View role="radiogroup" aria-label="Aggression" className="flex-row flex-wrap gap-1">
        {createRange(1, MAX_AGGRESSION).map((level) => (
          <Chip
            key={level}
            role="radio"
            label={String(level)}
            selected={level === value}
            className="grow basis-1/6"
            onPress={() => onChange(level === value ? null : level)}
          />
        ))}
      </View>
    </Field>
  );
};
