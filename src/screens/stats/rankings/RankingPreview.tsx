import { View } from 'react-native';
import { Text, TextButton } from '../../../components';
import type { RankingRequest } from '../../../domain/stats/rankings';
import { useAppNavigation } from '../../../hooks';
import { formatNumber } from '../../../utils/format';
import type { Ranking } from './ranking';
import { RankingRow } from './RankingRow';

const DEFAULT_ROW_COUNT = 4;

type Props<Entry> = {
  ranking: Ranking<Entry>;
  entries: Entry[];
  request: RankingRequest;
  rowCount?: number;
};

/** The top of a ranking, and a button that opens all of it. */
export const RankingPreview = <Entry,>({
  ranking,
  entries,
  request,
  rowCount = DEFAULT_ROW_COUNT,
}: Props<Entry>) => {
  const navigation = useAppNavigation();
  const [first] = entries;
  if (!first) return <Text tone="sage">{ranking.emptyMessage}</Text>;
  return (
    <View className="-mt-1.5">
      {entries.slice(0, rowCount).map((entry, index) => (
        <RankingRow
          key={index}
          {...ranking.describeEntry(entry, { first, today: request.filter.today })}
        />
      ))}
      {entries.length > rowCount && (
        <TextButton
          label={`All ${formatNumber(entries.length)}`}
          accessibilityLabel={`${ranking.title}: all ${formatNumber(entries.length)}`}
          hasArrow
          onPress={() => navigation.navigate('StatsRanking', request)}
        />
      )}
    </View>
  );
};
