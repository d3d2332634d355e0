import { EarlierBladeRow, EmptyState, PagedList, Screen, Text } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { bladeEndpoints } from '../../store/blades';

export const EarlierBlades = ({ route }: ScreenProps<'EarlierBlades'>) => {
  const { itemId, category, name } = route.params;
  const paged = usePagedQuery(bladeEndpoints.listEarlierBlades, { itemId, category });
  return (
    <Screen title="Blades" hasOwnList>
      <PagedList
        paged={paged}
        header={
          <Text size="name" className="py-3">
            {name}
          </Text>
        }
        emptyState={
          <EmptyState
            art="blade"
            title="No earlier blades"
            message="A blade is listed here once you change it."
          />
        }
        keyExtractor={({ pieceId }) => pieceId}
        renderItem={({ item }) => <EarlierBladeRow blade={item} ownerId={itemId} />}
      />
    </Screen>
  );
};
