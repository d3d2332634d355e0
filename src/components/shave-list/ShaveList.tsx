import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { HistoryFilter } from '../../db/shaves/history-queries';
import { toMonth } from '../../domain/local-time';
import { usePagedQuery } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import { groupBy } from '../../utils/collections';
import { formatDate } from '../../utils/format';
import { PagedList } from '../paged-list/PagedList';
import { Section } from '../section/Section';
import { ShaveCard } from '../shave-card/ShaveCard';
import { ShaveListRow } from './ShaveListRow';

type Props = {
  filter: HistoryFilter;
  header?: ReactElement;
  hidesMonths?: boolean;
  emptyState: ReactElement;
};

export const ShaveList = ({ filter, hidesMonths, ...props }: Props) => {
  const paged = usePagedQuery(shaveEndpoints.listHistoryRows, filter);
  const rows = paged.query.data;
  const pages = useMemo(() => groupBy(rows ?? [], ({ pageIndex }) => pageIndex), [rows]);

  return (
    <PagedList
      {...props}
      paged={paged}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, day, shave, pageIndex }, index }) => {
        const startsMonth = !rows?.[index - 1]?.day.startsWith(toMonth(day));
        return (
          <View className="pb-2">
            {startsMonth && !hidesMonths && <Section title={formatDate(day, 'MMMM yyyy')} />}
            {shave ? (
              <ShaveCard shave={shave} />
            ) : (
              <ShaveListRow
                shaveId={id}
                pageIds={pages.get(pageIndex)?.map((row) => row.id) ?? [id]}
              />
            )}
          </View>
        );
      }}
    />
  );
};
