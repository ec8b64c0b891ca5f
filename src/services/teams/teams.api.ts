import type {ListMembersApiArg, MemberPage} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';
import {accountApi} from '../session/account.api';

type MemberListArguments = Omit<ListMembersApiArg, 'cursor'>;

export const teamsApi = accountApi
  .enhanceEndpoints({
    addTagTypes: ['Invite', 'Members'],
    endpoints: {
      createTeam: {invalidatesTags: ['Account']},
      updateTeam: {invalidatesTags: ['Account']},
      deleteTeam: {invalidatesTags: ['Account']},
      regenerateInvite: {invalidatesTags: ['Account']},
      transferTeam: {invalidatesTags: ['Account']},
      // A refusal can mean that the invite changed since it was looked up.
      joinTeam: {
        invalidatesTags: (_result, error) => (error ? ['Account', 'Invite'] : ['Account']),
      },
      lookUpInvite: {providesTags: ['Invite'], keepUnusedDataFor: 0},
      leaveTeam: {invalidatesTags: ['Account']},
      listMembers: {providesTags: ['Members']},
      removeMember: {invalidatesTags: ['Members']},
      setMemberRole: {invalidatesTags: ['Members']},
      updateMembership: {invalidatesTags: ['Account']},
      allowRejoin: {invalidatesTags: ['Members']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listMemberPages: build.infiniteQuery<MemberPage, MemberListArguments, string | null>({
        query: createPageQuery('/team/members'),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Members'],
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useAllowRejoinMutation,
  useCreateTeamMutation,
  useDeleteTeamMutation,
  useLookUpInviteQuery,
  useJoinTeamMutation,
  useLazyLookUpInviteQuery,
  useLeaveTeamMutation,
  useListMemberPagesInfiniteQuery,
  useListMembersQuery,
  useRegenerateInviteMutation,
  useRemoveMemberMutation,
  useSetMemberRoleMutation,
  useTransferTeamMutation,
  useUpdateMembershipMutation,
  useUpdateTeamMutation,
} = teamsApi;
