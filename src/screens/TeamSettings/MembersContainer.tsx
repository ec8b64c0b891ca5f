import {useNavigation} from '@react-navigation/native';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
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
import type {Member, MemberPage} from '../../services/generated/api';
import {useAllowRejoinMutation} from '../../services/teams/teams.api';
import {formatNumber} from '../../utils/text';
import type {ScreenProps} from '../routes';
import {MemberList} from './MemberList';
import {getMemberName, MemberRow} from './MemberRow';
import {useMemberActions} from './useMemberActions';

const FILTERS = {
  active: {status: 'active'},
  leaders: {status: 'active', role: 'leader'},
  removed: {status: 'removed'},
} as const;

type FilterName = keyof typeof FILTERS;

function listFilterOptions(page: MemberPage | undefined): {value: FilterName; label: string}[] {
  const formatSuffix = (count?: number): string =>
    count === undefined ? '' : ` · ${formatNumber(count)}`;
  return [
    {value: 'active', label: `On the team${formatSuffix(page?.activeCount)}`},
    {value: 'leaders', label: 'Leaders'},
    {value: 'removed', label: `Removed${formatSuffix(page?.removedCount)}`},
  ];
}

function ActiveMemberRow({member}: {member: Member}): ReactElement {
  const navigation = useNavigation();
  const {canRemove, confirmRemoval, isRunning} = useMemberActions(member);
  const action = canRemove && (
    <IconButton
      icon={UserMinus}
      label={`Remove ${getMemberName(member)}`}
      style={styles.removeButton}
      onPress={() => confirmRemoval()}
    />
  );
  return (
    <MemberRow
      member={member}
      action={action}
      busy={isRunning}
      onPress={() => navigation.navigate('MemberDetail', {userId: member.userId})}
    />
  );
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
  const [filterName, setFilterName] = useState<FilterName>('active');
  const Row = filterName === 'removed' ? RemovedMemberRow : ActiveMemberRow;

  const emptyStates = {
    active: (
      <EmptyState
        icon={UserPlus}
        title="It's just you so far"
        message="Share your code or link, and people appear here as they join.">
        <Button label="Invite members" onPress={() => navigation.goBack()} />
      </EmptyState>
    ),
    leaders: (
      <EmptyState
        icon={ShieldPlus}
        title="No co-leaders yet"
        message="Open a member and choose Make co-leader. They can then edit the library, post and coach.">
        <Button label="See the members" onPress={() => setFilterName('active')} />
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
        filter={FILTERS[filterName]}
        renderHeader={page => (
          <ChipTabs
            options={listFilterOptions(page)}
            value={filterName}
            onGradient
            onChange={setFilterName}
          />
        )}
        renderMember={member => <Row member={member} />}
        emptyState={emptyStates[filterName]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({removeButton: {marginHorizontal: -10}});
