import { FlashList } from '@shopify/flash-list';
import { EmptyState } from '../../components';
import type { LocalDay } from '../../domain/local-time';
import { SIZES } from '../../theme/tokens';
import type { Ranking } from '../stats/rankings/ranking';
import { RankingRow } from '../stats/rankings/RankingRow';

const CONTENT_STYLE = { paddingHorizontal: SIZES.gutter, paddingBottom: SIZES.gutter };

type Props<Entry> = { ranking: Ranking<Entry>; entries: Entry[]; today: LocalDay };

export const RankingList = <Entry,>({ ranking, entries, today }: Props<Entry>) => {
  const [first] = entries;
  if (!first)
    return <EmptyState art="razor" title="Nothing to rank" message={ranking.emptyMessage} />;
  return (
    <FlashList
      data={entries}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item }) => <RankingRow {...ranking.describeEntry(item, { first, today })} />}
    />
  );
};
