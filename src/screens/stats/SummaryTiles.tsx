import { View } from 'react-native';
import { Card, Label, Text } from '../../components';
import type { Totals } from '../../db/stats';
import { formatAverage, formatNumber } from '../../utils/format';

type Props = { totals: Totals };

export const SummaryTiles = ({ totals: { shaveCount, averageRating, pieceCount } }: Props) => {
  const tiles = [
    { label: 'Shaves', spokenLabel: 'Shaves', value: formatNumber(shaveCount) },
    {
      label: 'Avg rating',
      spokenLabel: 'Average rating',
      value: averageRating === null ? 'None' : formatAverage(averageRating),
    },
    { label: 'Blades', spokenLabel: 'Blades used', value: formatNumber(pieceCount) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2 pt-3">
      {tiles.map(({ label, spokenLabel, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${spokenLabel}: ${value}`}
          className="min-w-[28%] grow"
        >
          <Card flush className="p-2">
            <Text size="figure">{value}</Text>
            <Label>{label}</Label>
          </Card>
        </View>
      ))}
    </View>
  );
};
