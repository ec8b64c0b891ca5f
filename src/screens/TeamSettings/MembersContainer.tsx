import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ChipTabs} from '../../components/Chip';
import {StackScreen} from '../../components/connected/AppScreen';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import type {Member} from '../../services/generated/api';
import {useAllowRejoinMutation, useRemoveMemberMutation} from '../../services/teams/teams.api';
import {formatNumber} from '../../utils/text';
import type {ScreenProps} from '../routes';
import {MemberList} from './MemberList';
import {getMemberName, MemberRow} from './MemberRow';

const FILTERS = [
  {value: 'active', label: 'On the team', countField: 'activeCount'},
  {value: 'removed', label: 'Removed', countField: 'removedCount'},
] as const;

function ActiveMemberRow({member}: {member: Member}): ReactElement {
  const [removeMember] = useRemoveMemberMutation();
  const [runAction, isRunning] = useConfirmedAction();
  const name = getMemberName(member);

  function confirmRemoval(): Promise<void> {
    return runAction({
      title: `Remove ${name}?`,
      message:
        "They lose the library and feed at once, and can't rejoin until you allow it. Links they already sent keep working.",
      confirmLabel: 'Remove from team',
      perform: () => removeMember(member.userId).unwrap(),
      successMessage: `${name} was removed.`,
    });
  }

  const action = (
    <IconButton
      icon={UserMinus}
      label={`Remove ${name}`}
      style={styles.removeButton}
      onPress={confirmRemoval}
    />
  );
  return <MemberRow member={member} action={action} busy={isRunning} />;
}

function RemovedMemberRow({member}: {member: Member}): ReactElement {
  const [allowRejoin] = useAllowRejoinMutation();
  const [runAction, isRunning] = useConfirmedAction();
  const name = getMemberName(member);

  function confirmRejoin(): Promise<void> {
    return runAction({
      title: `Let ${name} rejoin?`,
      message: 'They can then join again with your current code or link.',
      confirmLabel: 'Allow to rejoin',
      destructive: false,
      perform: () => allowRejoin(member.userId).unwrap(),
      successMessage: `${name} can join again.`,
    });
  }

  const action = (
    <Button
      label="Allow"
      aria-label={`Allow ${name} to rejoin`}
      variant="tinted"
      compact
      onPress={confirmRejoin}
    />
  );
  return <MemberRow member={member} action={action} busy={isRunning} />;
}

export function MembersContainer({navigation}: ScreenProps<'Members'>): ReactElement {
  const [status, setStatus] = useState<Member['status']>('active');
  const Row = status === 'active' ? ActiveMemberRow : RemovedMemberRow;

  const emptyStates = {
    active: (
      <EmptyState
        icon={UserPlus}
        title="It's just you so far"
        message="Share your code or link, and people appear here as they join.">
        <Button label="Invite members" onPress={() => navigation.goBack()} />
      </EmptyState>
    ),
    removed: (
      <EmptyState
        icon={UserCheck}
        tone="success"
        title="Nobody is removed"
        message="People you remove are listed here, so that you can let them rejoin."
      />
    ),
  };

  return (
    <StackScreen title="Members">
      <MemberList
        status={status}
        renderHeader={page => (
          <ChipTabs
            options={FILTERS.map(({value, label, countField}) => ({
              value,
              label: page ? `${label} · ${formatNumber(page[countField])}` : label,
            }))}
            value={status}
            onGradient
            onChange={setStatus}
          />
        )}
        renderMember={member => <Row member={member} />}
        emptyState={emptyStates[status]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({removeButton: {marginHorizontal: -10}});
