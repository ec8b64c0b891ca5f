import type {Invite} from '../generated/api';
import {hasProblemCode, isProblem} from '../problem';
import type {AppThunk} from '../state';
import {teamsApi} from '../teams/teams.api';
import {accountApi} from './account.api';

/** `undecided`: the server is unreachable, or the user turns out to have no team. */
type InviteRelation = 'sameTeam' | 'otherTeam' | 'undecided';

/** Asks the server, because the stored account may name a team that the user has lost. */
export function compareInviteWithTeam(invite: Invite): AppThunk<Promise<InviteRelation>> {
  return async dispatch => {
    const options = {forceRefetch: true, subscribe: false};
    const account = await dispatch(accountApi.endpoints.getAccount.initiate(undefined, options));
    if (account.isError || !account.data?.team) {
      return 'undecided';
    }
    const {error} = await dispatch(teamsApi.endpoints.lookUpInvite.initiate(invite, options));
    if (!isProblem(error) || hasProblemCode(error, 'network_error')) {
      return 'undecided';
    }
    return error.isSameTeam ? 'sameTeam' : 'otherTeam';
  };
}
