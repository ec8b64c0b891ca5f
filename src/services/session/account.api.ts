import {generatedApi} from '../generated/api';

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Account'],
  endpoints: {
    getAccount: {providesTags: ['Account']},
    updateAccount: {invalidatesTags: ['Account']},
    verifyPurchase: {invalidatesTags: ['Account']},
  },
});

export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useRequestCodeMutation,
  useUpdateAccountMutation,
} = accountApi;
