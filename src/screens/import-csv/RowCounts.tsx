import { useState } from 'react';
import { View } from 'react-native';
import { Card, Label, Text } from '../../components';
import type { ImportPreview } from '../../domain/csv/import-plan';
import { formatNumber } from '../../utils/format';
import { RowsSheet } from './RowsSheet';

const ROW_LISTS = [
  { key: 'newRows', label: 'New', tone: 'mint', outline: 'mint' },
  { key: 'existingRows', label: 'Already there', tone: 'foam', outline: 'rule' },
  { key: 'refusedRows', label: 'Refused', tone: 'coral', outline: 'coral' },
] as const;

type Props = { preview: ImportPreview };

/** The size of each list of rows. A tap opens the list. */
export const RowCounts = ({ preview }: Props) => {
  const [openList, setOpenList] = useState<(typeof ROW_LISTS)[number] | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {ROW_LISTS.map((list) => {
        const rowCount = preview[list.key].length;
        const hasRows = rowCount > 0;
        return (
          <Card
            key={list.key}
            outline={hasRows ? list.outline : 'rule'}
            accessibilityLabel={`${list.label}: ${formatNumber(rowCount)}`}
            className="grow"
            onPress={hasRows ? () => setOpenList(list) : undefined}
          >
            <Text size="figure" tone={hasRows ? list.tone : 'sage'}>
              {formatNumber(rowCount)}
            </Text>
            <Label>{list.label}</Label>
          </Card>
        );
      })}
      {openList && (
        <RowsSheet
          title={openList.label}
          rows={preview[openList.key]}
          tone={openList.key === 'refusedRows' ? 'coral' : undefined}
          onClose={() => setOpenList(null)}
        />
      )}
    </View>
  );
};
