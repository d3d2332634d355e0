import { View } from 'react-native';
import { useQuery } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import { Button } from '../button/Button';
import { Notice } from '../notice/Notice';
import { ShaveCard } from '../shave-card/ShaveCard';

type Props = {
  shaveId: string;
  /** The ids of the row's page. Its rows pass the same list, and so share one read. */
  pageIds: string[];
};

export const ShaveListRow = ({ shaveId, pageIds }: Props) => {
  const { data, error, refetch } = useQuery(shaveEndpoints.listShavesById, pageIds);
  const shave = data?.find(({ id }) => id === shaveId);
  if (error) {
    return (
      <Notice tone="coral" message="This shave could not be read.">
        <Button label="Retry" onPress={refetch} />
      </Notice>
    );
  }
  return shave ? (
    <ShaveCard shave={shave} />
  ) : (
    <View className="h-28 border-2 border-rule bg-panel" />
  );
};
