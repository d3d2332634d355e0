import { useRef, useState } from 'react';
import { attemptTask, type AttemptOptions } from '../store/attempt-task';
import { useAppDispatch } from './useAppStore';

/** Runs one task at a time through `attemptTask`. A call during a run, such as a double tap, is ignored. */
export const useTask = () => {
  const dispatch = useAppDispatch();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const runTask = async <Result>(
    task: () => Promise<Result> | Result,
    options?: AttemptOptions,
  ) => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    const result = await dispatch(attemptTask(task, options));
    isRunningRef.current = false;
    setIsRunning(false);
    return result;
  };

  return { runTask, isRunning };
};
