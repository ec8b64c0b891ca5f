import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {EmptyState} from '../../components/EmptyState';
import type {Member} from '../../services/generated/api';
import type {ScreenProps} from '../routes';
import {MemberList} from './MemberList';
import {getMemberName, MemberRow} from './MemberRow';
import {useMemberActions} from './useMemberActions';

function CandidateRow({member}: {member: Member}): ReactElement {
  const {canChangeRole, confirmTransfer, isRunning} = useMemberActions(member);
  const name = getMemberName(member);
  const action = canChangeRole && (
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
    <StackScreen title="Choose a new owner">
      <MemberList
        filter={{status: 'active'}}
        renderHeader={() => (
          <Banner tone="info" icon={Info} message="The new owner needs an active subscription." />
        )}
        renderMember={member => <CandidateRow member={member} />}
        emptyState={
          <EmptyState
            icon={UserPlus}
            title="Nobody to hand over to"
            message="Invite the new owner to join first, then choose them here.">
            <Button label="Back to team settings" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
