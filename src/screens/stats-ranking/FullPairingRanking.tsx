import { QueryBoundary } from '../../components';
import type { StatsFilter } from '../../domain/stats/filter';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { PAIRINGS } from '../stats/rankings/blade-rankings';
import { RankingList } from './RankingList';

type Props = { filter: StatsFilter };

export const FullPairingRanking = ({ filter }: Props) => (
  <QueryBoundary query={useQuery(statsEndpoints.getPairingStats, filter)}>
    {({ pairings }) => <RankingList ranking={PAIRINGS} entries={pairings} today={filter.today} />}
  </QueryBoundary>
);
