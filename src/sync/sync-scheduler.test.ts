import { createSyncScheduler, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from './sync-scheduler';

const createScheduler = (runSync, random = 0) => createSyncScheduler(runSync, () => random);
const createSlowSync = (isComplete) =>
  jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, isComplete)));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const listRetryDelays = async (outcomes, random?) => {
  const startTimes = [];
  const runSync = async () => outcomes[startTimes.push(Date.now()) - 1] ?? true;
  createScheduler(runSync, random).scheduleSync(0);
  await jest.runAllTimersAsync();
  return startTimes.slice(1).map((time, index) => time - startTimes[index]);
};

test('requests within the delay become one run', async () => {
  const runSync = jest.fn(async () => true);
  const scheduler = createScheduler(runSync);
  scheduler.scheduleSync(1_000);
  await jest.advanceTimersByTimeAsync(500);
  scheduler.scheduleSync(1_000);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('requests during a run become one more run after it', async () => {
  const runSync = createSlowSync(true);
  const scheduler = createScheduler(runSync);
  for (let count = 0; count < 3; count += 1) {
    scheduler.scheduleSync(0);
    await jest.advanceTimersByTimeAsync(10);
  }
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles up to its maximum', async () => {
  const delays = await listRetryDelays(Array(9).fill(false));
  expect(delays.slice(0, 3)).toEqual([4_000, 8_000, 16_000]);
  expect(delays.slice(-2)).toEqual([MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS]);
});

test('jitter shortens a retry delay by up to half', async () => {
  expect(await listRetryDelays([false], 0.5)).toEqual([FIRST_RETRY_DELAY_MS * 0.75]);
});

test('a success resets the retry delay', async () => {
  const outcomes = [false, false, true, false];
  const runSync = jest.fn(async () => outcomes.shift() ?? true);
  const scheduler = createScheduler(runSync);
  scheduler.scheduleSync(0);
  await jest.runAllTimersAsync();
  scheduler.scheduleSync(0);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  expect(runSync).toHaveBeenCalledTimes(5);
});

test('stopping aborts the run and prevents its retry', async () => {
  const runSync = createSlowSync(false);
  const scheduler = createScheduler(runSync);
  scheduler.scheduleSync(0);
  await jest.advanceTimersByTimeAsync(10);
  scheduler.stop();
  await jest.runAllTimersAsync();
  expect(runSync.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});
