import { EmptyState, QueryScreen, Screen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { shaveEndpoints } from '../../store/shaves';
import { ShaveOverview } from './ShaveOverview';

export const ShaveDetail = ({ route }: ScreenProps<'ShaveDetail'>) => (
  <QueryScreen title="Shave" query={useQuery(shaveEndpoints.getShave, route.params.shaveId)}>
    {(shave) =>
      shave ? (
        <ShaveOverview shave={shave} />
      ) : (
        <Screen title="Shave">
          <EmptyState art="brush" title="This shave is no longer in your log" />
        </Screen>
      )
    }
  </QueryScreen>
);
