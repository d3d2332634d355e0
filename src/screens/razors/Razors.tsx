import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { BladeCard, EmptyState, QueryBoundary, Screen, Section } from '../../components';
import type { BladeSummary } from '../../db/blades/blade-summary';
import type { ItemSummary } from '../../db/summaries';
import { isDue } from '../../domain/blades/wear';
import { useAppNavigation, useQuery } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { EmptyRazorCard } from './EmptyRazorCard';

type Row = { id: string; group: string } & ({ blade: BladeSummary } | { razor: ItemSummary });

const listRows = (blades: BladeSummary[], emptyRazors: ItemSummary[]): Row[] => {
  const toRows = (group: string, members: BladeSummary[]) =>
    members.map((blade) => ({ id: blade.pieceId, group, blade }));
  const loaded = blades.filter(({ state }) => state === 'loaded');
  return [
    ...toRows('Due', loaded.filter(isDue)),
    ...toRows(
      'Loaded',
      loaded.filter((blade) => !isDue(blade)),
    ),
    ...toRows(
      'Set aside',
      blades.filter(({ state }) => state === 'setAside'),
    ),
    ...emptyRazors.map((razor) => ({ id: razor.id, group: 'Empty', razor })),
  ];
};

export const Razors = () => {
  const navigation = useAppNavigation();
  const query = useQuery(bladeEndpoints.getAllRazors);
  const addRazor = () => navigation.navigate('ItemEditor', { category: 'razor' });

  return (
    <Screen title="Razors" hasOwnList>
      <QueryBoundary query={query}>
        {({ blades, emptyRazors }) => {
          const rows = listRows(blades, emptyRazors);
          if (rows.length === 0) {
            return (
              <EmptyState
                art="razor"
                title="No razor takes a blade yet"
                action={{ label: 'Add razor', icon: 'plus', onPress: addRazor }}
              />
            );
          }
          return (
            <FlashList
              data={rows}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item: row, index }) => (
                // The key keeps a recycled row from inheriting another blade's open sheet.
                <View key={row.id} className="px-gutter pb-2">
                  {rows[index - 1]?.group !== row.group && <Section title={row.group} />}
                  {'blade' in row ? (
                    <BladeCard blade={row.blade} />
                  ) : (
                    <EmptyRazorCard razor={row.razor} />
                  )}
                </View>
              )}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
};
