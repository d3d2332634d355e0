import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestServices } from '../../../test/support/test-services';
import { openStore } from '../open-store';
import { selectToast } from '../toasts';
import {
  purchasePremium,
  restorePremium,
  selectIsPurchasePending,
  selectSubscription,
  selectTier,
} from '.';
import { PENDING_POLL_INTERVAL_MS } from './start-premium';

let app;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the app, or restarts it if it is running. */
const startApp = async (services) => {
  await app?.close();
  app = await openStore(services);
  await flushPromises();
  return services;
};

const changeDevice = (services, changes) => {
  services.device.setState(changes);
  return flushPromises();
};

// The system stand-in reports a change of connectivity as a return to the app.
const returnToApp = (services) =>
  changeDevice(services, { isOffline: !services.device.getState().isOffline });

const getTier = () => selectTier(app.store.getState());
const getToast = () => selectToast(app.store.getState());

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await app.close();
  app = undefined;
});

describe('a purchase', () => {
  test('that succeeds grants premium', async () => {
    await startApp(createTestServices());
    await app.store.dispatch(purchasePremium());
    expect(getTier()).toBe('premium');
  });

  test('that is cancelled changes nothing', async () => {
    await startApp(createTestServices({ purchaseOutcome: 'cancelled' }));
    const { premium } = app.store.getState();
    await app.store.dispatch(purchasePremium());
    expect(app.store.getState().premium).toBe(premium);
    expect(getToast()).toBeNull();
  });

  test.each(['free', 'premium'])('that fails shows a toast and keeps the %s tier', async (tier) => {
    await startApp(createTestServices({ tier, purchaseOutcome: 'error' }));
    await app.store.dispatch(purchasePremium());
    expect(getTier()).toBe(tier);
    expect(getToast().message).toMatch('did not go through');
  });

  test('that completes without an entitlement is reported as a failure', async () => {
    const services = await startApp(createTestServices());
    services.billing.purchase = () => services.billing.restore({ isSilent: true });
    await app.store.dispatch(purchasePremium());
    expect(getToast().message).toMatch('did not go through');
  });
});

describe('a pending purchase', () => {
  const startPendingPurchase = async () => {
    const services = createTestServices({ purchaseOutcome: 'pending' });
    services.system.addForegroundListener = () => () => {};
    await startApp(services);
    await app.store.dispatch(purchasePremium());
    return services;
  };

  test('grants nothing', async () => {
    await startPendingPurchase();
    expect(getTier()).toBe('free');
    expect(selectIsPurchasePending(app.store.getState())).toBe(true);
  });

  test('grants premium when it is approved while the app stays open', async () => {
    const services = await startPendingPurchase();
    services.device.setState({ tier: 'premium' });
    await jest.advanceTimersByTimeAsync(PENDING_POLL_INTERVAL_MS);
    expect(getTier()).toBe('premium');
  });

  test('is no longer polled once it is declined', async () => {
    const services = await startPendingPurchase();
    const restore = jest.spyOn(services.billing, 'restore');
    services.device.setState({ purchaseOutcome: 'cancelled' });
    await jest.advanceTimersByTimeAsync(3 * PENDING_POLL_INTERVAL_MS);
    expect(restore).toHaveBeenCalledTimes(1);
  });
});

describe('Restore', () => {
  test('finds a subscription that the silent query at start-up does not', async () => {
    await startApp(createTestServices({ hasRestorablePurchase: true }));
    expect(getTier()).toBe('free');
    await app.store.dispatch(restorePremium());
    expect(getTier()).toBe('premium');
  });

  test('says when there is nothing to restore', async () => {
    await startApp(createTestServices());
    await app.store.dispatch(restorePremium());
    expect(getToast().message).toMatch('no active subscription');
  });

  test('keeps the tier when the phone is offline', async () => {
    await startApp(createTestServices({ tier: 'premium', isOffline: true }));
    await app.store.dispatch(restorePremium());
    expect(getTier()).toBe('premium');
    expect(getToast().message).toMatch('could not be reached');
  });
});

describe('a subscription', () => {
  const expiresAt = START_INSTANT + 100 * DAY;
  const startSubscribed = (premiumExpiresAt = expiresAt) =>
    startApp(createTestServices({ tier: 'premium', premiumExpiresAt }));

  test('that renews takes the new expiry on return to the app', async () => {
    const services = await startSubscribed();
    services.device.setState({ premiumExpiresAt: expiresAt + 365 * DAY });
    await returnToApp(services);
    expect(selectSubscription(app.store.getState()).expiresAt).toBe(expiresAt + 365 * DAY);
  });

  test('that expires lowers the tier and says so', async () => {
    await changeDevice(await startSubscribed(), { tier: 'free' });
    expect(getTier()).toBe('free');
    expect(getToast().message).toMatch('Premium has ended');
  });

  test('that expired is not revived by a start without the store', async () => {
    const services = await startSubscribed();
    await changeDevice(services, { tier: 'free' });
    await changeDevice(services, { isStoreUnavailable: true });
    await startApp(services);
    expect(getTier()).toBe('free');
  });

  test('counts from start-up, before the store answers', async () => {
    const services = await startSubscribed();
    services.billing.restore = () => new Promise(() => {});
    await startApp(services);
    expect(getTier()).toBe('premium');
  });

  describe.each([
    ['a restart', startApp],
    ['a return to the app', returnToApp],
  ])('after %s without the store', (_name, reopenApp) => {
    test.each([
      ['premium', '30 days after its expiry', expiresAt, 130],
      ['free', '31 days after its expiry', expiresAt, 131],
      ['premium', '30 days after a confirmation without an expiry', null, 30],
      ['free', '31 days after a confirmation without an expiry', null, 31],
    ])('is %s %s', async (expectedTier, _when, premiumExpiresAt, elapsedDays) => {
      const services = await startSubscribed(premiumExpiresAt);
      services.device.setState({ isStoreUnavailable: true });
      services.clock.advanceBy(elapsedDays * DAY);
      await reopenApp(services);
      expect(getTier()).toBe(expectedTier);
    });
  });
});

test('an unavailable store never grants premium', async () => {
  await startApp(createTestServices({ isStoreUnavailable: true }));
  await app.store.dispatch(purchasePremium());
  await app.store.dispatch(restorePremium());
  expect(getTier()).toBe('free');
});
