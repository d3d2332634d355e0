import type { Category, Format } from '@third-pass/protocol';
import { listFormats } from '../../domain/blades/formats';
import { FORMAT_LABELS } from '../../domain/labels';
import { ChoiceGroup } from '../choice-group/ChoiceGroup';
import { Field } from '../field/Field';

type Props = { category: Category; value: Format; onChange(format: Format): void };

export const FormatField = ({ category, ...props }: Props) => (
  <Field label="Format">
    <ChoiceGroup
      label="Format"
      options={listFormats(category)}
      getLabel={(format) => FORMAT_LABELS[format]}
      {...props}
    />
  </Field>
);
