import {useEffect, useEffectEvent} from 'react';
import {Linking} from 'react-native';
import {showErrorToast} from '../components/toast';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {
  inviteDiscarded,
  inviteReceived,
  selectIsInviteUsed,
  selectPendingInvite,
} from '../services/slices/onboarding.slice';
import {selectAccount} from '../services/slices/session.slice';
import {parseInviteLink} from './linking';

/**
 * Stores the invite of an incoming link. `NavigationContainer`'s `linking` prop would drop it,
 * because Join Team does not exist until the user has signed in and entered a name.
 */
export function useInviteLinks(): void {
  const dispatch = useAppDispatch();
  const pendingInvite = useAppSelector(selectPendingInvite);
  const isInviteUsed = useAppSelector(selectIsInviteUsed);
  const teamName = useAppSelector(state => selectAccount(state)?.team?.name);

  const handleUrl = useEffectEvent((url: string | null | undefined) => {
    const inviteToken = url && parseInviteLink(url);
    if (inviteToken) {
      dispatch(inviteReceived({inviteToken}));
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({url}) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (pendingInvite && teamName !== undefined) {
      dispatch(inviteDiscarded());
      if (!isInviteUsed) {
        showErrorToast(`You're already on ${teamName}. To join another team, leave it in Profile.`);
      }
    }
  }, [dispatch, isInviteUsed, pendingInvite, teamName]);
}
