import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card, ChoiceSheet, Section, Text } from '../../components';
import { listColumns, type Column } from '../../domain/csv/columns';
import { FIELD_DEFINITIONS, getFieldLabel } from '../../domain/csv/fields';
import type { ImportOptions } from '../../domain/csv/import-options';
import { assignColumn } from '../../domain/csv/match-columns';
import type { Table } from '../../domain/csv/read-table';

type Props = {
  table: Table;
  options: ImportOptions;
  onChangeOptions(options: ImportOptions): void;
};

export const ColumnsSection = ({ table, options, onChangeOptions }: Props) => {
  const { kind, columnFields } = options;
  const columns = useMemo(() => listColumns(table), [table]);
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  if (columns.length === 0) return null;

  return (
    <Section title="Columns">
      {columns.map((column) => {
        const field = columnFields[column.index] ?? null;
        const fieldLabel = getFieldLabel(kind, field);
        return (
          <Card
            key={column.index}
            accessibilityLabel={`Column ${column.name}: ${fieldLabel}`}
            className="flex-row items-center gap-3"
            onPress={() => setEditedColumn(column)}
          >
            <View className="flex-1">
              <Text numberOfLines={1}>{column.name}</Text>
              <Text tone="sage" size="small" numberOfLines={1}>
                {column.example}
              </Text>
            </View>
            <Text tone={field ? 'mint' : 'amber'} uppercase className="max-w-[55%] text-right">
              [{fieldLabel}]
            </Text>
          </Card>
        );
      })}
      {editedColumn && (
        <ChoiceSheet
          title={`Read "${editedColumn.name}" as`}
          options={[null, ...FIELD_DEFINITIONS[kind].map(({ field }) => field)]}
          value={columnFields[editedColumn.index] ?? null}
          getLabel={(field) => getFieldLabel(kind, field)}
          onChange={(field) =>
            onChangeOptions({
              ...options,
              columnFields: assignColumn(columnFields, editedColumn.index, field),
            })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
};
