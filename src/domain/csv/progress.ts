/** Receives the completed fraction, 0 to 1. Work waits for the promise, and stops if it rejects. */
export type ProgressListener = (fraction: number) => Promise<void>;

const BATCH_SIZE = 1_000;

export const ignoreProgress: ProgressListener = async () => {};

/** The listener for a step that spans `start` to `end` of the work that `onProgress` follows. */
export const scaleProgress =
  (onProgress: ProgressListener, start: number, end: number): ProgressListener =>
  (fraction) =>
    onProgress(start + fraction * (end - start));

export const forEachBatch = async <Value>(
  values: readonly Value[],
  onProgress: ProgressListener,
  processBatch: (batch: Value[]) => Promise<void> | void,
) => {
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    await processBatch(values.slice(start, start + BATCH_SIZE));
    await onProgress(Math.min(1, (start + BATCH_SIZE) / values.length));
  }
};

export const forEachWithProgress = <Value>(
  values: readonly Value[],
  onProgress: ProgressListener,
  processValue: (value: Value) => void,
) => forEachBatch(values, onProgress, (batch) => batch.forEach((value) => processValue(value)));
