import { skipToken } from '@reduxjs/toolkit/query';
import { QueryScreen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { denEndpoints } from '../../store/den';
import { ItemForm } from './ItemForm';

export const ItemEditor = ({ route: { params } }: ScreenProps<'ItemEditor'>) => {
  const query = useQuery(denEndpoints.getItemDetail, params.itemId ?? skipToken);
  if (!params.itemId) return <ItemForm params={params} stored={null} />;
  return (
    <QueryScreen title="Edit item" query={query} keepsContent>
      {(stored) => <ItemForm params={params} stored={stored} />}
    </QueryScreen>
  );
};
