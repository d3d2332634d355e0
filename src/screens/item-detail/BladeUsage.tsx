import { BladeCard, DetailRow, Section } from '../../components';
import type { BladeItemUsage } from '../../db/blades/blade-queries';
import type { ItemDetailData } from '../../db/items/item-detail';
import { useAppSelector } from '../../hooks';
import { selectDefaultThreshold } from '../../store/settings';
import { formatAverage, formatCount } from '../../utils/format';

type Props = { item: ItemDetailData['item']; usage: BladeItemUsage };

export const BladeUsage = ({
  item,
  usage: { inUse, usedUpCount, averageUses, stockLeft },
}: Props) => {
  const defaultThreshold = useAppSelector(selectDefaultThreshold);
  const threshold = formatCount(item.bladeThreshold ?? defaultThreshold, 'shave');
  return (
    <>
      <Section title="Blade life">
        <DetailRow
          label="Change after"
          value={item.bladeThreshold ? threshold : `${threshold} (default)`}
        />
        <DetailRow label="Used up" value={formatCount(usedUpCount, 'blade')} />
        {averageUses !== null && (
          <DetailRow label="Uses per blade" value={formatAverage(averageUses)} />
        )}
        {stockLeft !== null && (
          <DetailRow label="In stock" value={formatCount(stockLeft, 'blade')} />
        )}
      </Section>
      {inUse.length > 0 && (
        <Section title="In use">
          {inUse.map((blade) => (
            <BladeCard key={blade.pieceId} blade={blade} />
          ))}
        </Section>
      )}
    </>
  );
};
