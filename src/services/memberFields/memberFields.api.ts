import {accountApi} from '../session/account.api';

/** The account lists the team's member fields, with the user's own values. */
const memberFieldsApi = accountApi.enhanceEndpoints({
  endpoints: {
    createMemberField: {invalidatesTags: ['Account']},
    renameMemberField: {invalidatesTags: ['Account']},
    deleteMemberField: {invalidatesTags: ['Account']},
    setMemberFieldValue: {invalidatesTags: ['Account']},
  },
});

export const {
  useCreateMemberFieldMutation,
  useDeleteMemberFieldMutation,
  useRenameMemberFieldMutation,
  useSetMemberFieldValueMutation,
} = memberFieldsApi;
