import { useState } from 'react';
import { useQuery, type QueryEndpoint } from './useQuery';

const FIRST_PAGE_SIZE = 30;

/**
 * A list query whose `limit` doubles on `loadMore`. The whole list is one query, so after an edit it
 * comes back at its full length and the scroll position holds.
 */
export const usePagedQuery = <Input extends { limit: number }, Row>(
  endpoint: QueryEndpoint<Input, Row[]>,
  filter: Omit<NoInfer<Input>, 'limit'>,
) => {
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: FIRST_PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : FIRST_PAGE_SIZE;
  const query = useQuery<{ limit: number }, Row[]>(endpoint, { ...filter, limit });

  const loadMore = () => {
    if (query.currentData?.length === limit) setPaging({ filterKey, limit: limit * 2 });
  };
  return { query, filterKey, loadMore };
};

export type PagedQuery<Row> = ReturnType<typeof usePagedQuery<{ limit: number }, Row>>;
