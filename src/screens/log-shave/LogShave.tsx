import { QueryScreen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { shaveEndpoints } from '../../store/shaves';
import { ShaveForm } from './ShaveForm';

export const LogShave = ({ route: { params } }: ScreenProps<'LogShave'>) => {
  const query = useQuery(shaveEndpoints.getShaveDefaults, { shaveId: params.shaveId });
  const title = params.shaveId ? 'Edit shave' : 'Log shave';
  return (
    <QueryScreen title={title} query={query} keepsContent>
      {(defaults) => <ShaveForm title={title} params={params} defaults={defaults} />}
    </QueryScreen>
  );
};
