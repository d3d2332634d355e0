import { View } from 'react-native';
import { ChoiceGroup, Notice, Screen, Section, Text } from '../../components';
import { FILE_KINDS } from '../../domain/csv/fields';
import {
  isUnanswered,
  suggestOptions,
  type Choice,
  type ImportOptions,
} from '../../domain/csv/import-options';
import { needsInput } from '../../domain/csv/import-plan';
import { isAllowed } from '../../domain/tier';
import { useAppSelector } from '../../hooks';
import { selectTier } from '../../store/premium';
import { formatCount } from '../../utils/format';
import { ChoiceField } from './ChoiceField';
import { ColumnsSection } from './ColumnsSection';
import { describeExceededLimits, getImportLabel, hasChanges, KIND_LABELS } from './import-labels';
import { RowCounts } from './RowCounts';
import { RowSample } from './RowSample';
import type { Draft } from './useImportFlow';

type Props = {
  draft: Draft;
  onChangeOptions(options: ImportOptions): void;
  onChooseFile(): void;
  onImport(): void;
};

export const PreviewStep = ({ draft, onChangeOptions, onChooseFile, onImport }: Props) => {
  const { fileName, table, options, preview } = draft;
  const tier = useAppSelector(selectTier);
  const exceededLimits = preview.capabilities.filter((capability) => !isAllowed(tier, capability));
  const answeredChoices = preview.choices.filter((choice) => !isUnanswered(choice));

  const renderChoice = (choice: Choice) => (
    <ChoiceField
      key={choice.option}
      choice={choice}
      onChange={(value) => onChangeOptions({ ...options, [choice.option]: value })}
    />
  );

  return (
    <Screen
      title="Import"
      actions={[
        { label: 'File', accessibilityLabel: 'Choose another file', onPress: onChooseFile },
        {
          // The import itself meets the limit, opens the upgrade sheet and goes on after a purchase.
          label:
            exceededLimits.length > 0 ? 'Upgrade to import' : getImportLabel(options.kind, preview),
          variant: 'primary',
          disabled: !hasChanges(preview),
          onPress: onImport,
        },
      ]}
    >
      <View className="gap-3 pt-gutter">
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="min-w-32 flex-1">
            <Text size="name" numberOfLines={2}>
              {fileName}
            </Text>
            <Text tone="sage">{formatCount(table.rows.length, 'row')}</Text>
          </View>
          <ChoiceGroup
            label="The file holds"
            options={FILE_KINDS}
            value={options.kind}
            getLabel={(kind) => KIND_LABELS[kind]}
            onChange={(kind) =>
              kind !== options.kind && onChangeOptions(suggestOptions(table, kind))
            }
          />
        </View>
        {preview.columnProblem && <Notice message={preview.columnProblem} />}
        {preview.choices.filter(isUnanswered).map(renderChoice)}
        {exceededLimits.length > 0 && <Notice message={describeExceededLimits(exceededLimits)} />}
        {!needsInput(preview) && <RowCounts preview={preview} />}
        {options.kind === 'log' && preview.newItemCount > 0 && (
          <Text>Adds {formatCount(preview.newItemCount, 'item')} to your den.</Text>
        )}
        {preview.remarks.map((remark) => (
          <Text key={remark} tone="sage">
            {remark}
          </Text>
        ))}
      </View>
      <RowSample title="Refused rows" rows={preview.refusedRows} tone="coral" />
      <RowSample title="New rows" rows={preview.newRows} />
      {answeredChoices.length > 0 && (
        <Section title="Read as">{answeredChoices.map(renderChoice)}</Section>
      )}
      <ColumnsSection table={table} options={options} onChangeOptions={onChangeOptions} />
    </Screen>
  );
};
