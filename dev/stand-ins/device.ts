import type { Tier } from '../../src/domain/tier';
import type {
  BladeNotification,
  NotificationPermission,
} from '../../src/services/notifications/notifications';

export type SentNotification = BladeNotification & { isWithdrawn: boolean };

const INITIAL_STATE = {
  /** What the store says that the user owns. */
  tier: 'free' as Tier,
  purchaseOutcome: 'success' as 'success' | 'cancelled' | 'pending' | 'error',
  premiumExpiresAt: null as number | null,
  /** A subscription bought on another phone, which only the Restore button finds. */
  hasRestorablePurchase: false,
  isStoreUnavailable: false,
  isOffline: false,
  notificationPermission: 'undetermined' as NotificationPermission,
  isCameraDenied: false,
  isPhotoSavingDenied: false,
  databaseFault: 'none' as 'none' | 'open' | 'read' | 'write',
  notifications: [] as SentNotification[],
  /** Set to simulate a tap on a notification. */
  tappedRazorId: null as string | null,
  savedImageNames: [] as string[],
  settingsOpenCount: 0,
};

export type DeviceState = typeof INITIAL_STATE;
export type Device = ReturnType<typeof createDevice>;

/** The simulated phone that the stand-ins share. The dev panel and tests read and change it. */
export const createDevice = (initialState: Partial<DeviceState> = {}) => {
  let state = { ...INITIAL_STATE, ...initialState };
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: (changes: Partial<DeviceState>) => {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
