import type { AttemptOptions } from '../store/attempt-task';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useTask } from './useTask';

export type ActionEndpoint<Input, Result> = {
  initiate(input: Input, options: { track: boolean }): AppThunk<{ unwrap(): Promise<Result> }>;
};

/** Returns a function that runs `endpoint`. It resolves to the outcome, or to undefined after showing why not. */
export const useAction = <Input, Result>(endpoint: ActionEndpoint<Input, Result>) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  return (input: Input, options?: AttemptOptions) =>
    runTask(() => dispatch(endpoint.initiate(input, { track: false })).unwrap(), options);
};
