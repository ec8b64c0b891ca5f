import {isAnyOf} from '@reduxjs/toolkit';
import {playbookApi} from '../playbook/playbook.api';
import {realtimeConnected, teamChangeReceived} from '../realtime/realtimeEvents';
import {membershipEnded, onboardingReset} from '../session/onboarding.slice';
import {selectAccount, selectToken} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {statsApi} from '../stats/stats.api';
import {teamsApi} from './teams.api';

function selectTeamId(state: RootState): string | undefined {
  return selectAccount(state)?.team?.id;
}

/** Refetches the coaching figures and the checklist. */
export function refreshTeam(): AppThunk {
  return dispatch => {
    dispatch(teamsApi.util.invalidateTags(['Members']));
    dispatch(playbookApi.util.invalidateTags(['Playbook']));
  };
}

export function registerTeamListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(teamChangeReceived, realtimeConnected),
    effect(_action, {dispatch}) {
      dispatch(teamsApi.util.invalidateTags(['Members']));
    },
  });

  startListening({
    actionCreator: teamChangeReceived,
    effect(_action, {dispatch}) {
      dispatch(statsApi.util.invalidateTags(['Goals']));
    },
  });

  // `sessionEnded` also fires at a signed-out launch, which must keep the invite.
  startListening({
    predicate: (_action, state, previousState) =>
      selectToken(previousState) !== null && selectToken(state) === null,
    effect(_action, {dispatch}) {
      dispatch(onboardingReset());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectToken(state) !== null && selectTeamId(state) !== selectTeamId(previousState),
    effect(_action, {dispatch, getOriginalState}) {
      const formerTeam = selectAccount(getOriginalState())?.team;
      if (formerTeam) {
        dispatch(membershipEnded({teamName: formerTeam.name}));
      }
    },
  });
}
