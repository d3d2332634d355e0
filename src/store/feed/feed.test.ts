import { createMemoryBackend } from '../../../dev/stand-ins/memory-backend';
import { openAccountPhone } from '../../../test/support/account-phone';
import { DAY, HOUR, START_INSTANT } from '../../../test/support/test-clock';
import { refreshFeed, selectFeed } from '.';

const CARD = {
  id: 'c1',
  kind: 'video',
  title: 'Slant review',
  imageUrl: 'https://example.com/c1.jpg',
  targetUrl: 'https://example.com/v/c1',
  publishedAt: '2027-01-08',
};
const CACHE = { cards: [CARD], fetchedAt: START_INSTANT };

let phone, getFeed;

beforeEach(async () => {
  jest.useFakeTimers();
  const backend = createMemoryBackend();
  backend.state.feedCards = [CARD];
  phone = await openAccountPhone(backend);
  getFeed = jest.spyOn(phone.services.backend, 'getFeed');
});
afterEach(() => jest.useRealTimers());

test('the feed is fetched once a day, across restarts', async () => {
  await phone.dispatch(refreshFeed());
  phone.services.clock.advanceBy(14 * HOUR);
  await phone.restartApp();
  await phone.dispatch(refreshFeed());
  expect(getFeed).toHaveBeenCalledTimes(1);
  expect(phone.select(selectFeed).cache).toEqual(CACHE);
});

test("a new day begins at the phone's midnight", async () => {
  phone.services.clock.utcOffsetMinutes = 13 * 60;
  await phone.dispatch(refreshFeed());
  phone.services.clock.advanceBy(2 * HOUR);
  await phone.dispatch(refreshFeed());
  expect(getFeed.mock.calls).toEqual([['2027-01-08'], ['2027-01-09']]);
});

test('two refreshes at once make one request', async () => {
  await Promise.all([phone.dispatch(refreshFeed()), phone.dispatch(refreshFeed())]);
  expect(getFeed).toHaveBeenCalledTimes(1);
});

test('a failure does not use up the day', async () => {
  phone.setOffline(true);
  await phone.dispatch(refreshFeed());
  expect(phone.select(selectFeed)).toEqual({ cache: null, status: 'failed' });

  phone.setOffline(false);
  await phone.dispatch(refreshFeed());
  expect(phone.select(selectFeed)).toEqual({ cache: CACHE, status: 'idle' });
});

test('a failure keeps the cached cards and their date', async () => {
  await phone.dispatch(refreshFeed());
  phone.services.clock.advanceBy(DAY);
  phone.setOffline(true);
  await phone.dispatch(refreshFeed());
  expect(phone.select(selectFeed)).toEqual({ cache: CACHE, status: 'failed' });
});
