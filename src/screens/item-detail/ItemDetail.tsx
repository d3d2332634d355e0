import { EmptyState, QueryScreen, Screen } from '../../components';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { denEndpoints } from '../../store/den';
import { ItemOverview } from './ItemOverview';

export const ItemDetail = ({ route }: ScreenProps<'ItemDetail'>) => (
  <QueryScreen title="Den" query={useQuery(denEndpoints.getItemDetail, route.params.itemId)}>
    {(detail) =>
      detail ? (
        <ItemOverview detail={detail} />
      ) : (
        <Screen title="Den">
          <EmptyState art="bowl" title="This item is no longer in your den" />
        </Screen>
      )
    }
  </QueryScreen>
);
