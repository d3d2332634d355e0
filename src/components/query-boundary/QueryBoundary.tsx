import type { ReactNode } from 'react';
import { useAppDispatch, type QueryState } from '../../hooks';
import { refetchRecords } from '../../store/api';
import { getFailureMessage } from '../../store/failure';
import { ErrorState } from '../error-state/ErrorState';
import { LoadingState } from '../loading-state/LoadingState';

type Props<Result> = { query: QueryState<Result>; children(data: Result): ReactNode };

/** The loading and error states of a query. A read error is never shown as an empty result. */
export const QueryBoundary = <Result,>({ query, children }: Props<Result>) => {
  const dispatch = useAppDispatch();
  const retryReading = () => {
    // Whatever failed this read has probably failed the screen's other reads too.
    dispatch(refetchRecords());
    query.refetch();
  };

  if (query.error) {
    const message = getFailureMessage(query.error, 'Nothing was changed or lost.');
    return <ErrorState title="That could not be read" message={message} onRetry={retryReading} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
};
