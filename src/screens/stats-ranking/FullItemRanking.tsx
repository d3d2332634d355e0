import { QueryBoundary } from '../../components';
import type { ItemRankingRequest } from '../../domain/stats/rankings';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { ITEM_RANKINGS } from '../stats/rankings/item-rankings';
import { RankingList } from './RankingList';

type Props = ItemRankingRequest;

export const FullItemRanking = ({ name, filter, scope }: Props) => {
  const ranking = ITEM_RANKINGS[name];
  const query = useQuery(statsEndpoints.getGearStats, { filter, scope });
  return (
    <QueryBoundary query={query}>
      {({ items }) => (
        <RankingList ranking={ranking} entries={ranking.rankItems(items)} today={filter.today} />
      )}
    </QueryBoundary>
  );
};
