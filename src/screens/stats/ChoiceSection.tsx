import { useState, type ReactNode } from 'react';
import { ChoiceSheet, Section } from '../../components';

type Props<Value> = {
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  children: ReactNode;
  onChange(value: Value): void;
};

/** A section whose heading shows a choice in brackets and opens a sheet to change it. */
export const ChoiceSection = <Value extends string | number>({
  children,
  ...choice
}: Props<Value>) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const valueLabel = choice.getLabel(choice.value);
  const action = {
    label: `[${valueLabel}]`,
    accessibilityLabel: `${choice.title}: ${valueLabel}`,
    onPress: () => setIsChoosing(true),
  };
  return (
    <Section title={choice.title} action={action}>
      {children}
      {isChoosing && <ChoiceSheet {...choice} onClose={() => setIsChoosing(false)} />}
    </Section>
  );
};
