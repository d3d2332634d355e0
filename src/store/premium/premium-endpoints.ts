import { api, toQueryFn } from '../api';

export const premiumEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getOffer: build.query({ queryFn: toQueryFn(({ services }) => services.billing.getOffer()) }),
  }),
}).endpoints;
