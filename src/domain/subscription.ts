import { millisecondsInDay } from 'date-fns/constants';

/** The store's latest confirmation of a subscription. `expiresAt` is null where it reveals none. */
export type Subscription = { expiresAt: number | null; confirmedAt: number };

/** Long enough to cover a renewal or a billing grace period that the phone has not heard of. */
const UNCONFIRMED_VALIDITY_MS = 30 * millisecondsInDay;

/** Whether a cached `subscription` still counts at `now`, while the store gives no answer. */
export const isSubscriptionValid = ({ expiresAt, confirmedAt }: Subscription, now: number) =>
  now <= Math.max(expiresAt ?? 0, confirmedAt) + UNCONFIRMED_VALIDITY_MS;
