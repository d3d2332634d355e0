import type { Category } from '@third-pass/protocol';
import { Chip, ChipRow } from '../../components';
import { CATEGORIES_BY_USE, CATEGORY_LABELS } from '../../domain/categories';
import { FREE_ITEMS_PER_CATEGORY } from '../../domain/tier';
import { useAppSelector } from '../../hooks';
import { selectTier } from '../../store/premium';

type Props = {
  counts?: Partial<Record<Category, number>>;
  selected: Category | null;
  onSelect(category: Category): void;
};

export const CategoryTabs = ({ counts, selected, onSelect }: Props) => {
  const limitSuffix = useAppSelector(selectTier) === 'free' ? `/${FREE_ITEMS_PER_CATEGORY}` : '';
  return (
    <ChipRow>
      {CATEGORIES_BY_USE.map((category) => {
        const { plural } = CATEGORY_LABELS[category];
        const label = counts ? `${plural} ${counts[category] ?? 0}${limitSuffix}` : plural;
        return (
          <Chip
            key={category}
            role="radio"
            label={label}
            selected={category === selected}
            onPress={() => onSelect(category)}
          />
        );
      })}
    </ChipRow>
  );
};
