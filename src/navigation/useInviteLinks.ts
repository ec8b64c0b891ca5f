import {useEffect} from 'react';
import {showErrorToast} from '../components/toast';
import {usePlatform} from '../hooks/useEnvironment';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {
  inviteDiscarded,
  inviteReceived,
  selectIsInviteUsed,
  selectPendingInvite,
} from '../services/session/onboarding.slice';
import {selectAccount} from '../services/session/session.slice';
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

  useEffect(() => {
    if (pendingInvite && teamName !== undefined) {
      dispatch(inviteDiscarded());
      if (!isInviteUsed) {
        showErrorToast(`You're already on ${teamName}. To join another team, leave it in Profile.`);
      }
    }
  }, [dispatch, isInviteUsed, pendingInvite, teamName]);
}
