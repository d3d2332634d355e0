import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { View } from 'react-native';
import { MenuRow, Sheet } from '../../components';
import type { BladeCurve } from '../../db/stats';
import { formatItemName } from '../../domain/items';
import { formatCount, joinDetails } from '../../utils/format';

/** A longer list is virtualized, which needs the sheet's full height. */
const MAX_SHORT_LIST_LENGTH = 12;

type Props = {
  curves: BladeCurve[];
  bladeId: string;
  onChange(bladeId: string): void;
  onClose(): void;
};

export const BladeSheet = ({ curves, bladeId, onChange, onClose }: Props) => {
  const renderRow = ({ blade, ratedCount, lastGoodUse }: BladeCurve) => (
    <MenuRow
      label={formatItemName(blade)}
      detail={joinDetails(
        formatCount(ratedCount, 'rated shave'),
        lastGoodUse !== null && `drops after use ${lastGoodUse}`,
      )}
      selected={blade.id === bladeId}
      onPress={() => {
        onChange(blade.id);
        onClose();
      }}
    />
  );
  const isLongList = curves.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet title="Blade" fullHeight={isLongList} onClose={onClose}>
      {isLongList ? (
        <FlashList
          data={curves}
          keyExtractor={({ blade }) => blade.id}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        <View>
          {curves.map((curve) => (
            <Fragment key={curve.blade.id}>{renderRow(curve)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
};
