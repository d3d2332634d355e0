import { QueryBoundary } from '../../components';
import type { ItemScope, ScopedFilter } from '../../domain/stats/filter';
import { ITEM_RANKING_NAMES } from '../../domain/stats/rankings';
import { useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { ItemRankingSection } from './rankings/ItemRankingSection';

type Props = ScopedFilter & { onScopeChange(scope: ItemScope): void };

export const GearTab = ({ filter, scope, onScopeChange }: Props) => {
  const query = useQuery(statsEndpoints.getGearStats, { filter, scope });
  return (
    <QueryBoundary query={query}>
      {({ items }) =>
        ITEM_RANKING_NAMES.map((name) => (
          <ItemRankingSection
            key={name}
            request={{ name, filter, scope }}
            items={items}
            onScopeChange={onScopeChange}
          />
        ))
      }
    </QueryBoundary>
  );
};
