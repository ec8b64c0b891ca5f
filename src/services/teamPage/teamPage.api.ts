import type {TeamPage} from '../generated/api';
import {accountApi} from '../session/account.api';

const uploadOptions = {
  method: 'PUT',
  headers: {'Content-Type': 'application/octet-stream'},
} as const;

const changesPage = {invalidatesTags: ['TeamPage' as const]};
const changesAccount = {invalidatesTags: ['Account' as const]};

export const teamPageApi = accountApi
  .enhanceEndpoints({
    addTagTypes: ['TeamPage'],
    endpoints: {
      getTeamPage: {providesTags: ['TeamPage']},
      updateTeamPage: changesPage,
      createTeamButton: changesPage,
      updateTeamButton: changesPage,
      deleteTeamButton: changesPage,
      deleteTeamLogo: changesPage,
      deletePhoto: changesAccount,
      setContactMethod: changesAccount,
      deleteContactMethod: changesAccount,
    },
  })
  // The generated endpoints take a Blob, which React Native cannot create from bytes.
  .injectEndpoints({
    endpoints: build => ({
      uploadPhoto: build.mutation<unknown, ArrayBuffer>({
        query: body => ({...uploadOptions, url: '/me/photo', body}),
        ...changesAccount,
      }),
      uploadTeamLogo: build.mutation<TeamPage, ArrayBuffer>({
        query: body => ({...uploadOptions, url: '/team/logo', body}),
        ...changesPage,
      }),
    }),
  });

export const {
  useCreateTeamButtonMutation,
  useDeleteContactMethodMutation,
  useDeletePhotoMutation,
  useDeleteTeamButtonMutation,
  useDeleteTeamLogoMutation,
  useGetTeamPageQuery,
  useSetContactMethodMutation,
  useUpdateTeamButtonMutation,
  useUpdateTeamPageMutation,
  useUploadPhotoMutation,
  useUploadTeamLogoMutation,
} = teamPageApi;
