import { countSchema } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import type { ItemSummary } from '../../db/summaries';
import { formatItemName } from '../../domain/items';
import { useBladeChange, useQuery } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { formatCount } from '../../utils/format';
import { ItemPicker } from '../item-picker/ItemPicker';
import { MenuRow } from '../menu-row/MenuRow';
import { NumberSheet } from '../sheet/NumberSheet';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../text/Text';

type Props = { razor: ItemSummary; onClose(): void };

/** Picks a blade item, then which blade of it: a fresh one, an already used one, or one that the app knows. */
export const LoadBladeSheet = ({ razor, onClose }: Props) => {
  const [item, setItem] = useState<ItemSummary | null>(null);
  const [isEnteringUses, setIsEnteringUses] = useState(false);
  const { loadBlade, moveBlade } = useBladeChange();
  const { data } = useQuery(bladeEndpoints.getAllRazors);

  if (!item)
    return (
      <ItemPicker category="blade" razorFormat={razor.format} onPick={setItem} onClose={onClose} />
    );

  if (isEnteringUses) {
    return (
      <NumberSheet
        title="Already used"
        label="Uses so far"
        submitLabel="Load blade"
        schema={countSchema}
        initialValue={1}
        onSubmit={(uses) => loadBlade(razor, item, uses)}
        onClose={onClose}
      />
    );
  }

  const closeOnSuccess = async (change: Promise<boolean>) => {
    if (await change) onClose();
  };
  const knownBlades = data?.blades.filter(
    (blade) =>
      blade.item.id === item.id && !(blade.state === 'loaded' && blade.razor.id === razor.id),
  );

  return (
    <Sheet
      title="Load a blade"
      actions={[
        { label: 'Already used', onPress: () => setIsEnteringUses(true) },
        {
          label: 'Fresh blade',
          variant: 'primary',
          onPress: () => closeOnSuccess(loadBlade(razor, item)),
        },
      ]}
      onClose={onClose}
    >
      <View>
        <Text size="name">{formatItemName(item)}</Text>
        <Text tone="sage">goes into {formatItemName(razor)}.</Text>
        {knownBlades?.map((blade) => (
          <MenuRow
            key={blade.pieceId}
            label={
              blade.state === 'loaded'
                ? `The one in ${formatItemName(blade.razor)}`
                : 'The one set aside'
            }
            detail={formatCount(blade.uses, 'use')}
            onPress={() => closeOnSuccess(moveBlade(blade.pieceId, razor))}
          />
        ))}
      </View>
    </Sheet>
  );
};
