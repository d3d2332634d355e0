import { QueryBoundary } from '../../components';
import type { StatsFilter } from '../../domain/stats/filter';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { BLADE_LIFE } from '../stats/rankings/blade-rankings';
import { RankingList } from './RankingList';

type Props = { filter: StatsFilter };

export const FullLifeRanking = ({ filter }: Props) => (
  <QueryBoundary query={useQuery(statsEndpoints.getBladeStats, filter)}>
    {({ lives }) => <RankingList ranking={BLADE_LIFE} entries={lives} today={filter.today} />}
  </QueryBoundary>
);
