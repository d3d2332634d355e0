import { useState } from 'react';
import { TabScreen } from '../../components';
import type { ItemScope } from '../../domain/stats/filter';
import { useToday } from '../../hooks';
import { BladesTab } from './BladesTab';
import { FilterBar, type FilterChoice } from './FilterBar';
import { GearTab } from './GearTab';
import { OverviewTab } from './OverviewTab';
import { StatsOffer } from './StatsOffer';
import { useStatsAccess } from './useStatsAccess';
import { ViewTabs, type ViewName } from './ViewTabs';

export const Stats = () => {
  const { hasAccess, upgradeButton } = useStatsAccess();
  const [view, setView] = useState<ViewName>('Overview');
  const [choice, setChoice] = useState<FilterChoice>({ period: 'last12Months', area: null });
  const [scope, setScope] = useState<ItemScope>('hardware');
  const [bladeId, setBladeId] = useState<string | null>(null);
  const filter = { ...choice, today: useToday() };

  if (!hasAccess) {
    return (
      // The key gives the offer its own scroll position, so that Stats opens at the top after a purchase.
      <TabScreen key="offer" actions={[upgradeButton]}>
        <StatsOffer />
      </TabScreen>
    );
  }
  return (
    <TabScreen>
      <FilterBar value={choice} onChange={setChoice} />
      <ViewTabs value={view} onChange={setView} />
      {view === 'Overview' && (
        <OverviewTab
          filter={filter}
          scope={scope}
          bladeId={bladeId}
          onScopeChange={setScope}
          onBladeChange={setBladeId}
          onClearFilter={() => setChoice({ period: 'allTime', area: null })}
        />
      )}
      {view === 'Gear' && <GearTab filter={filter} scope={scope} onScopeChange={setScope} />}
      {view === 'Blades' && (
        <BladesTab filter={filter} bladeId={bladeId} onBladeChange={setBladeId} />
      )}
    </TabScreen>
  );
};
