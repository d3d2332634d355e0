import { useIsFocused } from '@react-navigation/native';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';

export type QueryState<Result> = {
  /** The latest result. It stays in place while a changed input or a refetch loads. */
  data?: Result;
  /** The result for the current input only. */
  currentData?: Result;
  error?: unknown;
  refetch(): unknown;
};

export type QueryEndpoint<Input, Result> = {
  Types: { QueryArg: Input; ResultType: Result };
  useQuery(input: NoInfer<Input> | SkipToken): unknown;
};

/** Reads `endpoint` while the screen is focused. A covered screen catches up when it shows again. */
export const useQuery = <Input, Result>(
  endpoint: QueryEndpoint<Input, Result>,
  ...[input]: undefined extends Input
    ? [input?: NoInfer<Input>]
    : [input: NoInfer<Input> | SkipToken]
) => endpoint.useQuery(useIsFocused() ? (input as Input) : skipToken) as QueryState<Result>;
