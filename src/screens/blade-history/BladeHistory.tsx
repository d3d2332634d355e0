import { EmptyState, QueryScreen, Screen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { bladeEndpoints } from '../../store/blades';
import { BladeTimeline } from './BladeTimeline';

export const BladeHistory = ({ route }: ScreenProps<'BladeHistory'>) => (
  <QueryScreen
    title="Blade history"
    query={useQuery(bladeEndpoints.getBladeHistory, route.params.pieceId)}
  >
    {(history) =>
      history ? (
        <BladeTimeline history={history} />
      ) : (
        <Screen title="Blade history">
          <EmptyState art="blade" title="This blade is no longer in your log" />
        </Screen>
      )
    }
  </QueryScreen>
);
