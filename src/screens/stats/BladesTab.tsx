import { QueryBoundary, Section } from '../../components';
import type { StatsFilter } from '../../domain/stats/filter';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { BLADE_LIFE } from './rankings/blade-rankings';
import { RankingPreview } from './rankings/RankingPreview';
import { RatingByUse } from './RatingByUse';

type Props = { filter: StatsFilter; bladeId: string | null; onBladeChange(bladeId: string): void };

export const BladesTab = ({ filter, bladeId, onBladeChange }: Props) => {
  const query = useQuery(statsEndpoints.getBladeStats, filter);
  return (
    <QueryBoundary query={query}>
      {({ curves, lives }) => (
        <>
          <RatingByUse curves={curves} bladeId={bladeId} onBladeChange={onBladeChange} />
          <Section title="Average life per blade">
            <RankingPreview
              ranking={BLADE_LIFE}
              entries={lives}
              request={{ name: 'bladeLife', filter }}
            />
          </Section>
        </>
      )}
    </QueryBoundary>
  );
};
