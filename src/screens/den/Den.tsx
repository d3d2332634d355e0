import { ITEM_STATUSES, type Category, type ItemStatus } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ChoiceButton,
  ChoiceGroup,
  Label,
  PagedList,
  SearchField,
  TabScreen,
} from '../../components';
import type { ItemSort } from '../../db/items/item-lists';
import { getCategoryNoun } from '../../domain/categories';
import { useAppDispatch, useAppNavigation, usePagedQuery, useQuery } from '../../hooks';
import { denEndpoints } from '../../store/den';
import { requireCapability } from '../../store/premium';
import { CategoryTabs } from './CategoryTabs';
import { DenEmptyState } from './DenEmptyState';
import { ItemCard } from './ItemCard';

const SORTS = ['lastUsed', 'name', 'rating'] as const;
const SORT_LABELS = { lastUsed: 'Last used', name: 'Name', rating: 'Rating' };
const STATUS_LABELS = { active: 'Active', archived: 'Archived' };

export const Den = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [category, setCategory] = useState<Category>('razor');
  const [status, setStatus] = useState<ItemStatus>('active');
  const [sort, setSort] = useState<ItemSort>('lastUsed');
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  const { data: counts } = useQuery(denEndpoints.countItemsByCategory);
  const paged = usePagedQuery(denEndpoints.listItems, {
    search,
    sort,
    ...(!isSearching && { category, status }),
  });
  const itemCount = counts?.[category] ?? 0;

  const selectCategory = (selected: Category) => {
    setCategory(selected);
    setSearch('');
  };

  const addItem = async () => {
    if (await dispatch(requireCapability({ name: 'addItems', category, total: itemCount + 1 })))
      navigation.navigate('ItemEditor', { category });
  };

  return (
    <TabScreen
      hasOwnList
      actions={[
        {
          label: `Add ${getCategoryNoun(category)}`,
          icon: 'plus',
          variant: 'primary',
          onPress: addItem,
        },
      ]}
    >
      <View className="gap-2 px-gutter pb-2 pt-3">
        <CategoryTabs
          counts={counts}
          selected={isSearching ? null : category}
          onSelect={selectCategory}
        />
        <SearchField label="Search the den" value={search} onChangeText={setSearch} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {isSearching ? (
            <Label>All categories</Label>
          ) : (
            <View className="grow-[0.5]">
              <ChoiceGroup
                fill
                label="Status"
                options={ITEM_STATUSES}
                value={status}
                getLabel={(option) => STATUS_LABELS[option]}
                onChange={setStatus}
              />
            </View>
          )}
          <ChoiceButton
            label="Sort"
            options={SORTS}
            value={sort}
            getLabel={(option) => SORT_LABELS[option]}
            onChange={setSort}
          />
        </View>
      </View>
      <PagedList
        paged={paged}
        keyExtractor={({ id }) => id}
        emptyState={
          <DenEmptyState
            category={category}
            status={status}
            isSearching={isSearching}
            itemCount={itemCount}
          />
        }
        renderItem={({ item }) => <ItemCard item={item} showsCategory={isSearching} />}
      />
    </TabScreen>
  );
};
