import {useEffect} from 'react';
import {showErrorToast} from '../components/toast';
import {usePlatform} from '../hooks/useEnvironment';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../services/realtime/connectivity.slice';
import {compareInviteWithTeam} from '../services/session/invites';
import {
  inviteDiscarded,
  inviteReceived,
  selectIsInviteUsed,
  selectPendingInvite,
} from '../services/session/onboarding.slice';
import {selectAccount, selectToken} from '../services/session/session.slice';
import {parseInviteLink} from './linking';

/**
 * Stores the invite of an incoming link. `NavigationContainer`'s `linking` prop would drop it,
 * because Join Team does not exist until the user has signed in and entered a name.
 */
export function useInviteLinks(): void {
  const dispatch = useAppDispatch();
  const {incomingLinks} = usePlatform();
  const pendingInvite = useAppSelector(selectPendingInvite);
  const isInviteUsed = useAppSelector(selectIsInviteUsed);
  const teamName = useAppSelector(state => selectAccount(state)?.team?.name);
  const isSignedIn = useAppSelector(selectToken) !== null;
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(
    () =>
      incomingLinks.subscribe(url => {
        const inviteToken = parseInviteLink(url);
        if (inviteToken) {
          dispatch(inviteReceived({inviteToken}));
        }
      }),
    [dispatch, incomingLinks],
  );

  // An undecided invite stays pending, and is compared again when the connection returns.
  useEffect(() => {
    if (!pendingInvite || teamName === undefined || !isSignedIn) {
      return;
    }
    if (isInviteUsed) {
      dispatch(inviteDiscarded());
      return;
    }
    let isCurrent = true;
    dispatch(compareInviteWithTeam(pendingInvite)).then(relation => {
      if (isCurrent && relation !== 'undecided') {
        dispatch(inviteDiscarded());
        if (relation === 'otherTeam') {
          showErrorToast(
            `You're already on ${teamName}. To join another team, leave it in Profile.`,
          );
        }
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isInviteUsed, isOnline, isSignedIn, pendingInvite, teamName]);
}
