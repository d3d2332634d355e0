import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HistoryFilter } from '../../db/shaves/history-queries';
import { toMonth } from '../../domain/local-time';
import { usePagedQuery } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import { formatDate } from '../../utils/format';
import { PagedList } from '../paged-list/PagedList';
import { Section } from '../section/Section';
import { ShaveListRow } from './ShaveListRow';

/** Rows read their shaves in pages of this size, so memory holds only the pages near the screen. */
const ROWS_PER_READ = 15;

type Props = {
  filter: HistoryFilter;
  header?: ReactElement;
  hidesMonths?: boolean;
  emptyState: ReactElement;
};

export const ShaveList = ({ filter, hidesMonths, ...props }: Props) => {
  const paged = usePagedQuery(shaveEndpoints.listShaveKeys, filter);
  const keys = paged.query.data ?? [];

  return (
    <PagedList
      {...props}
      paged={paged}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, day }, index }) => {
        const pageStart = index - (index % ROWS_PER_READ);
        const startsMonth = !keys[index - 1]?.day.startsWith(toMonth(day));
        return (
          <View className="pb-2">
            {startsMonth && !hidesMonths && <Section title={formatDate(day, 'MMMM yyyy')} />}
            <ShaveListRow
              shaveId={id}
              pageIds={keys.slice(pageStart, pageStart + ROWS_PER_READ).map((key) => key.id)}
            />
          </View>
        );
      }}
    />
  );
};
