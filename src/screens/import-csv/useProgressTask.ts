import { useEffect, useRef, useState } from 'react';
import type { ProgressObserver } from '../../store/csv';

export type Progress = { label: string; fraction: number };

/** Tracks the progress of a long task. `cancelTask`, or leaving the screen, aborts it. */
export const useProgressTask = () => {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startTask = <Result>(
    label: string,
    task: (observer: ProgressObserver) => Promise<Result>,
  ) => {
    controllerRef.current = new AbortController();
    const onProgress = (fraction: number) => setProgress({ label, fraction });
    onProgress(0);
    return task({ signal: controllerRef.current.signal, onProgress }).finally(() =>
      setProgress(null),
    );
  };

  return { progress, startTask, cancelTask: () => controllerRef.current?.abort() };
};
