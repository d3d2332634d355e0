import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { toTypedNumber } from '../../validation/form-fields';
import type { ButtonProps } from '../button/Button';
import { NumberField } from '../field/NumberField';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  label: string;
  hint?: string;
  schema: z.ZodNumber;
  initialValue: number;
  submitLabel?: string;
  otherAction?: ButtonProps;
  children?: ReactNode;
  /** Resolves to whether the value was saved. If not, the sheet stays open with it. */
  onSubmit(value: number): Promise<boolean>;
  onClose(): void;
};

export const NumberSheet = ({
  title,
  label,
  hint,
  schema,
  initialValue,
  submitLabel = 'Save',
  otherAction,
  children,
  onSubmit,
  onClose,
}: Props) => {
  const [text, setText] = useState(String(initialValue));
  const parsed = toTypedNumber(schema).safeParse(text);

  const submitValue = async () => {
    if (parsed.success && (await onSubmit(parsed.data))) onClose();
  };

  return (
    <Sheet
      title={title}
      actions={[otherAction, { label: submitLabel, variant: 'primary', onPress: submitValue }]}
      onClose={onClose}
    >
      {children}
      <NumberField
        label={label}
        hint={hint}
        min={schema.minValue ?? 0}
        value={text}
        error={parsed.error?.issues[0]?.message}
        onChangeText={setText}
      />
    </Sheet>
  );
};
