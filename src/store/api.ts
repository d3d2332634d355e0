import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Action, Query } from '../db/context';
import type { Dependencies } from './dependencies';
import { recordsChanged } from './events';
import { toFailure, type Failure } from './failure';

/** Each feature injects its endpoints here. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // One shave changes items, blades and history alike, so all records share a tag. Only the focused
  // screen subscribes, which keeps a refetch to a few queries.
  tagTypes: ['records', 'photos', 'reminders'],
  endpoints: () => ({}),
});

export const refetchRecords = () => api.util.invalidateTags(['records']);

/** Refetches the visible queries and tells background tasks that records were committed. */
export const announceRecordsChanged = (dispatch: Dispatch, source: 'local' | 'sync') => {
  // By the next task a form that saved has closed, so its queries do not delay the screen behind it.
  setTimeout(() => dispatch(refetchRecords()), 0);
  dispatch(recordsChanged({ source }));
};

// NoInfer keeps `build.query` from widening the input of a query that takes none to `any`.
type QueryFn<Input, Result> = (
  input: NoInfer<Input>,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Adapts `task`, which may throw, to RTK Query's `queryFn`. */
export const toQueryFn =
  <Result, Input = void>(
    task: (dependencies: Dependencies, input: Input, dispatch: Dispatch) => Promise<Result>,
  ): QueryFn<Input, Result> =>
  async (input, { extra, dispatch }) => {
    const dependencies = extra as Dependencies;
    try {
      return { data: await task(dependencies, input, dispatch) };
    } catch (error) {
      return { error: toFailure(error, dependencies.services.system) };
    }
  };

/** The argument of `build.query` for a query in src/db. */
export const defineQuery = <Result, Input = void>(query: Query<Input, Result>) => ({
  queryFn: toQueryFn(({ core }, input: Input) => core.runQuery(query, input)),
  providesTags: ['records' as const],
});

/** The argument of `build.mutation` for an action in src/db. */
export const defineAction = <Result, Input = void>(action: Action<Input, Result>) => ({
  queryFn: toQueryFn(async ({ core }, input: Input, dispatch) => {
    const outcome = await core.runAction(action, input);
    announceRecordsChanged(dispatch, 'local');
    return outcome;
  }),
});
