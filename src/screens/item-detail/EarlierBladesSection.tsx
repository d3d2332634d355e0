import { View } from 'react-native';
import { EarlierBladeRow, Section } from '../../components';
import type { EarlierBlade } from '../../db/blades/blade-history';
import type { ItemSummary } from '../../db/summaries';
import { formatItemName } from '../../domain/items';
import { useAppNavigation } from '../../hooks';

type Props = { item: ItemSummary; blades: EarlierBlade[] };

export const EarlierBladesSection = ({ item, blades }: Props) => {
  const navigation = useAppNavigation();
  const { id: itemId, category } = item;
  if (blades.length === 0 || (category !== 'razor' && category !== 'blade')) return null;

  const openAll = () =>
    navigation.push('EarlierBlades', { itemId, category, name: formatItemName(item) });
  return (
    <Section
      title="Earlier blades"
      action={{
        label: 'All',
        accessibilityLabel: 'All earlier blades',
        hasArrow: true,
        onPress: openAll,
      }}
    >
      <View>
        {blades.map((blade) => (
          <EarlierBladeRow key={blade.pieceId} blade={blade} ownerId={itemId} />
        ))}
      </View>
    </Section>
  );
};
