import { useState } from 'react';
import type { LocalDay } from '../../domain/local-time';
import { getDefaultPeriod, type ItemScope } from '../../domain/stats/filter';
import { useToday } from '../../hooks';
import { BladesTab } from './BladesTab';
import { FilterBar, type FilterChoice } from './FilterBar';
import { GearTab } from './GearTab';
import { OverviewTab } from './OverviewTab';
import { PairingsTab } from './PairingsTab';
import { ViewTabs, type ViewName } from './ViewTabs';

type Props = { lastShaveDay: LocalDay };

export const StatsViews = ({ lastShaveDay }: Props) => {
  const today = useToday();
  const [view, setView] = useState<ViewName>('Overview');
  const [choice, setChoice] = useState<FilterChoice>({
    period: getDefaultPeriod(lastShaveDay, today),
    area: null,
  });
  const [scope, setScope] = useState<ItemScope>('hardware');
  const [bladeId, setBladeId] = useState<string | null>(null);
  const filter = { ...choice, today };

  return (
    <>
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
      {view === 'Pairings' && <PairingsTab filter={filter} />}
    </>
  );
};
