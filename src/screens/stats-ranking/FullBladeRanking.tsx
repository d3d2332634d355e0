import { QueryBoundary } from '../../components';
import type { BladeRankingRequest } from '../../domain/stats/rankings';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { BLADE_LIFE, PAIRINGS } from '../stats/rankings/blade-rankings';
import { RankingList } from './RankingList';

type Props = BladeRankingRequest;

export const FullBladeRanking = ({ name, filter }: Props) => {
  const query = useQuery(statsEndpoints.getBladeStats, filter);
  return (
    <QueryBoundary query={query}>
      {({ lives, pairings }) =>
        name === 'bladeLife' ? (
          <RankingList ranking={BLADE_LIFE} entries={lives} today={filter.today} />
        ) : (
          <RankingList ranking={PAIRINGS} entries={pairings} today={filter.today} />
        )
      }
    </QueryBoundary>
  );
};
