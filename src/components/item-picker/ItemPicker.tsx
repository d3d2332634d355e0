import type { Category, Format } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import type { ItemSummary } from '../../db/summaries';
import { fitsRazor, listFittingFormats } from '../../domain/blades/formats';
import { getCategoryNoun } from '../../domain/categories';
import { formatItemName } from '../../domain/items';
import { FORMAT_LABELS } from '../../domain/labels';
import { usePagedQuery, useToday } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { formatShortDay, joinDetails } from '../../utils/format';
import type { ButtonProps } from '../button/Button';
import { EmptyState } from '../empty-state/EmptyState';
import { SearchField } from '../field/SearchField';
import { MenuRow } from '../menu-row/MenuRow';
import { PagedList } from '../paged-list/PagedList';
import { ItemThumbnail } from '../photo/ItemThumbnail';
import { Sheet } from '../sheet/Sheet';
import { QuickAddSheet } from './QuickAddSheet';

type Props = {
  category: Category;
  title?: string;
  selectedIds?: string[];
  /** For blades: those that fit a razor of this format come first. */
  razorFormat?: Format | null;
  otherAction?: ButtonProps | false;
  describeItem?(item: ItemSummary): string;
  onPick(item: ItemSummary): void;
  onClose(): void;
};

/** Searches one category's active items, and adds a new one in place. */
export const ItemPicker = ({
  category,
  title,
  selectedIds,
  razorFormat,
  otherAction,
  describeItem,
  onPick,
  onClose,
}: Props) => {
  const today = useToday();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const paged = usePagedQuery(denEndpoints.listItems, {
    category,
    status: 'active',
    search,
    sort: 'lastUsed',
    preferredFormats: razorFormat ? listFittingFormats(razorFormat) : undefined,
  });
  const noun = getCategoryNoun(category);

  // The first read decides which sheet opens, so that an empty list does not flash before the form.
  if (!paged.query.data && !paged.query.error) return null;
  const hasNothingToPick = search === '' && paged.query.currentData?.length === 0;

  if (isAdding || hasNothingToPick) {
    const pickAdded = (item: ItemSummary) => {
      setIsAdding(false);
      setSearch('');
      onPick(item);
    };
    return (
      <QuickAddSheet
        category={category}
        initialName={search}
        razorFormat={razorFormat}
        onAdded={pickAdded}
        onClose={hasNothingToPick ? onClose : () => setIsAdding(false)}
      />
    );
  }

  const describeUsage = ({ lastUsedDay, format }: ItemSummary) =>
    joinDetails(
      lastUsedDay ? `Last used ${formatShortDay(lastUsedDay, today)}` : 'Never used',
      razorFormat && format && !fitsRazor(format, razorFormat) && FORMAT_LABELS[format],
    );

  return (
    <Sheet
      title={title ?? `Pick ${noun}`}
      fullHeight
      actions={[
        otherAction,
        {
          label: `Add ${noun}`,
          icon: 'plus',
          variant: 'primary',
          onPress: () => setIsAdding(true),
        },
      ]}
      onClose={onClose}
    >
      <SearchField
        label={`Search ${getCategoryNoun(category, 'plural')}`}
        value={search}
        onChangeText={setSearch}
      />
      <View className="-mx-gutter flex-1">
        <PagedList
          paged={paged}
          keyExtractor={({ id }) => id}
          emptyState={
            <EmptyState
              art={category}
              title="Nothing matches"
              message="Add it to your den with the button below."
            />
          }
          renderItem={({ item }) => (
            <MenuRow
              label={formatItemName(item)}
              detail={(describeItem ?? describeUsage)(item)}
              leading={<ItemThumbnail item={item} size={44} />}
              selected={selectedIds?.includes(item.id)}
              onPress={() => onPick(item)}
            />
          )}
        />
      </View>
    </Sheet>
  );
};
