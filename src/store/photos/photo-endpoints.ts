import { api, toQueryFn } from '../api';

export const photoEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getPhotoUri: build.query({
      queryFn: toQueryFn(({ services }, key: string) => services.photoFiles.getPhotoUri(key)),
      providesTags: ['photos'],
    }),
  }),
}).endpoints;
