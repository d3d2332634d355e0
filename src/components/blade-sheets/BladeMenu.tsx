import { View } from 'react-native';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { formatItemName } from '../../domain/items';
import { useAppNavigation, useBladeChange } from '../../hooks';
import { toDraftWithItems } from '../../navigation/shave-drafts';
import { formatCount, joinDetails } from '../../utils/format';
import type { ButtonList } from '../button/ButtonRow';
import { MenuRow } from '../menu-row/MenuRow';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../text/Text';

export type BladeSheetName = 'menu' | 'load' | 'move' | 'correct' | 'threshold' | 'keepGoing';

type Props = {
  blade: BladeSummary;
  /** Adds "Open razor" and "Shave with it", which the razor's own screen does not need. */
  linksToRazor?: boolean;
  onOpenSheet(sheet: BladeSheetName): void;
  onClose(): void;
};

export const BladeMenu = ({ blade, linksToRazor, onOpenSheet, onClose }: Props) => {
  const navigation = useAppNavigation();
  const { loadBlade, removeBlade } = useBladeChange();
  const { pieceId, razor, item, uses } = blade;
  const isLoaded = blade.state === 'loaded';

  const createClosingHandler = (handlePress: () => void) => () => {
    onClose();
    handlePress();
  };

  const razorLinks: ButtonList = [
    {
      label: 'Open razor',
      onPress: createClosingHandler(() => navigation.push('ItemDetail', { itemId: razor.id })),
    },
    {
      label: 'Shave with it',
      variant: 'primary',
      onPress: createClosingHandler(() => navigation.push('LogShave', toDraftWithItems([razor]))),
    },
  ];

  return (
    <Sheet
      title="Blade"
      actions={linksToRazor && isLoaded ? razorLinks : undefined}
      onClose={onClose}
    >
      <View>
        <Text size="name" numberOfLines={2}>
          {formatItemName(item)}
        </Text>
        <Text tone="sage" numberOfLines={2}>
          {joinDetails(
            isLoaded ? `In ${formatItemName(razor)}` : 'Set aside',
            formatCount(uses, 'use'),
          )}
        </Text>
      </View>
      <View className="border-t-2 border-rule">
        {isLoaded && item.status === 'active' && uses > 0 && (
          <MenuRow
            label={`Fresh ${formatItemName(item)}`}
            tone="mint"
            onPress={createClosingHandler(() => loadBlade(razor, item))}
          />
        )}
        {isLoaded && <MenuRow label="Load another blade" onPress={() => onOpenSheet('load')} />}
        <MenuRow
          label={isLoaded ? 'Move to another razor' : 'Load in a razor'}
          onPress={() => onOpenSheet('move')}
        />
        <MenuRow label="Correct the count" onPress={() => onOpenSheet('correct')} />
        <MenuRow label="Set when to change it" onPress={() => onOpenSheet('threshold')} />
        <MenuRow
          label="Blade history"
          onPress={createClosingHandler(() => navigation.push('BladeHistory', { pieceId }))}
        />
        {isLoaded && (
          <MenuRow
            label="Set aside"
            onPress={createClosingHandler(() => removeBlade(pieceId, 'setAside'))}
          />
        )}
        <MenuRow
          label="Discard"
          tone="coral"
          onPress={createClosingHandler(() => removeBlade(pieceId, 'discarded'))}
        />
      </View>
    </Sheet>
  );
};
