import type { Billing } from './billing';

const rejectWithoutStore = () => Promise.reject(new Error('No store billing module is linked'));

export const storeBilling: Billing = {
  getOffer: rejectWithoutStore,
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
};
