import { useState } from 'react';
import { ItemRow, Screen, Section, ShaveCard, Text } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import { takesBlade } from '../../domain/blades/formats';
import { CATEGORY_LABELS } from '../../domain/categories';
import { formatItemName } from '../../domain/items';
import { addMatches, assignSlots } from '../../domain/shaves';
import { useAppNavigation, useUndoableAction } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { ArchiveSheet } from './ArchiveSheet';
import { BladePanel } from './BladePanel';
import { BladeUsage } from './BladeUsage';
import { EarlierBladesSection } from './EarlierBladesSection';
import { ItemFacts } from './ItemFacts';
import { ItemHeading } from './ItemHeading';
import { ManageSection } from './ManageSection';

type Props = { detail: ItemDetailData };

export const ItemOverview = ({ detail }: Props) => {
  const navigation = useAppNavigation();
  const unarchiveItem = useUndoableAction(denEndpoints.unarchiveItem);
  const [isArchiving, setIsArchiving] = useState(false);
  const { item, matches, recentShaves, bladeUsage } = detail;
  const { id: itemId, category } = item;
  const isActive = item.status === 'active';

  const shaveWithItem = () =>
    navigation.push('LogShave', { draft: { items: addMatches(assignSlots([item]), matches) } });
  const openShaves = () => navigation.push('ItemShaves', { itemId, name: formatItemName(item) });

  return (
    <Screen
      title={category === 'additionalCare' ? 'Care' : CATEGORY_LABELS[category].singular}
      actions={[
        isActive && { label: 'Archive', onPress: () => setIsArchiving(true) },
        { label: 'Edit', onPress: () => navigation.push('ItemEditor', { category, itemId }) },
        isActive
          ? { label: 'Shave with it', variant: 'primary', onPress: shaveWithItem }
          : {
              label: 'Unarchive',
              variant: 'primary',
              onPress: () => unarchiveItem(itemId, 'Back in your den'),
            },
      ]}
    >
      <ItemHeading item={item} />
      {category === 'razor' && isActive && takesBlade(item.format) && (
        <BladePanel razor={item} blade={detail.loadedBlade} />
      )}
      <ItemFacts detail={detail} />
      {bladeUsage && <BladeUsage item={item} usage={bladeUsage} />}
      {item.notes !== null && (
        <Section title="Notes">
          <Text selectable>{item.notes}</Text>
        </Section>
      )}
      {matches.length > 0 && (
        <Section title="Matching items">
          {matches.map((match) => (
            <ItemRow key={match.id} item={match} />
          ))}
        </Section>
      )}
      <EarlierBladesSection item={item} blades={detail.earlierBlades} />
      {recentShaves.length > 0 && (
        <Section
          title="Shaves"
          action={{
            label: 'All',
            accessibilityLabel: 'All shaves',
            hasArrow: true,
            onPress: openShaves,
          }}
        >
          {recentShaves.map((shave) => (
            <ShaveCard key={shave.id} shave={shave} />
          ))}
        </Section>
      )}
      <ManageSection detail={detail} onArchive={() => setIsArchiving(true)} />
      {isArchiving && <ArchiveSheet detail={detail} onClose={() => setIsArchiving(false)} />}
    </Screen>
  );
};
