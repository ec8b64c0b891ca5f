import {generatedApi} from '../generated/api';

export const playbookApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Account', 'Playbook', 'Shares'],
  endpoints: {
    getPlaybook: {
      // The account changes with the team and its links. Only the first share completes a step.
      providesTags: playbook =>
        playbook?.steps.some(step => step.kind === 'share' && step.isDone)
          ? ['Playbook', 'Account']
          : ['Playbook', 'Account', 'Shares'],
      keepUnusedDataFor: 0,
    },
    setPlaybookItems: {invalidatesTags: ['Playbook']},
    savePlaybookProgress: {invalidatesTags: (_result, error) => (error ? [] : ['Playbook'])},
  },
});

export const {
  useGetPlaybookQuery,
  useSavePlaybookProgressMutation,
  useSetPlaybookItemsMutation,
  useSetTeamOnlyMutation,
} = playbookApi;
