import { MAX_NAME_LENGTH, type Category } from '@third-pass/protocol';
import { Controller } from 'react-hook-form';
import { FormatField, FormTextField } from '../../components';
import { hasField } from '../../domain/item-fields';
import { AggressionField } from './AggressionField';
import { BladeLifeFields } from './BladeLifeFields';
import type { ItemControl } from './form-values';

type Props = { control: ItemControl; category: Category; materials?: string[] };

export const HardwareFields = ({ control, category, materials }: Props) => (
  <>
    {hasField(category, 'aggression') && <AggressionField control={control} />}
    {hasField(category, 'bladeLife') && <BladeLifeFields control={control} />}
    {hasField(category, 'format') && (
      <Controller
        control={control}
        name="format"
        render={({ field }) => (
          <FormatField category={category} value={field.value} onChange={field.onChange} />
        )}
      />
    )}
    {hasField(category, 'material') && (
      <FormTextField
        control={control}
        name="material"
        label="Material"
        characterLimit={MAX_NAME_LENGTH}
        suggestions={materials}
      />
    )}
  </>
);
