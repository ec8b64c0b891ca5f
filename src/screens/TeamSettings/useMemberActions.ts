import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePermission} from '../../hooks/usePermission';
import type {Member} from '../../services/generated/api';
import {verifyRequest} from '../../services/lostReply';
import {hasProblemCode} from '../../services/problem';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {useLazyGetMemberDetailQuery} from '../../services/teams/coaching.api';
import {
  useRemoveMemberMutation,
  useSetMemberRoleMutation,
  useTransferTeamMutation,
} from '../../services/teams/teams.api';
import {getTimeZone} from '../../utils/timeZone';
import {describeJoinDate, getMemberName} from './MemberRow';

interface MemberActions {
  /** Also whether the team can be handed over to the member. */
  canChangeRole: boolean;
  canRemove: boolean;
  isRunning: boolean;
  confirmPromotion(): Promise<void>;
  confirmDemotion(): Promise<void>;
  confirmTransfer(): Promise<void>;
  confirmRemoval(onRemoved?: () => void): Promise<void>;
}

/** What a leader can do to an active member. Each confirmation says exactly who is meant. */
export function useMemberActions(member: Member): MemberActions {
  const canManageOwnership = usePermission('manageOwnership');
  const [setMemberRole] = useSetMemberRoleMutation();
  const [transferTeam] = useTransferTeamMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [fetchAccount] = useLazyGetAccountQuery();
  const [fetchMemberDetail] = useLazyGetMemberDetailQuery();
  const [runAction, isRunning] = useConfirmedAction();
  const {userId} = member;
  const name = getMemberName(member);
  const identity = `${describeJoinDate(member)} · ${member.maskedEmail}`;
  const canChangeRole = canManageOwnership && !member.isOwner;

  /** Null if the member is no longer on the team. */
  async function fetchRole(): Promise<Member['role'] | null> {
    const {data, error} = await fetchMemberDetail({userId, timeZone: getTimeZone()});
    if (error && !hasProblemCode(error, 'member_not_found')) {
      throw error;
    }
    return data && !error ? data.member.role : null;
  }

  const changeRole = (role: Member['role']): Promise<void> =>
    verifyRequest(setMemberRole({userId, body: {role}}), async () => (await fetchRole()) === role);

  return {
    canChangeRole,
    canRemove: canChangeRole || member.role !== 'leader',
    isRunning,
    confirmPromotion: () =>
      runAction({
        title: `Make ${name} a co-leader?`,
        message: `${identity}\n\nThey can edit the library, feed and goals, see the team's stats, and invite and remove members. Only you can hand over or delete the team.`,
        confirmLabel: 'Make co-leader',
        destructive: false,
        perform: () => changeRole('leader'),
        successMessage: `${name} is now a co-leader.`,
      }),
    confirmDemotion: () =>
      runAction({
        title: `Remove ${name} as co-leader?`,
        message: `${identity}\n\nThey stay as a member. What they published stays too, and their unfinished uploads stop.`,
        confirmLabel: 'Remove as co-leader',
        perform: () => changeRole('member'),
        successMessage: `${name} is no longer a co-leader.`,
      }),
    confirmTransfer: () =>
      runAction({
        title: `Make ${name} the owner?`,
        message: `${identity}\n\nThey take over the library, feed, goals and members, and you stay as a member. You can't undo this yourself.`,
        confirmLabel: 'Hand over',
        perform: () =>
          verifyRequest(
            transferTeam({userId}),
            async () => (await fetchAccount().unwrap()).team?.leaderId === userId,
          ),
        successMessage: `${name} now leads the team.`,
      }),
    confirmRemoval: onRemoved =>
      runAction({
        title: `Remove ${name}?`,
        message: `${identity}\n\nThey lose the library and feed at once, and can't rejoin until you allow it. Links they already sent keep working.`,
        confirmLabel: 'Remove from team',
        perform: () =>
          verifyRequest(removeMember(userId), async () => (await fetchRole()) === null).then(
            onRemoved,
          ),
        successMessage: `${name} was removed.`,
      }),
  };
}
