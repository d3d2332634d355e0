export const FIRST_RETRY_DELAY_MS = 4_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/**
 * Runs `runSync` one at a time, and again with exponential backoff while it resolves to false.
 * `runSync` must not reject. Its signal aborts on `stop`.
 */
export const createSyncScheduler = (
  runSync: (signal: AbortSignal) => Promise<boolean>,
  getRandom: () => number,
) => {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let retryCount = 0;

  // The jitter keeps all phones from returning at once after an outage.
  const getRetryDelay = () =>
    Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) * (1 - getRandom() / 2);

  const scheduleSync = (delayMs: number) => {
    if (controller.signal.aborted) return;
    clearTimeout(timer);
    if (isRunning) isRerunRequested = true;
    else timer = setTimeout(startRun, delayMs);
  };

  const startRun = async () => {
    isRunning = true;
    isRerunRequested = false;
    const isComplete = await runSync(controller.signal);
    isRunning = false;

    if (isRerunRequested) scheduleSync(0);
    else if (!isComplete) scheduleSync(getRetryDelay());
    retryCount = isComplete ? 0 : retryCount + 1;
  };

  return {
    scheduleSync,
    stop: () => {
      clearTimeout(timer);
      controller.abort();
    },
  };
};
