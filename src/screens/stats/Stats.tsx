import { EmptyState, QueryBoundary, TabScreen } from '../../components';
import { useAppNavigation, useQuery } from '../../hooks';
import { statsEndpoints } from '../../store/stats';
import { StatsOffer } from './StatsOffer';
import { StatsViews } from './StatsViews';
import { useStatsAccess } from './useStatsAccess';

const EmptyLog = () => {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      art="razor"
      title="No shaves to count yet"
      message="Your stats start with the first shave you log."
      action={{
        label: 'Log a shave',
        variant: 'primary',
        icon: 'plus',
        onPress: () => navigation.navigate('LogShave', {}),
      }}
    />
  );
};

const PremiumStats = () => {
  const query = useQuery(statsEndpoints.getLastShaveDay);
  return (
    <TabScreen>
      <QueryBoundary query={query}>
        {(lastShaveDay) =>
          lastShaveDay ? <StatsViews lastShaveDay={lastShaveDay} /> : <EmptyLog />
        }
      </QueryBoundary>
    </TabScreen>
  );
};

export const Stats = () => {
  const { hasAccess, upgradeButton } = useStatsAccess();
  if (hasAccess) return <PremiumStats />;
  return (
    <TabScreen actions={[upgradeButton]}>
      <StatsOffer onUpgrade={upgradeButton.onPress} />
    </TabScreen>
  );
};
