import { View } from 'react-native';
import { Label, Text } from '../../components';
import type { RowSummary } from '../../domain/csv/import-plan';
import { formatDate, formatNumber, joinDetails } from '../../utils/format';

type Props = { row: RowSummary; tone?: 'coral' };

export const RowLine = ({ row: { rowNumber, day, text }, tone }: Props) => (
  <View accessible className="pb-3">
    <Label tone={tone ?? 'sage'}>
      {joinDetails(`Row ${formatNumber(rowNumber)}`, day && formatDate(day, 'MMM d, yyyy'))}
    </Label>
    <Text>{text}</Text>
  </View>
);
