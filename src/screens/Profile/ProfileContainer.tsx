import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {openUrl} from '../../components/openUrl';
import {ScrollBody} from '../../components/ScreenBody';
import {useEnvironment} from '../../hooks/useEnvironment';
import {useAppSelector} from '../../hooks/useStore';
import {useLazyGetAccountQuery} from '../../services/account.api';
import {selectAccount} from '../../services/slices/session.slice';
import {StackScreen} from '../common/AppScreen';
import {OperatorContact} from '../common/OperatorContact';
import {SettingsGroup, SettingsRow} from '../common/SettingsRow';
import {KeyboardSettingsRow} from '../KeyboardSetup/KeyboardSettingsRow';
import {DeleteAccountRow, LeaveTeamRow, SignOutRow} from './ExitRows';
import {IdentityCard} from './IdentityCard';
import {SubscriptionGroup} from './SubscriptionGroup';
import {TeamRow} from './TeamRow';

export function ProfileContainer(): ReactElement | null {
  const {apiBaseUrl} = useEnvironment();
  const account = useAppSelector(selectAccount);
  const [fetchAccount] = useLazyGetAccountQuery();
  if (!account) {
    return null;
  }
  const {user, team, membership, subscription} = account;
  const isLeader = membership?.role === 'leader';

  return (
    <StackScreen title="Profile">
      <ScrollBody onRefresh={() => fetchAccount()}>
        <IdentityCard user={user} />
        {team && (
          <SettingsGroup>
            <TeamRow team={team} isLeader={isLeader} />
            <KeyboardSettingsRow />
          </SettingsGroup>
        )}
        <SubscriptionGroup subscription={subscription} />
        <SettingsGroup>
          <OperatorContact />
          <SettingsRow
            icon={ShieldCheck}
            tone="neutral"
            title="Privacy Policy"
            onPress={() => openUrl(`${apiBaseUrl}/privacy`)}
          />
          <SettingsRow
            icon={FileText}
            tone="neutral"
            title="Terms of Use"
            onPress={() => openUrl(`${apiBaseUrl}/terms`)}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow />
          {team && !isLeader && <LeaveTeamRow teamName={team.name} />}
          <DeleteAccountRow ledTeamName={isLeader ? team?.name : undefined} />
        </SettingsGroup>
      </ScrollBody>
    </StackScreen>
  );
}
