import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {EmptyState} from '../../components/EmptyState';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import type {Member} from '../../services/generated/api';
import {useTransferTeamMutation} from '../../services/teams/teams.api';
import type {ScreenProps} from '../routes';
import {MemberList} from './MemberList';
import {getMemberName, MemberRow} from './MemberRow';

function CandidateRow({member}: {member: Member}): ReactElement {
  const [transferTeam] = useTransferTeamMutation();
  const [runAction, isRunning] = useConfirmedAction();
  const name = getMemberName(member);

  function confirmTransfer(): Promise<void> {
    return runAction({
      title: `Make ${name} the leader?`,
      message:
        "They take over the library, feed, goals and members, and you stay as a member. You can't undo this yourself.",
      confirmLabel: 'Hand over',
      perform: () => transferTeam({userId: member.userId}).unwrap(),
      successMessage: `${name} now leads the team.`,
    });
  }

  const action = (
    <Button
      label="Choose"
      aria-label={`Choose ${name}`}
      variant="tinted"
      compact
      disabled={!member.isSubscribed}
      onPress={confirmTransfer}
    />
  );
  return <MemberRow member={member} action={action} busy={isRunning} />;
}

export function TransferTeamContainer({navigation}: ScreenProps<'TransferTeam'>): ReactElement {
  return (
    <StackScreen title="Choose a new leader">
      <MemberList
        status="active"
        renderHeader={() => (
          <Banner tone="info" icon={Info} message="The new leader needs an active subscription." />
        )}
        renderMember={member => <CandidateRow member={member} />}
        emptyState={
          <EmptyState
            icon={UserPlus}
            title="Nobody to hand over to"
            message="Invite the new leader to join first, then choose them here.">
            <Button label="Back to team settings" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
