import { View } from 'react-native';
import { ChoiceGroup, Label, Notice } from '../../components';
import { isUnanswered, type Choice } from '../../domain/csv/import-options';

type Props = { choice: Choice; onChange(value: Choice['value']): void };

export const ChoiceField = ({ choice, onChange }: Props) => {
  const { label, question = label, answers, value } = choice;
  const group = (
    <ChoiceGroup<NonNullable<Choice['value']>>
      label={label}
      options={answers.map((answer) => answer.value)}
      value={value}
      getLabel={(option) => answers.find((answer) => answer.value === option)?.label ?? ''}
      fill={choice.option !== 'category'}
      onChange={onChange}
    />
  );
  if (isUnanswered(choice)) return <Notice message={question}>{group}</Notice>;
  return (
    <View className="gap-1">
      <Label>{label}</Label>
      {group}
    </View>
  );
};
