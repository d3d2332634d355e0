import { useState } from 'react';
import { TextButton } from '../button/TextButton';
import { ChoiceSheet } from '../sheet/ChoiceSheet';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: NoInfer<Value>): string;
  onChange(value: NoInfer<Value>): void;
};

/** Shows a choice as "Sort [name]" and changes it in a sheet. */
export const ChoiceButton = <Value extends string | number | null>({
  label,
  ...props
}: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = props.getLabel(props.value);
  return (
    <>
      <TextButton
        label={`${label} [${valueLabel}]`}
        accessibilityLabel={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
};
