import { EmptyState, Screen, ShaveList, Text } from '../../components';
import type { ScreenProps } from '../../navigation/routes';

export const ItemShaves = ({ route }: ScreenProps<'ItemShaves'>) => (
  <Screen title="Shaves" hasOwnList>
    <ShaveList
      filter={{ itemId: route.params.itemId }}
      header={
        <Text size="name" className="pt-3">
          {route.params.name}
        </Text>
      }
      emptyState={<EmptyState art="brush" title="No shaves with this item" />}
    />
  </Screen>
);
