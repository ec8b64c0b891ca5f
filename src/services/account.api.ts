import {generatedApi} from './generated/api';

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Account'],
  endpoints: {
    getAccount: {providesTags: ['Account']},
    updateAccount: {invalidatesTags: ['Account']},
    verifyPurchase: {invalidatesTags: ['Account']},
    createTeam: {invalidatesTags: ['Account']},
  },
});

export const {
  useCreateTeamMutation,
  useGetAccountQuery,
  useRequestCodeMutation,
  useUpdateAccountMutation,
  useVerifyPurchaseMutation,
} = accountApi;
