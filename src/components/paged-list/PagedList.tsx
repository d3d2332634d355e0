import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PagedQuery } from '../../hooks';
import { SIZES } from '../../theme/tokens';
import { QueryBoundary } from '../query-boundary/QueryBoundary';

const CONTENT_STYLE = { paddingHorizontal: SIZES.gutter, paddingBottom: SIZES.gutter };

type Props<Row> = Pick<FlashListProps<Row>, 'renderItem' | 'keyExtractor'> & {
  paged: PagedQuery<Row>;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualised list of a paged query. It returns to the top when the filter changes. */
export const PagedList = <Row,>({
  paged: { query, filterKey, loadMore },
  header,
  emptyState,
  ...props
}: Props<Row>) => {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <QueryBoundary query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow px-gutter"
          >
            {header}
            {emptyState}
          </ScrollView>
        ) : (
          <FlashList
            ref={listRef}
            data={rows}
            ListHeaderComponent={header}
            contentContainerStyle={CONTENT_STYLE}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReachedThreshold={1}
            onEndReached={loadMore}
            {...props}
          />
        )
      }
    </QueryBoundary>
  );
};
