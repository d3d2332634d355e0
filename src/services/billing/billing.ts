/** `expiresAt` is null where the store does not reveal it. */
export type Entitlement = { isPremium: boolean; expiresAt: number | null };

export type Period = { count: number; unit: 'day' | 'week' | 'month' | 'year' };

/** `price` is localized by the store, and charged once every `period`. */
export type Offer = { price: string; period: Period };

/** `pending` means that a payment awaits approval. `cancelled` means that the user closed the store's prompt. */
export type BillingResult =
  (Entitlement & { status: 'completed' | 'pending' }) | { status: 'cancelled' };

/** Each call rejects when the store fails or cannot be reached. */
export type Billing = {
  getOffer(): Promise<Offer>;
  purchase(): Promise<BillingResult>;
  /** Unless `isSilent`, the store may prompt for a password, so the user must have asked for it. */
  restore(options: { isSilent: boolean }): Promise<BillingResult>;
};
