import { useState } from 'react';
import { Card, ItemThumbnail, LoadBladeSheet, Text } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { formatItemName } from '../../domain/items';

type Props = { razor: ItemSummary };

export const EmptyRazorCard = ({ razor }: Props) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatItemName(razor);
  return (
    <>
      <Card
        accessibilityLabel={`Load a blade in ${name}`}
        className="flex-row items-center gap-3"
        onPress={() => setIsSheetOpen(true)}
      >
        <ItemThumbnail item={razor} size={44} color="edge" />
        <Text size="name" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text tone="mint" uppercase>
          Load
        </Text>
      </Card>
      {isSheetOpen && <LoadBladeSheet razor={razor} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
