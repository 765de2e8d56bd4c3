import { createQueryFunction } from './queryFunctions';
import { serverApi } from './serverApi';

export const { useRequestCodeMutation, useSendSupportMessageMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      queryFn: createQueryFunction(({ api }, email) => api.requestCode({ email })),
    }),
    sendSupportMessage: build.mutation({
      queryFn: createQueryFunction(({ api }, values) => api.sendSupportMessage(values)),
    }),
  }),
});
