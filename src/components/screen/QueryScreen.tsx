import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks';
import { QueryBoundary } from '../query-boundary/QueryBoundary';
import { Screen } from './Screen';

type Props<Result> = {
  /** Shown while the query loads or has failed. */
  title: string;
  query: QueryState<Result>;
  /** For forms: once rendered, the screen outlasts a failed refetch, so typed values are kept. */
  keepsContent?: boolean;
  children(data: Result): ReactNode;
};

/** For a screen whose title or actions depend on its data. `children` renders the whole `Screen`. */
export const QueryScreen = <Result,>({ title, query, keepsContent, children }: Props<Result>) => {
  if (query.data !== undefined && (keepsContent || !query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
};
