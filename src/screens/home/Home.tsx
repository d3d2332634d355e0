import { QueryBoundary, TabScreen } from '../../components';
import { useAppDispatch, useAppNavigation, useQuery } from '../../hooks';
import { requireCapability } from '../../store/premium';
import { shaveEndpoints } from '../../store/shaves';
import { FeedSection } from './feed/FeedSection';
import { FirstSteps } from './FirstSteps';
import { FreeShavesNote } from './FreeShavesNote';
import { LoadedBlades } from './LoadedBlades';
import { ReminderBanners } from './ReminderBanners';
import { TopShaveSection } from './TopShaveSection';

export const Home = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const query = useQuery(shaveEndpoints.getHome);

  const openRandomize = async () => {
    if (await dispatch(requireCapability({ name: 'randomize' }))) navigation.navigate('Randomize');
  };

  return (
    <TabScreen
      actions={[
        { label: 'Randomize', onPress: openRandomize },
        {
          label: 'Log a shave',
          icon: 'plus',
          variant: 'primary',
          onPress: () => navigation.navigate('LogShave', {}),
        },
      ]}
    >
      <QueryBoundary query={query}>
        {({ blades, topShave, firstSteps, shaveCount }) => (
          <>
            <ReminderBanners dueBlades={blades.due} />
            <FreeShavesNote shaveCount={shaveCount} />
            {firstSteps && <FirstSteps {...firstSteps} hasBlade={blades.recent.length > 0} />}
            {(!firstSteps || blades.recent.length > 0) && <LoadedBlades {...blades} />}
            {!firstSteps && <TopShaveSection topShave={topShave} />}
            <FeedSection />
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
};
