import { QueryBoundary, Section } from '../../components';
import type { StatsFilter } from '../../domain/stats/filter';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { PAIRINGS } from './rankings/blade-rankings';
import { RankingPreview } from './rankings/RankingPreview';

type Props = { filter: StatsFilter };

export const PairingsTab = ({ filter }: Props) => {
  const query = useQuery(statsEndpoints.getPairingStats, filter);
  return (
    <QueryBoundary query={query}>
      {({ pairings }) => (
        <Section title="Best razor and blade pairings">
          <RankingPreview
            ranking={PAIRINGS}
            entries={pairings}
            request={{ name: 'pairings', filter }}
            rowCount={10}
          />
        </Section>
      )}
    </QueryBoundary>
  );
};
