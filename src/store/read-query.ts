import type { AppThunk } from './types';

type QueryEndpoint<Input, Result> = {
  initiate(input: Input, options: { subscribe: boolean }): AppThunk<{ unwrap(): Promise<Result> }>;
};

/** Reads a query once, for an event handler that cannot wait for the next render. */
export const readQuery =
  <Input, Result>(
    endpoint: QueryEndpoint<Input, Result>,
    input: NoInfer<Input>,
  ): AppThunk<Promise<Result>> =>
  (dispatch) =>
    dispatch(endpoint.initiate(input, { subscribe: false })).unwrap();
