import { MAX_AGGRESSION } from '@third-pass/protocol';
import { describeShave, DetailRow, Section } from '../../components';
import type { ItemDetailData } from '../../db/items/item-detail';
import type { ShaveSummary } from '../../db/summaries';
import { FORMAT_LABELS, SCENT_CATEGORY_LABELS } from '../../domain/labels';
import { useAppNavigation, useToday } from '../../hooks';
import { formatNumber, formatShortDay } from '../../utils/format';

type Props = { detail: ItemDetailData };

export const ItemFacts = ({ detail: { item, tags, recentShaves } }: Props) => {
  const navigation = useAppNavigation();
  const today = useToday();
  const [lastShave] = recentShaves;

  const describeLastUse = (shave: ShaveSummary) => {
    const day = formatShortDay(shave.localDay, today);
    const items = shave.items.filter(({ id }) => id !== item.id);
    return items.length > 0 ? `${day}, with ${describeShave({ ...shave, items }).title}` : day;
  };

  return (
    <Section title="Details">
      {item.aggression !== null && (
        <DetailRow label="Aggression" value={`${item.aggression} / ${MAX_AGGRESSION}`} />
      )}
      {item.format !== null && <DetailRow label="Format" value={FORMAT_LABELS[item.format]} />}
      {item.material !== null && <DetailRow label="Material" value={item.material} />}
      {item.scentCategory !== null && (
        <DetailRow label="Scent category" value={SCENT_CATEGORY_LABELS[item.scentCategory]} />
      )}
      {tags.length > 0 && <DetailRow label="Scent tags" value={tags.join(', ')} />}
      <DetailRow label="Use count" value={formatNumber(item.useCount)} />
      {lastShave ? (
        <DetailRow
          label="Last used"
          value={describeLastUse(lastShave)}
          onPress={() => navigation.push('ShaveDetail', { shaveId: lastShave.id })}
        />
      ) : (
        <DetailRow label="Last used" value="Never" />
      )}
    </Section>
  );
};
