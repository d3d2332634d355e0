import type { Category } from '@third-pass/protocol';
import { View } from 'react-native';
import { Card, Icon, ItemThumbnail, Label, LineArt, Text, Touchable } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { CATEGORY_LABELS, getCategoryNoun } from '../../domain/categories';
import { formatItemName } from '../../domain/items';

type Props = {
  slot: Category;
  item: ItemSummary | null;
  isLocked: boolean;
  isRolled: boolean;
  onPick(): void;
  onToggleLock(): void;
};

export const RollSlot = ({ slot, item, isLocked, isRolled, onPick, onToggleLock }: Props) => {
  const label = CATEGORY_LABELS[slot].singular;
  const isDecided = isLocked || isRolled;
  const emptyText = isDecided ? 'None' : 'Any';
  const value = item ? formatItemName(item) : emptyText;

  return (
    <Card flush outline={isLocked ? 'mint' : 'rule'} className="flex-row">
      <Touchable
        aria-label={`${label}: ${value}`}
        className="flex-1 flex-row items-center gap-3 px-3 py-1"
        onPress={onPick}
      >
        {item ? (
          <ItemThumbnail item={item} size={40} />
        ) : (
          <LineArt category={slot} size={40} color="edge" />
        )}
        <View className="flex-1">
          <Label>{label}</Label>
          <Text size="action" tone={item ? 'foam' : 'sage'} numberOfLines={2}>
            {value}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`Lock ${getCategoryNoun(slot)}`}
        aria-checked={isLocked}
        className={`w-14 items-center justify-center ${isLocked ? 'bg-mint' : ''}`}
        onPress={isDecided ? onToggleLock : onPick}
      >
        <Icon name={isLocked ? 'locked' : 'unlocked'} color={isLocked ? 'ground' : 'sage'} />
      </Touchable>
    </Card>
  );
};
