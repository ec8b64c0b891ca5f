import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, type ReactElement} from 'react';
import {StackScreen} from '../../components/connected/AppScreen';
import {ErrorState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Invite, InvitePreview} from '../../services/generated/api';
import {getErrorMessage, hasProblemCode, isProblem} from '../../services/problem';
import {
  inviteDiscarded,
  inviteReceived,
  selectPendingInvite,
} from '../../services/session/onboarding.slice';
import {isSubscribed, selectAccount} from '../../services/session/session.slice';
import {
  useLookUpInviteQuery,
  useJoinTeamMutation,
  useLazyLookUpInviteQuery,
} from '../../services/teams/teams.api';
import type {ScreenProps} from '../routes';
import {JoinCodeForm} from './JoinCodeForm';
import {TeamPreviewCard, TeamPreviewSkeleton} from './TeamPreviewCard';

/** Whether the server turned the invite down, so that asking again would not help. */
function isRefusal(error: unknown): boolean {
  return isProblem(error) && error.status >= 400 && error.status < 500;
}

export function JoinTeamContainer({navigation}: ScreenProps<'JoinTeam'>): ReactElement {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const hasSubscription = account !== null && isSubscribed(account);
  const pendingInvite = useAppSelector(selectPendingInvite);
  // A lookup of an outdated invite counts against the user's limit, so focus does not repeat it.
  const lookup = useLookUpInviteQuery(pendingInvite ?? skipToken, {refetchOnFocus: false});
  const [lookUpInvite] = useLazyLookUpInviteQuery({refetchOnFocus: false});
  const [joinTeam, joining] = useJoinTeamMutation();

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(inviteDiscarded())),
    [dispatch, navigation],
  );

  async function submitCode(joinCode: string): Promise<void> {
    await lookUpInvite({joinCode}).unwrap();
    dispatch(inviteReceived({joinCode}));
  }

  function describeRefusal(error: unknown): string {
    if (!hasProblemCode(error, 'invite_not_found')) {
      return getErrorMessage(error);
    }
    const reassurance = hasSubscription
      ? " Your subscription is active, so you won't pay again."
      : '';
    return `That invite no longer works. Ask your leader for the new code.${reassurance}`;
  }

  function renderPreview(invite: Invite, preview: InvitePreview): ReactElement {
    const mustSubscribe = preview.isSubscriptionRequired && !hasSubscription;
    const hasJoinFailed = joining.isError && joining.originalArgs === invite;
    return (
      <TeamPreviewCard
        preview={preview}
        actionLabel={mustSubscribe ? 'Continue' : 'Join team'}
        errorMessage={hasJoinFailed ? getErrorMessage(joining.error) : undefined}
        isBusy={joining.isLoading}
        onAccept={() =>
          mustSubscribe
            ? navigation.navigate('SubscribeToJoin', {invite, preview})
            : joinTeam(invite)
        }
        onDecline={() => dispatch(inviteDiscarded())}
      />
    );
  }

  function renderContent(): ReactElement {
    if (!pendingInvite || isRefusal(lookup.error)) {
      const notice = pendingInvite ? describeRefusal(lookup.error) : undefined;
      return <JoinCodeForm notice={notice} onSubmit={submitCode} />;
    }
    if (lookup.currentData) {
      return renderPreview(pendingInvite, lookup.currentData);
    }
    return lookup.error && !lookup.isFetching ? (
      <ErrorState message={getErrorMessage(lookup.error)} onRetry={lookup.refetch} />
    ) : (
      <TeamPreviewSkeleton />
    );
  }

  return (
    <StackScreen title="Join a team">
      <ScrollBody>{renderContent()}</ScrollBody>
    </StackScreen>
  );
}
