import { EmptyState, QueryBoundary } from '../../components';
import type { ItemScope, ScopedFilter } from '../../domain/stats/filter';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { ItemRankingSection } from './rankings/ItemRankingSection';
import { RatingByUse } from './RatingByUse';
import { ShavesOverTime } from './ShavesOverTime';
import { SummaryTiles } from './SummaryTiles';

type Props = ScopedFilter & {
  bladeId: string | null;
  onScopeChange(scope: ItemScope): void;
  onBladeChange(bladeId: string): void;
  onClearFilter(): void;
};

export const OverviewTab = ({
  filter,
  scope,
  bladeId,
  onScopeChange,
  onBladeChange,
  onClearFilter,
}: Props) => {
  const query = useQuery(statsEndpoints.getOverviewStats, { filter, scope });
  return (
    <QueryBoundary query={query}>
      {({ totals, timeline, curves, items }) => {
        if (totals.shaveCount === 0) {
          return (
            <EmptyState
              art="razor"
              title="No shaves match"
              message="Try a longer period or another area."
              action={{ label: 'Show all shaves', onPress: onClearFilter }}
            />
          );
        }
        return (
          <>
            <SummaryTiles totals={totals} />
            <ShavesOverTime timeline={timeline} />
            <RatingByUse curves={curves} bladeId={bladeId} onBladeChange={onBladeChange} />
            <ItemRankingSection
              request={{ name: 'mostUsed', filter, scope }}
              items={items}
              onScopeChange={onScopeChange}
            />
          </>
        );
      }}
    </QueryBoundary>
  );
};
