/** `expiresAt` is null where the store does not reveal it. */
export type Entitlement = { isPremium: boolean; expiresAt: number | null };

/** `price` is localized by the store. `period` is an ISO 8601 duration such as P1Y. */
export type Offer = { price: string; period: string };

export type Billing = {
  getOffer(): Promise<Offer>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
};
