import type { ItemStats } from '../../../db/stats';
import { ITEM_SCOPES, type ItemScope } from '../../../domain/stats/filter';
import type { ItemRankingRequest } from '../../../domain/stats/rankings';
import { ChoiceSection } from '../ChoiceSection';
import { getScopeLabel } from '../labels';
import { ITEM_RANKINGS } from './item-rankings';
import { RankingPreview } from './RankingPreview';

type Props = {
  request: ItemRankingRequest;
  items: ItemStats[];
  onScopeChange(scope: ItemScope): void;
};

export const ItemRankingSection = ({ request, items, onScopeChange }: Props) => {
  const ranking = ITEM_RANKINGS[request.name];
  return (
    <ChoiceSection
      title={ranking.title}
      options={ITEM_SCOPES}
      value={request.scope}
      getLabel={getScopeLabel}
      onChange={onScopeChange}
    >
      <RankingPreview ranking={ranking} entries={ranking.rankItems(items)} request={request} />
    </ChoiceSection>
  );
};
