import { EmptyState, QueryScreen, Screen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { shaveEndpoints } from '../../store/shaves';
import { ShareContent } from './ShareContent';

type Props = ScreenProps<'Share'>;

export const Share = ({ route }: Props) => {
  const query = useQuery(shaveEndpoints.getShave, route.params.shaveId);
  return (
    <QueryScreen title="Share" query={query}>
      {(shave) =>
        shave ? (
          <ShareContent shave={shave} />
        ) : (
          <Screen title="Share">
            <EmptyState
              art="razor"
              title="This shave was deleted"
              message="Go back and choose another shave to share."
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
};
